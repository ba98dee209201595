from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.timesince import timesince

from seatmate.core.admin import RequestAdmin
from seatmate.core.templatetags.back_office_links import format_link, format_phone_link
from seatmate.emergencies.models import EmergencyReport
from seatmate.emergencies.services import acknowledge_reports
from seatmate.trips.admin import TourScopedAdmin


@admin.register(EmergencyReport)
class EmergencyReportAdmin(TourScopedAdmin, RequestAdmin):
    guide_lookup = "trip__tour__guide"
    list_display = ["get_customer_name", "get_age", "get_phone", "get_position", "is_acknowledged"]
    list_select_related = ["trip__customer"]
    list_filter = [("acknowledged_at", admin.EmptyFieldListFilter)]
    search_fields = ["trip__booking_number", "trip__customer__last_name", "trip__tour__code"]
    fields = readonly_fields = [*list_display, "get_tour", "get_sender"]
    actions = ["acknowledge_selected"]

    @admin.display(description="Booked by")
    def get_customer_name(self, report: EmergencyReport) -> str:
        return report.trip.customer.full_name

    @admin.display(description="Tour")
    def get_tour(self, report: EmergencyReport) -> str:
        return str(report.trip.tour)

    @admin.display(description="Sent by")
    def get_sender(self, report: EmergencyReport) -> str:
        return report.account.email

    @admin.display(description="Phone on record")
    def get_phone(self, report: EmergencyReport) -> str:
        return format_phone_link(report.trip.customer.phone)

    @admin.display(description="Position")
    def get_position(self, report: EmergencyReport) -> str:
        if not report.map_url:
            return "Not sent"
        age = f" ({timesince(report.located_at)} old)" if report.located_at else ""
        return format_link(report.map_url, f"{report.lat:.5f}, {report.lon:.5f}{age}")

    @admin.display(description="Acknowledged", boolean=True)
    def is_acknowledged(self, report: EmergencyReport) -> bool:
        return report.is_acknowledged

    def is_pending(self, row: EmergencyReport) -> bool:
        return not row.is_acknowledged

    @admin.action(description="Acknowledge", permissions=["change"])
    def acknowledge_selected(
        self, request: HttpRequest, reports: QuerySet[EmergencyReport]
    ) -> None:
        acknowledge_reports(reports)
        self.message_user(request, "The traveller now sees that you have seen the report.")
