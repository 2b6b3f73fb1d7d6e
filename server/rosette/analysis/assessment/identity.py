"""Decides which note a report is about, from the findings and the owner's corrections."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from typing import TypeVar

from rosette.analysis.assessment.serials import normalize_serial
from rosette.analysis.findings import Findings, Identification, MatchLevel
from rosette.analysis.report import Corrections
from rosette.catalog.entries import Currency, IssuerEntry, Rarity, Variety
from rosette.catalog.labels import format_denomination
from rosette.catalog.models import Catalog, NoteType

T = TypeVar("T")


class UnidentifiedNoteError(ValueError):
    """Neither the findings nor the corrections name a note that the catalog knows."""


@dataclass(frozen=True, kw_only=True)
class Identity:
    """`varieties` are those of `note_type` that the evidence leaves possible.

    `is_matched_type` is true when the findings were measured against `note_type`.
    `series_name` is set only when it was read from the note.
    """

    country: str
    country_code: str | None
    denomination: str
    match_level: MatchLevel | None = None
    issuer: IssuerEntry | None = None
    currency: Currency | None = None
    face_value: float | None = None
    note_type: NoteType | None = None
    is_matched_type: bool = False
    varieties: tuple[Variety, ...] = ()
    alternatives: tuple[NoteType, ...] = ()
    pick_number: str | None = None
    year: int | None = None
    series_name: str | None = None
    serial: str | None = None


def resolve_identity(
    findings: Findings | None, corrections: Corrections, catalog: Catalog
) -> Identity:
    serial = findings.serial if findings else None
    if corrections.serial is not None:
        serial = normalize_serial(corrections.serial) or None
    identification = findings.identification if findings else None
    if entry := corrections.manual_entry:
        identity = Identity(
            country=entry.country,
            country_code=entry.country_code,
            denomination=entry.denomination,
            pick_number=entry.pick_number,
            year=corrections.year,
        )
    elif corrections.type_id in catalog.types:
        note_type = catalog.types[corrections.type_id]
        identity = _identify_type(note_type, identification, corrections.year, serial)
    elif identification and identification.issuer_id in catalog.issuers:
        identity = _identify_match(identification, corrections.year, serial, catalog)
    else:
        raise UnidentifiedNoteError(
            f"type_id {corrections.type_id!r} is not in the catalog, and neither manual_entry "
            "nor findings identify the note"
        )
    return replace(identity, serial=serial)


def _select_varieties(
    note_type: NoteType, series_name: str | None, year: int | None, serial: str | None
) -> tuple[Variety, ...]:
    """Narrow the varieties by each filter in turn, skipping a filter that matches none."""
    varieties = note_type.varieties
    if series_name:
        varieties = tuple(item for item in varieties if item.name == series_name) or varieties
    if year:
        dated = tuple(item for item in varieties if item.year == year)
        undated = tuple(item for item in varieties if item.year is None)
        varieties = dated or undated or (_create_unlisted_variety(note_type),)
    if serial:
        prefixed = (item for item in varieties if has_serial_prefix(item, serial))
        varieties = tuple(prefixed) or varieties
    return varieties


def has_serial_prefix(variety: Variety, serial: str) -> bool:
    return variety.serial_prefix is not None and serial.upper().startswith(variety.serial_prefix)


def select_most_common(varieties: Sequence[Variety]) -> list[Variety]:
    """Return the varieties of the lowest rarity; an unconfirmed rare one must not set the value."""
    ranks = [list(Rarity).index(variety.rarity or Rarity.COMMON) for variety in varieties]
    return [variety for variety, rank in zip(varieties, ranks, strict=True) if rank == min(ranks)]


def get_shared_value(values: Iterable[T]) -> T | None:
    """Return the value if all are equal, and None if they differ or there are none."""
    distinct_values = set(values)
    return distinct_values.pop() if len(distinct_values) == 1 else None


def _create_unlisted_variety(note_type: NoteType) -> Variety:
    """A year that the catalog does not list takes the type's Pick number and its common price."""
    variety = select_most_common(note_type.varieties)[0]
    return Variety(pick=note_type.pick_number, rarity=variety.rarity, estimates=variety.estimates)


def _identify_match(
    identification: Identification, corrected_year: int | None, serial: str | None, catalog: Catalog
) -> Identity:
    alternative_ids = identification.alternative_type_ids
    alternatives = tuple(catalog.types[item] for item in alternative_ids if item in catalog.types)
    if identification.type_id in catalog.types:
        note_type = catalog.types[identification.type_id]
        identity = _identify_type(note_type, identification, corrected_year, serial)
        return replace(identity, match_level=identification.match_level, alternatives=alternatives)
    issuer = catalog.issuers[identification.issuer_id]
    currency = issuer.currencies.get(identification.currency_key or "")
    return Identity(
        country=issuer.country,
        country_code=issuer.country_code,
        denomination=_format_partial_denomination(identification.face_value, currency, issuer),
        match_level=MatchLevel.PARTIAL,
        issuer=issuer,
        currency=currency,
        face_value=identification.face_value,
        alternatives=alternatives,
        year=corrected_year or identification.year,
    )


def _format_partial_denomination(
    face_value: float, currency: Currency | None, issuer: IssuerEntry
) -> str:
    """An ambiguous currency still has a unit if all of the issuer's currencies share it."""
    currencies = [currency] if currency else issuer.currencies.values()
    label = get_shared_value(format_denomination(face_value, item) for item in currencies)
    return label or f"{face_value:,.15g}"


def _identify_type(
    note_type: NoteType,
    identification: Identification | None,
    corrected_year: int | None,
    serial: str | None,
) -> Identity:
    is_matched_type = identification is not None and identification.type_id == note_type.id
    read_year = identification.year if identification else None
    if not is_matched_type and not _is_year_of_type(read_year, note_type):
        read_year = None
    year = corrected_year or read_year
    is_series_valid = is_matched_type and year == read_year
    series_name = identification.series_name if identification and is_series_valid else None
    varieties = _select_varieties(note_type, series_name, year, serial)
    is_narrowed = len(varieties) < len(note_type.varieties)
    return Identity(
        country=note_type.issuer.country,
        country_code=note_type.issuer.country_code,
        denomination=note_type.label,
        issuer=note_type.issuer,
        currency=note_type.currency,
        face_value=note_type.face_value,
        note_type=note_type,
        is_matched_type=is_matched_type,
        varieties=varieties,
        pick_number=get_shared_value(item.pick for item in varieties) or note_type.pick_number,
        year=year or (get_shared_value(item.year for item in varieties) if is_narrowed else None),
        series_name=series_name,
    )


def _is_year_of_type(year: int | None, note_type: NoteType) -> bool:
    first_year, last_year = note_type.years
    return year is not None and first_year <= year <= (last_year or year)
