from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin, TabularInline

from seatmate.core.admin import RequestAdmin
from seatmate.customers.services import get_customer
from seatmate.offers.models import Enquiry, Offer, OfferImage


class OfferImageInline(TabularInline):
    model = OfferImage
    extra = 1
    hide_title = True


@admin.register(Offer)
class OfferAdmin(ModelAdmin):
    ordering = ["-valid_to"]
    list_display = ["title", "price_text", "valid_from", "valid_to"]
    list_filter = ["valid_to"]
    search_fields = ["title"]
    inlines = [OfferImageInline]
    fields = [
        "title",
        "summary",
        "body",
        "price_text",
        ("start_date", "end_date"),
        ("valid_from", "valid_to"),
    ]


@admin.register(Enquiry)
class EnquiryAdmin(RequestAdmin):
    list_display = ["offer", "account", "traveller_count", "get_age", "is_answered"]
    list_select_related = ["offer", "account"]
    list_filter = ["is_answered"]
    search_fields = ["offer__title", "account__email"]
    fields = readonly_fields = [*list_display, "get_customer_details", "note"]
    actions = ["mark_answered"]

    @admin.display(description="Customer")
    def get_customer_details(self, enquiry: Enquiry) -> str:
        customer = get_customer(enquiry.account)
        return f"{customer} {customer.phone}" if customer else "Unknown"

    def is_pending(self, row: Enquiry) -> bool:
        return not row.is_answered

    @admin.action(description="Mark as answered", permissions=["change"])
    def mark_answered(self, request: HttpRequest, enquiries: QuerySet[Enquiry]) -> None:
        self.message_user(request, f"{enquiries.update(is_answered=True)} marked as answered.")
