from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError

from seatmate.places.importing import import_places, vacuum_search_index
from seatmate.places.osm import read_places


class Command(BaseCommand):
    help = "Imports an OpenStreetMap extract. It replaces an earlier import of the same file name."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("extract_path", type=Path, metavar="FILE.osm.pbf")

    def handle(self, *args: Any, extract_path: Path, **options: Any) -> None:
        try:
            place_count = import_places(
                read_places(extract_path), extract_path.name, self.print_progress
            )
        except RuntimeError as error:
            raise CommandError(f"Cannot read {extract_path}: {error}") from error
        vacuum_search_index()
        self.stdout.write(f"{extract_path.name} has {place_count:,} distinct places.")

    def print_progress(self, read_count: int) -> None:
        self.stdout.write(f"{read_count:,} named elements read")
