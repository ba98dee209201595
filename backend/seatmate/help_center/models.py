from django.conf import settings
from django.db import models

from seatmate.core.models import UuidModel


class HelpArticle(UuidModel):
    class Topic(models.TextChoices):
        BUS = "bus"
        EMERGENCY = "emergency"
        TRIPS = "trips"
        ITINERARY = "itinerary", "Programme"
        CREW = "crew"
        DOCUMENTS = "documents"
        JOURNAL = "journal"
        BOOK = "book"
        CHECKLIST = "checklist"
        PLACES = "places"
        MESSAGES = "messages"
        OFFERS = "offers"
        OFFLINE = "offline"
        PROFILE = "profile"
        APPEARANCE = "appearance"
        ACCOUNT = "account"
        DELETION = "deletion"
        OTHER = "other"

    language = models.CharField(max_length=2, choices=settings.LANGUAGES)
    topic = models.CharField(max_length=20, choices=Topic.choices, help_text="Selects the icon.")
    title = models.CharField(max_length=120)
    body = models.TextField(
        "text",
        max_length=5000,
        help_text="A line that starts with “1.”, “2.” and so on is shown as a step.",
    )
    sort_order = models.PositiveSmallIntegerField("position", default=500)

    class Meta:
        ordering = ["sort_order", "language", "id"]

    def __str__(self) -> str:
        return self.title
