from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from seatmate.accounts.models import Account
from seatmate.core.events import publish_resource_change
from seatmate.core.idempotency import create_once
from seatmate.core.mail import queue_staff_mail
from seatmate.core.services import get_operator
from seatmate.emergencies.models import EmergencyReport
from seatmate.trips.access import require_trip_access
from seatmate.trips.models import Trip


@transaction.atomic
def create_report(
    *, account: Account, report_id: UUID, trip_id: UUID, **position: Any
) -> EmergencyReport:
    """Store the report and alert the staff. A repeated `report_id` returns the stored report."""
    require_trip_access(account, trip_id)
    trip = Trip.objects.select_related("customer", "tour__guide__account").get(pk=trip_id)
    report, is_new = create_once(
        EmergencyReport, report_id, account_id=account.pk, trip=trip, **position
    )
    report.account = account
    if is_new:
        operator, guide = get_operator(), trip.tour.guide
        recipients = [operator.emergency_email or operator.email]
        if guide and guide.account and guide.account.is_active and guide.account.is_staff:
            recipients.append(guide.account.email)
        queue_staff_mail(recipients, "emergencies/report_mail.txt", report)
    return report


def acknowledge_reports(reports: QuerySet[EmergencyReport]) -> None:
    account_ids = list(reports.values_list("account_id", flat=True))
    reports.filter(acknowledged_at=None).update(acknowledged_at=timezone.now())
    publish_resource_change(account_ids, "emergency")
