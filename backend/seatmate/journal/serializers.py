import uuid
from typing import Any

from rest_framework import serializers

from seatmate.sync.serializers import RecordDeletionSerializer, SyncedRecordSerializer

# Counted in Unicode code points, as in the app.
MAX_TEXT_LENGTH = 5000
MAX_PHOTO_COUNT = 10


class JournalPhotoSerializer(serializers.Serializer[Any]):
    key = serializers.UUIDField()
    width = serializers.IntegerField(min_value=1, max_value=100_000)
    height = serializers.IntegerField(min_value=1, max_value=100_000)

    def validate_key(self, key: uuid.UUID) -> str:
        # The value is stored in a JSON column.
        return str(key)


class ConflictCopySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    text = serializers.CharField()
    photos = JournalPhotoSerializer(many=True)


class EntryVersionSerializer(serializers.Serializer[Any]):
    """The fields of a PUT or DELETE with which the server detects and resolves conflicts."""

    baseUpdatedAt = serializers.DateTimeField(
        source="base_updated_at", allow_null=True, required=False, write_only=True
    )
    installationId = serializers.UUIDField(
        source="installation_id", required=False, write_only=True
    )
    resolvedConflictIds = serializers.ListField(
        source="resolved_conflict_ids",
        child=serializers.UUIDField(),
        required=False,
        write_only=True,
    )


class EntryDeletionSerializer(RecordDeletionSerializer, EntryVersionSerializer):
    dayIndex = serializers.IntegerField(
        source="day_index", min_value=1, max_value=1000, required=False
    )


class JournalEntrySerializer(SyncedRecordSerializer, EntryVersionSerializer):
    dayIndex = serializers.IntegerField(source="day_index", min_value=1, max_value=1000)
    date = serializers.DateField(source="day_date", read_only=True)
    text = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, allow_blank=True, trim_whitespace=False
    )
    photos: Any = serializers.ListSerializer(
        child=JournalPhotoSerializer(), max_length=MAX_PHOTO_COUNT
    )
    conflictCopies = ConflictCopySerializer(source="conflict_copies", many=True, read_only=True)


class PhotoUploadSerializer(serializers.Serializer[Any]):
    key = serializers.UUIDField(source="id", required=False)
    file = serializers.FileField(write_only=True)
    width = serializers.IntegerField(read_only=True)
    height = serializers.IntegerField(read_only=True)


class PhotoSizeSerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(["full", "thumbnail"], default="full")
