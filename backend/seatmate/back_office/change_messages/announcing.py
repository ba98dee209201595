from collections.abc import Callable, Collection, Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import translation
from django.utils.translation import gettext as _

from seatmate.back_office.change_messages.descriptions import (
    describe_tour_changes,
    describe_trip_changes,
)
from seatmate.core.events import publish_resource_change
from seatmate.core.locks import acquire_lock
from seatmate.messaging.delivery import deliver_due_messages
from seatmate.messaging.models import Message
from seatmate.trips.access import get_account_ids
from seatmate.trips.models import Tour, Trip

Row = TypeVar("Row", Tour, Trip)


@contextmanager
def announce_tour_changes(tour_id: UUID) -> Iterator[None]:
    """Send the tour's travellers one message about what the block changes, and update open apps."""
    tours = Tour.objects.filter(pk=tour_id).prefetch_related("meeting_points")
    with transaction.atomic():
        acquire_lock(tour_id)
        old_tour = tours.get()
        yield
        new_tour = tours.get()
        create_message(describe_tour_changes, old_tour, new_tour, Message(tour=new_tour))
        notify_travellers(Trip.objects.filter(tour=tour_id))


@contextmanager
def announce_trip_changes(trip_ids: Collection[UUID]) -> Iterator[None]:
    """Send each booking one message about what the block changes in it, and update open apps."""
    trips = Trip.objects.filter(pk__in=trip_ids).prefetch_related("tour")
    with transaction.atomic():
        old_trips = trips.select_for_update(no_key=True).in_bulk()
        # Accounts that lose their access in the block must refresh too.
        publish_resource_change(get_account_ids(trips), "trips")
        yield
        for new_trip in trips.all():
            if new_trip.customer_id != old_trips[new_trip.pk].customer_id:
                # These accounts linked the booking with the previous customer's surname.
                new_trip.accesses.filter(is_revoked=False).delete()
            create_message(
                describe_trip_changes, old_trips[new_trip.pk], new_trip, Message(trip=new_trip)
            )
        deliver_due_messages()


def create_message(
    describe_changes: Callable[[Row, Row], list[str]], old: Row, new: Row, message: Message
) -> None:
    """Save `message` with a text in each language, if `old` and `new` differ."""
    if new.is_cancelled and not old.is_cancelled:
        Message.objects.filter(tour=message.tour, trip=message.trip, sent_at=None).delete()
    tour = new if isinstance(new, Tour) else new.tour
    if tour.get_local_date() > tour.end_date or not describe_changes(old, new):
        return
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            title = _("Cancelled: %(title)s") if new.is_cancelled else _("Change: %(title)s")
            body = "\n\n".join(describe_changes(old, new))
        message.translations[language] = {"title": title % {"title": tour.title}, "body": body}
    default_content = message.translations[settings.LANGUAGE_CODE]
    message.title, message.body = default_content["title"], default_content["body"]
    message.save()


def notify_travellers(trips: QuerySet[Trip]) -> None:
    account_ids = get_account_ids(trips)
    publish_resource_change(account_ids, "trips")
    publish_resource_change(account_ids, "checklist")
    deliver_due_messages()
