"""Assembles what `NoteSchema` dumps: the report as this user may see it."""

from collections.abc import Sequence
from typing import Any

from msgspec.structs import asdict
from sqlalchemy import select

from rosette.accounts.models import User
from rosette.analysis.report import Report
from rosette.billing.entitlements import has_premium
from rosette.catalog import get_catalog
from rosette.catalog_api.views import build_type_view
from rosette.extensions import db
from rosette.market.models import Sale
from rosette.market.pricing import PricePoint, compute_trend, remove_outliers
from rosette.market.rates import UnitsPerUsd, convert_to_usd, get_units_per_usd
from rosette.market.sales import find_similar_sales
from rosette.notes.locking import list_locked_sections, lock_report
from rosette.notes.models import Note, NoteValueBasis, OwnSale
from rosette.notes.refresh import build_note_report
from rosette.notes.sides import list_sides
from rosette.notes.valuation import list_price_points

MAX_LISTING_COUNT = 10
MAX_DUPLICATE_COUNT = 10


def build_note_view(user: User, note: Note) -> dict[str, Any]:
    units_per_usd = get_units_per_usd()
    is_premium = has_premium(user)
    full_report = build_note_report(note, units_per_usd)
    report = full_report if is_premium else lock_report(full_report, note.corrections)
    sale_records = find_similar_sales(full_report)
    price_points = list_price_points([*note.own_sales, *sale_records], units_per_usd)
    visible_records = sale_records[:MAX_LISTING_COUNT] if is_premium else []
    return {
        **asdict(report),
        "note": note,
        "locked_sections": [] if is_premium else list_locked_sections(full_report, report),
        "category_overridden": note.category_override is not None,
        "analysis_uses_scan": note.findings_json is None,
        "sides": list_sides(note.scan, note.findings),
        "alternatives": [
            build_type_view(get_catalog().types[type_id], is_premium=is_premium)
            for type_id in report.alternative_type_ids
        ],
        "value": _describe_value(note, report, price_points),
        "trend": compute_trend(price_points),
        "sold_listings": _list_listings([*note.own_sales, *visible_records], units_per_usd),
        "duplicate_note_ids": _find_duplicate_ids(note),
    }


def _describe_value(
    note: Note, report: Report, price_points: Sequence[PricePoint]
) -> dict[str, Any] | None:
    if note.value is None:
        return None
    details: dict[str, Any] = {"explanation": None, "as_of": None, "sale_count": None}
    if note.value.basis is NoteValueBasis.SALES:
        counted_points = remove_outliers(price_points)
        details["sale_count"] = len(counted_points)
        details["as_of"] = max((point.sold_date for point in counted_points), default=None)
    elif note.value.basis is not NoteValueBasis.OWNER and report.value:
        details["explanation"] = report.value.explanation
        details["as_of"] = report.value.estimated_on
    return vars(note.value) | details


def _list_listings(sales: Sequence[Sale], units_per_usd: UnitsPerUsd) -> list[dict[str, Any]]:
    return [
        {
            "id": sale.id,
            "title": sale.title,
            "price": sale.price,
            "price_usd": convert_to_usd(sale.price, units_per_usd),
            "sold_date": sale.sold_date,
            "source_name": sale.source_name,
            "url": sale.url,
            "is_own": isinstance(sale, OwnSale),
        }
        for sale in sorted(sales, key=lambda sale: sale.sold_date, reverse=True)
    ]


def _find_duplicate_ids(note: Note) -> Sequence[str]:
    if note.serial is None:
        return []
    return db.session.scalars(
        select(Note.id)
        .filter_by(
            user_id=note.user_id,
            serial=note.serial,
            country=note.country,
            denomination=note.denomination,
        )
        .where(Note.id != note.id)
        .order_by(Note.created_at)
        .limit(MAX_DUPLICATE_COUNT)
    ).all()
