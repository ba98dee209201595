import pytest

from seatmate.checklists.tests.factories import assign_template
from seatmate.core.tests.queries import count_queries
from seatmate.journal.tests.factories import JournalEntryFactory
from seatmate.messaging.tests.factories import send_message
from seatmate.offers.tests.factories import OfferFactory
from seatmate.places.models import Poi
from seatmate.trips.tests.factories import TripFactory


def create_trip_with_content(account):
    trip = TripFactory(customer__account=account)
    assign_template(trip.tour, ["Towel"])
    JournalEntryFactory(trip=trip).conflict_copies.create(text="Copy")
    Poi.objects.create(account=account, trip=trip, lat=1, lon=1)
    account.change_requests.create(customer=trip.customer, fields={"city": "Leipzig"})
    OfferFactory().images.create(file="images/picture.jpg")
    send_message(tour=trip.tour)


@pytest.mark.parametrize(
    "route", ["checklist", "journal", "pois", "messages", "offers", "profile/change-requests"]
)
def test_list_has_the_same_query_count_for_ten_times_the_data(api_client, account, route):
    create_trip_with_content(account)
    query_count = count_queries(lambda: api_client.get(f"/api/v1/{route}"))
    for _ in range(9):
        create_trip_with_content(account)

    assert count_queries(lambda: api_client.get(f"/api/v1/{route}")) == query_count
