from django.contrib import admin
from unfold.admin import ModelAdmin

from seatmate.trips.models import Vehicle


@admin.register(Vehicle)
class VehicleAdmin(ModelAdmin):
    ordering = ["number_plate"]
    list_display = ["number_plate", "description"]
    search_fields = ["number_plate", "description"]
