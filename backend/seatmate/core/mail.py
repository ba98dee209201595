"""Mail outbox. Rows are written in the caller's transaction, so an outage loses no mail."""

import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import Model
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone, translation

from seatmate.core.background import enqueue_task, register_periodic_task
from seatmate.core.models import OutgoingMail
from seatmate.core.services import get_operator

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=10)
MAX_AGE = timedelta(days=7)


def queue_mail(
    *, account_id: UUID, recipient: str, template_name: str, context: dict[str, Any], language: str
) -> None:
    """Queue a plain text mail. The first line of the rendered template is the subject."""
    with translation.override(language):
        text = render_to_string(template_name, {**context, "operator": get_operator()})
    subject, *body_lines = text.strip().splitlines()
    body = "\n".join(body_lines).strip()
    OutgoingMail.objects.create(
        account_id=account_id, recipient=recipient, subject=subject, body=body
    )
    enqueue_task(send_due_mail)


def queue_staff_mail(recipients: list[str], template_name: str, row: Model) -> None:
    """Queue a mail about `row`, with a link to its admin page. Empty addresses are skipped."""
    admin_path = reverse(
        f"admin:{row._meta.app_label}_{row._meta.model_name}_change", args=[row.pk]
    )
    context = {"row": row, "admin_url": settings.PUBLIC_URL + admin_path}
    for recipient in set(recipients) - {""}:
        queue_mail(
            account_id=row.serializable_value("account"),
            recipient=recipient,
            template_name=template_name,
            context=context,
            language=settings.LANGUAGE_CODE,
        )


@register_periodic_task(MIN_RETRY_DELAY)
def send_due_mail() -> None:
    # Newest first, so that retries of undeliverable mail do not delay an urgent one.
    due_mail = OutgoingMail.objects.filter(due_at__lte=timezone.now()).order_by("-created_at")
    while True:
        with transaction.atomic():
            mail = due_mail.select_for_update(skip_locked=True).first()
            if mail is None:
                return
            deliver_mail(mail)


def deliver_mail(mail: OutgoingMail) -> None:
    try:
        EmailMessage(mail.subject, mail.body, to=[mail.recipient]).send()
    except (OSError, ValueError) as error:
        # The exception text can contain the recipient's address, so only its type is logged.
        logger.warning("Delivery of mail %s failed with %s.", mail.pk, type(error).__name__)
        schedule_retry(mail)
    else:
        mail.delete()


def schedule_retry(mail: OutgoingMail) -> None:
    age = timezone.now() - mail.created_at
    if age > MAX_AGE:
        logger.error("Mail %s was discarded after %s days of retries.", mail.pk, MAX_AGE.days)
        mail.delete()
        return
    mail.due_at = timezone.now() + min(max(age / 2, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    mail.save(update_fields=["due_at"])
