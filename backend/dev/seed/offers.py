import tomllib
from datetime import timedelta

from django.utils import timezone

from dev.seed.demo import COVER_DIRECTORY, SEED_DIRECTORY, Demo
from seatmate.core.images import convert_public_image
from seatmate.offers.models import Offer


def seed_offers(demo: Demo) -> None:
    today = timezone.localdate()
    for fields in tomllib.loads((SEED_DIRECTORY / "offers.toml").read_text("utf-8"))["offers"]:
        picture_names = fields.pop("picture_names")
        start_date = today + timedelta(days=fields.pop("start_offset_days"))
        dates = {
            "start_date": start_date,
            "end_date": start_date + timedelta(days=fields.pop("day_count") - 1),
            "valid_from": today - timedelta(days=7),
            "valid_to": start_date - timedelta(days=90),
        }
        offer, is_new = Offer.objects.update_or_create(
            title=fields["title"], defaults=fields | dates
        )
        for picture_name in picture_names if is_new else []:
            with (COVER_DIRECTORY / f"{picture_name}.jpg").open("rb") as file:
                offer.images.create(file=convert_public_image(file))
