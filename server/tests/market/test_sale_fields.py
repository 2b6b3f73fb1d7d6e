from datetime import date

import pytest
from babel.numbers import format_currency
from hypothesis import given, seed
from hypothesis import strategies as st

from rosette.market.sale_fields import DateOrder, parse_date, parse_price


@seed(1)
@given(st.integers(1, 10**10), st.sampled_from(["en_US", "de_DE", "fr_FR", "de_CH", "en_IN"]))
def test_price_is_read_as_each_locale_writes_it(cent_count, locale):
    text = format_currency(cent_count / 100, "EUR", locale=locale)

    assert parse_price(text, "EUR", decimal_mark=None) == cent_count / 100


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [("$12", 12), ("12 usd", 12), ("1,234,567", 1_234_567), (".5", 0.5), ("1.25E+04", 12_500)],
)
def test_other_price_notation_is_read(text, expected_price):
    assert parse_price(text, "USD", decimal_mark=None) == expected_price


@pytest.mark.parametrize("text", ["-5", "(5)", "5-10", "1.2.3", "1,234", "12k", "1e3", "€5"])
def test_doubtful_price_is_refused(text):
    with pytest.raises(ValueError, match=r"^is "):
        parse_price(text, "USD", decimal_mark=None)


@pytest.mark.parametrize(
    "text",
    ["2026-03-04", "2026/3/4", "2026-03-04T18:30:00Z", "4.3.2026", "Mar 4, 2026", "4-Mar-26"],
)
def test_unambiguous_date_needs_no_order(text):
    assert parse_date(text, order=None) == date(2026, 3, 4)


@pytest.mark.parametrize("text", ["3/4/2026", "March 2026", "46085", "2026-02-30", "2026-13-01"])
def test_doubtful_date_is_refused(text):
    with pytest.raises(ValueError, match=r"^(is|lacks|has) "):
        parse_date(text, order=None)


def test_date_that_contradicts_the_order_is_refused():
    with pytest.raises(ValueError, match="--date-order"):
        parse_date("3/15/2026", DateOrder.DAY_FIRST)
