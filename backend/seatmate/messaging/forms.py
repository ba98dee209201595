from typing import Any

from django import forms
from django.utils import timezone
from unfold.widgets import UnfoldBooleanWidget

from seatmate.core.local_time import (
    LocalDateTimeField,
    convert_from_local_time,
    convert_to_local_time,
)
from seatmate.messaging.models import Message
from seatmate.trips.models import Tour, Trip
from seatmate.trips.models.tours import DEFAULT_TIMEZONE


def get_schedule_timezone(tour: Tour | None, trip: Trip | None) -> str:
    addressed_tour = trip.tour if trip else tour
    return addressed_tour.destination_timezone if addressed_tour else DEFAULT_TIMEZONE


class MessageForm(forms.ModelForm[Message]):
    is_for_everyone = forms.BooleanField(
        label="Send to every traveller", required=False, widget=UnfoldBooleanWidget
    )
    due_at = LocalDateTimeField(
        label="Send at",
        required=False,
        help_text=f"Leave empty to send now. Destination time; {DEFAULT_TIMEZONE} for everyone.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        message = self.instance
        if not message._state.adding:
            timezone_name = get_schedule_timezone(message.tour, message.trip)
            self.initial["due_at"] = convert_to_local_time(message.due_at, timezone_name)
            self.initial["is_for_everyone"] = not (message.tour or message.trip)

    def clean_due_at(self) -> Any:
        local_time = self.cleaned_data["due_at"]
        timezone_name = get_schedule_timezone(
            self.cleaned_data.get("tour"), self.cleaned_data.get("trip")
        )
        return convert_from_local_time(local_time, timezone_name) if local_time else timezone.now()

    def clean(self) -> None:
        audiences = [self.cleaned_data.get(name) for name in ("tour", "trip", "is_for_everyone")]
        if sum(map(bool, audiences)) != 1:
            raise forms.ValidationError("Choose exactly one audience.")


class GuideMessageForm(MessageForm):
    is_for_everyone = None  # type: ignore[assignment]
