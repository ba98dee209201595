from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from seatmate.accounts.models import Account
from seatmate.core.events import publish_resource_change
from seatmate.core.idempotency import create_once
from seatmate.core.mail import queue_staff_mail
from seatmate.core.services import get_operator
from seatmate.offers.models import Enquiry, Offer
from seatmate.trips.models.tours import DEFAULT_TIMEZONE


def get_office_date() -> date:
    return timezone.localdate(timezone=ZoneInfo(DEFAULT_TIMEZONE))


def get_valid_offers(account: Account) -> QuerySet[Offer]:
    today = get_office_date()
    return (
        Offer.objects.filter(valid_from__lte=today, valid_to__gte=today)
        .annotate(
            is_requested=Exists(Enquiry.objects.filter(offer=OuterRef("pk"), account=account))
        )
        .prefetch_related("images")
        .order_by("valid_to", "id")
    )


@transaction.atomic
def create_enquiry(*, account: Account, offer_id: UUID, enquiry_id: UUID, **fields: Any) -> None:
    # An expired offer is accepted, because the enquiry may have waited on an offline phone.
    offer = get_object_or_404(Offer, pk=offer_id, valid_from__lte=get_office_date())
    enquiry, is_new = create_once(Enquiry, enquiry_id, account_id=account.pk, offer=offer, **fields)
    enquiry.account = account
    if is_new:
        queue_staff_mail([get_operator().email], "offers/enquiry_mail.txt", enquiry)
        publish_resource_change([account.pk], "offers")
