"""The admin's home page: what is waiting, most urgent first."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, NamedTuple

from django.contrib import admin
from django.db.models import Model, Q
from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone
from django.utils.timesince import timesince

from seatmate.core.services import get_operator
from seatmate.customers.models import ProfileChangeRequest
from seatmate.emergencies.models import EmergencyReport
from seatmate.offers.models import Enquiry
from seatmate.privacy.models import DeletionRequest
from seatmate.trips.admin import can_view_all_tours
from seatmate.trips.models import Tour

LINKS_PER_QUEUE = 10


class WorkQueue(NamedTuple):
    title: str
    model: type[Model]
    condition: Q
    related_names: list[str]
    # Returns a row's link text and detail.
    describe_row: Callable[[Any], tuple[str, str]]
    ordering: str = "created_at"


def describe_request(text: object, row: Any) -> tuple[str, str]:
    return str(text), f"{timesince(row.created_at)} ago"


def list_work_queues() -> list[WorkQueue]:
    today = timezone.localdate()
    return [
        WorkQueue(
            "Emergencies",
            EmergencyReport,
            Q(acknowledged_at=None),
            ["trip__customer", "trip__tour"],
            lambda row: describe_request(
                f"{row.trip.customer.full_name}, {row.trip.tour.title}", row
            ),
            "-created_at",
        ),
        WorkQueue(
            "Change requests",
            ProfileChangeRequest,
            Q(status="pending"),
            ["customer"],
            lambda row: describe_request(row.customer, row),
        ),
        WorkQueue(
            "Enquiries",
            Enquiry,
            Q(is_answered=False),
            ["offer", "account"],
            lambda row: describe_request(f"{row.offer}, {row.account}", row),
        ),
        WorkQueue(
            "Deletion requests",
            DeletionRequest,
            Q(approved_at=None),
            ["account"],
            lambda row: describe_request(row.account, row),
        ),
        WorkQueue(
            "Tours in the next 30 days",
            Tour,
            Q(end_date__gte=today, start_date__lte=today + timedelta(days=30)),
            ["guide"],
            lambda tour: (str(tour), f"{tour.start_date:%d %b} to {tour.end_date:%d %b}"),
            "start_date",
        ),
    ]


def build_queue_context(request: HttpRequest, queue: WorkQueue) -> dict[str, Any]:
    options = queue.model._meta
    list_url = reverse(f"admin:{options.app_label}_{options.model_name}_changelist")
    # The model's admin limits a tour guide to assigned tours.
    rows = admin.site.get_model_admin(queue.model).get_queryset(request).filter(queue.condition)
    links = []
    for row in rows.select_related(*queue.related_names).order_by(queue.ordering)[:LINKS_PER_QUEUE]:
        text, detail = queue.describe_row(row)
        links.append({"url": f"{list_url}{row.pk}/change/", "text": text, "detail": detail})
    return {
        "title": queue.title,
        "list_url": list_url,
        "row_count": rows.count(),
        "links": links,
        "is_urgent": queue.model is EmergencyReport and bool(links),
    }


def add_work_queues(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    operator = get_operator()
    return {
        **context,
        "title": "What is waiting",
        "is_operator_missing": can_view_all_tours(request)
        and not (operator.email or operator.emergency_email),
        "work_queues": [
            build_queue_context(request, queue)
            for queue in list_work_queues()
            if admin.site.get_model_admin(queue.model).has_view_permission(request)
        ],
    }
