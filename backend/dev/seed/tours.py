from datetime import timedelta
from typing import NamedTuple

from django.core.files.storage import default_storage
from django.utils import timezone

from dev.seed.demo import COVER_DIRECTORY, OPERATOR_TIMEZONE, Demo, build_local_datetime
from seatmate.core.images import convert_public_image
from seatmate.trips.models import Tour, Vehicle


class DemoTour(NamedTuple):
    code_prefix: str
    title: str
    cover_name: str
    start_offset_days: int
    day_count: int
    destination_timezone: str


TOURS = {
    "garda": DemoTour("GAR", "Lake Garda and Verona", "lake-garda", -2, 5, "Europe/Rome"),
    "prague": DemoTour("PRG", "Golden Prague", "prague", 24, 4, "Europe/Prague"),
    "tuscany": DemoTour("TUS", "Tuscan hill towns", "tuscany", -111, 7, "Europe/Rome"),
    "venice": DemoTour("VEN", "Venice by the lagoon", "venice", -280, 4, "Europe/Rome"),
    "norway": DemoTour("NOR", "Norway’s fjords", "norway-fjord", -555, 10, "Europe/Oslo"),
    "holland": DemoTour("HOL", "Holland in bloom", "holland-tulips", -631, 4, "Europe/Amsterdam"),
}

# Tour, day index, local time, name, note, latitude, longitude. No time means "soon".
MEETING_POINTS = [
    ("garda", 1, "12:45", "Brenner service area", "After the lunch stop", 47.0037, 11.5064),
    ("garda", 2, "17:00", "Piazza Bra, Verona", "By the city gate", 45.4374, 10.9918),
    ("garda", 3, None, "Piazzale Monte Baldo", "Coach park, row C", 45.4882, 10.6094),
    ("garda", 4, "09:00", "Hotel Oliveto", "At the entrance", 45.5468, 10.7205),
    ("garda", 4, "16:30", "Malcesine cable car", "Valley station", 45.7655, 10.8129),
    ("garda", 5, "08:30", "Bardolino harbour", "Bring your luggage", 45.5478, 10.7190),
    ("prague", 2, "16:00", "Prague Castle", "Coach stop on Mariánské hradby", 50.0946, 14.3987),
    ("prague", 3, "17:30", "Čech Bridge", "On the Old Town side", 50.0922, 14.4177),
]


def seed_vehicle(demo: Demo) -> Vehicle:
    vehicle, _ = Vehicle.objects.get_or_create(
        number_plate=f"M-BW {demo.build_unique_number(2041)}",
        defaults={"description": "White coach, green stripe"},
    )
    return vehicle


def seed_tours(demo: Demo) -> None:
    vehicle = seed_vehicle(demo)
    for key, demo_tour in TOURS.items():
        demo.tours[key] = seed_tour(demo, demo_tour, vehicle)
    seed_meeting_points(demo)


def seed_tour(demo: Demo, demo_tour: DemoTour, vehicle: Vehicle) -> Tour:
    today = timezone.localdate(timezone=OPERATOR_TIMEZONE)
    start_date = today + timedelta(days=demo_tour.start_offset_days)
    tour, _ = Tour.objects.update_or_create(
        code=f"{demo_tour.code_prefix}-{demo.build_unique_number(100)}",
        defaults={
            "title": demo_tour.title,
            "start_date": start_date,
            "end_date": start_date + timedelta(days=demo_tour.day_count - 1),
            "destination_timezone": demo_tour.destination_timezone,
            "emergency_phone": "+49 89 99998 112",
            "vehicle": vehicle,
            "is_cancelled": demo_tour is TOURS["venice"],
        },
    )
    if not tour.cover or not default_storage.exists(str(tour.cover)):
        with (COVER_DIRECTORY / f"{demo_tour.cover_name}.jpg").open("rb") as file:
            tour.cover.save("cover.jpg", convert_public_image(file))
    return tour


def seed_meeting_points(demo: Demo) -> None:
    now = timezone.now()
    last_quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    upcoming_time = last_quarter_hour + timedelta(hours=1)
    for tour_key, day_index, clock_time, name, note, lat, lon in MEETING_POINTS:
        tour = demo.tours[tour_key]
        day = tour.start_date + timedelta(days=day_index - 1)
        time = build_local_datetime(day, clock_time) if clock_time else upcoming_time
        tour.meeting_points.update_or_create(
            name=name, note=note, defaults={"time": time, "lat": lat, "lon": lon}
        )
