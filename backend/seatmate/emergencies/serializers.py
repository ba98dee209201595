from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from seatmate.core.fields import LatitudeField, LongitudeField
from seatmate.customers.services import get_customer_id
from seatmate.emergencies.models import EmergencyReport


class EmergencyReportSerializer(serializers.Serializer[EmergencyReport]):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    customerId = serializers.SerializerMethodField("get_customer_id")
    lat = LatitudeField(allow_null=True, required=False)
    lon = LongitudeField(allow_null=True, required=False)
    accuracyMeters = serializers.IntegerField(
        source="accuracy_meters", min_value=0, max_value=40_000_000, allow_null=True, required=False
    )
    locatedAt = serializers.DateTimeField(source="located_at", allow_null=True, required=False)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)
    acknowledged = serializers.BooleanField(source="is_acknowledged", read_only=True)

    def get_customer_id(self, report: EmergencyReport) -> UUID | None:
        return get_customer_id(report.account)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A phone's wrong clock must not cause a refusal, so an implausible time is dropped.
        if attrs.get("located_at") and abs(timezone.now() - attrs["located_at"]).days > 30:
            attrs["located_at"] = None
        return attrs
