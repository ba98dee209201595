from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware


class BufferedGZipMiddleware(GZipMiddleware):
    """Skips files: compression removes Content-Length, which download progress needs."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.streaming:
            return response
        return super().process_response(request, response)
