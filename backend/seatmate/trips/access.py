"""Which accounts may see which trips. Every lookup of trip data starts here."""

from uuid import UUID

from django.db.models import Q, QuerySet

from seatmate.accounts.models import Account
from seatmate.trips.models import Document, Trip, TripAccess


def get_accessible_trips(account: Account) -> QuerySet[Trip]:
    """Return the trips that `account` linked and those of its customer records."""
    linked_ids = TripAccess.objects.filter(account=account, is_revoked=False).values("trip_id")
    booked_ids = Trip.objects.filter(customer__account=account).values("id")
    # A union uses both indexes; OR across the two joins scans all trips.
    return Trip.objects.filter(pk__in=linked_ids.union(booked_ids, all=True))


def exclude_private_documents(
    documents: QuerySet[Document], account: Account
) -> QuerySet[Document]:
    """Remove other customers' confirmations, which show a home address."""
    return documents.filter(
        ~Q(type=Document.Type.CONFIRMATION) | Q(trip__customer__account=account)
    )


def get_accessible_documents(account: Account) -> QuerySet[Document]:
    documents = Document.objects.filter(trip__in=get_accessible_trips(account))
    return exclude_private_documents(documents, account)


def get_account_trip_pairs(trips: QuerySet[Trip]) -> list[tuple[UUID, UUID]]:
    """Return (account id, trip id) for each account with access to one of `trips`."""
    links = TripAccess.objects.filter(trip__in=trips, is_revoked=False)
    bound_trips = trips.filter(customer__account__isnull=False).order_by()
    return list(
        links.values_list("account_id", "trip_id").union(
            bound_trips.values_list("customer__account_id", "id")
        )
    )
