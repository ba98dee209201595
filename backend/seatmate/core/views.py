from uuid import UUID

from django.db import DatabaseError, connection
from django.http import FileResponse, HttpRequest
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.core.errors import ApiError
from seatmate.core.files import build_file_response
from seatmate.core.serializers import OperatorSerializer
from seatmate.core.services import get_operator


class PublicApiView(APIView):
    """A route that needs no account and ignores a stale bearer header."""

    authentication_classes = ()
    permission_classes = ()

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header value, Django REST framework turns a 401 into a 403.
        return "Bearer"


class HealthView(PublicApiView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        # Replaces the connections that a database restart closed.
        connection.pool.check()  # type: ignore[attr-defined]
        try:
            connection.ensure_connection()
        except DatabaseError as error:
            message = "The database is unreachable."
            raise ApiError("database_unavailable", message, status_code=503) from error
        return Response(status=204)


class OperatorView(PublicApiView):
    @extend_schema(responses=OperatorSerializer)
    def get(self, request: Request) -> Response:
        return Response(OperatorSerializer(get_operator()).data)


@require_safe
def serve_public_image(request: HttpRequest, image_id: UUID) -> FileResponse:
    cache_control = "public, max-age=31536000, immutable"
    return build_file_response(f"images/{image_id}.jpg", "image/jpeg", cache_control)
