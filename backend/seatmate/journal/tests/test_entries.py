import uuid
from datetime import timedelta
from urllib.parse import urlencode

import pytest
from django.utils import timezone

from seatmate.core.tests.concurrency import run_concurrently
from seatmate.core.tests.responses import get_error
from seatmate.journal.models import JournalEntry
from seatmate.journal.tests.factories import build_photo_reference
from seatmate.trips.tests.factories import TripFactory

ENTRY_ID, PHONE, TABLET = uuid.uuid4(), uuid.uuid4(), uuid.uuid4()


def build_timestamp(minute):
    return f"2026-01-01T10:{minute:02}:00Z"


@pytest.fixture
def put_entry(api_client, trip):
    def send_request(text="Text", minute=1, installation_id=PHONE, entry_id=ENTRY_ID, **fields):
        body = {
            "tripId": trip.pk,
            "dayIndex": 2,
            "text": text,
            "photos": [],
            "updatedAt": build_timestamp(minute),
            "installationId": installation_id,
            **fields,
        }
        return api_client.put(f"/api/v1/journal/{entry_id}", body)

    return send_request


def delete_entry(client, minute, installation_id):
    query = urlencode({"updatedAt": build_timestamp(minute), "installationId": installation_id})
    return client.delete(f"/api/v1/journal/{ENTRY_ID}?{query}")


def get_texts(client):
    """Return the entry's text, followed by those of its conflict copies."""
    [entry] = client.get("/api/v1/journal").json()
    return [entry["text"], *(copy["text"] for copy in entry["conflictCopies"])]


def test_text_is_stored_as_typed(api_client, put_entry):
    put_entry("  First line\n\n")

    assert get_texts(api_client) == ["  First line\n\n"]


def test_entry_has_the_date_of_its_day(put_entry, trip):
    assert put_entry().json()["date"] == str(trip.tour.start_date + timedelta(days=1))


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(5000, 200), (5001, 400)])
def test_text_limit_counts_code_points(put_entry, emoji_count, expected_status):
    assert put_entry("😀" * emoji_count).status_code == expected_status


def test_eleven_photos_are_refused(put_entry):
    photos = [build_photo_reference(uuid.uuid4()) for _ in range(11)]

    assert get_error(put_entry(photos=photos)) == (400, "max_length", "photos")


def test_photo_may_be_listed_before_its_upload(put_entry):
    photos = [build_photo_reference(uuid.uuid4())]

    assert put_entry(photos=photos).json()["photos"] == photos


def test_day_after_the_trip_is_refused(put_entry):
    assert get_error(put_entry(dayIndex=6)) == (400, "day_out_of_range", "dayIndex")


@pytest.mark.parametrize(("days_until_start", "expected_status"), [(7, 200), (8, 403)])
def test_writing_opens_seven_days_before_the_start(
    put_entry, trip, days_until_start, expected_status
):
    start_date = trip.tour.get_local_date() + timedelta(days=days_until_start)
    upcoming_trip = TripFactory(customer=trip.customer, tour__start_date=start_date)

    assert put_entry(tripId=upcoming_trip.pk).status_code == expected_status


def test_writing_is_refused_after_a_deletion_request(put_entry, account):
    account.deletion_requested_at = timezone.now()
    account.save()

    assert get_error(put_entry()) == (403, "deletion_requested", None)


def test_fellow_traveller_does_not_see_the_entry(put_entry, fellow_traveller_client):
    put_entry()

    assert fellow_traveller_client.get("/api/v1/journal").json() == []


def test_deletion_that_overtakes_the_first_write_wins(api_client, put_entry, trip):
    query = urlencode(
        {"updatedAt": build_timestamp(2), "installationId": PHONE, "tripId": trip.pk, "dayIndex": 2}
    )
    api_client.delete(f"/api/v1/journal/{ENTRY_ID}?{query}")

    assert put_entry(minute=1).status_code == 204


def test_deletion_erases_the_text(api_client, put_entry):
    put_entry()

    delete_entry(api_client, 2, PHONE)

    assert JournalEntry.objects.get().text == ""


@pytest.mark.django_db(transaction=True)
def test_concurrent_writes_create_one_entry_for_a_day(put_entry):
    responses = run_concurrently(lambda _: put_entry(entry_id=uuid.uuid4()), range(8))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


class TestConflicts:
    @pytest.fixture(autouse=True)
    def phone_version(self, put_entry):
        put_entry("From the phone", 5, PHONE)

    def test_later_independent_write_keeps_the_stored_text_as_a_copy(self, api_client, put_entry):
        put_entry("From the tablet", 6, TABLET)

        assert get_texts(api_client) == ["From the tablet", "From the phone"]

    def test_repeated_earlier_write_becomes_one_copy(self, api_client, put_entry):
        put_entry("From the tablet", 4, TABLET)
        put_entry("From the tablet", 4, TABLET)

        assert get_texts(api_client) == ["From the phone", "From the tablet"]

    def test_write_based_on_the_stored_version_makes_no_copy(self, api_client, put_entry):
        put_entry("From the tablet", 6, TABLET, baseUpdatedAt=build_timestamp(5))

        assert get_texts(api_client) == ["From the tablet"]

    def test_write_of_the_same_installation_makes_no_copy(self, api_client, put_entry):
        put_entry("Rewritten", 6, PHONE)

        assert get_texts(api_client) == ["Rewritten"]

    def test_resolved_copy_is_removed(self, api_client, put_entry):
        [copy] = put_entry("From the tablet", 6, TABLET).json()["conflictCopies"]

        put_entry("From the tablet", 7, TABLET, resolvedConflictIds=[copy["id"]])

        assert get_texts(api_client) == ["From the tablet"]

    def test_independent_deletion_keeps_the_stored_text_as_a_copy(self, api_client):
        delete_entry(api_client, 6, TABLET)

        assert get_texts(api_client) == ["", "From the phone"]

    def test_write_that_loses_against_a_deletion_becomes_a_copy(self, api_client, put_entry):
        delete_entry(api_client, 7, PHONE)

        put_entry("From the tablet", 6, TABLET)

        assert get_texts(api_client) == ["", "From the tablet"]
