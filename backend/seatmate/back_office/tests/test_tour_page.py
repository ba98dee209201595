from datetime import date, datetime
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from seatmate.back_office.tests.forms import read_admin_form, submit_admin_form
from seatmate.checklists.tests.factories import assign_template
from seatmate.tracking.models import VehiclePosition
from seatmate.trips.tests.factories import (
    MeetingPointFactory,
    TourFactory,
    TripFactory,
    VehicleFactory,
)

NEW_MEETING = {
    "meeting_points-TOTAL_FORMS": 1,
    "meeting_points-0-name": "Tower Hill",
    "meeting_points-0-time": "2027-05-11T16:30",
    "meeting_points-0-coordinates": "51.5098, -0.0766",
}


@pytest.fixture
def tour():
    return TourFactory(
        start_date=date(2027, 5, 10), destination_timezone="Europe/London", vehicle=VehicleFactory()
    )


@pytest.fixture
def save_tour(admin_client, tour):
    def submit_changes(changes):
        submit_admin_form(admin_client, f"/admin/trips/tour/{tour.pk}/change/", changes)
        tour.refresh_from_db()

    return submit_changes


def test_meeting_time_is_entered_in_the_destinations_time_zone(tour, save_tour):
    save_tour(NEW_MEETING)

    assert tour.meeting_points.get().time == datetime.fromisoformat("2027-05-11T15:30Z")


def test_corrected_time_zone_keeps_the_meetings_clock_time(tour, save_tour):
    save_tour(NEW_MEETING)

    save_tour({"destination_timezone": "Europe/Athens"})

    assert tour.meeting_points.get().time == datetime.fromisoformat("2027-05-11T13:30Z")


def test_meeting_point_can_take_the_vehicles_position(tour, save_tour):
    VehiclePosition.objects.create(
        vehicle=tour.vehicle, lat=51.5, lon=-0.1, recorded_at=timezone.now()
    )

    save_tour(
        {
            **NEW_MEETING,
            "meeting_points-0-coordinates": "",
            "meeting_points-0-vehicle_position": "on",
        }
    )

    assert tour.meeting_points.values_list("lat", "lon").get() == (51.5, -0.1)


def test_moving_the_tour_moves_its_departures(tour, save_tour):
    TripFactory(tour=tour)

    save_tour({"start_date": "2027-05-12"})

    assert tour.trips.get().departure_time == datetime.fromisoformat("2027-05-12T04:30Z")


def test_uploaded_cover_is_served_as_a_phone_sized_jpeg(client, tour, save_tour):
    upload = BytesIO()
    Image.new("RGB", (4200, 2100)).save(upload, "PNG")
    save_tour({"cover": SimpleUploadedFile("cover.png", upload.getvalue())})

    image = Image.open(BytesIO(client.get(tour.cover.url).getvalue()))

    assert (image.format, image.size) == ("JPEG", (1400, 700))


def test_copied_meeting_keeps_its_day_and_clock_time_across_daylight_saving(tour, save_tour):
    winter_meeting = MeetingPointFactory(
        tour__start_date=date(2027, 2, 1), time="2027-02-02T15:30Z"
    )

    save_tour({"source_tour": winter_meeting.tour_id})

    assert tour.meeting_points.get().time == datetime.fromisoformat("2027-05-11T14:30Z")


def test_copy_takes_over_cover_checklist_and_itinerary(tour, save_tour):
    source = TourFactory(cover="images/cover.jpg")
    template = assign_template(source, ["Towel"])
    source.itinerary_days.create(day_index=1, title="Arrival")

    save_tour({"source_tour": source.pk})

    assert (tour.cover, tour.checklist_assignment.template, tour.itinerary_days.get().title) == (
        "images/cover.jpg",
        template,
        "Arrival",
    )


def test_moving_the_tour_moves_its_meeting_points(tour, save_tour):
    save_tour(NEW_MEETING)

    save_tour({"start_date": "2027-05-12"})

    assert tour.meeting_points.get().time == datetime.fromisoformat("2027-05-13T15:30Z")


def test_stale_page_does_not_undo_a_cancellation(admin_client, tour, save_tour):
    path = f"/admin/trips/tour/{tour.pk}/change/"
    stale_form = read_admin_form(admin_client, path)
    save_tour({"is_cancelled": "on"})

    response = admin_client.post(path, {**stale_form, "title": "New title"})

    tour.refresh_from_db()
    assert (tour.is_cancelled, "changed while your page was open" in response.text) == (True, True)


def test_itinerary_days_can_swap_their_numbers(tour, save_tour):
    tour.itinerary_days.create(day_index=1, title="Arrival")
    tour.itinerary_days.create(day_index=2, title="Castle")

    save_tour({"itinerary_days-0-day_index": 2, "itinerary_days-1-day_index": 1})

    assert [day.title for day in tour.itinerary_days.all()] == ["Castle", "Arrival"]
