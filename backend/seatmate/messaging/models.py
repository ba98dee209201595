from django.core.validators import MaxLengthValidator
from django.db import models
from django.utils import timezone

from seatmate.accounts.models import Account, LoginSession
from seatmate.core.models import UuidModel
from seatmate.trips.models import Tour, Trip


class Message(UuidModel):
    """Addressed to a booking, to a tour or, with neither, to every traveller."""

    trip = models.ForeignKey(
        Trip, models.CASCADE, null=True, blank=True, related_name="+", verbose_name="booking"
    )
    tour = models.ForeignKey(Tour, models.CASCADE, null=True, blank=True, related_name="+")
    title = models.CharField(max_length=160)
    body = models.TextField("text", validators=[MaxLengthValidator(2000)])
    # Language code to {title, body}. Only automatic messages have translations.
    translations = models.JSONField(default=dict, editable=False)
    due_at = models.DateTimeField(default=timezone.now)
    sent_at = models.DateTimeField(null=True, editable=False, db_index=True)

    class Meta:
        indexes = [
            models.Index(
                name="messages_to_everyone",
                fields=["sent_at"],
                condition=models.Q(trip=None, tour=None),
            )
        ]

    def __str__(self) -> str:
        return self.title

    def get_content(self, language: str) -> dict[str, str]:
        return {"title": self.title, "body": self.body, **self.translations.get(language, {})}


class Receipt(models.Model):
    """How a message has reached an account."""

    message = models.ForeignKey(Message, models.CASCADE, related_name="receipts")
    account = models.ForeignKey(Account, models.CASCADE, related_name="+")
    displayed_at = models.DateTimeField(null=True)
    read_at = models.DateTimeField(null=True)
    mailed_at = models.DateTimeField(null=True)
    mail_due_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "message"], name="unique_receipt")
        ]


class Device(models.Model):
    """A phone with notifications turned on. Signing out removes it with its session."""

    token = models.CharField(primary_key=True, max_length=255)
    session = models.ForeignKey(LoginSession, models.CASCADE, related_name="+")
