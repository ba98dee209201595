from django.contrib import admin
from unfold.admin import ModelAdmin

from seatmate.help_center.models import HelpArticle


@admin.register(HelpArticle)
class HelpArticleAdmin(ModelAdmin):
    list_display = ["title", "language", "topic", "sort_order"]
    list_filter = ["language", "topic"]
    search_fields = ["title", "body"]
