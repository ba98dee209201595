import uuid
from datetime import timedelta
from io import BytesIO

import pytest
from django.utils import timezone
from pypdf import PdfReader

from seatmate.journal.books.services import render_pending_books
from seatmate.journal.models import Book
from seatmate.journal.tests.factories import (
    JournalEntryFactory,
    build_photo_reference,
    create_photo,
)
from seatmate.trips.tests.factories import TripAccessFactory

BOOK_ID = uuid.uuid4()
BOOK_PATH = f"/api/v1/books/{BOOK_ID}"


@pytest.fixture
def request_book(api_client, trip, run_commit_hooks):
    def post_request(**options):
        with run_commit_hooks():
            api_client.post("/api/v1/books", {"id": BOOK_ID, "tripId": trip.pk}, **options)

    return post_request


def read_last_page(client):
    return PdfReader(BytesIO(client.get(f"{BOOK_PATH}/file").getvalue())).pages[-1]


@pytest.mark.parametrize(
    "text",
    [
        "Grüße, café, Ελλάδα, Москва",
        '*bold* #panic("x") $a_b$ <label> @ref \\ // {nb}',
        "Gelato 🍦",
    ],
)
def test_text_prints_as_typed(api_client, trip, request_book, text):
    JournalEntryFactory(trip=trip, text=text)

    request_book()

    assert text.replace(" ", "") in "".join(read_last_page(api_client).extract_text().split())


def test_photo_of_another_account_is_not_printed(api_client, account, trip, request_book):
    photos = [create_photo(account), create_photo(TripAccessFactory(trip=trip).account)]
    JournalEntryFactory(trip=trip, photos=[build_photo_reference(photo.pk) for photo in photos])

    request_book()

    assert len(read_last_page(api_client).images) == 1


def test_book_is_in_the_phones_language(api_client, trip, request_book):
    JournalEntryFactory(trip=trip)

    request_book(headers={"Accept-Language": "de"})

    assert "Tag 1" in read_last_page(api_client).extract_text()


@pytest.mark.parametrize("path", [BOOK_PATH, f"{BOOK_PATH}/file"], ids=["status", "file"])
def test_only_the_owner_can_fetch_the_book(request_book, fellow_traveller_client, path):
    request_book()

    assert fellow_traveller_client.get(path).status_code == 404


def test_rendering_failure_is_reported(api_client, account, trip, request_book):
    photo = create_photo(account)
    JournalEntryFactory(trip=trip, photos=[build_photo_reference(photo.pk)])
    photo.file.storage.delete(photo.file.name)

    request_book()

    assert api_client.get(BOOK_PATH).json()["status"] == "failed"


def test_old_book_is_removed(request_book, time_machine):
    request_book()
    time_machine.move_to(timezone.now() + timedelta(days=1))

    render_pending_books()

    assert not Book.objects.exists()
