from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from seatmate.accounts.models import Account
from seatmate.checklists.models import MAX_ITEM_COUNT, ChecklistItem
from seatmate.core.locks import acquire_lock
from seatmate.sync.services import RecordLimit
from seatmate.trips.models import Trip

ITEM_LIMIT = RecordLimit(MAX_ITEM_COUNT, "checklist_limit_reached")
TEMPLATE_ITEM_LOOKUP = "tour__checklist_assignment__template__items"


class TemplateRow(NamedTuple):
    pk: int
    category: str
    label: str


def get_checklist_items(account: Account, trip_ids: list[UUID]) -> list[ChecklistItem]:
    """Return the account's items, after copying the template items that current trips lack."""
    items_and_tombstones = ChecklistItem.objects.filter(account=account, trip__in=trip_ids)
    items = list(items_and_tombstones)
    if build_missing_items(account, trip_ids, items):
        with transaction.atomic():
            acquire_lock(account.pk)
            # Read again, because a concurrent request may have copied them first.
            missing_items = build_missing_items(account, trip_ids, list(items_and_tombstones.all()))
            ChecklistItem.objects.bulk_create(missing_items)
        items = list(items_and_tombstones.all())
    return [item for item in items if item.deleted_at is None]


def build_missing_items(
    account: Account, trip_ids: list[UUID], items: list[ChecklistItem]
) -> list[ChecklistItem]:
    rows = (
        Trip.objects.filter(pk__in=trip_ids, **{f"{TEMPLATE_ITEM_LOOKUP}__isnull": False})
        .filter_current()
        .values_list("id", *(f"{TEMPLATE_ITEM_LOOKUP}__{name}" for name in TemplateRow._fields))
    )
    template_rows = defaultdict(list)
    for trip_id, *values in rows:
        template_rows[trip_id].append(TemplateRow(*values))
    items_by_trip = defaultdict(list)
    for item in items:
        items_by_trip[item.trip_id].append(item)
    return [
        copy
        for trip_id, trip_rows in template_rows.items()
        for copy in copy_template_items(account, trip_id, sorted(trip_rows), items_by_trip[trip_id])
    ]


def copy_template_items(
    account: Account, trip_id: UUID, template_items: list[TemplateRow], items: list[ChecklistItem]
) -> list[ChecklistItem]:
    """An item that the traveller deleted or renamed counts as present."""
    copied_ids = {item.template_item_id for item in items}
    labels = {label.casefold() for item in items for label in (item.label, item.template_label)}
    missing_items = {
        template_item.label.casefold(): template_item
        for template_item in template_items
        if template_item.pk not in copied_ids and template_item.label.casefold() not in labels
    }
    remaining_capacity = MAX_ITEM_COUNT - sum(item.deleted_at is None for item in items)
    first_sort_order = max((item.sort_order for item in items), default=0) + 1
    return [
        ChecklistItem(
            account=account,
            trip_id=trip_id,
            category=template_item.category,
            label=template_item.label,
            sort_order=first_sort_order + index,
            template_item_id=template_item.pk,
            template_label=template_item.label,
        )
        for index, template_item in enumerate(list(missing_items.values())[:remaining_capacity])
    ]
