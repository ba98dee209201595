from datetime import timedelta

from django.utils import timezone

from seatmate.core.background import register_periodic_task
from seatmate.core.mail import send_due_mail
from seatmate.core.models import AttemptCounter

__all__ = ["delete_expired_counters", "send_due_mail"]


@register_periodic_task(timedelta(hours=1))
def delete_expired_counters() -> None:
    AttemptCounter.objects.filter(expires_at__lt=timezone.now()).delete()
