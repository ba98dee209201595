"""Validates the rows of a booking file, and groups them into tours, customers and bookings."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache, partial
from typing import IO, Any

from django.core.exceptions import ValidationError
from django.utils import timezone

from seatmate.back_office.booking_import import cells
from seatmate.back_office.booking_import.errors import BookingFileError
from seatmate.back_office.booking_import.reading import NumberedRow, read_rows
from seatmate.core.local_time import convert_from_local_time
from seatmate.customers.models import Customer
from seatmate.trips.booking_numbers import normalize_booking_number
from seatmate.trips.models import Participant, Tour, Trip

Values = dict[str, Any]

# Column name to the model and the field that store and validate it.
COLUMNS: dict[str, tuple[Any, str]] = {
    "booking_number": (Trip, "booking_number"),
    "status": (Trip, "is_cancelled"),
    "tour_code": (Tour, "code"),
    "tour_title": (Tour, "title"),
    **{name: (Tour, name) for name in ("start_date", "end_date", "timezone", "emergency_phone")},
    **{f"departure_{part}": (Trip, f"departure_{part}") for part in ("name", "lat", "lon", "time")},
    **{
        name: (Customer, name)
        for name in ("customer_number", "first_name", "last_name", "birth_date")
    },
    **{
        name: (Customer, name)
        for name in ("street", "postal_code", "city", "country", "phone", "email")
    },
    "participant_name": (Participant, "name"),
    "seat": (Participant, "seat"),
}
DATE_COLUMNS = ["start_date", "end_date", "birth_date"]

CELL_PARSERS: dict[str, Callable[[Any], Any]] = {
    "booking_number": cells.parse_identifier,
    "customer_number": cells.parse_identifier,
    "tour_code": lambda cell: cells.parse_identifier(cell).upper(),
    "email": lambda cell: cells.parse_text(cell).lower(),
    "status": cells.parse_cancellation,
    "emergency_phone": cells.parse_phone,
    "phone": cells.parse_phone,
    "departure_lat": cells.parse_degrees,
    "departure_lon": cells.parse_degrees,
}


@dataclass
class Record:
    """A tour, customer or booking, with the first row that describes it."""

    row_number: int = field(compare=False)
    row: Values
    # (name, seat) pairs of a booking.
    participants: list[tuple[str, str]] = field(default_factory=list)

    def get_fields(self, model: Any) -> Values:
        return {COLUMNS[column][1]: self.row[column] for column in list_columns(model)}


@cache
def list_columns(model: Any) -> list[str]:
    return [column for column, (owner, _) in COLUMNS.items() if owner is model]


class RowParser:
    def __init__(self, rows: list[NumberedRow]) -> None:
        date_orders = cells.find_date_orders(
            row.get(column, "") for _, row in rows for column in DATE_COLUMNS
        )
        self.parsers: dict[str, Callable[[Any], Any]] = (
            dict.fromkeys(COLUMNS, cells.parse_text)
            | CELL_PARSERS
            | dict.fromkeys(DATE_COLUMNS, partial(cells.parse_date, date_orders=date_orders))
        )
        self.errors: list[str] = []
        # Most values repeat on many rows.
        self.parse_cached_cell = cache(self.parse_cell)
        self.convert_cached_time = cache(convert_from_local_time)

    def report_error(self, row_number: int, column: str, message: str) -> None:
        self.errors.append(f"Row {row_number}, column {column}: {message}")

    def parse_cell(self, column: str, cell: Any, country: str) -> Any:
        if column == "departure_time":
            return cells.parse_time(cell)
        if column == "postal_code":
            value = cells.parse_postal_code(cell, country)
        else:
            value = self.parsers[column](cell)
        model, field_name = COLUMNS[column]
        return model._meta.get_field(field_name).clean(value, None)

    def parse_row(self, row_number: int, raw_row: Values) -> Values | None:
        country = cells.parse_text(raw_row.get("country", ""))
        row = {}
        for column in COLUMNS:
            cell = raw_row.get(column, "")
            try:
                row[column] = self.parse_cached_cell(column, cell, country)
            except ValidationError as error:
                text = cells.parse_text(cell)[:60]
                self.report_error(
                    row_number, column, f"“{text}”. {error.messages[0]}" if text else "It is empty."
                )
        if len(row) < len(COLUMNS):
            return None

        if row["end_date"] < row["start_date"]:
            self.report_error(row_number, "end_date", "It is before start_date.")
        if row["birth_date"] and row["birth_date"] > timezone.localdate():
            self.report_error(row_number, "birth_date", "It is in the future.")
        try:
            local_time = datetime.combine(row["start_date"], row["departure_time"])
            row["departure_time"] = self.convert_cached_time(local_time, row["timezone"])
        except ValidationError as error:
            self.report_error(row_number, "departure_time", error.messages[0])
        return row

    def add_record(
        self, records: dict[str, Record], key: str, new_record: Record, columns: list[str]
    ) -> Record:
        """Return the first record under `key`, and report where `new_record` contradicts it."""
        record = records.setdefault(key, new_record)
        for column in columns:
            value, new_value = record.row[column], new_record.row[column]
            if value != new_value and str(value).casefold() != str(new_value).casefold():
                self.report_error(
                    new_record.row_number,
                    column,
                    f"It differs from row {record.row_number}, which is also about {key}.",
                )
        return record


def parse_booking_file(file: IO[bytes]) -> dict[str, Record]:
    """Return the file's bookings by normalised booking number."""
    raw_rows = read_rows(file, COLUMNS)
    parser = RowParser(raw_rows)
    tours: dict[str, Record] = {}
    customers: dict[str, Record] = {}
    trips: dict[str, Record] = {}
    tour_columns, customer_columns = list_columns(Tour), list_columns(Customer)
    trip_columns = [*list_columns(Trip), "tour_code", "customer_number"]
    for row_number, raw_row in raw_rows:
        if row := parser.parse_row(row_number, raw_row):
            record = Record(row_number, row)
            parser.add_record(tours, row["tour_code"], record, tour_columns)
            parser.add_record(customers, row["customer_number"], record, customer_columns)
            trip = parser.add_record(
                trips, normalize_booking_number(row["booking_number"]), record, trip_columns
            )
            participant = (row["participant_name"], row["seat"])
            if row["seat"] and participant in trip.participants:
                parser.report_error(row_number, "seat", "The row repeats an earlier one.")
            trip.participants.append(participant)
    if parser.errors:
        raise BookingFileError(*parser.errors)
    return trips
