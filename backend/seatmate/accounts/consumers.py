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
from seatmate.core.events import get_group_name
from seatmate.core.serializers import validate_input

AUTHENTICATION_TIMEOUT_SECONDS = 15
HEARTBEAT_INTERVAL_SECONDS = 45
UNAUTHORIZED_CLOSE_CODE = 4401


class LiveConsumer(AsyncWebsocketConsumer):
    """Forwards an account's events. The client's first frame is {"access": "<access token>"}."""

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method closes old database connections before each handler. That runs on the
        # thread that checks tokens, so a mass reconnection would delay every event.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self.heartbeat_task = asyncio.create_task(self.send_heartbeats())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.heartbeat_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        try:
            frame = validate_input(AccessTokenSerializer, json.loads(text_data or ""))
            session = await database_sync_to_async(get_session)(frame["access"], AccessToken)
        except (APIException, ValueError, RecursionError):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        group_name = get_group_name(session.account_id)
        # Channels leaves each of self.groups on disconnection.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send(json.dumps({"type": "ready"}))

    async def send_heartbeats(self) -> None:
        """Close an unauthenticated socket; otherwise let the app detect a stale connection."""
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        while self.groups:
            await self.send(json.dumps({"type": "heartbeat"}))
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def forward_event(self, message: dict[str, str]) -> None:
        await self.send(message["text"])

    async def close_socket(self, message: dict[str, str]) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)
