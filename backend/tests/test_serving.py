"""Runs the ASGI application under Uvicorn on a loopback port."""

import socket
import threading
from contextlib import ExitStack

import httpx
import pytest
import uvicorn
from django.conf import settings

from config.asgi import application
from seatmate.accounts.sessions import start_session
from seatmate.core.tests.responses import get_error
from seatmate.trips.tests.factories import PDF_CONTENT, DocumentFactory

pytestmark = pytest.mark.django_db(transaction=True)

STALLED_CLIENT_COUNT = settings.HTTP_THREAD_COUNT * 3


@pytest.fixture(scope="module")
def server_address():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        yield listener.getsockname()
        server.should_exit = True
        thread.join()


@pytest.fixture
def http_client(server_address):
    base_url = "http://{}:{}/api/v1".format(*server_address)
    with httpx.Client(base_url=base_url, timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture
def open_stalled_connections(server_address):
    with ExitStack() as stack:

        def send_request_heads(request_head):
            for _ in range(STALLED_CLIENT_COUNT):
                connection = stack.enter_context(socket.create_connection(server_address))
                connection.sendall(f"{request_head}\r\nHost: localhost\r\n\r\n".encode())

        yield send_request_heads


def test_oversized_body_is_a_413(http_client):
    response = http_client.post("/auth/login", content=bytes(300_000))

    assert get_error(response) == (413, "request_too_large", None)


def test_oversized_chunked_body_is_a_413(http_client):
    assert http_client.post("/auth/login", content=iter([bytes(100_000)] * 3)).status_code == 413


def test_chunked_body_is_read(http_client):
    chunks = iter([b'{"email":', b'"unknown@example.com"}'])
    headers = {"Content-Type": "application/json"}

    assert http_client.post("/auth/forgot", content=chunks, headers=headers).status_code == 204


def test_stalled_uploads_do_not_block_other_requests(http_client, open_stalled_connections):
    open_stalled_connections(
        "POST /api/v1/auth/login HTTP/1.1\r\nContent-Type: application/json\r\nContent-Length: 99"
    )

    assert http_client.get("/operator").status_code == 200


def test_stalled_downloads_do_not_block_other_requests(
    http_client, open_stalled_connections, account
):
    content = PDF_CONTENT + bytes(12_000_000)
    document = DocumentFactory(trip__customer__account=account, file__data=content)
    open_stalled_connections(
        f"GET /api/v1/documents/{document.pk}/file HTTP/1.1\r\n"
        f"Authorization: Bearer {start_session(account).access}"
    )

    assert http_client.get("/operator").status_code == 200
