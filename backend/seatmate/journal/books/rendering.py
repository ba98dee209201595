import json
import math
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import typst
from django.conf import settings
from django.utils import translation
from django.utils.dateformat import format as format_date
from django.utils.translation import gettext as _
from PIL import Image

from seatmate.core.services import get_operator
from seatmate.journal.books.photo_layout import arrange_photos
from seatmate.journal.models import Book, JournalEntry, Photo
from seatmate.sync.services import get_records

TEMPLATE_PATH = Path(__file__).with_name("book.typ")
FONT_DIRECTORIES = [
    Path(__file__).with_name("fonts"),
    settings.BASE_DIR / "seatmate/core/static/core/fonts",
]
PIXELS_PER_MM = 300 / 25.4
PHOTO_QUALITY = 75


def render_book(book: Book) -> bytes:
    with TemporaryDirectory() as directory_name, translation.override(book.language):
        directory = Path(directory_name)
        # As JSON, the traveller's text is data, so Typst never parses it as markup.
        data = json.dumps(build_book_data(book, directory))
        return typst.compile(
            shutil.copy(TEMPLATE_PATH, directory_name),
            font_paths=[str(path) for path in FONT_DIRECTORIES],
            ignore_system_fonts=True,
            sys_inputs={"data": data},
        )


def build_book_data(book: Book, directory: Path) -> dict[str, Any]:
    tour = book.trip.tour
    if tour.cover:
        with tour.cover.open() as cover_file:
            (directory / "cover.jpg").write_bytes(cover_file.read())
    titles = dict(tour.itinerary_days.values_list("day_index", "title"))
    entries = get_records(JournalEntry, book.account, [book.trip_id]).select_related("trip__tour")
    return {
        "language": book.language,
        "title": tour.title,
        "subtitle": _("Travel journal"),
        "dates": " – ".join(
            format_date(day, _("j F Y")) for day in (tour.start_date, tour.end_date)
        ),
        "travellers": ", ".join(participant.name for participant in book.trip.participants.all()),
        "operator": get_operator().name,
        "has_cover": bool(tour.cover),
        "days": [
            build_day_data(entry, titles.get(entry.day_index), directory)
            for entry in entries
            if entry.text.strip() or entry.photos
        ],
    }


def build_day_data(
    entry: JournalEntry, itinerary_title: str | None, directory: Path
) -> dict[str, Any]:
    stored_photos = Photo.objects.filter(account=entry.account_id, pk__in=entry.photo_keys)
    photos = sorted(stored_photos, key=lambda photo: entry.photo_keys.index(str(photo.pk)))
    day_label = _("Day %(number)s") % {"number": entry.day_index}
    date_label = format_date(entry.day_date, _("l, j F"))
    return {
        "label": f"{day_label} · {date_label}" if itinerary_title else day_label,
        "title": itinerary_title or date_label,
        "text": entry.text.strip(),
        "rows": [
            {
                "height": row.height_mm,
                "files": [write_photo(photo, row.height_mm, directory) for photo in row.photos],
            }
            for row in arrange_photos(photos)
        ],
    }


def write_photo(photo: Photo, height_mm: float, directory: Path) -> str:
    """Write `photo` at print resolution, and return the file's name."""
    # Typst decodes every JPEG into memory, but embeds a one-page PDF as it is.
    file_name = f"{photo.pk}.pdf"
    height_pixels = math.ceil(height_mm * PIXELS_PER_MM)
    with photo.file.open() as file, Image.open(file) as image:
        size = (math.ceil(height_pixels * photo.width / photo.height), height_pixels)
        image.thumbnail(size, reducing_gap=1)
        image.save(directory / file_name, quality=PHOTO_QUALITY)
    return file_name
