from datetime import datetime

from django.db import models
from django.utils import timezone

from seatmate.accounts.models import Account
from seatmate.core.models import UuidModel
from seatmate.trips.models import Trip


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """The app compares timestamps at JavaScript's precision."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_sync_time() -> datetime:
    return truncate_to_milliseconds(timezone.now())


class SyncedRecord(UuidModel):
    """A private record that phones edit offline. A deleted one remains as a tombstone."""

    # PROTECT keeps staff from destroying a journal by deleting its booking.
    trip = models.ForeignKey(Trip, models.PROTECT, related_name="+")
    account = models.ForeignKey(Account, models.CASCADE, related_name="+")
    updated_at = models.DateTimeField(default=get_sync_time)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True

    @property
    def is_new(self) -> bool:
        return self._state.adding

    def erase_content(self) -> None:
        """Clear the fields that a tombstone does not need."""
