import pytest
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from seatmate.trips.models.documents import MAX_DOCUMENT_BYTES, validate_pdf
from seatmate.trips.tests.factories import PDF_CONTENT, DocumentFactory


@pytest.fixture
def document(account):
    return DocumentFactory(trip__customer__account=account)


def get_listed_document(client):
    return client.get("/api/v1/trips").json()[0]["documents"][0]


def test_file_url_serves_the_pdf(api_client, document):
    file_url = get_listed_document(api_client)["fileUrl"]

    assert api_client.get(file_url, headers={"Accept": "application/pdf"}).getvalue() == PDF_CONTENT


def test_download_keeps_its_content_length_when_gzip_is_accepted(api_client, document):
    path = f"/api/v1/documents/{document.pk}/file"

    response = api_client.get(path, headers={"Accept-Encoding": "gzip"})

    assert int(response["Content-Length"]) == len(response.getvalue())


def test_another_customers_document_is_a_404(api_client):
    assert api_client.get(f"/api/v1/documents/{DocumentFactory().pk}/file").status_code == 404


def test_replaced_file_has_a_new_version(api_client, document):
    previous_version = get_listed_document(api_client)["version"]

    document.file.save("voucher.pdf", ContentFile(PDF_CONTENT))

    assert get_listed_document(api_client)["version"] != previous_version


def test_replaced_file_is_deleted(document, run_commit_hooks):
    previous_name = document.file.name

    with run_commit_hooks():
        document.file.save("voucher.pdf", ContentFile(PDF_CONTENT))

    assert not default_storage.exists(previous_name)


def test_file_of_another_format_is_refused():
    with pytest.raises(ValidationError, match=r"scan\.pdf is not a PDF"):
        validate_pdf(ContentFile(b"<html>", name="scan.pdf"))


def test_oversized_file_is_refused():
    with pytest.raises(ValidationError, match=r"scan\.pdf is larger than 20 MB"):
        validate_pdf(ContentFile(PDF_CONTENT + bytes(MAX_DOCUMENT_BYTES), name="scan.pdf"))
