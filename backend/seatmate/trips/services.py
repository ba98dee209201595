from django.db.models import Prefetch, QuerySet

from seatmate.accounts.models import Account
from seatmate.trips.access import exclude_private_documents, get_accessible_trips
from seatmate.trips.models import Document, Trip


def get_trips_with_details(account: Account) -> QuerySet[Trip]:
    """Return the account's trips with every relation that TripSerializer reads."""
    documents = exclude_private_documents(Document.objects.all(), account)
    return (
        get_accessible_trips(account)
        .select_related("tour__vehicle", "tour__guide", "customer")
        .prefetch_related(
            Prefetch("participants", to_attr="participant_list"),
            Prefetch("documents", documents, to_attr="visible_documents"),
            Prefetch("tour__meeting_points", to_attr="meeting_point_list"),
            Prefetch("tour__itinerary_days", to_attr="itinerary"),
        )
        .order_by("departure_time", "id")
    )
