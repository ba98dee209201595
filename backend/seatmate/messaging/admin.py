from typing import Any

from django.contrib import admin
from django.db.models import Count
from django.http import HttpRequest
from django.utils.timesince import timesince, timeuntil

from seatmate.messaging.delivery import deliver_due_messages
from seatmate.messaging.delivery_status import list_recipients
from seatmate.messaging.forms import GuideMessageForm, MessageForm
from seatmate.messaging.models import Message
from seatmate.trips.admin import TourScopedAdmin, can_view_all_tours, filter_by_assigned_tours
from seatmate.trips.models import Tour


@admin.register(Message)
class MessageAdmin(TourScopedAdmin):
    guide_lookup = "tour__guide"
    ordering = ["-due_at"]
    list_display = ["title", "get_audience", "get_state"]
    list_select_related = ["tour", "trip"]
    list_filter = [("sent_at", admin.EmptyFieldListFilter), "due_at"]
    search_fields = ["title", "tour__code", "trip__booking_number"]
    autocomplete_fields = ["tour", "trip"]
    change_form_after_template = "messaging/recipients.html"

    @admin.display(description="To")
    def get_audience(self, message: Message) -> str:
        return str(message.trip or message.tour or "Every traveller")

    @admin.display(description="State")
    def get_state(self, message: Message) -> str:
        return (
            f"Sent {timesince(message.sent_at)} ago"
            if message.sent_at
            else f"Due in {timeuntil(message.due_at)}"
        )

    def get_fields(self, request: HttpRequest, obj: Message | None = None) -> list[str]:
        if obj and obj.sent_at:
            return ["get_audience", "title", "body", "get_state"]
        audience_fields = (
            ["tour", "trip", "is_for_everyone"] if can_view_all_tours(request) else ["tour"]
        )
        return [*audience_fields, "title", "body", "due_at"]

    def get_form(self, request: HttpRequest, obj: Message | None = None, **options: Any) -> Any:
        options["form"] = MessageForm if can_view_all_tours(request) else GuideMessageForm
        return super().get_form(request, obj, **options)

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **options: Any) -> Any:
        if db_field.name == "tour":
            options["queryset"] = filter_by_assigned_tours(request, Tour.objects.all(), "guide")
        return super().formfield_for_foreignkey(db_field, request, **options)

    def has_change_permission(self, request: HttpRequest, obj: Message | None = None) -> bool:
        return super().has_change_permission(request, obj) and not (obj and obj.sent_at)

    def save_model(self, request: HttpRequest, obj: Message, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        deliver_due_messages()

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **options: Any
    ) -> Any:
        if message := context["original"]:
            context["recipients"] = list_recipients(message)
            context["receipt_counts"] = message.receipts.aggregate(
                displayed=Count("displayed_at"), read=Count("read_at")
            )
        return super().render_change_form(request, context, **options)
