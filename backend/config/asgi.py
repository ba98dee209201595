import os

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.utils.module_loading import import_string

from seatmate.core.body_buffering import BodyBufferingMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# A fixed thread pool serves HTTP; Django's ASGI handler would start one thread per request.
# The unbounded send queue and the buffered body keep slow clients from occupying a thread.
http_application = WSGIMiddleware(
    get_wsgi_application(),  # type: ignore[arg-type]
    workers=settings.HTTP_THREAD_COUNT,
    send_queue_size=0,
)

application = ProtocolTypeRouter(
    {
        "http": BodyBufferingMiddleware(http_application),
        # Imported by name, because consumers load models and Django is set up only above.
        "websocket": import_string("config.routing.websocket_application"),
    }
)
