from seatmate.trips.models.documents import Document
from seatmate.trips.models.itinerary import ItineraryDay
from seatmate.trips.models.tours import Guide, MeetingPoint, Tour, Vehicle
from seatmate.trips.models.trips import Participant, Trip, TripAccess, TripQuerySet, TripStatus

__all__ = [
    "Document",
    "Guide",
    "ItineraryDay",
    "MeetingPoint",
    "Participant",
    "Tour",
    "Trip",
    "TripAccess",
    "TripQuerySet",
    "TripStatus",
    "Vehicle",
]
