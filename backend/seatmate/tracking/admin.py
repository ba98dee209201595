from django.conf import settings
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.timesince import timesince
from unfold.admin import ModelAdmin

from seatmate.trips.models import Vehicle
from seatmate.trips.models.tours import generate_tracker_secret


@admin.register(Vehicle)
class VehicleAdmin(ModelAdmin):
    ordering = ["number_plate"]
    list_display = ["number_plate", "description", "get_position_age"]
    list_select_related = ["position"]
    list_filter = [("position", admin.EmptyFieldListFilter)]
    search_fields = ["number_plate", "description"]
    actions = ["rotate_secrets"]

    def get_readonly_fields(self, request: HttpRequest, obj: Vehicle | None = None) -> list[str]:
        return ["get_tracker_url", "get_position_age"] if obj else []

    @admin.display(description="Tracker URL")
    def get_tracker_url(self, vehicle: Vehicle) -> str:
        return str(settings.PUBLIC_URL) + reverse("tracker", args=[vehicle.tracker_secret])

    @admin.display(description="Last position")
    def get_position_age(self, vehicle: Vehicle) -> str:
        position = getattr(vehicle, "position", None)
        return f"{timesince(position.recorded_at)} ago" if position else "None yet"

    @admin.action(description="Replace the tracker URL", permissions=["change"])
    def rotate_secrets(self, request: HttpRequest, vehicles: QuerySet[Vehicle]) -> None:
        for vehicle in vehicles:
            vehicle.tracker_secret = generate_tracker_secret()
            vehicle.save(update_fields=["tracker_secret"])
        self.message_user(request, "The old URL no longer works. Enter the new one in the tracker.")
