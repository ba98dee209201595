from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.timesince import timesince
from unfold.admin import ModelAdmin

from seatmate.core.models import Operator


class RequestAdmin(ModelAdmin):
    """For travellers' requests. A pending row's page offers the list's actions as buttons."""

    change_form_template = "core/request_change_form.html"
    ordering = ["-created_at"]

    def is_pending(self, row: Any) -> bool:
        raise NotImplementedError

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    @admin.display(description="Received", ordering="created_at")
    def get_age(self, row: Any) -> str:
        return f"{timesince(row.created_at)} ago"

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **options: Any
    ) -> Any:
        if self.is_pending(context["original"]):
            context["row_actions"] = [
                (name, label) for _, name, label in self.get_actions(request).values()
            ]
        return super().render_change_form(request, context, **options)


@admin.register(Operator)
class OperatorAdmin(ModelAdmin):
    list_display = ["name", "phone", "email"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return super().has_add_permission(request) and not Operator.objects.exists()

    def has_delete_permission(self, request: HttpRequest, obj: Operator | None = None) -> bool:
        return False
