import pytest
from django.core.files.base import ContentFile

from seatmate.back_office.document_upload import attach_documents
from seatmate.trips.tests.factories import PDF_CONTENT, TripFactory


@pytest.fixture(autouse=True)
def trip(db):
    return TripFactory(booking_number="BW-2810")


def upload_files(*names, content=PDF_CONTENT):
    return attach_documents(
        files=[ContentFile(content, name) for name in names],
        document_type="voucher",
        title="Voucher",
    )


@pytest.mark.parametrize(
    "name", ["BW-2810.pdf", "voucher_bw2810_Müller.PDF", "2028-09-17 BW 2810 (1).pdf"]
)
def test_file_is_attached_by_the_booking_number_in_its_name(trip, name):
    upload_files(name)

    assert trip.documents.get().file.read() == PDF_CONTENT


@pytest.mark.parametrize("name", ["BW-28101.pdf", "BW-281-0.pdf", "BW-2810-3.pdf", "scan.pdf"])
def test_file_with_a_similar_or_no_number_is_reported(name):
    assert upload_files(name).errors == [f"{name} has no known booking number in its name."]


def test_file_that_names_two_bookings_is_reported():
    TripFactory(booking_number="BW-2811")

    assert "names several bookings" in upload_files("BW-2810 BW-2811.pdf").errors[0]


def test_oversized_file_is_refused_by_name():
    report = upload_files("BW-2810.pdf", content=PDF_CONTENT + bytes(20_000_000))

    assert report.errors == ["BW-2810.pdf is larger than 20 MB."]


def test_second_upload_replaces_the_document(trip):
    upload_files("BW-2810.pdf")

    upload_files("BW-2810.pdf", content=b"%PDF-second")

    assert trip.documents.get().file.read() == b"%PDF-second"


def test_two_files_of_one_booking_are_both_kept(trip):
    upload_files("BW-2810 hotel.pdf", "BW-2810 boat.pdf")

    assert [document.title for document in trip.documents.all()] == ["Voucher", "Voucher 2"]
