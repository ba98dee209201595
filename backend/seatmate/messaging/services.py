from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from seatmate.accounts.models import Account, LoginSession
from seatmate.core.events import publish_resource_change
from seatmate.messaging.models import Device, Message, Receipt
from seatmate.trips.access import get_accessible_trips

INBOX_SIZE = 200


def get_visible_messages(account: Account) -> tuple[QuerySet[Message], dict[UUID, UUID]]:
    """Return the account's messages, and the id of its trip for each tour id."""
    trips = list(
        get_accessible_trips(account)
        .order_by("-is_cancelled")
        .values_list("id", "tour_id", "is_cancelled")
    )
    trip_ids_by_tour = {tour_id: trip_id for trip_id, tour_id, _ in trips}
    booked_tour_ids = {tour_id for _, tour_id, is_cancelled in trips if not is_cancelled}
    tour_condition = Q(tour__in=booked_tour_ids)
    if cancelled_tour_ids := trip_ids_by_tour.keys() - booked_tour_ids:
        # A cancelled booking keeps the tour's messages that it received before.
        received_ids = Receipt.objects.filter(account=account).values("message_id")
        tour_condition |= Q(tour__in=cancelled_tour_ids, pk__in=received_ids)
    messages = Message.objects.filter(
        Q(trip__in=[trip_id for trip_id, _, _ in trips])
        | tour_condition
        | Q(trip=None, tour=None, sent_at__gte=account.created_at),
        sent_at__isnull=False,
    )
    return messages, trip_ids_by_tour


def get_inbox(account: Account) -> list[dict[str, Any]]:
    messages, trip_ids_by_tour = get_visible_messages(account)
    read_times = dict(Receipt.objects.filter(account=account).values_list("message_id", "read_at"))
    return [
        {
            **message.get_content(account.language),
            "id": message.pk,
            "trip_id": trip_ids_by_tour[message.tour_id] if message.tour_id else message.trip_id,
            "sent_at": message.sent_at,
            "read_at": read_times.get(message.pk),
        }
        for message in messages.order_by("-sent_at", "id")[:INBOX_SIZE]
    ]


@transaction.atomic
def record_receipt(*, account: Account, message_id: UUID, is_read: bool) -> None:
    """Record that a phone displayed the message, or that it was read. A read message stays read."""
    messages, _ = get_visible_messages(account)
    message = get_object_or_404(messages.only("id"), pk=message_id)
    receipt, _ = Receipt.objects.select_for_update().get_or_create(message=message, account=account)
    receipt.mail_due_at = None
    receipt.displayed_at = receipt.displayed_at or timezone.now()
    if is_read and not receipt.read_at:
        receipt.read_at = timezone.now()
        publish_resource_change([account.pk], "messages")
    receipt.save()


def register_device(*, session: LoginSession, token: str) -> None:
    device = Device(token=token, session=session)
    Device.objects.bulk_create(
        [device], update_conflicts=True, unique_fields=["token"], update_fields=["session"]
    )


def remove_device(*, account: Account, token: str) -> None:
    Device.objects.filter(token=token, session__account=account).delete()
