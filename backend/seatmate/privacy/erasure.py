"""What happens to each model's rows when an account's data is deleted."""

from collections.abc import Callable
from typing import Any, NamedTuple

from django.apps import apps
from django.contrib.admin.models import LogEntry
from django.db.models import QuerySet

from seatmate.accounts.models import Account
from seatmate.core.files import delete_rows_and_files
from seatmate.customers.models import Customer
from seatmate.trips.models import Participant, Trip


def anonymize_customers(customers: QuerySet[Customer]) -> None:
    for customer in customers:
        # A new instance resets every other field to its default.
        Customer(
            id=customer.pk,
            customer_number=f"deleted-{customer.pk.hex}",
            first_name="Deleted",
            # Has no letters, so no surname can link the customer's bookings.
            last_name="–",
            created_at=customer.created_at,
            is_anonymized=True,
        ).save(force_update=True)


def anonymize_participants(participants: QuerySet[Participant]) -> None:
    participants.update(name="Deleted", import_key="")


def retain_trips(trips: QuerySet[Trip]) -> None:
    """A booking names no person once its customer and participants are anonymous."""


class Rule(NamedTuple):
    # The lookup from the model to the account's id.
    account_lookup: str
    erase_rows: Callable[[QuerySet[Any]], None] = delete_rows_and_files


# Applied in this order: a model precedes those that its lookup passes through.
RULES = {
    "back_office.ImportSnapshot": Rule("customer__account"),
    "core.OutgoingMail": Rule("account_id"),
    "journal.Book": Rule("account"),
    "journal.ConflictCopy": Rule("entry__account"),
    "journal.JournalEntry": Rule("account"),
    "journal.Photo": Rule("account"),
    "checklists.ChecklistItem": Rule("account"),
    "places.Poi": Rule("account"),
    "emergencies.EmergencyReport": Rule("account"),
    "offers.Enquiry": Rule("account"),
    "messaging.Device": Rule("session__account"),
    "messaging.Receipt": Rule("account"),
    "messaging.Message": Rule("trip__customer__account"),
    "trips.TripAccess": Rule("account"),
    "trips.Document": Rule("trip__customer__account"),
    "trips.Participant": Rule("trip__customer__account", anonymize_participants),
    "trips.Trip": Rule("customer__account", retain_trips),
    "trips.Guide": Rule("account"),
    "customers.ProfileChangeRequest": Rule("customer__account"),
    "customers.Customer": Rule("account", anonymize_customers),
    "accounts.LoginSession": Rule("account"),
    "accounts.Account": Rule("id"),
}


def erase_account(account: Account) -> None:
    """Apply every rule, and delete the admin log entries of the affected rows."""
    for model_label, rule in RULES.items():
        rows = apps.get_model(model_label).objects.filter(**{rule.account_lookup: account.pk})
        # The admin's log keeps the display text of a row and of its inline rows.
        row_ids = [str(row_id) for row_id in rows.values_list("pk", flat=True)]
        LogEntry.objects.filter(
            content_type__model=rows.model._meta.model_name, object_id__in=row_ids
        ).delete()
        rule.erase_rows(rows)
