from dataclasses import dataclass, field
from datetime import date, datetime, time
from pathlib import Path
from zoneinfo import ZoneInfo

from seatmate.accounts.models import Account
from seatmate.trips.models import Tour, Trip

SEED_DIRECTORY = Path(__file__).parent
COVER_DIRECTORY = SEED_DIRECTORY / "covers"
REPOSITORY_DIRECTORY = SEED_DIRECTORY.parents[2]
OPERATOR_TIMEZONE = ZoneInfo("Europe/Berlin")


@dataclass
class Demo:
    """The rows that earlier seed steps created. Copy 0 is the one that developers use."""

    copy_index: int
    accounts: dict[str, Account] = field(default_factory=dict)
    tours: dict[str, Tour] = field(default_factory=dict)
    trips: dict[str, Trip] = field(default_factory=dict)

    def build_unique_number(self, number: int) -> int:
        return number + 100_000 * self.copy_index

    def build_unique_email(self, email: str) -> str:
        return email.replace("@", f"{self.copy_index or ''}@")


def build_local_datetime(day: date, clock_time: str) -> datetime:
    return datetime.combine(day, time.fromisoformat(clock_time), OPERATOR_TIMEZONE)
