"""Publishes events to the WebSockets of accounts. Delivery is best effort; the app also polls."""

import asyncio
import json
import os
from collections.abc import Iterable, Mapping
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction

GROUP_NAME = "events"
FRAMES_PER_MESSAGE = 1000
SEND_TIMEOUT_SECONDS = 1

# The text of a WebSocket frame, or None to close the socket.
Frame = str | None


def publish_events(events: Iterable[tuple[UUID, Mapping[str, Any]]]) -> None:
    """Send each (account id, event) to that account's open sockets after commit."""
    send_after_commit(
        [
            (str(account_id), json.dumps(event, cls=DjangoJSONEncoder))
            for account_id, event in events
        ]
    )


def publish_resource_change(account_ids: Iterable[UUID], resource: str) -> None:
    """Make the open apps of `account_ids` fetch `resource` again."""
    event = {"type": "resourceChanged", "resource": resource}
    publish_events((account_id, event) for account_id in set(account_ids))


def close_sockets(account_id: UUID) -> None:
    """Close the account's sockets after commit. Only those with a valid session can reconnect."""
    send_after_commit([(str(account_id), None)])


def send_after_commit(frames: list[tuple[str, Frame]]) -> None:
    if frames:
        transaction.on_commit(lambda: send_and_wait(frames), robust=True)


@cache
def get_publisher_loop(process_id: int) -> asyncio.AbstractEventLoop:
    """The channel layer connects once per event loop, so each process keeps one loop running."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop


def send_and_wait(frames: list[tuple[str, Frame]]) -> None:
    asyncio.run_coroutine_threadsafe(send_frames(frames), get_publisher_loop(os.getpid())).result()


async def send_frames(frames: list[tuple[str, Frame]]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for start_index in range(0, len(frames), FRAMES_PER_MESSAGE):
        batch = frames[start_index : start_index + FRAMES_PER_MESSAGE]
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layer.group_send(GROUP_NAME, {"frames": batch})
