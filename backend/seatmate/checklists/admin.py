from django.contrib import admin
from unfold.admin import ModelAdmin, TabularInline

from seatmate.checklists.models import (
    MAX_ITEM_COUNT,
    ChecklistTemplate,
    TemplateAssignment,
    TemplateItem,
)


class TemplateItemInline(TabularInline):
    model = TemplateItem
    extra = 3
    max_num = MAX_ITEM_COUNT
    hide_title = True


class TemplateAssignmentInline(TabularInline):
    model = TemplateAssignment
    hide_title = True


@admin.register(ChecklistTemplate)
class ChecklistTemplateAdmin(ModelAdmin):
    ordering = ["name"]
    search_fields = ["name", "items__label"]
    list_filter = [("assignments", admin.EmptyFieldListFilter)]
    inlines = [TemplateItemInline]
    save_as = True
