import unicodedata

import pytest

from seatmate.accounts.tests.factories import AccountFactory, create_api_client
from seatmate.core.tests.responses import get_error
from seatmate.trips.linking import LINKS_PER_ACCOUNT, LINKS_PER_BOOKING
from seatmate.trips.tests.factories import DocumentFactory, TripAccessFactory, TripFactory


@pytest.fixture(autouse=True)
def trip(db):
    return TripFactory(booking_number="BW-27041", customer__last_name="GROSSMUELLER WEISS")


def post_link(client, booking_number="BW-27041", surname="Grossmueller Weiss"):
    return client.post("/api/v1/auth/link", {"bookingNumber": booking_number, "surname": surname})


def get_trip_ids(client):
    return {trip["id"] for trip in client.get("/api/v1/trips").json()}


def test_linked_trip_is_listed(api_client, trip):
    post_link(api_client)

    assert get_trip_ids(api_client) == {str(trip.pk)}


@pytest.mark.parametrize("booking_number", ["bw27041", " BW 27 041 ", "bw–27041."])
def test_booking_number_ignores_case_spacing_and_punctuation(api_client, booking_number):
    assert post_link(api_client, booking_number).status_code == 200


@pytest.mark.parametrize("unicode_form", ["NFC", "NFD"])
def test_surname_matches_its_transliteration(api_client, unicode_form):
    surname = unicodedata.normalize(unicode_form, " Großmüller-Weiß ")

    assert post_link(api_client, surname=surname).status_code == 200


@pytest.mark.parametrize("surname", ["Großmann", "-"])
def test_wrong_surname_is_named(api_client, surname):
    assert get_error(post_link(api_client, surname=surname)) == (
        404,
        "booking_not_found",
        "surname",
    )


def test_wrong_surname_links_nothing(api_client):
    post_link(api_client, surname="Großmann")

    assert get_trip_ids(api_client) == set()


def test_unknown_booking_number_is_named(api_client):
    assert get_error(post_link(api_client, "BW-1")) == (404, "booking_not_found", "bookingNumber")


def test_repeated_link_mails_the_customer_once(api_client, trip, run_commit_hooks, mailoutbox):
    with run_commit_hooks():
        post_link(api_client)
        post_link(api_client)

    assert [mail.to for mail in mailoutbox] == [[trip.customer.email]]


def test_verified_email_on_record_gives_all_of_the_customers_trips(trip):
    other_trip = TripFactory(customer=trip.customer)
    client = create_api_client(AccountFactory(email=trip.customer.email, is_email_verified=True))

    post_link(client)

    assert get_trip_ids(client) == {str(trip.pk), str(other_trip.pk)}


class TestLinkWithTheBookersUnverifiedEmail:
    @pytest.fixture
    def linked_client(self, trip):
        client = create_api_client(AccountFactory(email=trip.customer.email))
        post_link(client)
        return client

    def test_gives_only_the_linked_trip(self, linked_client, trip):
        TripFactory(customer=trip.customer)

        assert get_trip_ids(linked_client) == {str(trip.pk)}

    def test_hides_the_customer_record(self, linked_client):
        assert linked_client.get("/api/v1/profile").json()["customer"] is None

    def test_does_not_list_the_confirmation(self, linked_client, trip):
        DocumentFactory(trip=trip, type="confirmation")
        DocumentFactory(trip=trip, type="voucher")

        documents = linked_client.get("/api/v1/trips").json()[0]["documents"]

        assert [document["type"] for document in documents] == ["voucher"]

    def test_does_not_serve_the_confirmation(self, linked_client, trip):
        confirmation = DocumentFactory(trip=trip, type="confirmation")

        assert linked_client.get(f"/api/v1/documents/{confirmation.pk}/file").status_code == 404


def test_revoked_access_hides_the_trip_from_a_bound_account(api_client, account):
    TripAccessFactory(account=account, trip__customer__account=account, is_revoked=True)

    assert get_trip_ids(api_client) == set()


def test_revoked_account_cannot_link_again(api_client, account, trip):
    TripAccessFactory(account=account, trip=trip, is_revoked=True)

    assert get_error(post_link(api_client)) == (403, "access_revoked", "bookingNumber")


def test_failed_links_are_throttled_per_account(api_client):
    for index in range(LINKS_PER_ACCOUNT.max_attempts):
        post_link(api_client, f"UNKNOWN-{index}")

    assert post_link(api_client).status_code == 429


def test_failed_links_are_throttled_per_booking(api_client):
    for _ in range(LINKS_PER_BOOKING.max_attempts):
        post_link(create_api_client(AccountFactory()), surname="Wrong")

    assert post_link(api_client).status_code == 429
