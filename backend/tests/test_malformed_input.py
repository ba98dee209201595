import json
import uuid

import pytest

from seatmate.accounts.tests.factories import generate_password

CREDENTIALS = {"email": "traveller@example.com", "password": generate_password()}
WELL_FORMED_BODIES = {
    "auth/register": CREDENTIALS,
    "auth/login": CREDENTIALS,
    "auth/forgot": {"email": "traveller@example.com"},
    "auth/refresh": {"refresh": "token"},
    "auth/link": {"bookingNumber": "BW-1", "surname": "Bauer"},
    "profile/verification": {"tripId": str(uuid.uuid4()), "birthDate": "1950-06-15"},
}
FIELDS = [(route, field) for route, body in WELL_FORMED_BODIES.items() for field in body]
MALFORMED_VALUES = {
    "null": None,
    "empty": "",
    "object": {"a": 1},
    "nul": "a\0b",
    "surrogate": "\ud800",
    "long": "x" * 5000,
}
MALFORMED_BODIES = {
    "truncated": b'{"email":',
    "array": b"[]",
    "null": b"null",
    "not-utf-8": b"\xff\xfe",
    "deeply-nested": b"[" * 5000 + b"]" * 5000,
}


@pytest.mark.parametrize(("route", "field"), FIELDS)
@pytest.mark.parametrize("value", MALFORMED_VALUES.values(), ids=list(MALFORMED_VALUES))
def test_malformed_value_is_a_400_that_names_the_field(api_client, route, field, value):
    body = json.dumps({**WELL_FORMED_BODIES[route], field: value})

    response = api_client.post(f"/api/v1/{route}", body, content_type="application/json")

    assert (response.status_code, response.json()["field"]) == (400, field)


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=list(MALFORMED_BODIES))
def test_malformed_body_is_a_400(api_client, body):
    response = api_client.post("/api/v1/auth/link", body, content_type="application/json")

    assert response.status_code == 400
