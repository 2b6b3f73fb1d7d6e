"""Derives a note's report, and the columns that lists and totals read."""

from rosette.analysis.assessment import build_report
from rosette.analysis.report import Report
from rosette.catalog import get_catalog
from rosette.catalog.text import fold_text
from rosette.clock import get_now
from rosette.extensions import db
from rosette.market.models import Sale
from rosette.market.rates import UnitsPerUsd, convert_to_usd
from rosette.market.sales import find_similar_sales
from rosette.notes.models import Note
from rosette.notes.valuation import choose_value, list_price_points


def build_note_report(note: Note, units_per_usd: UnitsPerUsd) -> Report:
    return build_report(note.findings, note.corrections, get_catalog(), units_per_usd)


def refresh_note(note: Note, units_per_usd: UnitsPerUsd) -> None:
    """Call it whenever the findings, the owner's input, sales, rates or the catalog change."""
    with db.session.no_autoflush:
        report = build_note_report(note, units_per_usd)
        sales: list[Sale] = [*note.own_sales, *find_similar_sales(report)]

    note.catalog_type_id = report.type_id
    note.match_level = report.match_level
    note.category = note.category_override or report.category
    note.country = report.country
    note.country_code = report.country_code
    note.denomination = report.denomination
    note.year = report.year
    note.type_first_year, note.type_last_year = report.type_years or (None, None)
    note.serial = report.serial
    note.is_star = report.traits.star
    note.is_replacement = report.traits.replacement
    note.printing_error = report.traits.error
    note.search_text = _build_search_text(note, report)

    price_points = list_price_points(sales, units_per_usd)
    note.value = choose_value(report, note.own_value, price_points, units_per_usd)
    note.price_paid_usd = (
        convert_to_usd(note.price_paid, units_per_usd) if note.price_paid else None
    )
    note.depends_on_market = bool(price_points) or _uses_exchange_rate(note, report)
    note.catalog_version = get_catalog().version
    note.refreshed_at = get_now()


def normalize_search_text(text: str) -> str:
    """Drop case, accents, punctuation and the commas that group digits."""
    return fold_text(text.replace(",", ""))


def _build_search_text(note: Note, report: Report) -> str:
    """Leave out the locked values, which a search would otherwise reveal."""
    parts = (
        report.country,
        report.denomination,
        report.currency_code,
        note.year or note.type_first_year,
        report.series,
        report.serial,
        note.user_notes,
        note.storage_location,
    )
    words = normalize_search_text(" ".join(str(part) for part in parts if part))
    return f" {words} "


def _uses_exchange_rate(note: Note, report: Report) -> bool:
    has_foreign_face_value = (
        report.value and report.value.face_usd and report.currency_code != "USD"
    )
    amounts = filter(None, (note.own_value, note.price_paid))
    return bool(has_foreign_face_value) or any(money.currency != "USD" for money in amounts)
