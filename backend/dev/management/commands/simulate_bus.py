import time
from argparse import ArgumentParser
from collections.abc import Iterator
from contextlib import suppress
from itertools import cycle, pairwise
from typing import Any

import httpx
from django.core.management import BaseCommand
from django.urls import reverse

from dev.seed.demo import Demo
from dev.seed.tours import seed_vehicle

REPORT_INTERVAL_SECONDS = 5
STEPS_PER_SEGMENT = 6
# A loop on the approach to the demo trip's meeting point in Sirmione.
ROUTE = [(45.4850, 10.6120), (45.4866, 10.6128), (45.4884, 10.6132), (45.4866, 10.6128)]


class Command(BaseCommand):
    help = "Reports positions of the demo coach to the tracker route, as a driver's phone would."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("server_url")

    def handle(self, *args: Any, server_url: str, **options: Any) -> None:
        vehicle = seed_vehicle(Demo(copy_index=0))
        tracker_url = server_url + reverse("tracker", args=[vehicle.tracker_secret])
        with httpx.Client(trust_env=False) as client, suppress(KeyboardInterrupt):
            for lat, lon in generate_positions():
                # The server is unreachable while it reloads.
                with suppress(httpx.TransportError):
                    client.post(tracker_url, data={"lat": lat, "lon": lon})
                time.sleep(REPORT_INTERVAL_SECONDS)


def generate_positions() -> Iterator[tuple[float, float]]:
    for (start_lat, start_lon), (end_lat, end_lon) in pairwise(cycle(ROUTE)):
        for step in range(STEPS_PER_SEGMENT):
            fraction = step / STEPS_PER_SEGMENT
            yield (
                start_lat + (end_lat - start_lat) * fraction,
                start_lon + (end_lon - start_lon) * fraction,
            )
