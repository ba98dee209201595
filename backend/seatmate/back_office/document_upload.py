"""Attaches many PDFs to the bookings that their file names mention."""

import re
from collections import Counter
from dataclasses import dataclass, field

from anyascii import anyascii
from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction

from seatmate.core.events import publish_resource_change
from seatmate.trips.access import get_account_ids
from seatmate.trips.models import Document, Trip
from seatmate.trips.models.documents import validate_pdf

MAX_BOOKING_NUMBER_PARTS = 12
# A date, or the "(1)" that marks a copy.
IGNORED_PATTERN = re.compile(r"(?<!\d)(20\d\d-[01]\d-[0-3]\d|\d\d\.\d\d\.20\d\d)(?!\d)|\(\d+\)")


@dataclass
class UploadReport:
    attached: list[str] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)


def split_parts(text: str) -> tuple[str, ...]:
    return tuple(re.findall("[A-Z]+|[0-9]+", anyascii(text).upper()))


def is_between_numbers(parts: tuple[str, ...], index: int) -> bool:
    return 0 < index < len(parts) and parts[index - 1].isdigit() and parts[index].isdigit()


def find_trip(file_name: str) -> Trip:
    """Compare whole runs of letters and digits, so that BW-281 does not match BW-2810.pdf."""
    parts = split_parts(IGNORED_PATTERN.sub(" ", file_name))
    # A booking number neither starts nor ends between two numbers: BW-7 is not in BW-7-3.pdf.
    boundaries = [index for index in range(len(parts) + 1) if not is_between_numbers(parts, index)]
    runs = {
        parts[start:end]
        for start in boundaries
        for end in boundaries
        if 0 < end - start <= MAX_BOOKING_NUMBER_PARTS
    }
    candidates = Trip.objects.filter(
        normalized_booking_number__in=["".join(run) for run in runs], customer__is_anonymized=False
    )
    trips = [trip for trip in candidates if split_parts(trip.booking_number) in runs]
    if not trips:
        raise ValidationError(f"{file_name} has no known booking number in its name.")
    if len(trips) > 1:
        raise ValidationError(
            f"{file_name} names several bookings: {', '.join(sorted(map(str, trips)))}."
        )
    return trips[0]


@transaction.atomic
def attach_documents(*, files: list[File[bytes]], document_type: str, title: str) -> UploadReport:
    """A booking's document of the same type and title is replaced."""
    report = UploadReport()
    file_counts: Counter[Trip] = Counter()
    for file in sorted(files, key=lambda file: str(file.name)):
        try:
            validate_pdf(file)
            trip = find_trip(str(file.name))
        except ValidationError as error:
            report.errors += error.messages
            continue
        report.attached.append(f"{file.name} → {trip}, {trip.customer.full_name}")
        file_counts[trip] += 1
        suffix = f" {file_counts[trip]}" if file_counts[trip] > 1 else ""
        identity = {"trip": trip, "type": document_type, "title": title + suffix}
        document = Document.objects.filter(**identity).first() or Document(**identity)
        document.file.save(str(file.name), file)
    trips = Trip.objects.filter(pk__in=[trip.pk for trip in file_counts])
    publish_resource_change(get_account_ids(trips), "trips")
    return report
