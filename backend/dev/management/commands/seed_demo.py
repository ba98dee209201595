from typing import Any

from django.core.management import BaseCommand

from dev.seed import seed_demo


class Command(BaseCommand):
    help = "Creates the demo data, or moves its dates so that they are relative to today."

    def handle(self, *args: Any, **options: Any) -> None:
        seed_demo()
