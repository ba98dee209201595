import re

from anyascii import anyascii

MAX_SEARCH_NAME_LENGTH = 200


def split_search_words(text: str) -> list[str]:
    """Return the words of `text` in the form in which "Grüneck" and "grueneck" are equal."""
    folded_text = re.sub("([aou])e", r"\1", anyascii(text).lower())
    return re.findall("[a-z0-9]+", folded_text[:MAX_SEARCH_NAME_LENGTH])


def build_search_name(text: str) -> str:
    return " ".join(split_search_words(text))
