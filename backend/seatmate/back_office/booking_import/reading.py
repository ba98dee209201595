"""Reads a CSV or XLSX file into numbered rows of named cells."""

import csv
import re
import zlib
from collections.abc import Collection, Iterator, Sequence
from io import BytesIO, StringIO
from itertools import islice
from typing import IO, Any
from zipfile import BadZipFile, ZipFile, is_zipfile

from charset_normalizer import from_bytes
from python_calamine import CalamineError, CalamineWorkbook

from seatmate.back_office.booking_import.errors import BookingFileError

MAX_FILE_BYTES = 30_000_000
MAX_UNPACKED_BYTES = 150_000_000
MAX_ROW_COUNT = 50_000
MAX_ROWS_ABOVE_HEADER = 20
FORMAT_ERROR = "The file is not an XLSX workbook, or a CSV file in UTF-8 or Windows-1252."
ROW_COUNT_ERROR = f"The file has more than {MAX_ROW_COUNT:,} rows. Split it by tour."
# A non-empty cell beyond column BZ or row 99,999.
DISTANT_CELL_PATTERN = re.compile(rb' r="((?:[C-Z][A-Z]|[A-Z]{3})\d+|[A-Z]+\d{6,})"[^/>]*>(?!</)')

NumberedRow = tuple[int, dict[str, Any]]


def read_rows(file: IO[bytes], column_names: Collection[str]) -> list[NumberedRow]:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise BookingFileError(f"The file is larger than {MAX_FILE_BYTES // 1_000_000} MB.")
    try:
        cell_rows = read_workbook(content) if is_zipfile(BytesIO(content)) else read_csv(content)
        non_empty_rows = (
            (number, cells) for number, cells in enumerate(cell_rows, start=1) if has_value(cells)
        )
        header = find_header(non_empty_rows, column_names)
        data_rows = list(islice(non_empty_rows, MAX_ROW_COUNT + 1))
    except (BadZipFile, CalamineError, csv.Error, RuntimeError, zlib.error) as error:
        raise BookingFileError(f"{FORMAT_ERROR} ({error})") from error
    if not data_rows:
        raise BookingFileError("The file has no rows below its header.")
    if len(data_rows) > MAX_ROW_COUNT:
        raise BookingFileError(ROW_COUNT_ERROR)
    return [(number, name_cells(number, cells, header)) for number, cells in data_rows]


def validate_workbook_size(archive: ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise BookingFileError(
            f"The workbook unpacks to over {MAX_UNPACKED_BYTES // 1_000_000} MB."
        )
    # Calamine allocates the whole rectangle around the cells, and aborts if that fails.
    for name in archive.namelist():
        if match := DISTANT_CELL_PATTERN.search(archive.read(name)):
            raise BookingFileError(
                f"Cell {match[1].decode()} is beyond column BZ or row 99,999. "
                "Delete it, or split the file."
            )


def read_workbook(content: bytes) -> Iterator[Sequence[Any]]:
    validate_workbook_size(ZipFile(BytesIO(content)))
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    sheets = [
        sheet for sheet in map(workbook.get_sheet_by_name, workbook.sheet_names) if sheet.height
    ]
    if len(sheets) != 1:
        raise BookingFileError(f"The workbook has {len(sheets)} sheets with data. It needs one.")
    [sheet] = sheets
    # Skipping the empty area would shift the row numbers.
    return iter(sheet.to_python(skip_empty_area=False))


def read_csv(content: bytes) -> Iterator[Sequence[Any]]:
    decoded = from_bytes(content, cp_isolation=["utf_8", "cp1252"]).best()
    if decoded is None:
        raise BookingFileError(FORMAT_ERROR)
    text = str(decoded)
    delimiter = max(",;\t|", key=text.count)
    return csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def has_value(cells: Sequence[Any]) -> bool:
    return any(str(cell).strip() for cell in cells)


def find_header(
    rows: Iterator[tuple[int, Sequence[Any]]], column_names: Collection[str]
) -> list[str]:
    """Consume `rows` up to the header, and return its names in snake case."""
    for number, cells in islice(rows, MAX_ROWS_ABOVE_HEADER):
        header = ["_".join(re.findall(r"[^\W_]+", str(cell).lower())) for cell in cells]
        if len(set(header) & set(column_names)) < 2:
            continue
        errors = [
            f"Row {number}: column {name} {'appears twice' if name in header else 'is missing'}."
            for name in column_names
            if header.count(name) != 1
        ]
        if errors:
            raise BookingFileError(*errors)
        return header
    raise BookingFileError(
        f"The file has no header row with the columns {', '.join(column_names)}."
    )


def name_cells(number: int, cells: Sequence[Any], header: list[str]) -> dict[str, Any]:
    if has_value(cells[len(header) :]):
        raise BookingFileError(
            f"Row {number} has more cells than the header. Quote values that contain a separator."
        )
    return dict(zip(header, cells, strict=False))
