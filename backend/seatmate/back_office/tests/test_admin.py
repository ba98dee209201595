from datetime import datetime
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from seatmate.trips.models import MeetingPoint, Tour
from seatmate.trips.tests.factories import PDF_CONTENT, DocumentFactory, TripFactory

TOUR_FORM = {
    "code": "LON-1",
    "title": "London",
    "start_date": "2027-05-10",
    "end_date": "2027-05-14",
    "timezone": "Europe/Berlin",
    "destination_timezone": "Europe/London",
    "emergency_phone": "+49 30 23125042",
    "checklist_assignment-TOTAL_FORMS": 0,
    "checklist_assignment-INITIAL_FORMS": 0,
    "meeting_points-TOTAL_FORMS": 1,
    "meeting_points-INITIAL_FORMS": 0,
    "meeting_points-0-name": "Tower Hill",
    "meeting_points-0-time": "2027-05-11T16:30",
    "meeting_points-0-lat": 51.5098,
    "meeting_points-0-lon": -0.0766,
}


def test_meeting_time_is_entered_in_the_destinations_time_zone(admin_client):
    admin_client.post("/admin/trips/tour/add/", TOUR_FORM)

    assert MeetingPoint.objects.get().time == datetime.fromisoformat("2027-05-11T15:30Z")


def test_departure_time_is_shown_in_the_tours_time_zone(admin_client):
    trip = TripFactory(departure_time="2027-05-10T04:30Z", tour__timezone="Europe/Berlin")

    assert (
        'value="2027-05-10T06:30"' in admin_client.get(f"/admin/trips/trip/{trip.pk}/change/").text
    )


def test_uploaded_cover_is_served_as_a_phone_sized_jpeg(admin_client, client):
    upload = BytesIO()
    Image.new("RGB", (4200, 2100)).save(upload, "PNG")
    cover = SimpleUploadedFile("cover.png", upload.getvalue())
    admin_client.post("/admin/trips/tour/add/", {**TOUR_FORM, "cover": cover})

    image = Image.open(BytesIO(client.get(Tour.objects.get().cover.url).getvalue()))

    assert (image.format, image.size) == ("JPEG", (1400, 700))


def test_staff_can_open_a_document(admin_client):
    assert admin_client.get(DocumentFactory().file.url).getvalue() == PDF_CONTENT


def test_document_link_redirects_others_to_the_staff_login(client):
    assert client.get(DocumentFactory().file.url).url.startswith("/admin/login/")
