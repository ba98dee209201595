from contextlib import nullcontext
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models.functions import Length
from django.http import HttpRequest
from unfold.admin import ModelAdmin
from unfold.widgets import UnfoldAdminSelectWidget

from seatmate.back_office.admin.tour_inlines import ItineraryDayInline, MeetingPointInline
from seatmate.back_office.change_messages.announcing import announce_tour_changes
from seatmate.back_office.rescheduling import move_departures, move_meeting_points
from seatmate.back_office.tour_copy import copy_tour_content
from seatmate.checklists.admin import TemplateAssignmentInline
from seatmate.core.admin import VersionCheckedAdmin
from seatmate.trips.admin import TourScopedAdmin, can_view_all_tours
from seatmate.trips.models import Guide, Participant, Tour

OFFICE_FIELDS = [
    ("code", "title"),
    ("start_date", "end_date"),
    ("timezone", "destination_timezone"),
    "vehicle",
    "guide",
    "emergency_phone",
    "cover",
    "source_tour",
    "is_cancelled",
]
GUIDE_FIELDS = ["start_date", "end_date", "emergency_phone"]


class OfficeTourForm(forms.ModelForm[Tour]):
    source_tour = forms.ModelChoiceField(
        Tour.objects.order_by("title", "-start_date"),
        label="Copy from tour",
        required=False,
        widget=UnfoldAdminSelectWidget,
        help_text="On saving, adds its cover, checklist, programme and meeting points.",
    )

    def clean_code(self) -> str:
        # The booking import matches codes in upper case.
        return str(self.cleaned_data["code"]).upper()


@admin.register(Tour)
class TourAdmin(TourScopedAdmin, VersionCheckedAdmin):
    guide_lookup = "guide"
    ordering = ["-start_date"]
    list_display = ["code", "title", "start_date", "end_date", "vehicle", "guide", "get_state"]
    list_select_related = ["vehicle", "guide"]
    list_filter = ["is_cancelled", "start_date"]
    search_fields = ["code", "title"]
    autocomplete_fields = ["vehicle", "guide"]
    inlines = [MeetingPointInline, ItineraryDayInline, TemplateAssignmentInline]
    change_form_before_template = "back_office/tour_actions.html"
    change_form_after_template = "back_office/passenger_list.html"

    @admin.display(description="State")
    def get_state(self, tour: Tour) -> str:
        return "Cancelled" if tour.is_cancelled else "Confirmed"

    def get_fields(self, request: HttpRequest, obj: Tour | None = None) -> list[Any]:
        return OFFICE_FIELDS if can_view_all_tours(request) else GUIDE_FIELDS

    def get_readonly_fields(self, request: HttpRequest, obj: Tour | None = None) -> list[str]:
        return [] if can_view_all_tours(request) else GUIDE_FIELDS

    def get_form(self, request: HttpRequest, obj: Tour | None = None, **options: Any) -> Any:
        if can_view_all_tours(request):
            options["form"] = OfficeTourForm
        return super().get_form(request, obj, **options)

    def get_formset_kwargs(
        self, request: HttpRequest, obj: Tour, inline: Any, prefix: str
    ) -> dict[str, Any]:
        kwargs: dict[str, Any] = super().get_formset_kwargs(request, obj, inline, prefix)
        if isinstance(inline, MeetingPointInline):
            stored_timezone = obj.destination_timezone
            has_new_timezone = (
                request.POST.get("destination_timezone", stored_timezone) != stored_timezone
            )
            kwargs["form_kwargs"] = {"tour": obj, "has_new_timezone": has_new_timezone}
        return kwargs

    def change_view(self, request: HttpRequest, object_id: str, **options: Any) -> Any:
        tour = self.get_object(request, object_id) if request.method == "POST" else None
        with announce_tour_changes(tour.pk) if tour else nullcontext():
            return super().change_view(request, object_id, **options)

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if change and {"start_date", "timezone"} & set(form.changed_data):
            tour, previous_start_date = form.instance, form.initial["start_date"]
            move_departures(tour, previous_start_date, form.initial["timezone"])
            edited_ids = [row.instance.pk for row in formsets[0] if "time" in row.changed_data]
            move_meeting_points(
                tour.meeting_points.exclude(pk__in=edited_ids),
                tour.start_date - previous_start_date,
            )
        if source_tour := form.cleaned_data.get("source_tour"):
            copy_tour_content(source_tour, form.instance)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **options: Any
    ) -> Any:
        if tour := context["original"]:
            passengers = Participant.objects.filter(trip__tour=tour, trip__is_cancelled=False)
            context["passengers"] = passengers.select_related("trip__customer").order_by(
                Length("seat"), "seat", "name"
            )
        return super().render_change_form(request, context, **options)


@admin.register(Guide)
class GuideAdmin(ModelAdmin):
    ordering = ["name"]
    list_display = ["name", "phone", "account"]
    list_select_related = ["account"]
    list_filter = [("account", admin.EmptyFieldListFilter)]
    search_fields = ["name"]
