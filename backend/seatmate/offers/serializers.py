from typing import Any

from rest_framework import serializers


class OfferSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    summary = serializers.CharField()
    body = serializers.CharField()
    images = serializers.ListField(source="image_files", child=serializers.ImageField())
    priceText = serializers.CharField(source="price_text")
    startDate = serializers.DateField(source="start_date", allow_null=True)
    endDate = serializers.DateField(source="end_date", allow_null=True)
    validFrom = serializers.DateField(source="valid_from")
    validTo = serializers.DateField(source="valid_to")
    isRequested = serializers.BooleanField(source="is_requested")


class EnquirySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="enquiry_id")
    travellerCount = serializers.IntegerField(source="traveller_count", min_value=1, max_value=20)
    note = serializers.CharField(max_length=1000, allow_blank=True, default="")
