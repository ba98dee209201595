from typing import Any

from rest_framework import serializers

from seatmate.core.models import Operator


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any
) -> dict[str, Any]:
    """Return the validated form of `data`, or raise a ValidationError that becomes a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class OperatorSerializer(serializers.Serializer[Operator]):
    name = serializers.CharField()
    phone = serializers.CharField()
    email = serializers.CharField()
    privacyPolicyUrl = serializers.CharField(source="privacy_policy_url")
    legalNoticeUrl = serializers.CharField(source="legal_notice_url")
