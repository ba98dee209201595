from collections import Counter
from datetime import timedelta

from django.apps import apps
from django.utils import timezone

from dev.seed import seed_demo
from seatmate.trips.access import get_accessible_trips

EXPECTED_STATUS_COUNTS = {"ongoing": 1, "booked": 1, "completed": 3, "cancelled": 1}


def count_statuses(demo):
    return Counter(trip.status for trip in get_accessible_trips(demo.accounts["traveller"]))


def count_rows():
    return {model: model._base_manager.count() for model in apps.get_models()}


def test_traveller_has_a_trip_in_every_status():
    assert count_statuses(seed_demo()) == EXPECTED_STATUS_COUNTS


def test_new_traveller_has_nothing_linked():
    assert not get_accessible_trips(seed_demo().accounts["newTraveller"]).exists()


def test_rerun_adds_no_rows():
    seed_demo()
    row_counts = count_rows()

    seed_demo()

    assert count_rows() == row_counts


def test_rerun_moves_the_trips_to_the_current_date(time_machine):
    seed_demo()
    time_machine.move_to(timezone.now() + timedelta(days=90))

    assert count_statuses(seed_demo()) == EXPECTED_STATUS_COUNTS
