from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.files import build_file_response
from seatmate.core.serializers import validate_input
from seatmate.core.throttling import get_client_address
from seatmate.trips.access import get_accessible_documents
from seatmate.trips.linking import link_booking, verify_booker
from seatmate.trips.serializers import BookingLinkSerializer, TripSerializer, VerificationSerializer
from seatmate.trips.services import get_trips_with_details


class BookingLinkView(APIView):
    @extend_schema(request=BookingLinkSerializer, responses=TripSerializer)
    def post(self, request: Request) -> Response:
        account = get_account(request)
        linked_trip = link_booking(
            **validate_input(BookingLinkSerializer, request.data),
            account=account,
            client_address=get_client_address(request),
        )
        trip = get_trips_with_details(account).get(pk=linked_trip.pk)
        return Response(TripSerializer(trip, context={"request": request}).data)


class VerificationView(APIView):
    @extend_schema(request=VerificationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_input(VerificationSerializer, request.data)
        verify_booker(account=get_account(request), **data)
        return Response(status=204)


class TripListView(APIView):
    @extend_schema(responses=TripSerializer(many=True))
    def get(self, request: Request) -> Response:
        trips = get_trips_with_details(get_account(request))
        return Response(TripSerializer(trips, many=True, context={"request": request}).data)


class DocumentFileView(APIView):
    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> FileResponse:
        document = get_object_or_404(get_accessible_documents(get_account(request)), pk=id)
        return build_file_response(str(document.file), "application/pdf")
