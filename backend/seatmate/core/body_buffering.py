"""ASGI middleware that receives a whole request body before a thread is assigned to it."""

import json
from collections.abc import Awaitable, Callable
from tempfile import SpooledTemporaryFile
from typing import Any

from django.conf import settings

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

CHUNK_BYTES = 1_000_000
FRAMING_HEADERS = (b"content-length", b"transfer-encoding")


class BodyBufferingMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        limit_bytes = get_body_limit(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit_bytes:
            return await send_too_large(send, limit_bytes)

        with SpooledTemporaryFile(max_size=CHUNK_BYTES) as body:
            size_bytes = 0
            has_more_body = True
            while has_more_body:
                message = await receive()
                if message["type"] == "http.disconnect":
                    return None
                size_bytes += body.write(message.get("body", b""))
                if size_bytes > limit_bytes:
                    return await send_too_large(send, limit_bytes)
                has_more_body = message.get("more_body", False)
            body.seek(0)

            async def receive_buffered_chunk() -> Message:
                chunk = body.read(CHUNK_BYTES)
                return {
                    "type": "http.request",
                    "body": chunk,
                    "more_body": body.tell() < size_bytes,
                }

            # Without Content-Length, Django reads a chunked body as empty.
            headers = [header for header in scope["headers"] if header[0] not in FRAMING_HEADERS]
            headers.append((b"content-length", str(size_bytes).encode()))
            return await self.application(
                {**scope, "headers": headers}, receive_buffered_chunk, send
            )


def get_body_limit(path: str) -> int:
    limits = settings.REQUEST_BODY_LIMITS.items()
    return next(limit_bytes for prefix, limit_bytes in limits if path.startswith(prefix))


async def send_too_large(send: Send, limit_bytes: int) -> None:
    message = f"The request body exceeds the limit of {limit_bytes} bytes."
    body = json.dumps({"code": "request_too_large", "message": message, "field": None})
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body.encode()})
