"""No admin page may run more queries as the number of rows grows."""

import uuid

from django.contrib import admin
from django.contrib.auth.models import Group
from django.urls import reverse

from seatmate.accounts.tests.factories import AccountFactory
from seatmate.checklists.models import ChecklistTemplate
from seatmate.core.models import Operator
from seatmate.core.tests.queries import count_queries
from seatmate.emergencies.models import EmergencyReport
from seatmate.help_center.models import HelpArticle
from seatmate.messaging.tests.factories import send_message
from seatmate.offers.tests.factories import OfferFactory
from seatmate.places.models import Place
from seatmate.privacy.models import DeletionRequest
from seatmate.trips.models import Guide
from seatmate.trips.tests import factories


def create_one_of_each():
    account = AccountFactory()
    guide = Guide.objects.create(name="Anna", account=AccountFactory(is_staff=True))
    trip = factories.TripFactory(
        customer__account=account, tour__guide=guide, tour__vehicle=factories.VehicleFactory()
    )
    offer = OfferFactory()
    rows = [
        *(account, guide, trip, trip.tour, trip.customer, trip.tour.vehicle, offer),
        Operator.objects.get_or_create()[0],
        Group.objects.create(name=uuid.uuid4()),
        ChecklistTemplate.objects.create(name=uuid.uuid4()),
        HelpArticle.objects.create(title="Help"),
        Place.objects.create(name="Castle", lat=1, lon=1),
        send_message(tour=trip.tour),
        offer.enquiries.create(account=account, traveller_count=1),
        account.change_requests.create(customer=trip.customer, fields={"city": "Leipzig"}),
        EmergencyReport.objects.create(account=account, trip=trip, lat=1, lon=1),
        DeletionRequest.objects.create(account=account),
    ]
    return {row._meta.model_name: row for row in rows}


def create_related_rows(rows, day_index):
    factories.ParticipantFactory(trip=rows["trip"])
    factories.ParticipantFactory(trip__tour=rows["tour"])
    factories.DocumentFactory(trip=rows["trip"])
    factories.TripAccessFactory(trip=rows["trip"])
    factories.MeetingPointFactory(tour=rows["tour"])
    rows["tour"].itinerary_days.create(day_index=day_index, title="Day")
    rows["offer"].images.create(file="images/picture.jpg")
    rows["checklisttemplate"].items.create(category="Papers", label="Passport")


def list_admin_paths(rows):
    paths = [reverse("admin:index")]
    for model in admin.site._registry:
        url_name = f"admin:{model._meta.app_label}_{model._meta.model_name}"
        paths += [
            reverse(f"{url_name}_changelist"),
            reverse(f"{url_name}_change", args=[rows[model._meta.model_name].pk]),
        ]
    return paths


def count_page_queries(client, paths):
    def load_page(path):
        assert client.get(path).status_code == 200, path

    return {path: count_queries(lambda path=path: load_page(path)) for path in paths}


def test_every_list_and_change_page_has_a_constant_query_count(admin_client):
    rows = create_one_of_each()
    create_related_rows(rows, 1)
    paths = list_admin_paths(rows)
    # The first load fills Django's content type cache.
    count_page_queries(admin_client, paths)
    query_counts = count_page_queries(admin_client, paths)

    for day_index in (2, 3, 4):
        create_one_of_each()
        create_related_rows(rows, day_index)

    assert count_page_queries(admin_client, paths) == query_counts
