import uuid
from datetime import date

import pytest
from django.apps import apps
from django.contrib.admin.models import CHANGE, LogEntry
from django.core.files.base import ContentFile
from django.db import connection

from seatmate.accounts.models import Account
from seatmate.accounts.tests.factories import AccountFactory
from seatmate.checklists.tests.factories import ChecklistItemFactory
from seatmate.core.models import Operator
from seatmate.core.tests.responses import get_error
from seatmate.journal.models import Book, JournalEntry
from seatmate.journal.tests.factories import JournalEntryFactory, create_photo
from seatmate.messaging.tests.factories import send_message
from seatmate.offers.tests.factories import OfferFactory
from seatmate.places.models import Poi
from seatmate.privacy.erasure import RULES
from seatmate.trips.tests.factories import (
    DocumentFactory,
    ParticipantFactory,
    TripAccessFactory,
    TripFactory,
)

MODELS_WITHOUT_TRAVELLER_DATA = {
    "auth.Group",
    "auth.Permission",
    "checklists.ChecklistTemplate",
    "checklists.TemplateAssignment",
    "checklists.TemplateItem",
    "contenttypes.ContentType",
    "core.AttemptCounter",
    "core.Operator",
    "help_center.HelpArticle",
    "offers.Offer",
    "offers.OfferImage",
    "places.Place",
    "places.PlaceWord",
    "privacy.DeletionRequest",
    "sessions.Session",
    "tracking.VehiclePosition",
    "trips.ItineraryDay",
    "trips.MeetingPoint",
    "trips.Tour",
    "trips.Vehicle",
}

MARKER = "zzpersonal"
PERSONAL_VALUES = [MARKER, "1947-02-19", "23125987", "47.65432"]


@pytest.fixture
def account():
    return AccountFactory(email=f"{MARKER}@example.com")


@pytest.fixture
def past_trip(account):
    text_fields = {
        f"customer__{name}": MARKER
        for name in ("first_name", "last_name", "street", "postal_code", "city", "country")
    }
    return TripFactory(
        tour__start_date=date(2020, 5, 1),
        customer__account=account,
        customer__email=account.email,
        customer__birth_date="1947-02-19",
        customer__phone="+49 30 23125987",
        **text_fields,
    )


@pytest.fixture
def personal_data(account, api_client, admin_user, past_trip):
    Operator.objects.create(email="office@example.com")
    ParticipantFactory(trip=past_trip, name=MARKER)
    DocumentFactory(trip=past_trip, title=MARKER)
    JournalEntryFactory(trip=past_trip, text=MARKER).conflict_copies.create(text=MARKER)
    ChecklistItemFactory(trip=past_trip, label=MARKER)
    Poi.objects.create(account=account, trip=past_trip, name=MARKER, lat=47.65432, lon=9)
    create_photo(account)
    Book.objects.create(account=account, trip=past_trip, file=ContentFile(MARKER, "book.pdf"))
    message = send_message(trip=past_trip, title=MARKER)
    for row in (account, past_trip.customer, past_trip, message):
        LogEntry.objects.log_actions(admin_user.pk, [row], CHANGE, change_message=MARKER)
    for path, body in {
        "devices": {"token": MARKER},
        "emergency": {"tripId": past_trip.pk, "lat": 47.65432, "lon": 9},
        "profile/change-requests": {"fields": {"city": MARKER}},
        f"offers/{OfferFactory().pk}/enquiries": {"travellerCount": 1, "note": MARKER},
    }.items():
        assert api_client.post(f"/api/v1/{path}", {"id": uuid.uuid4(), **body}).status_code < 300


@pytest.fixture
def run_admin_action(api_client, admin_client, run_commit_hooks):
    def request_and_decide(action="delete_personal_data"):
        request_id = api_client.post("/api/v1/deletion-requests").json()["id"]
        with run_commit_hooks():
            admin_client.post(
                "/admin/privacy/deletionrequest/",
                {"action": action, "_selected_action": request_id},
            )

    return request_and_decide


def find_rows_with_personal_values():
    rows = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'SELECT "{table}"::text FROM "{table}"')
            rows += [f"{table} {row}" for (row,) in cursor.fetchall()]
    return [row for row in rows if any(value in row for value in PERSONAL_VALUES)]


def test_every_model_has_a_deletion_rule_or_no_traveller_data():
    model_labels = {model._meta.label for model in apps.get_models()}

    assert model_labels == {*RULES, "admin.LogEntry", *MODELS_WITHOUT_TRAVELLER_DATA}


def test_no_table_holds_personal_data_after_deletion(personal_data, run_admin_action):
    assert len(find_rows_with_personal_values()) > 15

    run_admin_action()

    assert find_rows_with_personal_values() == []


def test_no_file_remains_after_deletion(personal_data, run_admin_action, settings):
    run_admin_action()

    assert [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()] == []


def test_text_that_equals_a_file_name_does_not_delete_that_file(past_trip, run_admin_action):
    other_file = DocumentFactory().file
    JournalEntryFactory(trip=past_trip, text=other_file.name)

    run_admin_action()

    assert other_file.storage.exists(other_file.name)


def test_account_with_nothing_linked_gets_a_confirmation(account, run_admin_action, mailoutbox):
    run_admin_action()

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        ([account.email], "Your data has been deleted")
    ]


def test_phone_learns_of_the_deletion(api_client, run_admin_action):
    run_admin_action()

    assert get_error(api_client.get("/api/v1/trips")) == (401, "account_deleted", None)


def test_current_trip_blocks_the_deletion(account, trip, run_admin_action):
    run_admin_action()

    assert Account.objects.filter(pk=account.pk).exists()


def test_fellow_traveller_keeps_the_own_journal(past_trip, run_admin_action):
    entry = JournalEntryFactory(trip=past_trip, account=TripAccessFactory(trip=past_trip).account)

    run_admin_action()

    assert JournalEntry.objects.get() == entry


def test_profile_shows_the_pending_request(api_client):
    created_at = api_client.post("/api/v1/deletion-requests").json()["createdAt"]

    assert api_client.get("/api/v1/profile").json()["deletionRequestedAt"] == created_at


def test_withdrawn_request_is_no_longer_pending(api_client, run_admin_action):
    run_admin_action("withdraw_selected")

    assert api_client.get("/api/v1/profile").json()["deletionRequestedAt"] is None
