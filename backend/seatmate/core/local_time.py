"""Lets staff enter a time as the clock at its location shows it."""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django import forms
from django.forms.utils import from_current_timezone
from django.utils import timezone
from unfold.widgets import INPUT_CLASSES


class LocalDateTimeField(forms.DateTimeField):
    """Cleans to a naive datetime; the form applies the time zone with convert_from_local_time."""

    def __init__(self, **kwargs: Any) -> None:
        attributes = {"type": "datetime-local", "class": " ".join(INPUT_CLASSES)}
        super().__init__(widget=forms.DateTimeInput(attributes, "%Y-%m-%dT%H:%M"), **kwargs)

    def to_python(self, value: Any) -> datetime | None:
        parsed_value = super().to_python(value)
        return parsed_value and parsed_value.replace(tzinfo=None)


def convert_to_local_time(instant: datetime, timezone_name: str) -> datetime:
    return timezone.make_naive(instant, ZoneInfo(timezone_name)).replace(second=0, microsecond=0)


def convert_from_local_time(local_time: datetime, timezone_name: str) -> datetime:
    """Raises ValidationError if a daylight saving change skips or repeats `local_time`."""
    with timezone.override(timezone_name):
        return from_current_timezone(local_time)
