from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from seatmate.accounts.models import LoginSession
from seatmate.core.background import register_periodic_task


@register_periodic_task(timedelta(hours=6))
def delete_expired_sessions() -> None:
    LoginSession.objects.filter(created_at__lt=timezone.now() - RefreshToken.lifetime).delete()
