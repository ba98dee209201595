from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from seatmate.accounts.tests.factories import AccountFactory
from seatmate.customers.tests.factories import CustomerFactory
from seatmate.trips import models

PDF_CONTENT = b"%PDF-1.7 test document"


class VehicleFactory(DjangoModelFactory):
    class Meta:
        model = models.Vehicle

    description = "White coach"
    number_plate = factory.Sequence(lambda index: f"M-TS {index}")


class TourFactory(DjangoModelFactory):
    class Meta:
        model = models.Tour

    class Params:
        is_ongoing = factory.Trait(
            start_date=factory.LazyFunction(lambda: timezone.localdate() - timedelta(days=2))
        )

    code = factory.Sequence(lambda index: f"TOUR-{index}")
    title = "Alpine lakes"
    start_date = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=30))
    end_date = factory.LazyAttribute(lambda tour: tour.start_date + timedelta(days=4))
    emergency_phone = "+49 30 23125042"


class MeetingPointFactory(DjangoModelFactory):
    class Meta:
        model = models.MeetingPoint

    tour = factory.SubFactory(TourFactory)
    name = "Harbour"
    lat = 45.4882
    lon = 10.6094
    time = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))


class TripFactory(DjangoModelFactory):
    """TripFactory(customer__account=account) gives `account` access as the booker."""

    class Meta:
        model = models.Trip

    booking_number = factory.Sequence(lambda index: f"TEST-{index}")
    tour = factory.SubFactory(TourFactory)
    customer = factory.SubFactory(CustomerFactory)
    departure_name = "Central bus station"
    departure_lat = 48.1426
    departure_lon = 11.5496

    @factory.lazy_attribute
    def departure_time(self):
        return datetime.combine(self.tour.start_date, time(6, 30), ZoneInfo(self.tour.timezone))


class ParticipantFactory(DjangoModelFactory):
    class Meta:
        model = models.Participant

    trip = factory.SubFactory(TripFactory)
    name = "Ingrid Bauer"
    seat = "3A"


class TripAccessFactory(DjangoModelFactory):
    class Meta:
        model = models.TripAccess

    account = factory.SubFactory(AccountFactory)
    trip = factory.SubFactory(TripFactory)


class DocumentFactory(DjangoModelFactory):
    class Meta:
        model = models.Document

    trip = factory.SubFactory(TripFactory)
    type = models.Document.Type.VOUCHER
    title = "Hotel voucher"
    file = factory.django.FileField(data=PDF_CONTENT, filename="voucher.pdf")
