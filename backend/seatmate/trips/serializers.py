from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from seatmate.trips.models import Document, MeetingPoint, Participant, Trip, TripStatus


class BookingLinkSerializer(serializers.Serializer[Any]):
    bookingNumber = serializers.CharField(source="booking_number", max_length=60)
    surname = serializers.CharField(max_length=100)


class VerificationSerializer(serializers.Serializer[Any]):
    tripId = serializers.UUIDField(source="trip_id")
    birthDate = serializers.DateField(source="birth_date")


class DeparturePointSerializer(serializers.Serializer[Trip]):
    name = serializers.CharField(source="departure_name")
    lat = serializers.FloatField(source="departure_lat")
    lon = serializers.FloatField(source="departure_lon")


class ParticipantSerializer(serializers.Serializer[Participant]):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    name = serializers.CharField()
    seat = serializers.CharField(allow_null=True)
    isBooker = serializers.BooleanField(source="is_booker")


class DocumentSerializer(serializers.Serializer[Document]):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    type = serializers.ChoiceField(Document.Type.choices)
    title = serializers.CharField()
    fileUrl = serializers.HyperlinkedIdentityField("document-file", lookup_url_kwarg="id")
    sizeBytes = serializers.IntegerField(source="size_bytes")
    version = serializers.CharField(help_text="Changes when staff replace the file.")


class MeetingPointSerializer(serializers.Serializer[MeetingPoint]):
    id = serializers.UUIDField()
    tripId = serializers.SerializerMethodField("get_trip_id")
    name = serializers.CharField()
    note = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    time = serializers.DateTimeField()
    timezone = serializers.CharField(source="effective_timezone")

    def get_trip_id(self, meeting_point: MeetingPoint) -> str:
        return str(self.context["trip_id"])


class HotelSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    address = serializers.CharField()
    phone = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()


class ItineraryDaySerializer(serializers.Serializer[Any]):
    dayIndex = serializers.IntegerField(source="day_index")
    title = serializers.CharField()
    description = serializers.CharField()
    hotel = HotelSerializer(allow_null=True)


class VehicleSerializer(serializers.Serializer[Any]):
    description = serializers.CharField()
    numberPlate = serializers.CharField(source="number_plate")


class GuideSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    phone = serializers.CharField()


class TripSerializer(serializers.Serializer[Any]):
    """A booking with the fields of its tour."""

    id = serializers.UUIDField()
    bookingNumber = serializers.CharField(source="booking_number")
    title = serializers.CharField(source="tour.title")
    coverUrl = serializers.ImageField(source="tour.cover", allow_null=True)
    startDate = serializers.DateField(source="tour.start_date")
    endDate = serializers.DateField(source="tour.end_date")
    timezone = serializers.CharField(source="tour.timezone")
    destinationTimezone = serializers.CharField(source="tour.destination_timezone")
    departurePoint = DeparturePointSerializer(source="*")
    departureTime = serializers.DateTimeField(source="departure_time")
    emergencyPhone = serializers.CharField(source="tour.emergency_phone")
    status = serializers.ChoiceField(TripStatus.choices)
    canVerifyBooker = serializers.SerializerMethodField(
        "can_verify_booker", help_text="A date of birth can bind the trip's customer record."
    )
    participants = ParticipantSerializer(source="participant_list", many=True)
    documents = DocumentSerializer(source="visible_documents", many=True)
    meetingPoints = serializers.SerializerMethodField("get_meeting_points")
    itinerary = ItineraryDaySerializer(source="tour.itinerary", many=True)
    vehicle = VehicleSerializer(source="tour.vehicle", allow_null=True)
    guide = GuideSerializer(source="current_guide", allow_null=True)

    def can_verify_booker(self, trip: Trip) -> bool:
        return trip.customer.account_id is None and trip.customer.birth_date is not None

    @extend_schema_field(MeetingPointSerializer(many=True))
    def get_meeting_points(self, trip: Any) -> Any:
        # A meeting point belongs to the tour, so its serializer cannot derive the trip's id.
        context = {"trip_id": trip.pk}
        return MeetingPointSerializer(trip.tour.meeting_point_list, many=True, context=context).data
