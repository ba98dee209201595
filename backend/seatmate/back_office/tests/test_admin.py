from seatmate.trips.tests.factories import PDF_CONTENT, DocumentFactory, TripFactory


def test_departure_time_is_shown_in_the_tours_time_zone(admin_client):
    trip = TripFactory(departure_time="2027-05-10T04:30Z", tour__timezone="Europe/Berlin")

    assert (
        'value="2027-05-10T06:30"' in admin_client.get(f"/admin/trips/trip/{trip.pk}/change/").text
    )


def test_staff_can_open_a_document(admin_client):
    assert admin_client.get(DocumentFactory().file.url).getvalue() == PDF_CONTENT


def test_document_link_redirects_others_to_the_staff_login(client):
    assert client.get(DocumentFactory().file.url).url.startswith("/admin/login/")


def test_deleting_a_booking_deletes_its_files(admin_client, run_commit_hooks):
    document = DocumentFactory()

    with run_commit_hooks():
        admin_client.post(f"/admin/trips/trip/{document.trip_id}/delete/", {"post": "yes"})

    assert not document.file.storage.exists(document.file.name)
