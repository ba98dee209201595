from collections.abc import Callable, Iterator
from itertools import islice

from django.db import connection, transaction
from django.utils import timezone

from seatmate.places.models import Place, PlaceWord

BATCH_SIZE = 5000
UPDATED_FIELDS = ["name", "locality", "category", "lat", "lon", "extract_name", "imported_at"]


def import_places(
    places: Iterator[Place], extract_name: str, report_progress: Callable[[int], None]
) -> int:
    """Replace the places of `extract_name` with `places`, and return their number."""
    started_at = timezone.now()
    read_count = 0
    while batch := list(islice(places, BATCH_SIZE)):
        for place in batch:
            place.extract_name, place.imported_at = extract_name, started_at
        store_batch(batch)
        read_count += len(batch)
        report_progress(read_count)
    extract_places = Place.objects.filter(extract_name=extract_name)
    extract_places.filter(imported_at__lt=started_at).delete()
    return extract_places.count()


@transaction.atomic
def store_batch(batch: list[Place]) -> None:
    places = Place.objects.bulk_create(
        {place.import_key: place for place in batch}.values(),
        update_conflicts=True,
        unique_fields=["import_key"],
        update_fields=UPDATED_FIELDS,
    )
    PlaceWord.objects.filter(place__in=places).delete()
    PlaceWord.objects.bulk_create(word for place in places for word in place.build_words())


def vacuum_search_index() -> None:
    """Without a current visibility map, a search reads the table and is four times slower."""
    with connection.cursor() as cursor:
        cursor.execute("VACUUM ANALYZE places_placeword, places_place")
