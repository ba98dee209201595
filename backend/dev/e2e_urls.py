"""Adds the routes with which a Playwright test gets its own data and reads its mail."""

from itertools import count

from django.core import mail
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from config import urls
from dev.seed import seed_demo

copy_indexes = count(1)


@csrf_exempt
@require_POST
def create_demo_copy(request: HttpRequest) -> JsonResponse:
    demo = seed_demo(next(copy_indexes))
    trips = {
        key: {
            "id": trip.pk,
            "bookingNumber": trip.booking_number,
            "tourId": trip.tour_id,
            "trackerSecret": trip.tour.vehicle and trip.tour.vehicle.tracker_secret,
        }
        for key, trip in demo.trips.items()
    }
    emails = {role: account.email for role, account in demo.accounts.items()}
    return JsonResponse({"emails": emails, "trips": trips})


def list_mail(request: HttpRequest) -> JsonResponse:
    sent_mail = getattr(mail, "outbox", [])
    bodies = [message.body for message in sent_mail if request.GET["recipient"] in message.to]
    return JsonResponse(bodies, safe=False)


urlpatterns = [
    path("e2e/demo-copies", create_demo_copy),
    path("e2e/mail", list_mail),
    *urls.urlpatterns,
]
