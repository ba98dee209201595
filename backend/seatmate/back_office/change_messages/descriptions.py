"""Describes, in the active language, the changes that travellers must know about."""

from datetime import datetime
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.dateformat import format as format_date
from django.utils.translation import gettext as _

from seatmate.trips.models import MeetingPoint, Tour, Trip

# About 20 m. A smaller correction of a pin does not change where travellers go.
MIN_MOVE_DEGREES = 0.0002


def format_time(instant: datetime, timezone_name: str) -> str:
    return format_date(instant.astimezone(ZoneInfo(timezone_name)), _("D j M, H:i"))


def format_meeting(meeting: MeetingPoint) -> str:
    note = f" ({meeting.note})" if meeting.note else ""
    return f"{format_time(meeting.time, meeting.effective_timezone)}, {meeting.name}{note}"


def describe_move(name: str, old: tuple[float, float], new: tuple[float, float]) -> list[str]:
    if max(abs(old[0] - new[0]), abs(old[1] - new[1])) < MIN_MOVE_DEGREES:
        return []
    values = {
        "name": name,
        "old": "{:.4f}, {:.4f}".format(*old),
        "new": "{:.4f}, {:.4f}".format(*new),
    }
    return [_("%(name)s has moved on the map, from %(old)s to %(new)s.") % values]


def describe_cancellation(was_cancelled: bool, is_cancelled: bool) -> list[str]:
    if was_cancelled == is_cancelled:
        return []
    if is_cancelled:
        return [_("Your trip has been cancelled. Please call us if you have any questions.")]
    return [_("Your trip is no longer cancelled.")]


def describe_trip_changes(old: Trip, new: Trip) -> list[str]:
    if new.tour.is_cancelled:
        return []
    lines = describe_cancellation(old.is_cancelled, new.is_cancelled)
    if new.is_cancelled or max(old.departure_time, new.departure_time) < timezone.now():
        return lines

    old_time, new_time = (
        format_time(trip.departure_time, trip.tour.timezone) for trip in (old, new)
    )
    if old_time != new_time:
        lines.append(
            _("New departure time: %(new)s. Before: %(old)s.") % {"old": old_time, "new": new_time}
        )
    if old.departure_name != new.departure_name:
        names = {"old": old.departure_name, "new": new.departure_name}
        return [*lines, _("New departure point: %(new)s. Before: %(old)s.") % names]
    old_point, new_point = ((trip.departure_lat, trip.departure_lon) for trip in (old, new))
    return lines + describe_move(new.departure_name, old_point, new_point)


def describe_tour_changes(old: Tour, new: Tour) -> list[str]:
    lines = describe_cancellation(old.is_cancelled, new.is_cancelled)
    if new.is_cancelled:
        return lines

    old_meetings = {meeting.pk: meeting for meeting in old.meeting_points.all()}
    for meeting in new.meeting_points.all():
        if old_meeting := old_meetings.pop(meeting.pk, None):
            lines += describe_meeting_change(old_meeting, meeting)
        elif is_later_today(meeting):
            lines.append(_("New meeting point: %(new)s.") % {"new": format_meeting(meeting)})
    return lines + [
        _("This meeting no longer takes place: %(old)s.") % {"old": format_meeting(meeting)}
        for meeting in old_meetings.values()
        if meeting.time > timezone.now()
    ]


def describe_meeting_change(old: MeetingPoint, new: MeetingPoint) -> list[str]:
    if max(old.time, new.time) < timezone.now():
        return []
    texts = {"old": format_meeting(old), "new": format_meeting(new)}
    if texts["old"] != texts["new"]:
        return [_("The meeting is now: %(new)s. Before: %(old)s.") % texts]
    return describe_move(new.name, (old.lat, old.lon), (new.lat, new.lon))


def is_later_today(meeting: MeetingPoint) -> bool:
    now = timezone.localtime(timezone=ZoneInfo(meeting.effective_timezone))
    return now < meeting.time and meeting.time.astimezone(now.tzinfo).date() == now.date()
