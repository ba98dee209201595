import json
from typing import Any
from urllib.parse import parse_qsl
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.views import PublicApiView
from seatmate.tracking.reports import parse_report
from seatmate.tracking.serializers import BusPositionSerializer
from seatmate.tracking.services import get_shared_position, record_position
from seatmate.trips.models import Vehicle


class BusPositionView(APIView):
    @extend_schema(responses={200: BusPositionSerializer, 204: None})
    def get(self, request: Request, id: UUID) -> Response:
        position = get_shared_position(get_account(request), id)
        if position is None:
            return Response(status=204)
        return Response(BusPositionSerializer(position, context={"trip_id": id}).data)


class TrackerView(PublicApiView):
    """Answers 200 to an unusable report too, because a tracker would resend it forever."""

    @extend_schema(responses={200: None})
    def get(self, request: Request, secret: str) -> Response:
        return self.post(request, secret)

    @extend_schema(request=OpenApiTypes.OBJECT, responses={200: None})
    def post(self, request: Request, secret: str) -> Response:
        vehicle = get_object_or_404(Vehicle, tracker_secret=secret)
        if report := parse_report(read_payload(request)):
            record_position(vehicle.pk, report)
        return Response()


def read_payload(request: Request) -> Any:
    """Return the JSON body, or else the query parameters together with the form body."""
    try:
        return json.loads(request.body)
    except (ValueError, RecursionError):
        return {**request.query_params.dict(), **dict(parse_qsl(request.body.decode("latin-1")))}
