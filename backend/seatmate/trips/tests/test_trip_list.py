from datetime import date, datetime

import pytest

from seatmate.core.tests.queries import count_queries
from seatmate.trips.tests.factories import (
    DocumentFactory,
    MeetingPointFactory,
    ParticipantFactory,
    TripAccessFactory,
    TripFactory,
)


def get_trips(client):
    return client.get("/api/v1/trips").json()


def create_trips_with_details(account, trip_count):
    for trip in TripFactory.create_batch(trip_count, customer__account=account):
        ParticipantFactory(trip=trip)
        DocumentFactory(trip=trip)
        MeetingPointFactory(tour=trip.tour)


def test_another_customers_trip_is_not_listed(api_client):
    TripAccessFactory()

    assert get_trips(api_client) == []


def test_trip_that_is_both_linked_and_booked_is_listed_once(api_client, account):
    TripAccessFactory(account=account, trip__customer__account=account)

    assert len(get_trips(api_client)) == 1


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        ("2027-05-09T21:59Z", "booked"),
        ("2027-05-09T22:00Z", "ongoing"),
        ("2027-05-14T21:59Z", "ongoing"),
        ("2027-05-14T22:00Z", "completed"),
    ],
)
def test_status_follows_the_date_in_the_tours_time_zone(time_machine, now, expected_status):
    trip = TripFactory(tour__start_date=date(2027, 5, 10), tour__timezone="Europe/Berlin")
    time_machine.move_to(datetime.fromisoformat(now))

    assert trip.status == expected_status


@pytest.mark.parametrize("flag", ["is_cancelled", "tour__is_cancelled"])
def test_cancelled_booking_or_tour_gives_the_cancelled_status(api_client, account, flag):
    TripFactory(customer__account=account, **{flag: True})

    assert get_trips(api_client)[0]["status"] == "cancelled"


def test_meeting_point_defaults_to_the_destination_time_zone(api_client, account):
    trip = TripFactory(customer__account=account, tour__destination_timezone="Europe/London")
    MeetingPointFactory(tour=trip.tour)

    assert get_trips(api_client)[0]["meetingPoints"][0]["timezone"] == "Europe/London"


def test_query_count_is_the_same_for_2_and_200_trips(api_client, account):
    create_trips_with_details(account, 2)
    query_count = count_queries(lambda: get_trips(api_client))
    create_trips_with_details(account, 198)

    assert count_queries(lambda: get_trips(api_client)) == query_count <= 8


def test_unchanged_compressed_list_is_a_304(api_client, account):
    create_trips_with_details(account, 2)
    headers = {"Accept-Encoding": "gzip"}
    etag = api_client.get("/api/v1/trips", headers=headers)["ETag"]

    response = api_client.get("/api/v1/trips", headers={**headers, "If-None-Match": etag})

    assert response.status_code == 304
