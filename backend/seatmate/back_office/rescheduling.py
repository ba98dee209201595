from collections.abc import Iterable
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from seatmate.back_office.change_messages.announcing import announce_trip_changes
from seatmate.core.local_time import convert_to_local_time
from seatmate.trips.models import MeetingPoint, Tour


def move_departures(tour: Tour, previous_start_date: date, previous_timezone: str) -> None:
    """Move the bookings' departures to the tour's new date and zone, at the same clock time."""
    trips = list(tour.trips.all())
    with announce_trip_changes([trip.pk for trip in trips]):
        for trip in trips:
            local_time = convert_to_local_time(trip.departure_time, previous_timezone)
            moved_time = local_time + (tour.start_date - previous_start_date)
            trip.departure_time = moved_time.replace(tzinfo=ZoneInfo(tour.timezone))
            trip.save(update_fields=["departure_time"])


def move_meeting_points(meetings: Iterable[MeetingPoint], offset: timedelta) -> None:
    for meeting in meetings:
        meeting.time = meeting.local_time + offset
        meeting.save(update_fields=["time"])
