from typing import Any

from rest_framework import serializers

from seatmate.customers.models import Customer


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
