from datetime import date

import pytest

from seatmate.checklists.tests.factories import ChecklistItemFactory, assign_template
from seatmate.checklists.tests.requests import delete_item, get_items, get_labels, put_item
from seatmate.core.tests.concurrency import run_concurrently
from seatmate.trips.tests.factories import TripFactory

OTHER_LABELS = [f"Template item {index}" for index in range(28)]
LABELS = ["Sun hat", "Towel", *OTHER_LABELS]


@pytest.fixture
def template(trip):
    return assign_template(trip.tour, LABELS)


def test_first_request_copies_the_template(api_client, template):
    assert get_labels(api_client) == LABELS


def test_template_change_adds_only_the_new_item(api_client, trip, template):
    sun_hat, towel, *_ = get_items(api_client)
    template.items.create(category="Luggage", label="Umbrella")

    delete_item(api_client, sun_hat["id"])
    put_item(api_client, trip, towel["id"], label="Beach towel")

    assert get_labels(api_client) == ["Beach towel", *OTHER_LABELS, "Umbrella"]


def test_item_that_staff_rename_is_not_copied_again(api_client, template):
    get_items(api_client)

    template.items.filter(label="Towel").update(label="Towels")

    assert get_labels(api_client) == LABELS


def test_travellers_own_item_is_not_duplicated(api_client, trip, template):
    ChecklistItemFactory(trip=trip, label="towel")

    assert "Towel" not in get_labels(api_client)


def test_template_fills_the_checklist_only_up_to_the_limit(api_client, trip, template):
    ChecklistItemFactory.create_batch(190, trip=trip)

    assert len(get_labels(api_client)) == 200


def test_past_trip_gets_no_items(api_client, account):
    past_trip = TripFactory(customer__account=account, tour__start_date=date(2020, 5, 1))
    assign_template(past_trip.tour, LABELS)

    assert get_labels(api_client) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_copy_the_template_once(api_client, template):
    assert run_concurrently(lambda _: get_labels(api_client), range(8)) == [LABELS] * 8
