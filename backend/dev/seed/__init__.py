from django.db import transaction

from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.checklists import seed_checklists
from dev.seed.demo import Demo
from dev.seed.documents import seed_documents
from dev.seed.itinerary import seed_itinerary
from dev.seed.journal import seed_journal
from dev.seed.messages import seed_messages
from dev.seed.offers import seed_offers
from dev.seed.places import seed_places
from dev.seed.tours import seed_tours
from seatmate.core.locks import acquire_lock

SEED_STEPS = [
    seed_accounts,
    seed_tours,
    seed_bookings,
    seed_documents,
    seed_checklists,
    seed_journal,
    seed_places,
    seed_messages,
    seed_offers,
    seed_itinerary,
]


@transaction.atomic
def seed_demo(copy_index: int = 0) -> Demo:
    """Create or update the demo data. Each `copy_index` gives an independent set."""
    # Copies share rows, such as the offers, that must be created only once.
    acquire_lock("demo-seed")
    demo = Demo(copy_index)
    for run_step in SEED_STEPS:
        run_step(demo)
    return demo
