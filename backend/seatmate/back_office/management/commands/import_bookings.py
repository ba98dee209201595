from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError

from seatmate.back_office.booking_import.errors import BookingFileError
from seatmate.back_office.booking_import.importing import import_bookings


class Command(BaseCommand):
    help = "Creates and updates tours, customers and bookings from a CSV or XLSX file."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file_path", type=Path, metavar="FILE")
        parser.add_argument("--preview", action="store_true", help="Report only; change nothing.")

    def handle(self, *args: Any, file_path: Path, preview: bool, **options: Any) -> None:
        try:
            with file_path.open("rb") as file:
                summary = import_bookings(file, is_preview=preview)
        except (BookingFileError, OSError) as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error
        self.stdout.write("\n".join(summary.lines))
