import uuid
from datetime import timedelta
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image

from seatmate.core.tests.responses import get_error
from seatmate.journal.models import Photo
from seatmate.journal.tasks import clean_up_photos
from seatmate.journal.tests.factories import (
    JournalEntryFactory,
    build_photo_reference,
    create_photo,
    encode_image,
)

KEY = uuid.uuid4()
JPEG_CONTENT = encode_image(Image.effect_noise((1000, 750), 50))


def post_photo(client, content=JPEG_CONTENT):
    file = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/api/v1/media", {"key": KEY, "file": file}, format="multipart")


def fetch_photo(client, **query):
    return Image.open(BytesIO(client.get(f"/api/v1/media/{KEY}", query).getvalue()))


def encode_camera_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return encode_image(Image.new("RGB", (4000, 3000)), exif=exif, comment="Private")


def test_camera_photo_is_stored_upright_within_2000_pixels(api_client):
    post_photo(api_client, encode_camera_photo())

    assert fetch_photo(api_client).size == (1500, 2000)


def test_metadata_is_removed(api_client):
    post_photo(api_client, encode_camera_photo())

    assert {"exif", "comment"}.isdisjoint(fetch_photo(api_client).info)


def test_thumbnail_is_served(api_client):
    post_photo(api_client)

    assert fetch_photo(api_client, size="thumbnail").size == (500, 375)


def test_transparent_pixels_become_white(api_client):
    post_photo(api_client, encode_image(Image.new("RGBA", (10, 10)), "PNG"))

    assert fetch_photo(api_client).getpixel((5, 5)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content", [b"\0\0\0\x18ftypheic" + bytes(100), JPEG_CONTENT[:5000]], ids=["heic", "truncated"]
)
def test_undecodable_file_is_a_400_that_names_the_cause(api_client, content):
    assert get_error(post_photo(api_client, content)) == (400, "invalid_image", "file")


def test_image_over_50_megapixels_is_refused(api_client):
    content = encode_image(Image.new("1", (8000, 6300)), "PNG")

    assert get_error(post_photo(api_client, content)) == (400, "too_many_pixels", "file")


def test_file_over_15_megabytes_is_refused(api_client):
    assert get_error(post_photo(api_client, bytes(15_000_001))) == (
        413,
        "request_too_large",
        "file",
    )


def test_repeated_upload_returns_the_stored_photo(api_client):
    assert (
        post_photo(api_client).json()
        == post_photo(api_client).json()
        == {"key": str(KEY), "width": 1000, "height": 750}
    )


def test_another_account_cannot_fetch_the_photo(api_client, fellow_traveller_client):
    post_photo(api_client)

    assert fellow_traveller_client.get(f"/api/v1/media/{KEY}").status_code == 404


def test_another_account_cannot_replace_the_photo(api_client, fellow_traveller_client):
    post_photo(api_client)

    assert post_photo(fellow_traveller_client).status_code == 404


class TestCleanup:
    @pytest.fixture
    def photo(self, account):
        unreferenced_photo = create_photo(account)
        clean_up_photos()
        return unreferenced_photo

    @pytest.fixture
    def clean_up_after(self, time_machine, run_commit_hooks):
        def run_task(day_count):
            time_machine.move_to(timezone.now() + timedelta(days=day_count))
            with run_commit_hooks():
                clean_up_photos()

        return run_task

    def test_unreferenced_photo_survives_two_months(self, photo, clean_up_after):
        clean_up_after(60)

        assert default_storage.exists(photo.file.name)

    def test_unreferenced_photo_is_removed_after_the_grace_period(self, photo, clean_up_after):
        clean_up_after(181)

        assert not default_storage.exists(photo.file.name)

    def test_photo_that_a_late_entry_lists_is_kept(self, photo, trip, clean_up_after):
        JournalEntryFactory(trip=trip, photos=[build_photo_reference(photo.pk)])

        clean_up_after(181)

        assert Photo.objects.filter(pk=photo.pk).exists()
