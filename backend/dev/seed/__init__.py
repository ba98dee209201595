from django.db import transaction

from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.checklists import seed_checklists
from dev.seed.demo import Demo
from dev.seed.documents import seed_documents
from dev.seed.journal import seed_journal
from dev.seed.places import seed_places
from dev.seed.tours import seed_tours

SEED_STEPS = [
    seed_accounts,
    seed_tours,
    seed_bookings,
    seed_documents,
    seed_checklists,
    seed_journal,
    seed_places,
]


@transaction.atomic
def seed_demo(copy_index: int = 0) -> Demo:
    """Create or update the demo data. Each `copy_index` gives an independent set."""
    demo = Demo(copy_index)
    for run_step in SEED_STEPS:
        run_step(demo)
    return demo
