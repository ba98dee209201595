import csv
from io import BytesIO, StringIO

from django.conf import settings
from openpyxl import Workbook

from seatmate.back_office.booking_import.importing import import_bookings

SAMPLE_PATH = settings.BASE_DIR.parent / "docs/bookings.csv"
SAMPLE = SAMPLE_PATH.read_text("utf-8")
SAMPLE_ROWS = list(csv.reader(StringIO(SAMPLE)))


def import_text(text=SAMPLE, **options):
    return import_bookings(BytesIO(text.encode()), **options)


def encode_csv(rows, delimiter=",", encoding="utf-8"):
    buffer = StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(rows)
    return buffer.getvalue().encode(encoding)


def encode_workbook(rows):
    workbook, buffer = Workbook(), BytesIO()
    for row in rows:
        workbook.active.append(row)
    workbook.save(buffer)
    return buffer.getvalue()


def convert_columns(converters):
    """Return the sample's rows with `converters[column]` applied to each data cell."""
    header, *rows = SAMPLE_ROWS
    return [header] + [
        [converters.get(column, str)(cell) for column, cell in zip(header, row, strict=True)]
        for row in rows
    ]
