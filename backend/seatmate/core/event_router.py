"""Receives the events of all processes, and passes each to this process's sockets."""

import asyncio
from collections import defaultdict
from functools import cache

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

from seatmate.core.events import GROUP_NAME, Frame


class EventRouter:
    """One subscription serves every socket, so an event for a whole tour is one Redis message."""

    def __init__(self) -> None:
        self.channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        self.queues_by_account: dict[str, set[asyncio.Queue[Frame]]] = defaultdict(set)
        self.subscription_lock = asyncio.Lock()
        self.routing_task: asyncio.Task[None] | None = None

    async def add_queue(self, account_id: str, queue: asyncio.Queue[Frame]) -> None:
        async with self.subscription_lock:
            if self.routing_task is None:
                channel_name = await self.channel_layer.new_channel()
                await self.channel_layer.group_add(GROUP_NAME, channel_name)
                self.routing_task = asyncio.create_task(self.route_frames(channel_name))
        self.queues_by_account[account_id].add(queue)

    def remove_queue(self, account_id: str, queue: asyncio.Queue[Frame]) -> None:
        self.queues_by_account[account_id].discard(queue)
        if not self.queues_by_account[account_id]:
            del self.queues_by_account[account_id]

    async def route_frames(self, channel_name: str) -> None:
        while True:
            message = await self.channel_layer.receive(channel_name)
            for account_id, frame in message["frames"]:
                for queue in self.queues_by_account.get(account_id, ()):
                    queue.put_nowait(frame)


@cache
def get_event_router(loop: asyncio.AbstractEventLoop) -> EventRouter:
    """Return the router of the sockets on `loop`."""
    return EventRouter()
