import csv
from uuid import uuid5

from dev.seed.demo import SEED_DIRECTORY, Demo
from seatmate.places.models import Place, Poi

POIS = [
    {"name": "Ice cream by the pier", "note": "Try the pistachio", "lat": 45.4920, "lon": 10.6058},
    {"name": "Grotte di Catullo", "note": "", "lat": 45.5014, "lon": 10.6064},
]


def seed_places(demo: Demo) -> None:
    with (SEED_DIRECTORY / "places.csv").open(encoding="utf-8") as file:
        for row in csv.DictReader(file):
            Place.objects.get_or_create(name=row["name"], import_key=None, defaults=row)
    trip = demo.trips["garda"]
    for poi in POIS:
        fields = {"account": demo.accounts["traveller"], "trip": trip, **poi}
        Poi.objects.get_or_create(id=uuid5(trip.pk, str(poi["name"])), defaults=fields)
