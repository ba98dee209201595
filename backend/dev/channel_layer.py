import asyncio
from typing import Any

from channels.layers import InMemoryChannelLayer


class ThreadSafeInMemoryChannelLayer(InMemoryChannelLayer):
    """Moves group_send onto the consumers' event loop.

    HTTP threads publish from their own loops, and the base class's queues do not wake another one.
    """

    consumer_loop: asyncio.AbstractEventLoop | None = None

    async def group_add(self, group: str, channel: str) -> None:
        self.consumer_loop = asyncio.get_running_loop()
        await super().group_add(group, channel)

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        if self.consumer_loop is not None and self.consumer_loop.is_running():
            asyncio.run_coroutine_threadsafe(super().group_send(group, message), self.consumer_loop)
