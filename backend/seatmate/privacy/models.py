from django.db import models

from seatmate.accounts.models import Account
from seatmate.core.models import UuidModel


class DeletionRequest(UuidModel):
    """Remains, without personal data, as the record that the deletion took place."""

    class Status(models.TextChoices):
        PENDING = "pending"
        DONE = "done"

    account = models.OneToOneField(Account, models.SET_NULL, null=True, related_name="+")
    status = models.CharField(max_length=10, choices=Status.choices, default=Status.PENDING)
    created_at = models.DateTimeField(auto_now_add=True)
    approved_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Deletion request of {self.created_at:%Y-%m-%d}"
