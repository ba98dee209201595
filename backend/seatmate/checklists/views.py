from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.checklists.models import ChecklistItem
from seatmate.checklists.serializers import ChecklistItemSerializer
from seatmate.checklists.services import ITEM_LIMIT, get_checklist_items
from seatmate.core.serializers import validate_input
from seatmate.sync.serializers import RecordDeletionSerializer, TripFilterSerializer
from seatmate.sync.services import delete_record, write_record
from seatmate.sync.views import build_list_response, build_record_response, get_requested_trip_ids


class ChecklistView(APIView):
    @extend_schema(parameters=[TripFilterSerializer], responses=ChecklistItemSerializer(many=True))
    def get(self, request: Request) -> Response:
        items = get_checklist_items(get_account(request), get_requested_trip_ids(request))
        return build_list_response(request, ChecklistItemSerializer, items)


class ChecklistItemView(APIView):
    @extend_schema(
        request=ChecklistItemSerializer, responses={200: ChecklistItemSerializer, 204: None}
    )
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_input(ChecklistItemSerializer, request.data)
        item = write_record(
            ChecklistItem, ITEM_LIMIT, account=get_account(request), record_id=id, **data
        )
        return build_record_response(request, ChecklistItemSerializer, item)

    @extend_schema(
        parameters=[RecordDeletionSerializer], responses={200: ChecklistItemSerializer, 204: None}
    )
    def delete(self, request: Request, id: UUID) -> Response:
        data = validate_input(RecordDeletionSerializer, request.query_params)
        item = delete_record(ChecklistItem, account=get_account(request), record_id=id, **data)
        return build_record_response(request, ChecklistItemSerializer, item)
