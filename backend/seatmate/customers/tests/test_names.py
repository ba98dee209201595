import unicodedata

import pytest
from hypothesis import given, strategies

from seatmate.customers.names import build_name_keys, is_same_name


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Müller", "Mueller"),
        ("Müller", "MULLER"),
        ("van der Berg", "Vanderberg"),
        ("O’Brien", "obrien"),
        ("Søndergård", "Soendergaard"),
        ("Dvořák", "Dvorak"),
    ],
)
def test_spellings_of_one_name_match(first, second):
    assert is_same_name(first, second)


@pytest.mark.parametrize(("first", "second"), [("Bauer", "Baur"), ("Müller", "Miller"), ("-", "-")])
def test_different_or_empty_names_do_not_match(first, second):
    assert not is_same_name(first, second)


@given(name=strategies.text())
def test_unicode_composition_does_not_change_the_keys(name):
    assert build_name_keys(unicodedata.normalize("NFD", name)) == build_name_keys(name)
