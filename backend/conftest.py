import pytest
from rest_framework.test import APIClient

from seatmate.accounts.tests.factories import AccountFactory, create_api_client
from seatmate.trips.tests.factories import TripAccessFactory, TripFactory


@pytest.fixture(autouse=True)
def isolated_storage(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def run_commit_hooks(django_capture_on_commit_callbacks):
    """A context manager that runs the on_commit callbacks of its block, such as sending mail."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def account():
    return AccountFactory()


@pytest.fixture
def api_client(account):
    return create_api_client(account)


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def admin_user():
    return AccountFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def trip(account):
    """An ongoing five-day trip that `account` booked."""
    return TripFactory(customer__account=account, tour__is_ongoing=True)


@pytest.fixture
def fellow_traveller_client(trip):
    """The client of a second account that linked the same booking."""
    return create_api_client(TripAccessFactory(trip=trip).account)
