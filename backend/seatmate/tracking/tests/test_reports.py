from datetime import UTC, datetime

import pytest

from seatmate.tracking.models import VehiclePosition
from seatmate.trips.tests.factories import VehicleFactory

FORM_TYPE = "application/x-www-form-urlencoded"
RECORDED_AT = datetime(2027, 5, 10, 8, tzinfo=UTC)
QUERY = "id=coach-17&lat=47.1394&lon=9.5251&timestamp=1809936000&bearing=90.0&batt=81"
COORDINATES = {"latitude": 47.1394, "longitude": 9.5251}
EXPECTED_POSITION = (47.1394, 9.5251, 90, RECORDED_AT)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to("2027-05-10T08:01:00Z", tick=False)


@pytest.fixture
def vehicle():
    return VehicleFactory()


@pytest.fixture
def tracker_path(vehicle):
    return f"/api/v1/tracking/{vehicle.tracker_secret}"


def get_stored_position():
    return VehiclePosition.objects.values_list("lat", "lon", "heading", "recorded_at").get()


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(
    "query",
    [
        QUERY,
        "location=47.1394,9.5251&timestamp=1809936000000&heading=90",
        "lat=47.1394&lon=9.5251&timestamp=2027-05-10T10:00:00%2B02:00&heading=90",
        "lat=47.1394&lon=9.5251&timestamp=2027-05-10+08:00:00&heading=90",
    ],
)
def test_query_string_is_stored(client, tracker_path, method, query):
    response = client.generic(method, f"{tracker_path}?{query}")

    assert (response.status_code, get_stored_position()) == (200, EXPECTED_POSITION)


def test_form_body_is_stored(client, tracker_path):
    response = client.post(tracker_path, QUERY, content_type=FORM_TYPE)

    assert (response.status_code, get_stored_position()) == (200, EXPECTED_POSITION)


@pytest.mark.parametrize(
    "body",
    [
        {
            "location": {
                "timestamp": "2027-05-10T08:00:00.000Z",
                "coords": {**COORDINATES, "heading": 90},
            }
        },
        {
            "position": {
                "fixTime": "2027-05-10T08:00:00.000+00:00",
                "valid": True,
                "course": 90,
                **COORDINATES,
            }
        },
        {"position": {"fixTime": "2027-05-10T08:00:00.000+0000", "course": 90, **COORDINATES}},
    ],
)
def test_json_body_is_stored(client, tracker_path, body):
    response = client.post(tracker_path, body, content_type="application/json")

    assert (response.status_code, get_stored_position()) == (200, EXPECTED_POSITION)


def test_negative_heading_is_unknown(client, tracker_path):
    client.get(f"{tracker_path}?lat=47&lon=9&heading=-1")

    assert VehiclePosition.objects.get().heading is None


@pytest.mark.parametrize(
    "body",
    [
        "id=coach-17",
        "lat=0&lon=0",
        "lat=91&lon=9",
        "lat=nan&lon=9",
        "lat=48&lon=9&valid=false",
        "lat=48&lon=9&accuracy=5000",
        "lat=48&lon=9&timestamp=1809935000",
        "lat=48&lon=9&timestamp=2037-01-01T00:00:00Z",
        "lat=48&lon=9&timestamp=1e99",
        '{"location": {"timestamp": "2027-05-10T08:00:30Z"}}',
        '{"position": ',
        "[]",
    ],
)
def test_unusable_report_gets_200_and_keeps_the_position(client, tracker_path, body):
    client.post(tracker_path, QUERY, content_type=FORM_TYPE)

    response = client.post(tracker_path, body, content_type=FORM_TYPE)

    assert (response.status_code, get_stored_position()) == (200, EXPECTED_POSITION)


def test_report_from_a_fast_clock_does_not_block_the_next_one(client, tracker_path):
    client.get(f"{tracker_path}?lat=47&lon=9&timestamp=2027-05-10T08:02:30Z")

    client.get(f"{tracker_path}?lat=48&lon=9")

    assert VehiclePosition.objects.get().lat == 48


def test_replaced_tracker_url_is_a_404(client, admin_client, vehicle, tracker_path):
    admin_client.post(
        "/admin/trips/vehicle/", {"action": "rotate_secrets", "_selected_action": vehicle.pk}
    )

    assert client.get(f"{tracker_path}?{QUERY}").status_code == 404
