from typing import Any
from uuid import UUID, uuid4, uuid5

from django.core.files.base import ContentFile

from dev.seed.demo import COVER_DIRECTORY, Demo
from seatmate.accounts.models import Account
from seatmate.journal.models import JournalEntry
from seatmate.journal.photos import store_photo

# Must equal the namespace in src/lib/journal.ts, where the app derives an entry's id.
ENTRY_ID_NAMESPACE = UUID("6f1d3c52-8a0e-4b7d-9c41-2e5a7b9d0f13")

# Trip, day index, text, pictures.
ENTRIES = [
    ("garda", 1, "Over the Brenner in bright sun. Werner slept until Bolzano.", ["dolomites"]),
    (
        "garda",
        2,
        "The arena is much bigger than I thought. We sat right at the top and ate biscuits from "
        "the market.\n\nIn the evening the whole group had dinner by the water. Must ask Anna "
        "for the name of that wine.",
        ["venice", "tuscany", "lake-garda"],
    ),
    ("tuscany", 2, "Cypresses all the way to San Gimignano. Counted eleven towers.", ["tuscany"]),
    ("tuscany", 3, "Siena. Sat on the Campo for an hour and just watched the people.", []),
    ("norway", 4, "So quiet on the fjord that we could hear the waterfalls.", ["norway-fjord"]),
]


def seed_journal(demo: Demo) -> None:
    account = demo.accounts["traveller"]
    for trip_key, day_index, text, picture_names in ENTRIES:
        trip = demo.trips[trip_key]
        entry_id = uuid5(ENTRY_ID_NAMESPACE, f"{account.pk}/{trip.pk}/{day_index}")
        if not JournalEntry.objects.filter(pk=entry_id).exists():
            photos = [seed_photo(account, name) for name in picture_names]
            JournalEntry.objects.create(
                id=entry_id,
                account=account,
                trip=trip,
                day_index=day_index,
                text=text,
                photos=photos,
            )


def seed_photo(account: Account, picture_name: str) -> dict[str, Any]:
    file = ContentFile((COVER_DIRECTORY / f"{picture_name}.jpg").read_bytes())
    photo = store_photo(account=account, key=uuid4(), file=file)
    return {"key": str(photo.pk), "width": photo.width, "height": photo.height}
