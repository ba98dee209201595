from typing import Any

from rest_framework import serializers


class MessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id", allow_null=True)
    title = serializers.CharField()
    body = serializers.CharField()
    sentAt = serializers.DateTimeField(source="sent_at")
    readAt = serializers.DateTimeField(source="read_at", allow_null=True)


class ReceiptSerializer(serializers.Serializer[Any]):
    read = serializers.BooleanField(
        source="is_read", help_text="False if only the notification was displayed."
    )


class DeviceSerializer(serializers.Serializer[Any]):
    token = serializers.SlugField(max_length=255)
