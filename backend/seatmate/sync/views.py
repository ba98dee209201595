"""The steps that the views of all synced records share."""

from collections.abc import Iterable
from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from seatmate.accounts.authentication import get_account
from seatmate.core.serializers import validate_input
from seatmate.customers.services import get_customer_id
from seatmate.sync.models import SyncedRecord
from seatmate.sync.serializers import SyncedRecordSerializer, TripFilterSerializer
from seatmate.sync.services import select_trip_ids


def get_requested_trip_ids(request: Request) -> list[UUID]:
    trip_filter = validate_input(TripFilterSerializer, request.query_params)
    return select_trip_ids(get_account(request), trip_filter.get("trip_id"))


def build_list_response(
    request: Request,
    serializer_class: type[SyncedRecordSerializer],
    records: Iterable[SyncedRecord],
) -> Response:
    context = {"customer_id": get_customer_id(get_account(request))}
    return Response(serializer_class(records, many=True, context=context).data)


def build_record_response(
    request: Request, serializer_class: type[SyncedRecordSerializer], record: SyncedRecord
) -> Response:
    """Return the stored record, or 204 if the stored state is a tombstone."""
    if record.deleted_at:
        return Response(status=204)
    context = {"customer_id": get_customer_id(get_account(request))}
    return Response(serializer_class(record, context=context).data)
