from uuid import UUID

from django.db import transaction
from django.utils import timezone

from seatmate.accounts.models import Account
from seatmate.core.events import close_sockets, publish_resource_change
from seatmate.core.locks import acquire_lock
from seatmate.core.mail import queue_mail
from seatmate.privacy.erasure import erase_account
from seatmate.privacy.models import DeletionRequest
from seatmate.trips.access import get_accessible_trips


@transaction.atomic
def request_deletion(account: Account) -> DeletionRequest:
    """An account has at most one request, so repeating this changes nothing."""
    deletion_request, is_new = DeletionRequest.objects.get_or_create(account=account)
    if is_new:
        account.deletion_requested_at = deletion_request.created_at
        account.save(update_fields=["deletion_requested_at"])
        publish_resource_change([account.pk], "profile")
    return deletion_request


@transaction.atomic
def withdraw_request(deletion_request: DeletionRequest) -> None:
    if account_id := deletion_request.account_id:
        Account.objects.filter(pk=account_id).update(deletion_requested_at=None)
        deletion_request.delete()
        publish_resource_change([account_id], "profile")


def approve_request(deletion_request: DeletionRequest) -> bool:
    """Mark the request for the deletion task. Return False while the account has a current trip."""
    account = deletion_request.account
    if account is None or get_accessible_trips(account).filter_current().exists():
        return False
    deletion_request.approved_at = timezone.now()
    deletion_request.save(update_fields=["approved_at"])
    return True


@transaction.atomic
def complete_request(request_id: UUID) -> None:
    deletion_request = DeletionRequest.objects.select_for_update().filter(pk=request_id).first()
    if deletion_request is None or deletion_request.account is None:
        return
    account = deletion_request.account
    acquire_lock(account.pk)
    erase_account(account)
    deletion_request.status = DeletionRequest.Status.DONE
    deletion_request.save(update_fields=["status"])
    queue_mail(
        account_id=account.pk,
        recipient=account.email,
        template_name="privacy/deletion_mail.txt",
        context={},
        language=account.language,
    )
    close_sockets(account.pk)
