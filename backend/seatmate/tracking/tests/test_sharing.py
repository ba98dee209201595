from datetime import date, timedelta

import pytest
from channels.db import database_sync_to_async
from django.test import Client

from seatmate.accounts.tests.factories import create_api_client
from seatmate.accounts.tests.sockets import open_authenticated_socket, open_socket
from seatmate.trips.tests.factories import TripFactory, VehicleFactory


@pytest.fixture
def vehicle():
    return VehicleFactory()


@pytest.fixture
def create_trip(account, vehicle):
    return lambda **fields: TripFactory(
        **{"customer__account": account, "tour__vehicle": vehicle, **fields}
    )


def report_position(vehicle):
    Client().get(f"/api/v1/tracking/{vehicle.tracker_secret}?lat=45.5&lon=10.6")


def is_position_shared(trip):
    report_position(trip.tour.vehicle)
    client = create_api_client(trip.customer.account)
    return client.get(f"/api/v1/trips/{trip.pk}/bus-position").status_code == 200


@pytest.mark.parametrize(
    ("now", "is_expected"),
    [
        ("2027-05-10T01:29Z", False),
        ("2027-05-10T01:30Z", True),
        ("2027-05-14T21:59Z", True),
        ("2027-05-14T22:00Z", False),
    ],
)
def test_position_is_shared_from_three_hours_before_departure_until_the_end(
    create_trip, time_machine, now, is_expected
):
    trip = create_trip(tour__start_date=date(2027, 5, 10))
    time_machine.move_to(now)

    assert is_position_shared(trip) == is_expected


def test_cancelled_trip_gets_no_position(create_trip):
    assert not is_position_shared(create_trip(tour__is_ongoing=True, is_cancelled=True))


def test_sharing_ends_when_the_vehicles_next_tour_departs(create_trip):
    trip = create_trip(tour__is_ongoing=True)
    create_trip(customer__account=None, tour__start_date=trip.tour.start_date + timedelta(days=1))

    assert not is_position_shared(trip)


def test_later_pickup_on_the_same_tour_does_not_end_sharing(create_trip):
    trip = create_trip(tour__is_ongoing=True)
    TripFactory(tour=trip.tour, departure_time=trip.departure_time + timedelta(hours=1))

    assert is_position_shared(trip)


def test_position_of_another_customers_trip_is_a_404(api_client):
    assert api_client.get(f"/api/v1/trips/{TripFactory().pk}/bus-position").status_code == 404


@pytest.mark.django_db(transaction=True)
class TestSocket:
    async def test_traveller_receives_the_position(self, account, vehicle, create_trip):
        trip = await database_sync_to_async(create_trip)(tour__is_ongoing=True)
        async with open_authenticated_socket(account) as socket:
            await database_sync_to_async(report_position)(vehicle)

            payload = (await socket.receive_json_from(10))["payload"]

        assert (payload["tripId"], payload["lat"]) == (str(trip.pk), 45.5)

    @pytest.mark.parametrize(
        "trip_fields",
        [{"tour__is_ongoing": True, "tour__vehicle": None}, {}],
        ids=["another-tour", "before-the-window"],
    )
    async def test_other_travellers_receive_nothing(
        self, account, vehicle, create_trip, trip_fields
    ):
        await database_sync_to_async(create_trip)(customer__account=None, tour__is_ongoing=True)
        await database_sync_to_async(create_trip)(**trip_fields)
        async with open_authenticated_socket(account) as socket:
            await database_sync_to_async(report_position)(vehicle)

            assert await socket.receive_nothing()

    async def test_socket_without_a_token_receives_nothing(self, vehicle, create_trip):
        await database_sync_to_async(create_trip)(tour__is_ongoing=True)
        async with open_socket() as socket:
            await database_sync_to_async(report_position)(vehicle)

            assert await socket.receive_nothing()
