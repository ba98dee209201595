from typing import Any

from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin

from seatmate.accounts.authentication import get_account


def can_view_all_tours(request: HttpRequest) -> bool:
    return get_account(request).has_perm("trips.view_all_tours")


def filter_by_assigned_tours(
    request: HttpRequest, rows: QuerySet[Any], guide_lookup: str
) -> QuerySet[Any]:
    if can_view_all_tours(request):
        return rows
    return rows.filter(**{f"{guide_lookup}__account": request.user})


class TourScopedAdmin(ModelAdmin):
    """Shows a tour guide only the rows of assigned tours, in lists, pages, actions and searches."""

    # The lookup from this model to the tour's guide.
    guide_lookup: str

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return filter_by_assigned_tours(request, super().get_queryset(request), self.guide_lookup)
