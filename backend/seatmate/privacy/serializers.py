from uuid import UUID

from rest_framework import serializers

from seatmate.customers.services import get_customer_id
from seatmate.privacy.models import DeletionRequest


class DeletionRequestSerializer(serializers.Serializer[DeletionRequest]):
    id = serializers.UUIDField()
    customerId = serializers.SerializerMethodField("get_customer_id")
    createdAt = serializers.DateTimeField(source="created_at")
    status = serializers.ChoiceField(DeletionRequest.Status.choices)

    def get_customer_id(self, deletion_request: DeletionRequest) -> UUID | None:
        return get_customer_id(deletion_request.account) if deletion_request.account else None
