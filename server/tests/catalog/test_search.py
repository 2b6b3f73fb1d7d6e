import pytest

from rosette.catalog import get_catalog
from rosette.catalog.search import search_catalog


def search(query, include_pick_numbers=True):
    return search_catalog(get_catalog(), query, include_pick_numbers=include_pick_numbers)


@pytest.mark.parametrize(
    ("query", "country_code", "face_value"),
    [
        ("20 pesos mexico", "MX", 20),
        ("20 pesos méxico", "MX", 20),
        ("zimbabwe 100 trillion", "ZW", 10**14),
        ("10,000 yen", "JP", 10_000),
        ("usa $2", "US", 2),
        ("switz 50", "CH", 50),
        ("austrailia 5", "AU", 5),
        ("100 рублей россии", "RU", 100),
    ],
)
def test_first_result_is_the_note_described(query, country_code, face_value):
    first = search(query)[0]

    assert (first.issuer.country_code, first.face_value) == (country_code, face_value)


def test_pick_number_finds_its_type():
    assert [item.face_value for item in search("zimbabwe P-91")] == [10**14]


def test_pick_number_finds_nothing_while_it_is_locked():
    assert search("P-91", include_pick_numbers=False) == []


@pytest.mark.parametrize("query", ["", "  ", "%_'", "qqqqqqqq"])
def test_query_without_a_known_term_finds_nothing(query):
    assert search(query) == []
