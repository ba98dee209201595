from django.contrib import admin
from unfold.admin import ModelAdmin

from seatmate.core.forms import CoordinatesForm
from seatmate.places.models import Place


@admin.register(Place)
class PlaceAdmin(ModelAdmin):
    form = CoordinatesForm
    fields = ["name", "locality", "category", "coordinates"]
    list_display = ["name", "locality", "category", "extract_name"]
    list_filter = ["category", ("extract_name", admin.EmptyFieldListFilter)]
    search_fields = ["name"]
    show_full_result_count = False
