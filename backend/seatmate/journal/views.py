from uuid import UUID, uuid4

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.files import build_file_response
from seatmate.core.serializers import validate_input
from seatmate.journal.entries import EntryVersion, delete_entry, write_entry
from seatmate.journal.models import JournalEntry, Photo
from seatmate.journal.photos import store_photo
from seatmate.journal.serializers import (
    EntryDeletionSerializer,
    JournalEntrySerializer,
    PhotoSizeSerializer,
    PhotoUploadSerializer,
)
from seatmate.sync.serializers import TripFilterSerializer
from seatmate.sync.services import get_records
from seatmate.sync.views import build_list_response, build_record_response, get_requested_trip_ids

ENTRY_RESPONSES = {200: JournalEntrySerializer, 204: None}


class JournalView(APIView):
    @extend_schema(parameters=[TripFilterSerializer], responses=JournalEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        entries = get_records(JournalEntry, get_account(request), get_requested_trip_ids(request))
        return build_list_response(
            request,
            JournalEntrySerializer,
            entries.select_related("trip__tour").prefetch_related("conflict_copies"),
        )


class JournalEntryView(APIView):
    @extend_schema(request=JournalEntrySerializer, responses=ENTRY_RESPONSES)
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_input(JournalEntrySerializer, request.data)
        entry = write_entry(
            account=get_account(request),
            entry_id=id,
            trip_id=data.pop("trip_id"),
            day_index=data.pop("day_index"),
            version=EntryVersion(**data),
        )
        return build_record_response(request, JournalEntrySerializer, entry)

    @extend_schema(parameters=[EntryDeletionSerializer], responses=ENTRY_RESPONSES)
    def delete(self, request: Request, id: UUID) -> Response:
        data = validate_input(EntryDeletionSerializer, request.query_params)
        entry = delete_entry(
            account=get_account(request),
            entry_id=id,
            trip_id=data.pop("trip_id", None),
            day_index=data.pop("day_index", None),
            version=EntryVersion(**data),
        )
        return build_record_response(request, JournalEntrySerializer, entry)


class PhotoUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=PhotoUploadSerializer, responses={201: PhotoUploadSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(PhotoUploadSerializer, request.data)
        photo = store_photo(
            account=get_account(request), key=data.get("id", uuid4()), file=data["file"]
        )
        return Response(PhotoUploadSerializer(photo).data, status=201)


class PhotoFileView(APIView):
    @extend_schema(
        parameters=[PhotoSizeSerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, key: UUID) -> FileResponse:
        size = validate_input(PhotoSizeSerializer, request.query_params)["size"]
        photo = get_object_or_404(Photo, account=get_account(request), pk=key)
        file = photo.thumbnail if size == "thumbnail" else photo.file
        return build_file_response(str(file), "image/jpeg")
