from typing import Any

from rest_framework import serializers

from seatmate.core.fields import LatitudeField, LongitudeField
from seatmate.places.models import MAX_POI_NAME_LENGTH, MAX_POI_NOTE_LENGTH, Place
from seatmate.sync.serializers import SyncedRecordSerializer


class PoiSerializer(SyncedRecordSerializer):
    name = serializers.CharField(max_length=MAX_POI_NAME_LENGTH)
    note = serializers.CharField(max_length=MAX_POI_NOTE_LENGTH, allow_blank=True, default="")
    lat = LatitudeField()
    lon = LongitudeField()
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)


class PlaceQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(max_length=100, allow_blank=True)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)


class PlaceSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()
    locality = serializers.CharField()
    category = serializers.ChoiceField(Place.Category.choices)
    lat = serializers.FloatField()
    lon = serializers.FloatField()
