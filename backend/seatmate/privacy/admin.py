from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest

from seatmate.core.admin import RequestAdmin
from seatmate.core.background import enqueue_task
from seatmate.privacy.models import DeletionRequest
from seatmate.privacy.services import approve_request, withdraw_request
from seatmate.privacy.tasks import complete_approved_requests


@admin.register(DeletionRequest)
class DeletionRequestAdmin(RequestAdmin):
    list_display = ["get_age", "account", "status"]
    list_select_related = ["account"]
    list_filter = ["status"]
    search_fields = ["account__email"]
    fields = readonly_fields = [*list_display, "approved_at"]
    actions = ["delete_personal_data", "withdraw_selected"]

    def is_pending(self, row: DeletionRequest) -> bool:
        return row.approved_at is None

    @admin.action(description="Delete the traveller's data for good", permissions=["change"])
    def delete_personal_data(
        self, request: HttpRequest, deletion_requests: QuerySet[DeletionRequest]
    ) -> None:
        for deletion_request in deletion_requests.filter(approved_at=None):
            if approve_request(deletion_request):
                self.message_user(
                    request, "The data is being deleted. The traveller gets an e-mail."
                )
            else:
                self.message_user(
                    request, f"{deletion_request.account} still has a current trip.", messages.ERROR
                )
        enqueue_task(complete_approved_requests)

    @admin.action(description="Withdraw at the traveller's wish", permissions=["change"])
    def withdraw_selected(
        self, request: HttpRequest, deletion_requests: QuerySet[DeletionRequest]
    ) -> None:
        for deletion_request in deletion_requests.filter(approved_at=None):
            withdraw_request(deletion_request)
            self.message_user(request, "The request is withdrawn.")
