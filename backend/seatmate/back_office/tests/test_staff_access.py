import pytest
from django.contrib.auth.models import Group

from seatmate.accounts.services import LOGINS_PER_EMAIL
from seatmate.accounts.tests.factories import AccountFactory, generate_password
from seatmate.back_office.tests.forms import submit_admin_form
from seatmate.emergencies.models import EmergencyReport
from seatmate.messaging.models import Message
from seatmate.messaging.tests.factories import send_message
from seatmate.trips.models import Guide
from seatmate.trips.tests.factories import (
    DocumentFactory,
    MeetingPointFactory,
    TourFactory,
    TripFactory,
)

MESSAGE_FORM = {"title": "Dinner", "body": "At seven."}


@pytest.fixture
def own_tour():
    account = AccountFactory(is_staff=True)
    account.groups.add(Group.objects.get(name="Tour guide"))
    return TourFactory(guide=Guide.objects.create(name="Anna", account=account))


@pytest.fixture
def guide_client(client, own_tour):
    client.force_login(own_tour.guide.account)
    return client


@pytest.fixture
def other_report(account):
    return EmergencyReport.objects.create(
        account=account, trip=TripFactory(tour__title="Other tour")
    )


def test_guide_cannot_open_pages_of_another_tour(guide_client, other_report):
    trip = other_report.trip
    paths = [
        f"/admin/trips/tour/{trip.tour_id}/change/",
        f"/admin/trips/tour/{trip.tour_id}/history/",
        f"/admin/trips/trip/{trip.pk}/change/",
        f"/admin/customers/customer/{trip.customer_id}/change/",
        f"/admin/emergencies/emergencyreport/{other_report.pk}/change/",
        f"/admin/messaging/message/{send_message(tour=trip.tour).pk}/change/",
        DocumentFactory(trip=trip).file.url,
        "/admin/import-bookings/",
        "/admin/upload-documents/",
    ]

    assert [path for path in paths if guide_client.get(path).status_code not in (302, 403)] == []


@pytest.mark.parametrize(
    "path", ["/admin/", "/admin/trips/tour/", "/admin/trips/tour/{id}/change/"]
)
def test_guides_pages_do_not_mention_another_tour(guide_client, own_tour, other_report, path):
    page = guide_client.get(path.format(id=own_tour.pk)).text

    assert (own_tour.code in page, "Other tour" in page) == (True, False)


def test_guides_autocomplete_has_only_assigned_tours(guide_client, own_tour, other_report):
    query = {"app_label": "messaging", "model_name": "message", "field_name": "tour"}

    results = guide_client.get("/admin/autocomplete/", query).json()["results"]

    assert [result["id"] for result in results] == [str(own_tour.pk)]


def test_guide_acknowledges_only_the_emergency_of_the_own_tour(
    guide_client, own_tour, other_report, account
):
    own_report = EmergencyReport.objects.create(account=account, trip=TripFactory(tour=own_tour))
    form = {"action": "acknowledge_selected", "_selected_action": [own_report.pk, other_report.pk]}

    guide_client.post("/admin/emergencies/emergencyreport/", form)

    assert EmergencyReport.objects.get(acknowledged_at=None) == other_report


def test_guide_can_message_only_the_own_tour(guide_client, own_tour, other_report):
    trip = other_report.trip
    for audience in [
        {"tour": trip.tour_id},
        {"trip": trip.pk},
        {"is_for_everyone": "on"},
        {"tour": own_tour.pk},
    ]:
        guide_client.post("/admin/messaging/message/add/", {**MESSAGE_FORM, **audience})

    assert Message.objects.get().tour == own_tour


def test_guide_can_change_a_meeting_point_but_not_the_tour(guide_client, own_tour):
    MeetingPointFactory(tour=own_tour)
    changes = {"meeting_points-0-name": "Castle gate", "is_cancelled": "on"}

    submit_admin_form(guide_client, f"/admin/trips/tour/{own_tour.pk}/change/", changes)

    own_tour.refresh_from_db()
    assert (own_tour.meeting_points.get().name, own_tour.is_cancelled) == ("Castle gate", False)


def test_staff_login_is_throttled(client):
    password = generate_password()
    email = AccountFactory(is_staff=True, password=password).email
    for _ in range(LOGINS_PER_EMAIL.max_attempts):
        client.post("/admin/login/", {"username": email, "password": "wrong"})

    assert (
        "Too many attempts"
        in client.post("/admin/login/", {"username": email, "password": password}).text
    )
