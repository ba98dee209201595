from dataclasses import dataclass
from typing import IO, Any

from django.db import transaction

from seatmate.back_office.booking_import.merging import ParticipantMerger, RowMerger
from seatmate.back_office.booking_import.parsing import Record, parse_booking_file
from seatmate.back_office.change_messages.announcing import announce_trip_changes
from seatmate.core.locks import acquire_lock
from seatmate.customers.models import Customer
from seatmate.messaging.models import Message
from seatmate.trips.models import Tour, Trip

SAMPLE_SIZE = 10


@dataclass(frozen=True)
class ImportSummary:
    lines: list[str]
    sample_bookings: list[Record]


def import_bookings(file: IO[bytes], *, is_preview: bool = False) -> ImportSummary:
    """Apply the whole file or, with BookingFileError, nothing. A preview is rolled back."""
    bookings = parse_booking_file(file)
    with transaction.atomic():
        acquire_lock("booking-import")
        message_count = Message.objects.count()
        lines = apply_bookings(bookings)
        lines.append(f"Messages to travellers: {Message.objects.count() - message_count}")
        transaction.set_rollback(is_preview)
    return ImportSummary(lines, list(bookings.values())[:SAMPLE_SIZE])


def find_deleted_keys(trips: RowMerger[Trip]) -> set[str]:
    """Return the bookings that staff deleted, or whose customer's data was deleted."""
    anonymized_trips = Trip.objects.filter(customer__is_anonymized=True)
    anonymized_keys = set(anonymized_trips.values_list("normalized_booking_number", flat=True))
    return anonymized_keys | (trips.snapshots.previous.keys() - trips.rows.keys())


def apply_bookings(bookings: dict[str, Record]) -> list[str]:
    trips = RowMerger(Trip, "normalized_booking_number", bookings)
    deleted_keys = find_deleted_keys(trips)
    records = {key: record for key, record in bookings.items() if key not in deleted_keys}
    tours = merge_referenced_rows(
        Tour, "code", {record.row["tour_code"]: record for record in records.values()}
    )
    customers = merge_referenced_rows(
        Customer,
        "customer_number",
        {record.row["customer_number"]: record for record in records.values()},
    )

    participants = ParticipantMerger(trips.rows, records)
    for key, record in records.items():
        customer = customers.rows[record.row["customer_number"]]
        references = {"tour_id": tours.rows[record.row["tour_code"]].pk, "customer_id": customer.pk}
        trip = trips.merge_values(key, record.get_fields(Trip) | references, customer)
        participants.merge_participants(trip, customer, record.participants)

    with announce_trip_changes([trip.pk for trip in trips.updated]):
        for merger in (tours, customers, trips, participants):
            merger.save_rows()
    return [
        f"Tours: {len(tours.created)} new, {len(tours.updated)} changed",
        f"Customers: {len(customers.created)} new, {len(customers.updated)} changed",
        f"Bookings: {len(trips.created)} new, {len(trips.updated)} changed",
        f"Participants: {len(participants.written)} written, {len(participants.removed)} removed",
        f"Bookings skipped because they were deleted here: {len(bookings) - len(records)}",
    ]


def merge_referenced_rows(model: Any, key_field: str, records: dict[str, Record]) -> RowMerger[Any]:
    merger = RowMerger(model, key_field, records)
    for key, record in records.items():
        merger.merge_values(key, record.get_fields(model))
    return merger
