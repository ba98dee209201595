"""Arranges a day's photos in rows of equal height, without cropping them."""

from typing import NamedTuple

from seatmate.journal.models import Photo

# These two match the margins and the gutter in book.typ.
TEXT_WIDTH_MM = 166
GUTTER_MM = 3
# A row is complete once filling the text width makes it at most this high.
MAX_ROW_HEIGHT_MM = 80


class PhotoRow(NamedTuple):
    photos: list[Photo]
    height_mm: float


def compute_full_width_height(photos: list[Photo]) -> float:
    available_width = TEXT_WIDTH_MM - GUTTER_MM * (len(photos) - 1)
    return available_width / sum(photo.width / photo.height for photo in photos)


def arrange_photos(photos: list[Photo]) -> list[PhotoRow]:
    rows: list[list[Photo]] = []
    for photo in photos:
        if not rows or compute_full_width_height(rows[-1]) <= MAX_ROW_HEIGHT_MM:
            rows.append([])
        rows[-1].append(photo)
    # A day with few photos has room to show the last one large.
    max_height_mm = 125 if len(rows) <= 2 else MAX_ROW_HEIGHT_MM
    return [PhotoRow(row, min(compute_full_width_height(row), max_height_mm)) for row in rows]
