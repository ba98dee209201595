from datetime import date, time
from io import BytesIO

import pytest

from seatmate.back_office.booking_import.errors import BookingFileError
from seatmate.back_office.booking_import.parsing import DATE_COLUMNS, parse_booking_file
from seatmate.back_office.tests.booking_files import (
    SAMPLE,
    SAMPLE_ROWS,
    convert_columns,
    encode_csv,
    encode_workbook,
)

HEADER, *DATA_ROWS = SAMPLE_ROWS


def format_dates(date_format):
    return dict.fromkeys(DATE_COLUMNS, lambda cell: date.fromisoformat(cell).strftime(date_format))


GERMAN_EXCEL = {
    **format_dates("%d.%m.%Y"),
    **dict.fromkeys(["departure_lat", "departure_lon"], lambda cell: cell.replace(".", ",")),
    "postal_code": int,
    "departure_time": lambda cell: f"{cell}:00",
}
TYPED_CELLS = {
    **dict.fromkeys(DATE_COLUMNS, date.fromisoformat),
    "departure_lat": float,
    "departure_time": time.fromisoformat,
    "postal_code": int,
}

EQUIVALENT_FILES = {
    "german-excel": encode_csv(convert_columns(GERMAN_EXCEL), ";", "cp1252"),
    "byte-order-mark": SAMPLE.encode("utf-8-sig"),
    "title-and-empty-rows": encode_csv([["Bookings 2028"], [], HEADER, [""] * 24, *DATA_ROWS, []]),
    "header-case": encode_csv([[name.replace("_", " ").title() for name in HEADER], *DATA_ROWS]),
    "column-order": encode_csv([row[::-1] for row in SAMPLE_ROWS], "\t"),
    "month-first": encode_csv(convert_columns(format_dates("%m/%d/%Y"))),
    "day-first": encode_csv(convert_columns(format_dates("%d/%m/%Y"))),
    "workbook": encode_workbook([[], ["Bookings 2028"], *convert_columns(TYPED_CELLS)]),
}

REFUSED_FILES = {
    "Row 4, column departure_lat: “147.8500”": SAMPLE.replace("47.8500", "147.8500").encode(),
    "Row 4, column last_name: It is empty": SAMPLE.replace(",van der Berg,", ",,").encode(),
    "Row 3, column tour_title: It differs from row 2": SAMPLE.replace(
        "Tuscan", "Umbrian", 1
    ).encode(),
    "Row 1: column seat is missing": SAMPLE.replace(",seat", ",place").encode(),
    "Row 2 has more cells than the header": SAMPLE.replace('"', "").encode(),
    "could be day/month or month/day": SAMPLE.replace("1948-11-30", "03/04/1948").encode(),
    "four-digit year": SAMPLE.replace("1948-11-30", "30.11.48").encode(),
    "A number cell loses a leading": encode_workbook(
        convert_columns({"phone": lambda _: 3023125001})
    ),
    "Row 6, column seat: The row repeats": encode_csv([*SAMPLE_ROWS, DATA_ROWS[0]]),
    "no rows below its header": encode_csv([HEADER]),
    "Cell XFD6 is beyond column BZ": encode_workbook([*SAMPLE_ROWS, [None] * 16_383 + ["x"]]),
    "no header row": b"%PDF-1.7",
    "larger than 30 MB": bytes(30_000_001),
    "more than 50,000 rows": encode_csv([HEADER] + [["x"]] * 50_001),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_reads_like_the_clean_one(name):
    assert parse_booking_file(BytesIO(EQUIVALENT_FILES[name])) == parse_booking_file(
        BytesIO(SAMPLE.encode())
    )


@pytest.mark.parametrize("expected_message", REFUSED_FILES)
def test_error_names_the_cause(expected_message):
    with pytest.raises(BookingFileError, match=expected_message):
        parse_booking_file(BytesIO(REFUSED_FILES[expected_message]))
