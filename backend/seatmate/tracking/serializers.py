from uuid import UUID

from rest_framework import serializers

from seatmate.tracking.models import VehiclePosition


class BusPositionSerializer(serializers.Serializer[VehiclePosition]):
    tripId = serializers.SerializerMethodField("get_trip_id")
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    heading = serializers.FloatField(allow_null=True)
    recordedAt = serializers.DateTimeField(source="recorded_at")

    def get_trip_id(self, position: VehiclePosition) -> UUID:
        trip_id: UUID = self.context["trip_id"]
        return trip_id
