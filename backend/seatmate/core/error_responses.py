"""Gives every API error the body {code, message, field}."""

from typing import Any

from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from rest_framework.exceptions import APIException, ErrorDetail, NotFound
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from seatmate.core.errors import ApiError


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = NotFound()
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        root_field = exception.field if isinstance(exception, ApiError) else None
        field, detail = flatten_errors(exception.detail, root_field)[0]
        response.data = {"code": detail.code, "message": str(detail), "field": field}
    return response


def flatten_errors(detail: Any, field: str | None) -> list[tuple[str | None, ErrorDetail]]:
    """Return each error in the nested `detail`, with the name of its innermost field."""
    if isinstance(detail, list):
        return [error for item in detail for error in flatten_errors(item, field)]
    if isinstance(detail, dict):
        return [
            error
            for key, value in detail.items()
            for error in flatten_errors(value, key if is_field_name(key) else field)
        ]
    return [(field, detail)]


def is_field_name(key: str | int) -> bool:
    return isinstance(key, str) and key != api_settings.NON_FIELD_ERRORS_KEY


def is_api_request(request: HttpRequest) -> bool:
    return request.path.startswith("/api/")


def build_error_response(status_code: int, code: str, message: str) -> JsonResponse:
    return JsonResponse({"code": code, "message": message, "field": None}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_api_request(request):
        return build_error_response(400, "bad_request", "The request is malformed.")
    return defaults.bad_request(request, exception)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_api_request(request):
        return build_error_response(404, "not_found", "No route matches the path.")
    return defaults.page_not_found(request, exception)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if is_api_request(request):
        return build_error_response(500, "server_error", "Internal server error.")
    return defaults.server_error(request)
