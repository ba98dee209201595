from contextlib import asynccontextmanager

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from seatmate.accounts.consumers import LiveConsumer
from seatmate.accounts.sessions import start_session


@asynccontextmanager
async def open_socket():
    socket = WebsocketCommunicator(LiveConsumer.as_asgi(), "/api/v1/live")
    await socket.connect()
    try:
        yield socket
    finally:
        await socket.disconnect()


@asynccontextmanager
async def open_authenticated_socket(account):
    tokens = await database_sync_to_async(start_session)(account)
    async with open_socket() as socket:
        await socket.send_json_to({"access": tokens.access})
        assert await socket.receive_json_from(timeout=10) == {"type": "ready"}
        yield socket
