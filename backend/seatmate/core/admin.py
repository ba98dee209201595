from hashlib import sha256
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest
from django.utils.timesince import timesince
from unfold.admin import ModelAdmin

from seatmate.core.locks import acquire_lock
from seatmate.core.models import Operator

STALE_PAGE_ERROR = "This was changed while your page was open. Open it again and repeat your edit."


class VersionCheckedAdmin(ModelAdmin):
    """Refuses a form whose row or inline rows changed after the page was loaded."""

    change_form_template = "core/versioned_change_form.html"

    def compute_version(self, row: Model) -> str:
        querysets = [self.model.objects.filter(pk=row.pk)]
        querysets += [
            inline.model.objects.filter(**{self.opts.model_name: row.pk}) for inline in self.inlines
        ]
        values = [list(queryset.order_by("pk").values_list()) for queryset in querysets]
        return sha256(repr(values).encode()).hexdigest()

    def get_form(self, request: HttpRequest, obj: Any = None, **options: Any) -> Any:
        base_form = super().get_form(request, obj, **options)

        def check_version(form: forms.BaseForm) -> Any:
            acquire_lock(obj.pk)
            if request.POST.get("_version") != self.compute_version(obj):
                raise forms.ValidationError(STALE_PAGE_ERROR)
            return base_form.clean(form)

        return (
            type(base_form.__name__, (base_form,), {"clean": check_version}) if obj else base_form
        )

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **options: Any
    ) -> Any:
        if row := context["original"]:
            context["row_version"] = request.POST.get("_version") or self.compute_version(row)
        return super().render_change_form(request, context, **options)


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
