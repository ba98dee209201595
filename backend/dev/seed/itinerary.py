from dev.seed.demo import Demo
from seatmate.trips.models import Guide

HOTELS = {
    "garda": {
        "hotel_name": "Hotel Oliveto",
        "hotel_address": "Via del Lago 8, Bardolino",
        "hotel_phone": "+39 045 000 0108",
        "hotel_lat": 45.5468,
        "hotel_lon": 10.7205,
    },
    "prague": {
        "hotel_name": "Hotel U Lípy",
        "hotel_address": "Lipová 30, Prague",
        "hotel_phone": "+420 200 000 130",
        "hotel_lat": 50.0749,
        "hotel_lon": 14.4236,
    },
}

DAYS = {
    "garda": [
        (
            "Over the Brenner to the lake",
            "Through Tyrol, with lunch at the pass. We reach Bardolino in time for dinner.",
        ),
        ("Verona", "A guided walk from the arena to Juliet’s balcony, then time for the market."),
        (
            "Sirmione and a boat trip",
            "Once round the peninsula by boat, then the afternoon is yours.",
        ),
        ("Malcesine and Monte Baldo", "Up by cable car for the view. Bring a warm jacket."),
        ("The journey home", "Back in Munich at about 17:00."),
    ],
    "prague": [
        ("To the Golden City", "By way of Plzeň, with lunch at a brewery."),
        ("The castle", "The cathedral and Golden Lane, then downhill to Charles Bridge."),
        ("Old Town and the river", "The astronomical clock at noon, and an evening cruise."),
        ("The journey home", "With a stop in Karlovy Vary."),
    ],
}


def seed_itinerary(demo: Demo) -> None:
    guide, _ = Guide.objects.get_or_create(
        account=demo.accounts["guide"], defaults={"name": "Anna Keller", "phone": "+49 171 3920011"}
    )
    for tour_key, days in DAYS.items():
        tour = demo.tours[tour_key]
        tour.guide = guide
        tour.save(update_fields=["guide"])
        for day_index, (title, description) in enumerate(days, start=1):
            hotel = HOTELS[tour_key] if day_index < len(days) else {}
            tour.itinerary_days.get_or_create(
                day_index=day_index, defaults={"title": title, "description": description, **hotel}
            )
