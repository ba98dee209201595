from datetime import timedelta

from django.utils import timezone

from dev.seed.demo import Demo
from seatmate.messaging.models import Message

# Tour, age, title, text. The traveller has read those older than a day.
MESSAGES = [
    (
        "garda",
        timedelta(minutes=38),
        "Dinner is at 19:30 tonight",
        "The hotel has set the lakeside room for us. Bring a cardigan.",
    ),
    (
        "garda",
        timedelta(hours=20),
        "Boat trip in Sirmione",
        "The boat leaves from the ferry pier at 11:15. Anna has your tickets.",
    ),
    (
        "prague",
        timedelta(days=4),
        "Your travel documents are ready",
        "You will find the hotel voucher under Documents.",
    ),
]


def seed_messages(demo: Demo) -> None:
    for tour_key, age, title, body in MESSAGES:
        sent_at = timezone.now() - age
        message, _ = Message.objects.update_or_create(
            tour=demo.tours[tour_key],
            title=title,
            body=body,
            defaults={"due_at": sent_at, "sent_at": sent_at},
        )
        if age.days > 0:
            message.receipts.get_or_create(
                account=demo.accounts["traveller"], defaults={"read_at": sent_at}
            )
