"""Chooses a note's value from the owner's figure, recorded sales and the report's estimate."""

import math
from collections.abc import Iterable, Sequence

from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import Report
from rosette.clock import get_today
from rosette.market.models import Money, Sale
from rosette.market.pricing import PricePoint, compute_price_range
from rosette.market.rates import UnitsPerUsd, convert_to_usd
from rosette.market.sales import RECENT_PERIOD
from rosette.notes.models import NoteValueBasis, ValueRange


def list_price_points(sales: Iterable[Sale], units_per_usd: UnitsPerUsd) -> list[PricePoint]:
    cutoff = get_today() - RECENT_PERIOD
    return [
        PricePoint(sale.sold_date, convert_to_usd(sale.price, units_per_usd))
        for sale in sales
        if sale.sold_date >= cutoff
    ]


def choose_value(
    report: Report,
    own_value: Money | None,
    price_points: Sequence[PricePoint],
    units_per_usd: UnitsPerUsd,
) -> ValueRange | None:
    if own_value:
        value_usd = convert_to_usd(own_value, units_per_usd)
        return ValueRange(value_usd, value_usd, NoteValueBasis.OWNER, exact=own_value)
    if price_range := compute_price_range(price_points):
        return _get_sales_value(report, *price_range)
    if report.value is None:
        return None
    return ValueRange(
        report.value.low_usd,
        report.value.high_usd,
        NoteValueBasis(report.value.basis),
        exact=_find_exact_face_value(report, units_per_usd),
    )


def _get_sales_value(report: Report, low_usd: float, high_usd: float) -> ValueRange:
    estimate = report.value
    if estimate is None:
        return ValueRange(low_usd, high_usd, NoteValueBasis.SALES)
    # The sales say nothing of the rival types of a likely match, nor of a fancy serial.
    if report.match_level is MatchLevel.LIKELY or report.fancy_serials:
        low_usd, high_usd = min(low_usd, estimate.low_usd), max(high_usd, estimate.high_usd)
    floor_usd = estimate.face_usd or 0
    return ValueRange(max(low_usd, floor_usd), max(high_usd, floor_usd), NoteValueBasis.SALES)


def _find_exact_face_value(report: Report, units_per_usd: UnitsPerUsd) -> Money | None:
    currency = report.currency_code or ""
    if not (report.value and report.face_value and currency in units_per_usd):
        return None
    face_value = Money(report.face_value, currency)
    face_usd = convert_to_usd(face_value, units_per_usd)
    bounds = (report.value.low_usd, report.value.high_usd)
    return face_value if all(math.isclose(bound, face_usd) for bound in bounds) else None
