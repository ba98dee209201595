import uuid

import pytest

from seatmate.checklists.tests.factories import ChecklistItemFactory
from seatmate.checklists.tests.requests import delete_item, get_labels, put_item
from seatmate.core.tests.concurrency import run_concurrently
from seatmate.core.tests.queries import count_queries
from seatmate.core.tests.responses import get_error
from seatmate.trips.tests.factories import TripFactory

ITEM_ID = uuid.uuid4()


def test_later_write_wins(api_client, trip):
    put_item(api_client, trip, ITEM_ID, -20, label="Earlier")
    put_item(api_client, trip, ITEM_ID, -10, label="Later")

    assert get_labels(api_client) == ["Later"]


def test_earlier_write_gets_the_stored_record(api_client, trip):
    put_item(api_client, trip, ITEM_ID, -10, label="Later")

    assert put_item(api_client, trip, ITEM_ID, -20, label="Earlier").json()["label"] == "Later"


def test_timestamp_in_the_future_does_not_block_later_writes(api_client, trip):
    put_item(api_client, trip, ITEM_ID, 86_400, label="Wrong clock")

    assert put_item(api_client, trip, ITEM_ID, label="Later").json()["label"] == "Later"


def test_earlier_write_does_not_restore_a_deleted_item(api_client, trip):
    put_item(api_client, trip, ITEM_ID, -30)
    delete_item(api_client, ITEM_ID, -10)

    assert put_item(api_client, trip, ITEM_ID, -20).status_code == 204


def test_deletion_that_overtakes_the_first_write_wins(api_client, trip):
    delete_item(api_client, ITEM_ID, -10, tripId=trip.pk)

    put_item(api_client, trip, ITEM_ID, -20)

    assert get_labels(api_client) == []


def test_later_write_restores_a_deleted_item(api_client, trip):
    put_item(api_client, trip, ITEM_ID, -30)
    delete_item(api_client, ITEM_ID, -20)

    put_item(api_client, trip, ITEM_ID, -10)

    assert get_labels(api_client) == ["Scarf"]


def test_earlier_deletion_gets_the_stored_record(api_client, trip):
    put_item(api_client, trip, ITEM_ID, -10)

    assert delete_item(api_client, ITEM_ID, -20).json()["label"] == "Scarf"


@pytest.mark.parametrize(
    ("label", "expected_status"), [(" ", 400), ("🧳" * 80, 200), ("x" * 81, 400)]
)
def test_label_has_1_to_80_characters(api_client, trip, label, expected_status):
    assert put_item(api_client, trip, label=label).status_code == expected_status


def test_item_for_another_customers_trip_is_a_404(api_client):
    assert put_item(api_client, TripFactory()).status_code == 404


def test_list_can_be_filtered_by_trip(api_client, trip):
    ChecklistItemFactory(trip=TripFactory(customer=trip.customer))

    assert api_client.get("/api/v1/checklist", {"tripId": trip.pk}).json() == []


class TestFellowTravellersItem:
    @pytest.fixture(autouse=True)
    def item(self, trip):
        return ChecklistItemFactory(id=ITEM_ID, trip=trip)

    def test_is_not_listed(self, fellow_traveller_client):
        assert get_labels(fellow_traveller_client) == []

    def test_cannot_be_written(self, fellow_traveller_client, trip):
        assert put_item(fellow_traveller_client, trip, ITEM_ID).status_code == 404

    def test_cannot_be_deleted(self, fellow_traveller_client):
        assert delete_item(fellow_traveller_client, ITEM_ID).status_code == 404


def test_item_beyond_the_limit_is_refused(api_client, trip):
    ChecklistItemFactory.create_batch(200, trip=trip)

    assert get_error(put_item(api_client, trip)) == (409, "checklist_limit_reached", None)


@pytest.mark.django_db(transaction=True)
def test_concurrent_writes_cannot_exceed_the_limit(api_client, trip):
    ChecklistItemFactory.create_batch(198, trip=trip)

    run_concurrently(lambda _: put_item(api_client, trip), range(16))

    assert len(get_labels(api_client)) == 200


def test_checking_an_item_has_the_same_query_count_among_2_and_200(api_client, trip):
    first_item, second_item = ChecklistItemFactory.create_batch(2, trip=trip)
    query_count = count_queries(lambda: put_item(api_client, trip, first_item.pk, checked=True))
    ChecklistItemFactory.create_batch(198, trip=trip)

    assert (
        count_queries(lambda: put_item(api_client, trip, second_item.pk, checked=True))
        == query_count
    )
