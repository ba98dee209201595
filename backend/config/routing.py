# The type stubs of path() accept HTTP views only.
# mypy: disable-error-code="arg-type, list-item"
from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from seatmate.accounts.consumers import LiveConsumer

websocket_application = URLRouter(
    [
        path("api/v1/live", LiveConsumer.as_asgi()),
        re_path("", WebsocketDenier.as_asgi()),
    ]
)
