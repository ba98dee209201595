from rest_framework import serializers

from seatmate.checklists.models import MAX_LABEL_LENGTH
from seatmate.sync.serializers import SyncedRecordSerializer


class ChecklistItemSerializer(SyncedRecordSerializer):
    category = serializers.CharField(max_length=MAX_LABEL_LENGTH)
    label = serializers.CharField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]
    checked = serializers.BooleanField()
    fromTemplate = serializers.BooleanField(source="is_from_template", read_only=True)
    sortOrder = serializers.IntegerField(source="sort_order", min_value=0, max_value=1_000_000_000)
