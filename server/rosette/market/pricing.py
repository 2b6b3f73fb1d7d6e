"""A price range and a trend from sales. Medians and quartiles keep outliers from moving them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from statistics import median, quantiles

MIN_RANGE_SALE_COUNT = 3
MIN_TREND_SALE_COUNT = 6
MIN_TREND_SPAN = timedelta(days=60)
TREND_THRESHOLD = 1.1
OUTLIER_FACTOR = 3


class Trend(StrEnum):
    UP = "up"
    FLAT = "flat"
    DOWN = "down"


@dataclass(frozen=True)
class PricePoint:
    sold_date: date
    price_usd: float


def remove_outliers(points: Sequence[PricePoint]) -> list[PricePoint]:
    if not points:
        return []
    center = _get_median_price(points)
    low, high = center / OUTLIER_FACTOR, center * OUTLIER_FACTOR
    return [point for point in points if low <= point.price_usd <= high]


def compute_price_range(points: Sequence[PricePoint]) -> tuple[float, float] | None:
    """Return the interquartile range, or None with too few sales."""
    prices = [point.price_usd for point in remove_outliers(points)]
    if len(prices) < MIN_RANGE_SALE_COUNT:
        return None
    low, _, high = quantiles(prices, n=4, method="inclusive")
    return low, high


def compute_trend(points: Sequence[PricePoint]) -> Trend | None:
    """Compare the median of the newer half with that of the older half."""
    by_date = sorted(remove_outliers(points), key=lambda point: point.sold_date)
    if (
        len(by_date) < MIN_TREND_SALE_COUNT
        or by_date[-1].sold_date - by_date[0].sold_date < MIN_TREND_SPAN
    ):
        return None
    half_count = len(by_date) // 2
    ratio = _get_median_price(by_date[-half_count:]) / _get_median_price(by_date[:half_count])
    if ratio > TREND_THRESHOLD:
        return Trend.UP
    return Trend.DOWN if ratio < 1 / TREND_THRESHOLD else Trend.FLAT


def _get_median_price(points: Sequence[PricePoint]) -> float:
    return median(point.price_usd for point in points)
