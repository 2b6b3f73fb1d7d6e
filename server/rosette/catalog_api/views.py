"""Catalog entries as the API shows them."""

from collections import defaultdict
from typing import Any

from rosette.catalog import NoteType, get_catalog
from rosette.catalog.entries import Currency
from rosette.catalog.text import fold_text


def build_type_view(note_type: NoteType, *, is_premium: bool) -> dict[str, Any]:
    return {
        "id": note_type.id,
        "country": note_type.issuer.country,
        "country_code": note_type.issuer.country_code,
        "issuer": note_type.issuer.name,
        "denomination": note_type.label,
        "series": note_type.series.name,
        "years": note_type.years,
        "colors": note_type.front.colors,
        "front_subject": note_type.front.subject,
        "back_subject": note_type.back.subject,
        "pick_number": note_type.pick_number if is_premium else None,
    }


def list_countries() -> list[dict[str, Any]]:
    currencies: dict[str, dict[tuple[str, str | None], Currency]] = defaultdict(dict)
    country_codes: dict[str, str | None] = {}
    for issuer in get_catalog().issuers.values():
        country_codes[issuer.country] = country_codes.get(issuer.country) or issuer.country_code
        for currency in issuer.currencies.values():
            currencies[issuer.country][currency.unit, currency.code] = currency
    return [
        {
            "country": country,
            "country_code": country_codes[country],
            "currencies": currencies[country].values(),
        }
        for country in sorted(country_codes, key=fold_text)
    ]
