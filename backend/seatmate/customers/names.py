import re
import unicodedata

from anyascii import anyascii

TRANSLITERATIONS = str.maketrans({"ä": "ae", "ö": "oe", "ø": "oe", "ü": "ue", "å": "aa"})


def build_name_keys(name: str) -> set[str]:
    """Return the ASCII spellings of `name`: "Müller" gives "muller" and "mueller"."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    spellings = [folded_name, folded_name.translate(TRANSLITERATIONS)]
    return {re.sub("[^a-z]", "", anyascii(spelling).lower()) for spelling in spellings} - {""}


def is_same_name(first: str, second: str) -> bool:
    return not build_name_keys(first).isdisjoint(build_name_keys(second))
