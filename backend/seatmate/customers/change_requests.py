from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from seatmate.accounts.models import Account
from seatmate.core.errors import ApiError
from seatmate.core.events import publish_resource_change
from seatmate.core.idempotency import create_once
from seatmate.customers.models import Customer, ProfileChangeRequest
from seatmate.customers.services import get_customer_id

Status = ProfileChangeRequest.Status


def create_change_request(
    *, account: Account, request_id: UUID, fields: dict[str, Any]
) -> ProfileChangeRequest:
    customer_id = get_customer_id(account)
    if customer_id is None:
        raise ApiError("customer_not_bound", "The account has no customer record.", status_code=403)
    change_request, _ = create_once(
        ProfileChangeRequest,
        request_id,
        account_id=account.pk,
        customer_id=customer_id,
        fields=fields,
    )
    return change_request


@transaction.atomic
def decide_change_requests(
    change_requests: QuerySet[ProfileChangeRequest], status: ProfileChangeRequest.Status
) -> int:
    """Apply or reject the pending ones of `change_requests`, oldest first; return their number."""
    pending_requests = list(change_requests.filter(status=Status.PENDING).order_by("created_at"))
    for change_request in pending_requests:
        # An account's duplicate records describe one person, so all of them change.
        customers = Customer.objects.filter(account=change_request.account_id)
        is_still_bound = customers.filter(pk=change_request.customer_id).exists()
        change_request.status = status if is_still_bound else Status.REJECTED
        if change_request.status == Status.APPLIED:
            customers.update(**change_request.fields)
        change_request.save(update_fields=["status"])
        for resource in ("profile", "changeRequests"):
            publish_resource_change([change_request.account_id], resource)
    return sum(change_request.status == status for change_request in pending_requests)
