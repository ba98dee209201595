"""Sends generated requests to every operation in openapi.yaml."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from seatmate.accounts.sessions import start_session
from seatmate.messaging.tests.factories import send_message
from seatmate.offers.tests.factories import OfferFactory
from seatmate.trips.tests import factories

EXAMPLE_COUNT = int(os.environ.get("API_CONTRACT_EXAMPLES", "15"))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def open_test_transaction():
    """Keeps the WSGI handler from closing the connection, as Django's test client does."""
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def existing_path_parameters(trip):
    """Generated ids would all be 404s, so these routes get ids that exist."""
    factories.ParticipantFactory(trip=trip)
    factories.MeetingPointFactory(tour=trip.tour)
    return {
        "/documents/{id}/file": {"id": str(factories.DocumentFactory(trip=trip).pk)},
        "/messages/{id}/receipt": {"id": str(send_message(trip=trip).pk)},
        "/offers/{id}/enquiries": {"id": str(OfferFactory().pk)},
        "/tracking/{secret}": {"secret": factories.VehicleFactory().tracker_secret},
        "/trips/{id}/bus-position": {"id": str(trip.pk)},
    }


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_matches_the_schema(case, account, trip, existing_path_parameters):
    case.path_parameters = existing_path_parameters.get(case.path, case.path_parameters)
    for parameters in (case.body, case.query):
        if isinstance(parameters, dict) and "tripId" in parameters:
            parameters["tripId"] = str(trip.pk)

    # The WSGI transport does not decompress responses.
    headers = {
        "Authorization": f"Bearer {start_session(account).access}",
        "Accept-Encoding": "identity",
    }
    case.call_and_validate(headers=headers, checks=CHECKS)
