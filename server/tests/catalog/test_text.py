import pytest

from rosette.catalog.entries import Currency
from rosette.catalog.labels import format_denomination
from rosette.catalog.text import fold_inscription, fold_text

DOLLAR = Currency(unit="Dollar", plural="Dollars", printed=())


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Dziesięć złotych", "DZIESIEC ZLOTYCH"), ("๑๐๐", "100"), ("SERIES·2017A", "SERIES 2017 A")],
)
def test_text_is_folded(text, expected):
    assert fold_text(text) == expected


def test_cyrillic_equals_the_latin_letters_of_the_same_shape():
    assert fold_inscription("СССР") == fold_inscription("CCCP")


@pytest.mark.parametrize(
    ("face_value", "expected"),
    [(1, "1 Dollar"), (5000, "5,000 Dollars"), (10**14, "100 Trillion Dollars")],
)
def test_denomination_label(face_value, expected):
    assert format_denomination(face_value, DOLLAR) == expected
