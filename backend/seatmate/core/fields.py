import math
from typing import Any

from rest_framework import serializers


class LatitudeField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, validators=[reject_nan], **kwargs)


class LongitudeField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, validators=[reject_nan], **kwargs)


def reject_nan(value: float) -> None:
    # NaN passes every range check, and JSON cannot represent it.
    if math.isnan(value):
        raise serializers.ValidationError("A number is required.")
