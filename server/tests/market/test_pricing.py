from datetime import date, timedelta

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from rosette.market.models import Money
from rosette.market.pricing import PricePoint, Trend, compute_price_range, compute_trend
from rosette.market.rates import convert_to_usd, load_snapshot

prices = st.floats(0.01, 1e6)


def create_points(prices_oldest_first, day_step=30):
    return [
        PricePoint(date(2026, 1, 1) + timedelta(days=day_step * index), price)
        for index, price in enumerate(prices_oldest_first)
    ]


def test_range_is_the_middle_half_of_the_prices():
    assert compute_price_range(create_points([10, 20, 30, 40, 50])) == (20, 40)


def test_two_sales_give_no_range():
    assert compute_price_range(create_points([10, 20])) is None


@seed(1)
@given(st.floats(1000, 1e9) | st.floats(0.01, 1))
def test_outlier_does_not_move_the_range(outlier):
    assert compute_price_range(create_points([60, outlier, 70, 80])) == (65, 75)


@seed(1)
@given(st.lists(prices, min_size=3))
def test_range_lies_within_the_prices(sale_prices):
    low, high = compute_price_range(create_points(sale_prices)) or (min(sale_prices),) * 2

    assert min(sale_prices) * 0.999 <= low <= high * 1.001 <= max(sale_prices) * 1.002


@pytest.mark.parametrize(
    ("sale_prices", "expected_trend"),
    [
        ([50, 50, 50, 60, 60, 60], Trend.UP),
        ([60, 60, 60, 50, 50, 50], Trend.DOWN),
        ([50, 52, 49, 51, 53, 50], Trend.FLAT),
        ([50, 52, 49, 51, 53, 50, 140], Trend.FLAT),
        ([50, 50, 60, 70, 80], None),
    ],
    ids=["up", "down", "flat", "one high sale", "too few"],
)
def test_trend_compares_the_newer_half_with_the_older(sale_prices, expected_trend):
    assert compute_trend(create_points(sale_prices)) is expected_trend


def test_sales_of_one_week_give_no_trend():
    assert compute_trend(create_points([50, 50, 50, 60, 60, 60], day_step=1)) is None


@seed(1)
@given(st.sampled_from(list(load_snapshot().values())), st.integers(0, 10**10))
def test_amount_survives_the_round_trip_through_usd(rate, minor_unit_count):
    amount = minor_unit_count / 10**rate.minor_units

    value_usd = convert_to_usd(Money(amount, rate.currency), {rate.currency: rate.per_usd})

    assert round(value_usd * rate.per_usd, rate.minor_units) == amount
