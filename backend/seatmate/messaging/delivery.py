from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from seatmate.accounts.models import LoginSession
from seatmate.core.events import publish_resource_change
from seatmate.core.mail import queue_mail
from seatmate.messaging.models import Message, Receipt
from seatmate.trips.access import get_account_ids
from seatmate.trips.models import Trip, TripQuerySet

MAIL_FALLBACK_DELAY = timedelta(minutes=2)


def get_addressed_trips(message: Message) -> TripQuerySet:
    if message.tour_id:
        return Trip.objects.filter(tour=message.tour_id, is_cancelled=False)
    return Trip.objects.filter(pk=message.trip_id) if message.trip_id else Trip.objects.none()


@transaction.atomic
def deliver_due_messages() -> None:
    now = timezone.now()
    due_messages = Message.objects.filter(sent_at=None, due_at__lte=now)
    for message in due_messages.select_for_update(skip_locked=True):
        message.sent_at = now
        message.save(update_fields=["sent_at"])
        if message.trip_id or message.tour_id:
            account_ids = get_account_ids(get_addressed_trips(message))
            Receipt.objects.bulk_create(
                Receipt(
                    message=message, account_id=account_id, mail_due_at=now + MAIL_FALLBACK_DELAY
                )
                for account_id in account_ids
            )
        else:
            account_ids = set(LoginSession.objects.values_list("account_id", flat=True))
        notify_phones(account_ids)


def notify_phones(account_ids: set[UUID]) -> None:
    """A push vendor would be called here, with the Device tokens of `account_ids`."""
    publish_resource_change(account_ids, "messages")


@transaction.atomic
def mail_unseen_messages() -> None:
    """Mail each trip message that an account has neither displayed nor read in time."""
    now = timezone.now()
    due_receipts = Receipt.objects.filter(mail_due_at__lte=now).select_related("account", "message")
    for receipt in due_receipts.select_for_update(skip_locked=True, of=["self"]):
        account = receipt.account
        queue_mail(
            account_id=account.pk,
            recipient=account.email,
            template_name="messaging/message_mail.txt",
            context=receipt.message.get_content(account.language),
            language=account.language,
        )
        receipt.mailed_at, receipt.mail_due_at = now, None
        receipt.save(update_fields=["mailed_at", "mail_due_at"])
