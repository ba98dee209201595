from typing import Any
from uuid import UUID

from rest_framework import serializers


class TripFilterSerializer(serializers.Serializer[Any]):
    tripId = serializers.UUIDField(source="trip_id", required=False)


class RecordDeletionSerializer(serializers.Serializer[Any]):
    tripId = serializers.UUIDField(
        source="trip_id",
        required=False,
        help_text="Lets a deletion that overtakes the record's first PUT leave a tombstone.",
    )
    updatedAt = serializers.DateTimeField(source="updated_at")


class SyncedRecordSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    tripId = serializers.UUIDField(source="trip_id")
    customerId = serializers.SerializerMethodField("get_customer_id")
    updatedAt = serializers.DateTimeField(source="updated_at")

    def get_customer_id(self, record: object) -> UUID | None:
        customer_id: UUID | None = self.context["customer_id"]
        return customer_id
