import re

from anyascii import anyascii


def normalize_booking_number(booking_number: str) -> str:
    """Remove case, spacing and punctuation: "bw 27041" and "BW-27041" give "BW27041"."""
    return re.sub("[^A-Z0-9]", "", anyascii(booking_number).upper())
