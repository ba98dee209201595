"""Writes only the values that changed in the file since the last import."""

from collections import Counter
from collections.abc import Collection, Iterable
from hashlib import blake2b
from typing import Any, Generic, TypeVar

from django.db.models import Model

from seatmate.back_office.models import ImportSnapshot
from seatmate.customers.models import Customer
from seatmate.customers.names import is_same_name
from seatmate.trips.models import Participant, Trip

Row = TypeVar("Row", bound=Model)

BATCH_SIZE = 1000


def compute_digest(value: object) -> str:
    return blake2b(str(value).encode(), digest_size=8).hexdigest()


def upsert_rows(model: type[Row], rows: Iterable[Row]) -> None:
    field_names = [
        field.name
        for field in model._meta.fields
        if not field.primary_key and field.name != "created_at"
    ]
    model._default_manager.bulk_create(
        rows, BATCH_SIZE, update_conflicts=True, unique_fields=["pk"], update_fields=field_names
    )


class Snapshots:
    """The digests of one kind of record from the last import."""

    def __init__(self, kind: str, keys: Collection[str]) -> None:
        self.prefix = f"{kind}:"
        stored = ImportSnapshot.objects.filter(key__in=[self.prefix + key for key in keys])
        self.previous = {
            key.removeprefix(self.prefix): digests
            for key, digests in stored.values_list("key", "digests")
        }
        self.changed: list[ImportSnapshot] = []

    def find_changes(
        self, key: str, values: dict[str, Any], customer: Customer | None
    ) -> dict[str, Any]:
        """Return those of `values` that differ from the last import, and remember the new ones."""
        digests = {name: compute_digest(value) for name, value in values.items()}
        previous_digests = self.previous.get(key, {})
        if digests != previous_digests:
            self.changed.append(
                ImportSnapshot(key=self.prefix + key, digests=digests, customer=customer)
            )
        return {
            name: value
            for name, value in values.items()
            if digests[name] != previous_digests.get(name)
        }


class RowMerger(Generic[Row]):
    def __init__(self, model: type[Row], key_field: str, keys: Collection[str]) -> None:
        self.model = model
        self.key_field = key_field
        self.rows: dict[str, Row] = model._default_manager.select_for_update(no_key=True).in_bulk(
            list(keys), field_name=key_field
        )
        self.snapshots = Snapshots(str(model._meta.model_name), keys)
        self.created: list[Row] = []
        self.updated: list[Row] = []

    def merge_values(
        self, key: str, values: dict[str, Any], customer: Customer | None = None
    ) -> Row:
        is_new = key not in self.rows
        if is_new:
            self.rows[key] = self.model(**{**values, self.key_field: key})
            self.created.append(self.rows[key])
        row = self.rows[key]
        changes = self.snapshots.find_changes(
            key, values, row if isinstance(row, Customer) else customer
        )
        if key not in self.snapshots.previous:
            # In a first import, an empty cell does not erase what staff entered by hand.
            changes = {name: value for name, value in changes.items() if value not in ("", None)}
        if any(getattr(row, name) != value for name, value in changes.items()):
            for name, value in changes.items():
                setattr(row, name, value)
            self.updated.append(row)
        return row

    def save_rows(self) -> None:
        upsert_rows(self.model, self.created + self.updated)
        upsert_rows(ImportSnapshot, self.snapshots.changed)


def build_participant_keys(names: Iterable[str]) -> list[str]:
    """Two participants of one name, such as father and son, get different keys."""
    counts: Counter[str] = Counter()
    keys = []
    for name in names:
        counts[name] += 1
        keys.append(compute_digest((name, counts[name])))
    return keys


class ParticipantMerger:
    def __init__(self, trips: dict[str, Trip], keys: Collection[str]) -> None:
        self.snapshots = Snapshots("participants", keys)
        self.stored: dict[Any, list[Participant]] = {}
        for participant in Participant.objects.filter(trip__in=trips.values()).order_by("seat"):
            self.stored.setdefault(participant.trip_id, []).append(participant)
        self.written: list[Participant] = []
        self.removed: list[Participant] = []

    def merge_participants(
        self, trip: Trip, customer: Customer, participants: list[tuple[str, str]]
    ) -> None:
        trip_key = trip.normalized_booking_number
        listed = sorted(participants)
        listed_by_key = dict(
            zip(build_participant_keys(name for name, _ in listed), listed, strict=True)
        )
        stored = self.stored.get(trip.pk, [])
        stored_by_key = dict(
            zip(build_participant_keys(row.name for row in stored), stored, strict=True)
        )

        for key, (name, seat) in self.snapshots.find_changes(
            trip_key, listed_by_key, customer
        ).items():
            participant = stored_by_key.get(key) or Participant(
                trip_id=trip.pk, name=name, is_booker=is_same_name(name, customer.full_name)
            )
            participant.seat = seat or None
            self.written.append(participant)
        unlisted_keys = self.snapshots.previous.get(trip_key, {}).keys() - listed_by_key.keys()
        self.removed += [stored_by_key[key] for key in unlisted_keys if key in stored_by_key]

    def save_rows(self) -> None:
        upsert_rows(Participant, self.written)
        Participant.objects.filter(pk__in=[participant.pk for participant in self.removed]).delete()
        upsert_rows(ImportSnapshot, self.snapshots.changed)
