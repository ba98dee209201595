from django.contrib import admin
from django.db.models import QuerySet
from django.forms.utils import pretty_name
from django.http import HttpRequest
from django.utils.html import format_html_join

from seatmate.core.admin import RequestAdmin, VersionCheckedAdmin
from seatmate.customers.change_requests import decide_change_requests
from seatmate.customers.models import Customer, ProfileChangeRequest


@admin.register(Customer)
class CustomerAdmin(VersionCheckedAdmin):
    ordering = ["last_name", "first_name"]
    list_display = ["customer_number", "last_name", "first_name", "city", "phone", "account"]
    list_select_related = ["account"]
    list_filter = [("account", admin.EmptyFieldListFilter)]
    search_fields = ["customer_number", "last_name", "first_name", "email"]
    autocomplete_fields = ["account"]
    fieldsets = [
        (None, {"fields": ["customer_number", ("first_name", "last_name"), "birth_date"]}),
        ("Contact", {"fields": ["street", ("postal_code", "city", "country"), ("phone", "email")]}),
        ("App", {"fields": ["account"]}),
    ]


@admin.register(ProfileChangeRequest)
class ProfileChangeRequestAdmin(RequestAdmin):
    list_display = ["customer", "get_changes", "get_age", "status"]
    list_select_related = ["customer"]
    list_filter = ["status"]
    search_fields = ["customer__last_name", "customer__customer_number"]
    fields = readonly_fields = list_display
    actions = ["apply_selected", "reject_selected"]

    @admin.display(description="On record → requested")
    def get_changes(self, change_request: ProfileChangeRequest) -> str:
        changes = [
            (pretty_name(name), getattr(change_request.customer, name) or "empty", value or "empty")
            for name, value in change_request.fields.items()
        ]
        return format_html_join("", "<p>{}: {} → <strong>{}</strong></p>", changes)

    def is_pending(self, row: ProfileChangeRequest) -> bool:
        return row.status == ProfileChangeRequest.Status.PENDING

    @admin.action(description="Apply", permissions=["change"])
    def apply_selected(self, request: HttpRequest, rows: QuerySet[ProfileChangeRequest]) -> None:
        request_count = decide_change_requests(rows, ProfileChangeRequest.Status.APPLIED)
        self.message_user(request, f"{request_count} applied. Update your booking system too.")

    @admin.action(description="Reject", permissions=["change"])
    def reject_selected(self, request: HttpRequest, rows: QuerySet[ProfileChangeRequest]) -> None:
        request_count = decide_change_requests(rows, ProfileChangeRequest.Status.REJECTED)
        self.message_user(request, f"{request_count} rejected.")
