from django.db import models

from seatmate.accounts.models import Account
from seatmate.core.models import UuidModel
from seatmate.trips.models import Trip


class EmergencyReport(UuidModel):
    trip = models.ForeignKey(Trip, models.PROTECT, related_name="+", verbose_name="booking")
    account = models.ForeignKey(Account, models.CASCADE, related_name="+")
    lat = models.FloatField(null=True)
    lon = models.FloatField(null=True)
    accuracy_meters = models.PositiveIntegerField("accuracy in metres", null=True)
    located_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)
    acknowledged_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Emergency on booking {self.trip}"

    @property
    def is_acknowledged(self) -> bool:
        return self.acknowledged_at is not None

    @property
    def map_url(self) -> str | None:
        if self.lat is None or self.lon is None:
            return None
        return f"https://www.google.com/maps/search/?api=1&query={self.lat}%2C{self.lon}"
