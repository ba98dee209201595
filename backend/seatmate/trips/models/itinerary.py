from django.core.validators import MinValueValidator
from django.db import models

from seatmate.core.validators import validate_international_phone
from seatmate.trips.models.tours import Tour


class ItineraryDay(models.Model):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="itinerary_days")
    day_index = models.PositiveSmallIntegerField("day number", validators=[MinValueValidator(1)])
    title = models.CharField(max_length=120)
    description = models.TextField(max_length=2000, blank=True)
    hotel_name = models.CharField("hotel for this night", max_length=120, blank=True)
    hotel_address = models.CharField(max_length=200, blank=True)
    hotel_phone = models.CharField(
        max_length=40, blank=True, validators=[validate_international_phone]
    )
    hotel_lat = models.FloatField(null=True, blank=True)
    hotel_lon = models.FloatField(null=True, blank=True)

    class Meta:
        verbose_name = "programme day"
        ordering = ["day_index"]
        constraints = [
            models.UniqueConstraint(
                fields=["tour", "day_index"],
                name="unique_itinerary_day",
                deferrable=models.Deferrable.DEFERRED,
            )
        ]

    def __str__(self) -> str:
        return f"Day {self.day_index}: {self.title}"

    @property
    def hotel(self) -> dict[str, object] | None:
        if not self.hotel_name:
            return None
        return {
            "name": self.hotel_name,
            "address": self.hotel_address,
            "phone": self.hotel_phone,
            "lat": self.hotel_lat,
            "lon": self.hotel_lon,
        }
