import json

import typst
from django.core.files.base import ContentFile

from dev.seed.demo import OPERATOR_TIMEZONE, REPOSITORY_DIRECTORY, SEED_DIRECTORY, Demo
from seatmate.trips.models import Document, Trip

DOCUMENTS = [
    (
        Document.Type.CONFIRMATION,
        "Booking confirmation",
        "Thank you for booking with us. Your seats are reserved and the price is paid in full. "
        "Please be at the departure point 15 minutes early.",
    ),
    (
        Document.Type.VOUCHER,
        "Hotel voucher",
        "Please show this voucher at the hotel reception, on paper or on your phone. "
        "It covers your room with breakfast and dinner. Local tourist tax is paid at the hotel.",
    ),
    (
        Document.Type.OTHER,
        "Travel information",
        "Each guest may bring one suitcase of up to 20 kg and one small bag. "
        "Keep your ID card and medication with you. The coach stops about every two hours.",
    ),
]


def seed_documents(demo: Demo) -> None:
    for trip in demo.trips.values():
        for document_type, title, text in DOCUMENTS if trip.is_current else DOCUMENTS[:1]:
            content = render_document(trip, document_type, title, text)
            document = trip.documents.filter(title=title).first()
            if document is None or not has_content(document, content):
                document = document or Document(trip=trip, type=document_type, title=title)
                document.file.save("document.pdf", ContentFile(content))


def has_content(document: Document, content: bytes) -> bool:
    if not document.file.storage.exists(str(document.file)):
        return False
    with document.file.open() as file:
        return bool(file.read() == content)


def render_document(trip: Trip, document_type: str, title: str, text: str) -> bytes:
    customer, tour = trip.customer, trip.tour
    address = [customer.full_name, customer.street, f"{customer.postal_code} {customer.city}"]
    departure_time = trip.departure_time.astimezone(OPERATOR_TIMEZONE)
    data = {
        "title": title,
        "text": text,
        "address": address if document_type == Document.Type.CONFIRMATION else [],
        "details": [
            ["Booking number", trip.booking_number],
            ["Booked by", customer.full_name],
            ["Trip", tour.title],
            ["Dates", f"{tour.start_date:%d %B %Y} to {tour.end_date:%d %B %Y}"],
            ["Departure", f"{departure_time:%H:%M}, {trip.departure_name}"],
        ],
        "participants": [
            [person.name, f"Seat {person.seat}"] for person in trip.participants.all()
        ],
    }
    return typst.compile(
        str(SEED_DIRECTORY / "document.typ"),
        font_paths=[str(REPOSITORY_DIRECTORY / "assets/fonts")],
        ignore_system_fonts=True,
        sys_inputs={"data": json.dumps(data)},
    )
