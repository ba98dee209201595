from datetime import timedelta

from seatmate.core.background import register_periodic_task
from seatmate.journal.models import Photo
from seatmate.journal.photos import remove_unreferenced_photos


@register_periodic_task(timedelta(days=1))
def clean_up_photos() -> None:
    for account_id in Photo.objects.values_list("account_id", flat=True).distinct():
        remove_unreferenced_photos(account_id)
