import logging
import re
import traceback
from typing import Any

REDACTIONS = [
    (re.compile(r"/(tracking|devices|password-reset)/(?!\w+\.py)\S+"), r"/\1/[redacted]"),
    (re.compile(r"(/\S*)\?\S+"), r"\1"),
    (re.compile(r"[^\s@]+@[^\s@]+"), "[redacted]"),
    (re.compile(r"eyJ[\w.-]+"), "[redacted]"),
]


class RedactingFormatter(logging.Formatter):
    """Removes secrets in paths, query strings, e-mail addresses and tokens from log lines."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text

    def formatException(self, ei: Any) -> str:  # noqa: N802 (overrides the base method)
        """Omit the exception's message, because database errors quote the affected row."""
        exception_type, _, stack = ei
        return "".join(traceback.format_tb(stack)) + str(exception_type.__name__)
