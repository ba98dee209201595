import uuid

import pytest

from seatmate.accounts.tests.factories import AccountFactory
from seatmate.core.models import Operator
from seatmate.trips.models import Guide
from seatmate.trips.tests.factories import TripFactory

REPORT_ID = uuid.uuid4()


@pytest.fixture
def post_report(api_client, trip, run_commit_hooks):
    Operator.objects.create(name="Alpine Coaches", emergency_email="emergency@example.com")

    def send_request(client=api_client, **fields):
        with run_commit_hooks():
            return client.post("/api/v1/emergency", {"id": REPORT_ID, "tripId": trip.pk, **fields})

    return send_request


def test_office_and_guide_are_mailed(post_report, trip, mailoutbox):
    guide_account = AccountFactory(email="guide@example.com", is_staff=True)
    trip.tour.guide = Guide.objects.create(account=guide_account)
    trip.tour.save()

    post_report()

    assert {mail.to[0] for mail in mailoutbox} == {"emergency@example.com", "guide@example.com"}


def test_mail_has_the_map_link_and_the_phone_on_record(post_report, trip, mailoutbox):
    post_report(lat=45.4924, lon=10.6084)

    assert "?api=1&query=45.4924%2C10.6084" in mailoutbox[0].body
    assert trip.customer.phone in mailoutbox[0].body


def test_report_without_coordinates_is_mailed(post_report, mailoutbox):
    post_report(lat=None, lon=None)

    assert "The phone sent no position." in mailoutbox[0].body


def test_implausible_position_time_does_not_refuse_the_report(post_report):
    assert post_report(lat=45.5, lon=10.6, locatedAt="9999-12-31T23:59:00Z").status_code == 201


def test_retry_sends_no_second_mail(post_report, mailoutbox):
    post_report()
    post_report()

    assert len(mailoutbox) == 1


def test_acknowledgement_reaches_the_traveller(post_report, api_client, admin_client):
    post_report()

    admin_client.post(
        "/admin/emergencies/emergencyreport/",
        {"action": "acknowledge_selected", "_selected_action": REPORT_ID},
    )

    assert api_client.get(f"/api/v1/emergency/{REPORT_ID}").json()["acknowledged"] is True


def test_report_for_another_customers_trip_is_a_404(post_report):
    assert post_report(tripId=TripFactory().pk).status_code == 404


def test_another_account_cannot_fetch_the_report(post_report, fellow_traveller_client):
    post_report()

    assert fellow_traveller_client.get(f"/api/v1/emergency/{REPORT_ID}").status_code == 404


def test_another_account_cannot_reuse_the_id(post_report, fellow_traveller_client):
    post_report()

    assert post_report(fellow_traveller_client).status_code == 404
