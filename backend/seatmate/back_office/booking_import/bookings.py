from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Q

from seatmate.back_office.booking_import.merging import RowMerger
from seatmate.back_office.booking_import.parsing import Record
from seatmate.back_office.booking_import.participants import ParticipantMerger
from seatmate.back_office.change_messages.announcing import announce_trip_changes
from seatmate.back_office.rescheduling import move_meeting_points
from seatmate.customers.models import Customer
from seatmate.trips.models import Tour, Trip


class BookingMerger:
    """Merges a file's bookings, with the tours and customers that they refer to."""

    def __init__(self, bookings: dict[str, Record]) -> None:
        self.trips = RowMerger(Trip, "normalized_booking_number", bookings)
        deleted_keys = self.find_deleted_keys()
        self.records = {key: record for key, record in bookings.items() if key not in deleted_keys}
        self.skipped_count = len(bookings) - len(self.records)
        self.tour_records = {record.row["tour_code"]: record for record in self.records.values()}
        self.customer_records = {
            record.row["customer_number"]: record for record in self.records.values()
        }
        self.tours = RowMerger(Tour, "code", self.tour_records)
        self.customers = RowMerger(Customer, "customer_number", self.customer_records)
        self.participants = ParticipantMerger(self.trips.rows.values(), self.records)
        self.previous_start_dates = {tour: tour.start_date for tour in self.tours.rows.values()}

    def find_deleted_keys(self) -> set[str]:
        """Return the bookings that staff deleted, or whose customer's data was deleted."""
        anonymized_trips = Trip.objects.filter(customer__is_anonymized=True)
        anonymized_keys = set(anonymized_trips.values_list("normalized_booking_number", flat=True))
        return anonymized_keys | (self.trips.snapshots.previous.keys() - self.trips.rows.keys())

    def merge_records(self) -> None:
        trip_changes = {
            key: self.find_trip_changes(key, record) for key, record in self.records.items()
        }
        for code, tour in self.tours.rows.items():
            self.tours.update_row(
                tour,
                self.tours.snapshots.find_changes(code, self.tour_records[code].get_fields(Tour)),
            )
        for number, customer in self.customers.rows.items():
            values = self.customer_records[number].get_fields(Customer)
            self.customers.update_row(
                customer, self.customers.snapshots.find_changes(number, values, customer.pk)
            )
        for key, changes in trip_changes.items():
            self.merge_trip(key, changes)

    def find_trip_changes(self, key: str, record: Record) -> dict[str, Any]:
        """Only a changed reference creates a tour or customer; staff may have renamed it."""
        row = record.row
        values = record.get_fields(Trip) | {
            "tour_id": row["tour_code"],
            "customer_id": row["customer_number"],
            "departure_time": f"{row['tour_code']} {row['departure_time']}",
        }
        changes = self.trips.snapshots.find_changes(key, values)
        if "tour_id" in changes:
            tour_values = record.get_fields(Tour) | {"destination_timezone": row["timezone"]}
            changes["tour_id"] = self.tours.get_or_create_row(row["tour_code"], tour_values).pk
        if "customer_id" in changes:
            changes["customer_id"] = self.customers.get_or_create_row(
                row["customer_number"], record.get_fields(Customer)
            ).pk
        return changes

    def merge_trip(self, key: str, changes: dict[str, Any]) -> None:
        record = self.records[key]
        if "departure_time" in changes:
            # The stored tour supplies the date, because staff may have moved it.
            tour = (
                self.tours.rows[record.row["tour_code"]]
                if "tour_id" in changes
                else self.get_stored_tour(key)
            )
            changes["departure_time"] = datetime.combine(
                tour.start_date, record.row["departure_time"].time(), ZoneInfo(tour.timezone)
            )
        trip = self.trips.get_or_create_row(key, changes)
        self.trips.update_row(trip, changes)
        self.participants.merge_participants(trip, record)

    def get_stored_tour(self, trip_key: str) -> Tour:
        tour = self.trips.rows[trip_key].tour
        return self.tours.rows.get(tour.code, tour)

    def save_rows(self) -> None:
        participants = self.participants.written + self.participants.removed
        changed_ids = {trip.pk for trip in self.trips.updated} | {
            row.trip_id for row in participants
        }
        changed_ids -= {trip.pk for trip in self.trips.created}
        changed_trips = Trip.objects.filter(Q(pk__in=changed_ids) | Q(tour__in=self.tours.updated))
        with announce_trip_changes(list(changed_trips.values_list("id", flat=True))):
            for merger in (self.tours, self.customers, self.trips, self.participants):
                merger.save_rows()
            for tour in self.tours.updated:
                move_meeting_points(
                    tour.meeting_points.all(), tour.start_date - self.previous_start_dates[tour]
                )
