import logging

import pytest

from seatmate.core.logging import RedactingFormatter


@pytest.mark.parametrize(
    "message",
    [
        "Not Found: /api/v1/tracking/private",
        "Forbidden: /password-reset/abc/private",
        "GET /api/v1/places?lat=private",
        "Refused private@example.com",
        "Bearer eyJhbGc.private.abc",
    ],
)
def test_private_value_is_removed(message):
    assert "private" not in RedactingFormatter().format(logging.makeLogRecord({"msg": message}))


def test_exception_keeps_its_type_but_not_its_message():
    record = logging.makeLogRecord(
        {"msg": "Failed", "exc_info": (ValueError, ValueError("Ingrid"), None)}
    )

    assert RedactingFormatter().format(record) == "Failed\nValueError"
