from dataclasses import dataclass
from typing import IO

from django.db import transaction

from seatmate.back_office.booking_import.bookings import BookingMerger
from seatmate.back_office.booking_import.parsing import Record, parse_booking_file
from seatmate.core.locks import acquire_lock
from seatmate.messaging.models import Message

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
        previous_message_count = Message.objects.count()
        merger = BookingMerger(bookings)
        merger.merge_records()
        merger.save_rows()
        lines = describe_result(merger, Message.objects.count() - previous_message_count)
        transaction.set_rollback(is_preview)
    return ImportSummary(lines, list(bookings.values())[:SAMPLE_SIZE])


def describe_result(merger: BookingMerger, message_count: int) -> list[str]:
    tours, customers, trips, participants = (
        merger.tours,
        merger.customers,
        merger.trips,
        merger.participants,
    )
    return [
        f"Tours: {len(tours.created)} new, {len(tours.updated)} changed",
        f"Customers: {len(customers.created)} new, {len(customers.updated)} changed",
        f"Bookings: {len(trips.created)} new, {len(trips.updated)} changed",
        f"Participants: {len(participants.written)} written, {len(participants.removed)} removed",
        f"Bookings skipped because they were deleted here: {merger.skipped_count}",
        f"Messages to travellers: {message_count}",
    ]
