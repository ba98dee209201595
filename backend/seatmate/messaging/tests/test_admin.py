from datetime import datetime

from seatmate.messaging.delivery_status import list_recipients
from seatmate.messaging.models import Message
from seatmate.messaging.tests.factories import send_message
from seatmate.trips.tests.factories import TourFactory, TripAccessFactory, TripFactory


def post_message(client, **fields):
    return client.post(
        "/admin/messaging/message/add/", {"title": "Dinner", "body": "At seven.", **fields}
    )


def test_message_without_an_audience_is_refused(admin_client):
    assert "Choose exactly one audience." in post_message(admin_client).text


def test_send_time_is_entered_in_the_destinations_time_zone(admin_client):
    tour = TourFactory(destination_timezone="Europe/London")

    post_message(admin_client, tour=tour.pk, due_at="2099-07-01T08:00")

    assert Message.objects.get().due_at == datetime.fromisoformat("2099-07-01T07:00Z")


def test_unreached_travellers_are_listed_first(api_client, trip):
    TripFactory(tour=trip.tour)
    TripAccessFactory(trip__tour=trip.tour)
    message = send_message(tour=trip.tour)
    api_client.put(f"/api/v1/messages/{message.pk}/receipt", {"read": True})

    assert [recipient.state for recipient in list_recipients(message)] == [
        "No app",
        "Not reached",
        "Read",
    ]


def test_page_has_the_phone_number_of_an_unreached_traveller(admin_client):
    message = send_message(trip=TripFactory(customer__phone="+49 (0)30 23125077"))

    assert (
        "tel:+493023125077"
        in admin_client.get(f"/admin/messaging/message/{message.pk}/change/").text
    )
