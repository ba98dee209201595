import pytest

from seatmate.accounts.tests.factories import AccountFactory
from seatmate.core.tests.responses import get_error
from seatmate.trips.linking import VERIFICATIONS_PER_ACCOUNT
from seatmate.trips.tests.factories import TripAccessFactory, TripFactory

CORRECT_DATE = "1950-06-15"
WRONG_DATE = "1950-06-16"


@pytest.fixture
def trip(account):
    return TripAccessFactory(account=account, trip__customer__birth_date=CORRECT_DATE).trip


def post_verification(client, trip, birth_date):
    return client.post("/api/v1/profile/verification", {"tripId": trip.pk, "birthDate": birth_date})


def test_trip_of_an_unbound_customer_offers_verification(api_client, trip):
    assert api_client.get("/api/v1/trips").json()[0]["canVerifyBooker"] is True


def test_correct_birth_date_binds_the_customer(api_client, trip):
    post_verification(api_client, trip, CORRECT_DATE)

    assert api_client.get("/api/v1/profile").json()["customer"]["id"] == str(trip.customer_id)


def test_wrong_birth_date_is_refused(api_client, trip):
    response = post_verification(api_client, trip, WRONG_DATE)

    assert get_error(response) == (400, "birth_date_mismatch", "birthDate")


def test_unlinked_trip_cannot_be_verified(api_client):
    assert post_verification(api_client, TripFactory(), CORRECT_DATE).status_code == 404


@pytest.mark.parametrize("birth_date", [CORRECT_DATE, WRONG_DATE])
def test_record_of_another_account_is_refused_whatever_the_date(api_client, trip, birth_date):
    trip.customer.account = AccountFactory()
    trip.customer.save()

    response = post_verification(api_client, trip, birth_date)

    assert get_error(response) == (409, "customer_already_bound", None)


def test_failed_verifications_are_throttled(api_client, trip):
    for _ in range(VERIFICATIONS_PER_ACCOUNT.max_attempts):
        post_verification(api_client, trip, WRONG_DATE)

    assert post_verification(api_client, trip, CORRECT_DATE).status_code == 429
