"""Converts cells, as spreadsheets save them, to values. An unclear cell raises ValidationError."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import date, datetime, time
from typing import Any

from django.core.exceptions import ValidationError

DATE_FORMATS = [
    "%Y-%m-%d",
    "%d.%m.%Y",
    "%Y/%m/%d",
    "%d %b %Y",
    "%d %B %Y",
    "%d-%b-%Y",
    "%b %d, %Y",
    "%B %d, %Y",
]
DAY_FIRST_FORMATS = ["%d/%m/%Y", "%d-%m-%Y"]
MONTH_FIRST_FORMATS = ["%m/%d/%Y", "%m-%d-%Y"]
TIME_FORMATS = ["%H:%M", "%H:%M:%S", "%H.%M", "%I:%M %p", "%I:%M:%S %p"]
CANCELLATION_BY_STATUS = {"booked": False, "cancelled": True, "canceled": True}
POSTAL_CODE_LENGTHS = {
    **dict.fromkeys(["de", "germany", "deutschland", "es", "fi", "fr", "it"], 5),
    **dict.fromkeys(["at", "austria", "österreich", "be", "ch", "dk", "li", "lu", "no"], 4),
}


def parse_text(cell: Any) -> str:
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    return " ".join(unicodedata.normalize("NFC", str(cell)).replace("\0", "").split())


def parse_identifier(cell: Any) -> str:
    text = parse_text(cell)
    if re.fullmatch(r"\d([.,]\d+)?E\+\d+", text):
        raise ValidationError("The spreadsheet has rounded it. Format the column as text.")
    if text and not re.search("[A-Za-z0-9]", text):
        raise ValidationError("It needs at least one letter or digit.")
    return text


def parse_phone(cell: Any) -> str:
    if not isinstance(cell, str):
        raise ValidationError("A number cell loses a leading + or 0. Format the column as text.")
    return parse_text(cell).removeprefix("'")


def parse_postal_code(cell: Any, country: str) -> str:
    """Restore the leading zeros that a spreadsheet removes from a number."""
    text = parse_text(cell)
    length = POSTAL_CODE_LENGTHS.get(country.lower())
    if length is None and not isinstance(cell, str):
        raise ValidationError("A number cell loses a leading 0. Format the column as text.")
    return text.zfill(length) if length and text.isdigit() else text


def parse_degrees(cell: Any) -> float:
    text = parse_text(cell).replace(",", ".").replace("−", "-")
    if not re.fullmatch(r"[+-]?\d{1,3}(\.\d+)?([eE][+-]?\d\d?)?", text):
        raise ValidationError("Expected decimal degrees, such as 48.1426.")
    return round(float(text), 6)


def parse_cancellation(cell: Any) -> bool:
    try:
        return CANCELLATION_BY_STATUS[parse_text(cell).lower()]
    except KeyError:
        raise ValidationError("Expected booked or cancelled.") from None


def match_formats(text: str, formats: Sequence[str]) -> datetime | None:
    for text_format in formats:
        with suppress(ValueError):
            return datetime.strptime(text, text_format)  # noqa: DTZ007 (local by definition)
    return None


def parse_time(cell: Any) -> time:
    parsed = match_formats(parse_text(cell), TIME_FORMATS)
    if parsed is None or isinstance(cell, float) or re.fullmatch(r"\d+\.\d", parse_text(cell)):
        raise ValidationError("Expected a time, such as 06:30.")
    return parsed.time()


def find_date_orders(cells: Iterable[Any]) -> list[list[str]]:
    """Return the orders of day and month that fit every date like 17/09/2028 among `cells`."""
    orders = [DAY_FIRST_FORMATS, MONTH_FIRST_FORMATS]
    texts = [
        text
        for text in map(parse_text, set(cells))
        if re.fullmatch(r"\d\d?[/-]\d\d?[/-]\d{4}", text)
    ]
    return [
        order for order in orders if all(match_formats(text, order) for text in texts)
    ] or orders


def parse_date(cell: Any, date_orders: list[list[str]]) -> date | None:
    text = re.sub(r"[ T]0?0:00(:00)?$", "", parse_text(cell))
    if not text:
        return None
    if parsed := match_formats(text, DATE_FORMATS):
        return parsed.date()
    dates = {parsed.date() for order in date_orders if (parsed := match_formats(text, order))}
    if len(dates) > 1:
        raise ValidationError("It could be day/month or month/day. Write dates like 2028-09-17.")
    if not dates:
        raise ValidationError("Expected a date with a four-digit year, such as 17.09.2028.")
    return dates.pop()
