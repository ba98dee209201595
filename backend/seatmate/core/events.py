"""Publishes events to the WebSockets of accounts. Delivery is best effort; the app also polls."""

import asyncio
import json
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction

SEND_TIMEOUT_SECONDS = 1


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


def publish_event(account_ids: Iterable[UUID], event: Mapping[str, Any]) -> None:
    """Send `event` to each open socket of `account_ids` after commit."""
    text = json.dumps(event, cls=DjangoJSONEncoder)
    send_after_commit(account_ids, {"type": "forward_event", "text": text})


def publish_resource_change(account_ids: Iterable[UUID], resource: str) -> None:
    """Make the open apps of `account_ids` fetch `resource` again."""
    publish_event(account_ids, {"type": "resourceChanged", "resource": resource})


def close_sockets(account_id: UUID) -> None:
    """Close the account's sockets after commit. Only those with a valid session can reconnect."""
    send_after_commit([account_id], {"type": "close_socket"})


def send_after_commit(account_ids: Iterable[UUID], message: dict[str, str]) -> None:
    group_names = {get_group_name(account_id) for account_id in account_ids}
    transaction.on_commit(lambda: async_to_sync(send_to_groups)(group_names, message), robust=True)


async def send_to_groups(group_names: set[str], message: dict[str, str]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for group_name in group_names:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, message)
