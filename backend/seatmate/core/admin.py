from django.contrib import admin
from django.http import HttpRequest
from unfold.admin import ModelAdmin

from seatmate.core.models import Operator


@admin.register(Operator)
class OperatorAdmin(ModelAdmin):
    list_display = ["name", "phone", "email"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return super().has_add_permission(request) and not Operator.objects.exists()

    def has_delete_permission(self, request: HttpRequest, obj: Operator | None = None) -> bool:
        return False
