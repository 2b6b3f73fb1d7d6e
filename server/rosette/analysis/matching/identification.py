"""Adds what the note itself says, its year and its unit, to a match."""

from collections.abc import Sequence

from rosette.analysis.findings import Identification, MatchLevel
from rosette.analysis.matching.dates import (
    convert_years,
    find_series_name,
    select_type_year,
)
from rosette.analysis.matching.decision import Match
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.vocabulary import Vocabulary
from rosette.catalog.entries import IssuerEntry

MIN_UNIT_COVERAGE = 0.5
ALTERNATIVE_SCORE_RANGE = 3
MAX_ALTERNATIVE_COUNT = 4


def build_identification(
    match: Match, level: MatchLevel, evidence: Sequence[SideEvidence], vocabulary: Vocabulary
) -> Identification:
    issuer, note_type = match.best.issuer, match.best.note_type
    printed_years = {year for side in evidence for year in side.printed_years}
    currency_key: str | None
    if note_type:
        currency_key = next(k for k, c in issuer.currencies.items() if c is note_type.currency)
        year = select_type_year(printed_years, note_type)
        series_name = find_series_name(
            [line for side in evidence for line in side.lines], note_type
        )
    else:
        currency_key = _select_currency(issuer, evidence, vocabulary)
        year = _select_issuer_year(printed_years - {int(match.best.face_value)}, issuer)
        series_name = None
    rivals = match.list_rivals(ALTERNATIVE_SCORE_RANGE)[:MAX_ALTERNATIVE_COUNT]
    return Identification(
        match_level=level,
        issuer_id=issuer.id,
        face_value=match.best.face_value,
        currency_key=currency_key,
        type_id=note_type.id if note_type else None,
        alternative_type_ids=tuple(c.note_type.id for c in rivals if c.note_type),
        year=year,
        series_name=series_name,
    )


def _select_issuer_year(printed_years: set[int], issuer: IssuerEntry) -> int | None:
    first_year, last_year = issuer.years
    calendar = next((series.calendar for series in issuer.series), None)
    years = convert_years(printed_years, calendar)
    return max((year for year in years if first_year < year <= (last_year or year)), default=None)


def _select_currency(
    issuer: IssuerEntry, evidence: Sequence[SideEvidence], vocabulary: Vocabulary
) -> str | None:
    """Return null when the unit read belongs to several currencies, as after a redenomination."""
    if len(issuer.currencies) == 1:
        return next(iter(issuer.currencies))
    read_keys = [
        key
        for key, currency in issuer.currencies.items()
        if any(
            vocabulary.measure_coverage(unit, side.word_hits) >= MIN_UNIT_COVERAGE
            for unit in currency.printed
            for side in evidence
        )
    ]
    return read_keys[0] if len(read_keys) == 1 else None
