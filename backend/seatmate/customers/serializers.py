from datetime import date
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from seatmate.customers.models import Customer, ProfileChangeRequest


class CustomerSerializer(serializers.Serializer[Customer]):
    id = serializers.UUIDField()
    authUid = serializers.UUIDField(source="account_id")
    firstName = serializers.CharField(source="first_name")
    lastName = serializers.CharField(source="last_name")
    birthDate = serializers.DateField(source="birth_date", allow_null=True)
    street = serializers.CharField()
    postalCode = serializers.CharField(source="postal_code")
    city = serializers.CharField()
    country = serializers.CharField()
    phone = serializers.CharField()
    email = serializers.CharField()


class ProfileSerializer(serializers.Serializer[Any]):
    accountId = serializers.UUIDField(source="account.id")
    email = serializers.CharField(source="account.email")
    deletionRequestedAt = serializers.DateTimeField(
        source="account.deletion_requested_at", allow_null=True
    )
    customer = CustomerSerializer(allow_null=True)


class ProfileFieldsSerializer(serializers.ModelSerializer[Customer]):
    """Any subset of the editable fields, with the rules of the Customer model."""

    class Meta:
        model = Customer
        fields = [
            "firstName",
            "lastName",
            "birthDate",
            "street",
            "postalCode",
            "city",
            "country",
            "phone",
            "email",
        ]
        extra_kwargs = {
            "firstName": {"source": "first_name", "required": False},
            "lastName": {"source": "last_name", "required": False},
            "birthDate": {"source": "birth_date", "allow_null": False},
            "postalCode": {"source": "postal_code"},
        }

    def validate_birthDate(self, birth_date: date) -> date:  # noqa: N802 (named after the field)
        if not date(1900, 1, 1) <= birth_date <= timezone.localdate():
            raise serializers.ValidationError("birthDate must be between 1900 and today.")
        return birth_date

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs:
            raise serializers.ValidationError("At least one field is required.")
        return attrs


class ProfileChangeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    customerId = serializers.UUIDField(source="customer_id", read_only=True)
    fields = ProfileFieldsSerializer()  # type: ignore[assignment]
    status = serializers.ChoiceField(ProfileChangeRequest.Status.choices, read_only=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)
