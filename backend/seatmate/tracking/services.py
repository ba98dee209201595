from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from seatmate.accounts.models import Account
from seatmate.core.events import publish_events
from seatmate.tracking.models import VehiclePosition
from seatmate.tracking.reports import PositionReport
from seatmate.tracking.serializers import BusPositionSerializer
from seatmate.trips.access import get_account_trip_pairs, require_trip_access
from seatmate.trips.models import Trip

SHARING_LEAD_TIME = timedelta(hours=3)


def get_sharing_trip_ids(position: VehiclePosition) -> list[UUID]:
    """Return the trips whose travellers may see `position` now.

    Sharing starts SHARING_LEAD_TIME before a trip's departure. It ends with the trip, or earlier
    when the vehicle departs on another tour.
    """
    now = timezone.now()
    trips = Trip.objects.filter(tour__vehicle=position.vehicle_id).filter_active()
    departures = trips.filter(departure_time__lte=now).order_by("-departure_time")
    last_tour_id, last_departure_time = departures.values_list(
        "tour_id", "departure_time"
    ).first() or (None, now)
    open_trips = trips.filter_current().filter(
        departure_time__lte=position.recorded_at + SHARING_LEAD_TIME
    )
    return [
        trip_id
        for trip_id, tour_id, departure_time in open_trips.values_list(
            "id", "tour_id", "departure_time"
        )
        if tour_id == last_tour_id or departure_time >= last_departure_time
    ]


def get_shared_position(account: Account, trip_id: UUID) -> VehiclePosition | None:
    require_trip_access(account, trip_id)
    position = VehiclePosition.objects.filter(vehicle__tours__trips=trip_id).first()
    return position if position and trip_id in get_sharing_trip_ids(position) else None


def record_position(vehicle_id: UUID, report: PositionReport) -> None:
    """Store and publish `report`, unless the stored position is newer."""
    position = VehiclePosition(vehicle_id=vehicle_id, **asdict(report))
    VehiclePosition.objects.bulk_create([position], ignore_conflicts=True)
    replaceable_positions = VehiclePosition.objects.filter(
        pk=vehicle_id, recorded_at__lte=report.recorded_at
    )
    if replaceable_positions.update(**asdict(report)):
        publish_position(position)


def publish_position(position: VehiclePosition) -> None:
    data = BusPositionSerializer(position, context={"trip_id": None}).data
    publish_events(
        (account_id, {"type": "busPosition", "payload": {**data, "tripId": trip_id}})
        for account_id, trip_id in get_account_trip_pairs(get_sharing_trip_ids(position))
    )
