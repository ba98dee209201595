from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.deprecation import MiddlewareMixin

from seatmate.core.error_responses import is_api_request


class BufferedGZipMiddleware(GZipMiddleware):
    """Skips files: compression removes Content-Length, which download progress needs."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.streaming:
            return response
        return super().process_response(request, response)


class ApiNoStoreMiddleware(MiddlewareMixin):
    """Keeps API responses out of the phone's HTTP cache, which sign-out does not clear."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if is_api_request(request):
            response.setdefault("Cache-Control", "private, no-store")
        return response
