from datetime import timedelta

from seatmate.core.background import register_periodic_task
from seatmate.privacy.models import DeletionRequest
from seatmate.privacy.services import complete_request


@register_periodic_task(timedelta(minutes=5))
def complete_approved_requests() -> None:
    approved_requests = DeletionRequest.objects.filter(
        status=DeletionRequest.Status.PENDING, approved_at__isnull=False
    )
    for request_id in approved_requests.values_list("id", flat=True):
        complete_request(request_id)
