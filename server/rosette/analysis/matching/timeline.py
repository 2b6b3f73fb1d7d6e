"""The years in which an issuer may have printed a design that the catalog lacks.

Successive series often share their words, serial shape and colors, so a photo of a missing series
fits its catalogued neighbor well. Only the gap that it leaves in the years gives it away.
"""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from itertools import groupby

from rosette.catalog import NoteType
from rosette.catalog.entries import IssuerEntry, Tender, YearRange

MIN_GAP_YEAR_COUNT = 3
MIN_VALUE_GAP_YEAR_COUNT = 6
MAX_VALUE_GAP_YEAR_COUNT = 30
# How far from a gap a design can lie and still resemble the missing one.
RESEMBLANCE_YEAR_COUNT = 20
# A year read on the note must lie this far from a gap, since successive series overlap.
OVERLAP_YEAR_COUNT = 2
GAP_SCORE = -2.5
CURRENT_GAP_SCORE = -5

Period = tuple[int, int]


class Timeline:
    def __init__(self, issuer: IssuerEntry, note_types: Sequence[NoteType]) -> None:
        self._issuer = issuer
        self._regular_types = [item for item in note_types if not item.is_commemorative]
        self._end_year = issuer.years[1] or datetime.now(UTC).year - 1
        self._gaps = self._find_gaps(
            self._regular_types, (issuer.years[0], self._end_year), MIN_GAP_YEAR_COUNT
        )
        # Most photos are of current notes, so any old design may be mistaken for a missing one.
        self._lacks_current_series = not issuer.years[1] and any(
            last == self._end_year for _, last in self._gaps
        )

    def score_gap(self, note_type: NoteType, year: int | None) -> float:
        """Return the evidence against `note_type`, 0 or less, from the designs that are missing."""
        if not self.is_near_gap(note_type, year):
            return 0
        return CURRENT_GAP_SCORE if self._lacks_current_series else GAP_SCORE

    def is_near_gap(self, note_type: NoteType, year: int | None) -> bool:
        """True if an uncatalogued design could pass for `note_type`; `year` was read on it."""
        value_gaps = self._find_value_gaps(note_type)
        if year:
            return _is_near([*self._gaps, *value_gaps], (year, year), OVERLAP_YEAR_COUNT)
        return (
            self._lacks_current_series
            or _is_near(self._gaps, note_type.years, RESEMBLANCE_YEAR_COUNT)
            or _is_near(value_gaps, note_type.years, 1)
        )

    def _find_value_gaps(self, note_type: NoteType) -> list[Period]:
        """A value is missing between two of its designs, or after one that can still be spent."""
        if note_type.is_commemorative:
            return []
        siblings = [
            item
            for item in self._regular_types
            if item.face_value == note_type.face_value and item.currency is note_type.currency
        ]
        first_years = [item.years[0] for item in siblings]
        end_year = self._end_year if note_type.tender == Tender.CURRENT else max(first_years)
        gaps = self._find_gaps(siblings, (min(first_years), end_year), MIN_VALUE_GAP_YEAR_COUNT)
        # A longer gap means that the value was not in use.
        return [(first, last) for first, last in gaps if last - first < MAX_VALUE_GAP_YEAR_COUNT]

    def _find_gaps(
        self, note_types: Iterable[NoteType], period: Period, min_year_count: int
    ) -> list[Period]:
        """Return the runs of years in `period` that neither a type nor a known pause covers."""
        covered = {
            year
            for first, last in {*(item.years for item in note_types), *self._issuer.pauses}
            for year in range(first, (last or self._end_year) + 1)
        }
        runs = groupby(range(period[0], period[1] + 1), key=covered.__contains__)
        gaps = (list(years) for is_covered, years in runs if not is_covered)
        return [(years[0], years[-1]) for years in gaps if len(years) >= min_year_count]


def _is_near(gaps: Iterable[Period], years: YearRange, year_count: int) -> bool:
    first, last = years
    return any(
        gap_last >= first - year_count and (last is None or gap_first <= last + year_count)
        for gap_first, gap_last in gaps
    )
