from datetime import date, datetime

import pytest

from seatmate.accounts.tests.factories import AccountFactory
from seatmate.back_office.change_messages.announcing import (
    announce_tour_changes,
    announce_trip_changes,
)
from seatmate.back_office.tests.forms import submit_admin_form
from seatmate.messaging.models import Message
from seatmate.messaging.services import get_inbox
from seatmate.messaging.tests.factories import send_message
from seatmate.trips.models import MeetingPoint, Trip
from seatmate.trips.tests.factories import MeetingPointFactory, TripFactory


@pytest.fixture(autouse=True)
def two_hours_before_departure(time_machine):
    time_machine.move_to("2027-05-10T02:30Z")


@pytest.fixture
def trip(account):
    return TripFactory(customer__account=account, tour__start_date=date(2027, 5, 10))


def get_bodies(account):
    return [message["body"] for message in get_inbox(account)]


def change_trip(trip, **fields):
    with announce_trip_changes([trip.pk]):
        Trip.objects.filter(pk=trip.pk).update(**fields)


def test_cancelling_a_tour_in_the_admin_gives_each_traveller_one_message(
    admin_client, account, trip
):
    other_account = TripFactory(tour=trip.tour, customer__account=AccountFactory()).customer.account

    submit_admin_form(
        admin_client, f"/admin/trips/tour/{trip.tour_id}/change/", {"is_cancelled": "on"}
    )

    inboxes = [
        [message["title"] for message in get_inbox(owner)] for owner in (account, other_account)
    ]
    assert inboxes == [["Cancelled: Alpine lakes"]] * 2


def test_saving_unchanged_admin_pages_sends_nothing(admin_client, account, trip):
    MeetingPointFactory(tour=trip.tour)

    submit_admin_form(admin_client, f"/admin/trips/tour/{trip.tour_id}/change/", {})
    submit_admin_form(admin_client, f"/admin/trips/trip/{trip.pk}/change/", {})

    assert get_bodies(account) == []


def test_two_departure_changes_are_one_message_with_old_and_new_values(admin_client, account, trip):
    changes = {"departure_time": "2027-05-10T07:00", "departure_name": "North gate"}

    submit_admin_form(admin_client, f"/admin/trips/trip/{trip.pk}/change/", changes)

    assert get_bodies(account) == [
        "New departure time: Mon 10 May, 07:00. Before: Mon 10 May, 06:30.\n\n"
        "New departure point: North gate. Before: Central bus station."
    ]


def test_message_is_in_the_travellers_language(account, trip):
    account.language = "de"

    change_trip(trip, departure_name="Nordtor")

    assert get_bodies(account) == ["Neuer Abfahrtsort: Nordtor. Bisher: Central bus station."]


def test_cancelling_one_booking_does_not_tell_the_others(account, trip):
    change_trip(TripFactory(tour=trip.tour), is_cancelled=True)

    assert get_bodies(account) == []


def test_change_to_a_completed_trip_sends_nothing(account, trip, time_machine):
    time_machine.move_to("2027-06-01T00:00Z")

    change_trip(trip, is_cancelled=True)

    assert get_bodies(account) == []


def test_changed_meeting_time_is_announced(account, trip):
    MeetingPointFactory(tour=trip.tour, time="2027-05-11T14:30Z")

    with announce_tour_changes(trip.tour_id):
        MeetingPoint.objects.update(time="2027-05-11T15:00Z")

    assert get_bodies(account) == [
        "The meeting is now: Tue 11 May, 17:00, Harbour. Before: Tue 11 May, 16:30, Harbour."
    ]


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2027-05-10T14:00Z", 1), ("2027-05-11T14:00Z", 0)]
)
def test_added_meeting_is_announced_only_if_it_is_today(account, trip, time, expected_count):
    with announce_tour_changes(trip.tour_id):
        MeetingPointFactory(tour=trip.tour, time=datetime.fromisoformat(time))

    assert len(get_bodies(account)) == expected_count


def test_cancellation_drops_the_bookings_scheduled_messages(trip):
    send_message(trip=trip, due_at="2027-05-10T04:00Z")

    change_trip(trip, is_cancelled=True)

    assert not Message.objects.filter(sent_at=None).exists()


def test_cancelled_booking_keeps_earlier_tour_messages_and_gets_no_later_ones(account, trip):
    send_message(tour=trip.tour, body="Earlier")
    Trip.objects.update(is_cancelled=True)

    send_message(tour=trip.tour, body="Later")

    assert get_bodies(account) == ["Earlier"]
