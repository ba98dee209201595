import asyncio
import json
from typing import Any

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.tokens import AccessToken

from seatmate.accounts.serializers import AccessTokenSerializer
from seatmate.accounts.sessions import get_session
from seatmate.core.event_router import get_event_router
from seatmate.core.events import Frame
from seatmate.core.serializers import validate_input

AUTHENTICATION_TIMEOUT_SECONDS = 15
HEARTBEAT_INTERVAL_SECONDS = 45
UNAUTHORIZED_CLOSE_CODE = 4401


class LiveConsumer(AsyncWebsocketConsumer):
    """Forwards an account's events. The client's first frame is {"access": "<access token>"}."""

    # Events come from the EventRouter, so a socket needs no channel of its own.
    channel_layer_alias = ""
    account_id = ""

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method closes old database connections before each handler. That runs on the
        # thread that checks tokens, so a mass reconnection would queue there repeatedly.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self.router = get_event_router(asyncio.get_running_loop())
        self.frames: asyncio.Queue[Frame] = asyncio.Queue()
        self.heartbeat_task = asyncio.create_task(self.send_heartbeats())
        self.forwarding_task = asyncio.create_task(self.forward_frames())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.heartbeat_task.cancel()
        self.forwarding_task.cancel()
        self.router.remove_queue(self.account_id, self.frames)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.account_id:
            return
        try:
            frame = validate_input(AccessTokenSerializer, json.loads(text_data or ""))
            session = await database_sync_to_async(get_session)(frame["access"], AccessToken)
        except (APIException, ValueError, RecursionError):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        await self.router.add_queue(str(session.account_id), self.frames)
        self.account_id = str(session.account_id)
        await self.send(json.dumps({"type": "ready"}))

    async def send_heartbeats(self) -> None:
        """Close an unauthenticated socket; otherwise let the app detect a stale connection."""
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        while self.account_id:
            await self.send(json.dumps({"type": "heartbeat"}))
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def forward_frames(self) -> None:
        while (text := await self.frames.get()) is not None:
            await self.send(text)
        await self.close(UNAUTHORIZED_CLOSE_CODE)
