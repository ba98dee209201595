from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from seatmate.back_office.booking_import.merging import Snapshots, compute_digest, upsert_rows
from seatmate.back_office.booking_import.parsing import Record
from seatmate.back_office.models import ImportSnapshot
from seatmate.customers.names import is_same_name
from seatmate.trips.models import Participant, Trip


def build_import_keys(names: Iterable[str]) -> list[str]:
    """Two participants of one name, such as father and son, get different keys."""
    counts: Counter[str] = Counter()
    keys = []
    for name in names:
        counts[name] += 1
        keys.append(compute_digest((name, counts[name])))
    return keys


class ParticipantMerger:
    def __init__(self, trips: Iterable[Trip], trip_keys: Collection[str]) -> None:
        self.snapshots = Snapshots("participants", trip_keys)
        self.stored: dict[UUID, list[Participant]] = defaultdict(list)
        for participant in Participant.objects.filter(trip__in=trips).order_by("seat"):
            self.stored[participant.trip_id].append(participant)
        self.written: list[Participant] = []
        self.removed: list[Participant] = []

    def merge_participants(self, trip: Trip, record: Record) -> None:
        trip_key = trip.normalized_booking_number
        booker_name = f"{record.row['first_name']} {record.row['last_name']}"
        listed = sorted(record.participants)
        listed_by_key = dict(
            zip(build_import_keys(name for name, _ in listed), listed, strict=True)
        )
        stored = self.stored[trip.pk]
        # A participant whom staff entered has no import key, and is matched by name.
        name_keys = build_import_keys(row.name for row in stored)
        stored_by_key = {
            row.import_key or key: row for key, row in zip(name_keys, stored, strict=True)
        }

        for key, (name, seat) in self.snapshots.find_changes(
            trip_key, listed_by_key, trip.customer_id
        ).items():
            participant = stored_by_key.get(key) or Participant(
                trip_id=trip.pk, name=name, is_booker=is_same_name(name, booker_name)
            )
            participant.seat, participant.import_key = seat or None, key
            self.written.append(participant)
        unlisted_keys = self.snapshots.previous.get(trip_key, {}).keys() - listed_by_key.keys()
        self.removed += [stored_by_key[key] for key in unlisted_keys if key in stored_by_key]

    def save_rows(self) -> None:
        upsert_rows(Participant, self.written)
        Participant.objects.filter(pk__in=[participant.pk for participant in self.removed]).delete()
        upsert_rows(ImportSnapshot, self.snapshots.changed)
