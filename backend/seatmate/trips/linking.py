"""Links a booking to an account, and binds the booker's account to the customer record."""

from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from seatmate.accounts.models import Account
from seatmate.core.errors import ApiError
from seatmate.core.mail import queue_mail
from seatmate.core.throttling import RateLimit, limit_failures
from seatmate.customers.names import is_same_name
from seatmate.customers.services import bind_customer, has_verified_customer_email
from seatmate.trips.access import get_accessible_trips
from seatmate.trips.booking_numbers import normalize_booking_number
from seatmate.trips.models import Trip, TripAccess

LINKS_PER_ACCOUNT = RateLimit("link-account", 10, timedelta(hours=1))
LINKS_PER_BOOKING = RateLimit("link-booking", 20, timedelta(hours=1))
LINKS_PER_ADDRESS = RateLimit("link-address", 300, timedelta(hours=1))
VERIFICATIONS_PER_ACCOUNT = RateLimit("verification-account", 5, timedelta(days=1))
VERIFICATIONS_PER_CUSTOMER = RateLimit("verification-customer", 10, timedelta(days=1))


def link_booking(
    *, account: Account, booking_number: str, surname: str, client_address: str
) -> Trip:
    normalized_number = normalize_booking_number(booking_number)
    identities = {
        LINKS_PER_ACCOUNT: account.pk,
        LINKS_PER_BOOKING: normalized_number,
        LINKS_PER_ADDRESS: client_address,
    }
    with limit_failures(identities):
        trip = find_booking(normalized_number, surname)
    grant_access(account, trip)
    return trip


def find_booking(normalized_number: str, surname: str) -> Trip:
    trips = Trip.objects.select_related("tour", "customer__account")
    trip = trips.filter(normalized_booking_number=normalized_number).first()
    if trip is None or not is_same_name(surname, trip.customer.last_name):
        field = "bookingNumber" if trip is None else "surname"
        raise ApiError("booking_not_found", "Booking not found.", field=field, status_code=404)
    return trip


@transaction.atomic
def grant_access(account: Account, trip: Trip) -> None:
    access, is_new = TripAccess.objects.get_or_create(account=account, trip=trip)
    if access.is_revoked:
        message = "Staff revoked this account's access to the booking."
        raise ApiError("access_revoked", message, field="bookingNumber", status_code=403)

    customer = trip.customer
    if has_verified_customer_email(account, customer):
        bind_customer(customer, account)
    if is_new and customer.email:
        queue_mail(
            account_id=account.pk,
            recipient=customer.email,
            template_name="trips/booking_linked_mail.txt",
            context={
                "number": trip.booking_number,
                "title": trip.tour.title,
                "email": account.email,
            },
            language=(customer.account or account).language,
        )


def verify_booker(*, account: Account, trip_id: UUID, birth_date: date) -> None:
    """Bind the trip's customer record to `account` if `birth_date` is the one on record."""
    customer = get_object_or_404(get_accessible_trips(account), pk=trip_id).customer
    # A bound record is not compared, so the response cannot confirm its date of birth.
    if customer.account_id is None:
        identities = {
            VERIFICATIONS_PER_ACCOUNT: account.pk,
            VERIFICATIONS_PER_CUSTOMER: customer.pk,
        }
        with limit_failures(identities):
            if birth_date != customer.birth_date:
                message = "birthDate does not match the customer record."
                raise ApiError("birth_date_mismatch", message, field="birthDate")
        bind_customer(customer, account)
    if customer.account_id != account.pk:
        message = "The customer record is bound to another account."
        raise ApiError("customer_already_bound", message, status_code=409)
