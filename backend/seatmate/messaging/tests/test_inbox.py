from datetime import timedelta

from django.utils import timezone

from seatmate.messaging.models import Device
from seatmate.messaging.tasks import send_due_messages
from seatmate.messaging.tests.factories import send_message
from seatmate.trips.tests.factories import TourFactory, TripAccessFactory, TripFactory


def get_inbox(client):
    return client.get("/api/v1/messages").json()


def put_receipt(client, message, is_read=True):
    return client.put(f"/api/v1/messages/{message.pk}/receipt", {"read": is_read})


def test_inbox_has_the_messages_of_each_audience_newest_first(api_client, trip):
    send_message(title="Booking", trip=trip)
    send_message(title="Tour", tour=trip.tour)
    send_message(title="Everyone")

    assert [(message["title"], message["tripId"]) for message in get_inbox(api_client)] == [
        ("Everyone", None),
        ("Tour", str(trip.pk)),
        ("Booking", str(trip.pk)),
    ]


def test_messages_of_other_bookings_and_tours_are_not_listed(api_client, trip):
    send_message(trip=TripFactory(tour=trip.tour))
    send_message(tour=TourFactory())

    assert get_inbox(api_client) == []


def test_traveller_who_links_later_sees_the_tours_message(api_client, account):
    message = send_message(tour=TourFactory())

    TripAccessFactory(account=account, trip__tour=message.tour)

    assert len(get_inbox(api_client)) == 1


def test_scheduled_message_appears_at_its_time(api_client, trip, time_machine):
    message = send_message(trip=trip, due_at=timezone.now() + timedelta(minutes=30))
    assert get_inbox(api_client) == []

    time_machine.move_to(message.due_at + timedelta(seconds=1))
    send_due_messages()

    assert len(get_inbox(api_client)) == 1


def test_read_message_stays_read_after_a_late_display_receipt(api_client, trip):
    message = send_message(trip=trip)

    put_receipt(api_client, message)
    put_receipt(api_client, message, is_read=False)

    assert get_inbox(api_client)[0]["readAt"] is not None


def test_reading_does_not_affect_a_fellow_traveller(api_client, fellow_traveller_client, trip):
    put_receipt(api_client, send_message(trip=trip))

    assert get_inbox(fellow_traveller_client)[0]["readAt"] is None


def test_receipt_for_another_bookings_message_is_a_404(api_client):
    assert put_receipt(api_client, send_message(trip=TripFactory())).status_code == 404


def test_registered_device_can_be_removed(api_client):
    api_client.post("/api/v1/devices", {"token": "phone-1"})
    api_client.post("/api/v1/devices", {"token": "phone-2"})

    api_client.delete("/api/v1/devices/phone-1")

    assert Device.objects.get().token == "phone-2"


def test_another_account_cannot_remove_the_device(api_client, fellow_traveller_client):
    api_client.post("/api/v1/devices", {"token": "phone-1"})

    fellow_traveller_client.delete("/api/v1/devices/phone-1")

    assert Device.objects.exists()
