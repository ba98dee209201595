from typing import Any

from django.db import models

from seatmate.accounts.models import Account
from seatmate.core.images import PublicImageField
from seatmate.core.models import UuidModel


class Offer(UuidModel):
    title = models.CharField(max_length=120)
    summary = models.CharField(max_length=200)
    body = models.TextField("text", max_length=5000)
    price_text = models.CharField("price", max_length=60, help_text="Such as “from €649”.")
    start_date = models.DateField("first day of travel", null=True, blank=True)
    end_date = models.DateField("last day of travel", null=True, blank=True)
    valid_from = models.DateField("shown from")
    valid_to = models.DateField("shown until")

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(valid_to__gte=models.F("valid_from")),
                name="offer_ends_after_start",
                violation_error_message="“Shown until” is before “Shown from”.",
            )
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def image_files(self) -> list[Any]:
        return [image.file for image in self.images.all()]


class OfferImage(models.Model):
    offer = models.ForeignKey(Offer, models.CASCADE, related_name="images")
    file = PublicImageField("picture")

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return "Picture"


class Enquiry(UuidModel):
    offer = models.ForeignKey(Offer, models.PROTECT, related_name="enquiries")
    account = models.ForeignKey(Account, models.CASCADE, related_name="+")
    traveller_count = models.PositiveSmallIntegerField("travellers")
    note = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    is_answered = models.BooleanField("answered", default=False)

    class Meta:
        verbose_name_plural = "enquiries"

    def __str__(self) -> str:
        return f"Enquiry about {self.offer}"
