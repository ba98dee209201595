"""Writes only the values that changed in the file since the last import."""

from collections.abc import Collection, Iterable
from hashlib import blake2b
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db.models import Model

from seatmate.back_office.models import ImportSnapshot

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
        self, key: str, values: dict[str, Any], customer_id: UUID | None = None
    ) -> dict[str, Any]:
        """Return those of `values` that differ from the last import, and record the new digests."""
        digests = {name: compute_digest(value) for name, value in values.items()}
        previous_digests = self.previous.get(key)
        if digests != previous_digests:
            self.changed.append(
                ImportSnapshot(key=self.prefix + key, digests=digests, customer_id=customer_id)
            )
        if previous_digests is None:
            # In a first import, an empty cell does not erase what staff entered by hand.
            return {name: value for name, value in values.items() if value not in ("", None)}
        return {
            name: value
            for name, value in values.items()
            if digests[name] != previous_digests.get(name)
        }


class RowMerger(Generic[Row]):
    def __init__(self, model: type[Row], key_field: str, keys: Collection[str]) -> None:
        self.model = model
        self.key_field = key_field
        locked_rows = model._default_manager.select_for_update(no_key=True)
        self.rows: dict[str, Row] = locked_rows.in_bulk(list(keys), field_name=key_field)
        self.snapshots = Snapshots(str(model._meta.model_name), keys)
        self.created: list[Row] = []
        self.updated: list[Row] = []

    def get_or_create_row(self, key: str, values: dict[str, Any]) -> Row:
        if key not in self.rows:
            self.rows[key] = self.model(**{**values, self.key_field: key})
            self.created.append(self.rows[key])
        return self.rows[key]

    def update_row(self, row: Row, changes: dict[str, Any]) -> None:
        if any(getattr(row, name) != value for name, value in changes.items()):
            for name, value in changes.items():
                setattr(row, name, value)
            self.updated.append(row)

    def save_rows(self) -> None:
        upsert_rows(self.model, self.created + self.updated)
        upsert_rows(ImportSnapshot, self.snapshots.changed)
