from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.serializers import validate_input
from seatmate.places.models import Poi
from seatmate.places.search import search_places
from seatmate.places.serializers import PlaceQuerySerializer, PlaceSerializer, PoiSerializer
from seatmate.sync.serializers import RecordDeletionSerializer, TripFilterSerializer
from seatmate.sync.services import RecordLimit, delete_record, get_records, write_record
from seatmate.sync.views import build_list_response, build_record_response, get_requested_trip_ids

POI_LIMIT = RecordLimit(50, "poi_limit_reached")


class PlaceSearchView(APIView):
    @extend_schema(parameters=[PlaceQuerySerializer], responses=PlaceSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(PlaceQuerySerializer, request.query_params)
        origin = (query["lat"], query["lon"]) if "lat" in query and "lon" in query else None
        return Response(PlaceSerializer(search_places(query["q"], origin), many=True).data)


class PoiListView(APIView):
    @extend_schema(parameters=[TripFilterSerializer], responses=PoiSerializer(many=True))
    def get(self, request: Request) -> Response:
        pois = get_records(Poi, get_account(request), get_requested_trip_ids(request))
        return build_list_response(request, PoiSerializer, pois)


class PoiView(APIView):
    @extend_schema(request=PoiSerializer, responses={200: PoiSerializer, 204: None})
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_input(PoiSerializer, request.data)
        poi = write_record(Poi, POI_LIMIT, account=get_account(request), record_id=id, **data)
        return build_record_response(request, PoiSerializer, poi)

    @extend_schema(parameters=[RecordDeletionSerializer], responses={200: PoiSerializer, 204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        data = validate_input(RecordDeletionSerializer, request.query_params)
        poi = delete_record(Poi, account=get_account(request), record_id=id, **data)
        return build_record_response(request, PoiSerializer, poi)
