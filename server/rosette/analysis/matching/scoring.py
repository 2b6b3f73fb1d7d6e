"""Scores one issuer's types against one photo. Scores add up like log-likelihood ratios."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache, partial

import numpy as np

from rosette.analysis.matching.colors import measure_color_agreement
from rosette.analysis.matching.dates import is_within_years, list_fixed_years, list_issue_years
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.number_words import Lexicon, add_scaled_values
from rosette.analysis.matching.numerals import get_numeral_evidence
from rosette.analysis.matching.serial_shapes import score_serial_format
from rosette.analysis.matching.vocabulary import Vocabulary, list_imprints
from rosette.catalog.entries import SIDES, Color, IssuerEntry, SerialFormat, Side
from rosette.catalog.models import NoteType
from rosette.catalog.text import get_digit_script

OTHER_SIDE_FACTOR = 0.7
LEGIBLE_CREDIT = 15
OTHER_UNIT_FACTOR = 0.3
ISSUER_NAME_FACTOR = 0.85
COLOR_SCORE_BY_AGREEMENT = ((0.05, 0.4, 0.8), (-1.8, 0, 1))
ASPECT_SCORE_BY_DEVIATION = ((0.03, 0.09, 0.2), (0.4, 0, -1))
MISSING_TEXT_FACTOR = 0.08
MAX_MISSING_PHRASE_COST = 0.6
MAX_MISSING_TEXT_COST = 1.5
MATCHING_YEAR_SCORE = 2
OTHER_FIXED_YEAR_SCORE = -1
EARLIER_YEAR_SCORE = -2.5
LATER_YEAR_SCORE = -4
MAX_EARLIER_YEAR_COUNT = 60


@dataclass(frozen=True)
class SideScore:
    """The evidence that one photo shows `side` of one type, by kind."""

    side: Side
    text: float
    script: float
    numeral: float
    words: float
    serial: float
    year: float
    color: float
    aspect: float
    layout: float
    missing_text: float

    @property
    def total(self) -> float:
        return self.text + self.script + self.serial + self.numeral + self.words + self.series

    @property
    def series(self) -> float:
        """The part that tests the series. Its siblings share most words and the serial's shape."""
        return self.year + self.color + self.aspect + self.layout + self.missing_text


class IssuerScorer:
    """Holds what the types of one issuer share, so that it is computed once per photo."""

    def __init__(
        self, vocabulary: Vocabulary, issuer: IssuerEntry, lexicon: Lexicon, evidence: SideEvidence
    ) -> None:
        self._vocabulary = vocabulary
        self._evidence = evidence
        self._lexicon = lexicon
        self._credit_words = cache(partial(vocabulary.credit_words, hits=evidence.word_hits))
        self._score_serial_format = cache(
            partial(score_serial_format, serial_lines=evidence.serial_lines)
        )
        self._score_colors = cache(partial(_score_colors, evidence.color_shares))
        self._score_missing_text = cache(self._score_missing_text_uncached)
        self._get_numeral_evidence = cache(lambda text: get_numeral_evidence(text, self.numerals))
        name_credits = self._credit_words(issuer.printed_names)
        self.name_score = sum(name_credits.values())
        name_words = sorted(name_credits, key=name_credits.__getitem__)[-1:]
        self._name_lines = [
            line
            for word in name_words
            if name_credits[word] > 1
            for line in evidence.word_hits[word].lines
        ]
        # The less of the issuer's text was read, the less a missing phrase says.
        all_credits = vocabulary.credit_issuer(issuer.id, evidence.word_hits)
        self._legibility = min(1, sum(all_credits.values()) / LEGIBLE_CREDIT)
        self.script_score = score_digit_scripts(issuer, evidence)
        is_script_seen = self.script_score > 0 or self._legibility > 0.1
        self.numerals = _select_numerals(issuer, evidence, 1 if is_script_seen else 0.3)
        self.number_words = add_scaled_values(
            lexicon.weigh_values(evidence.passages), self.numerals
        )

    def score_value(self, note_type: NoteType) -> tuple[float, float]:
        """Return the evidence for the type's value from numerals, and from words."""
        spelled_values = self._lexicon.spelled_values[note_type.id]
        return (
            self._get_numeral_evidence(note_type.numeral),
            max(self.number_words.get(value, 0) for value in spelled_values),
        )

    def score_type(self, note_type: NoteType) -> tuple[SideScore, SideScore]:
        """Return the scores of the photo as the type's front and as its back."""
        front, back = (self._credit_words(note_type.get_face(side).text) for side in SIDES)
        shared = _merge_credits(
            (1, self._credit_units(note_type)),
            (1, self._credit_words(list_imprints(note_type))),
            (ISSUER_NAME_FACTOR, self._credit_words(note_type.issuer.printed_names)),
        )
        as_front = _merge_credits((1, shared), (1, front), (OTHER_SIDE_FACTOR, back))
        as_back = _merge_credits((1, shared), (1, back), (OTHER_SIDE_FACTOR, front))
        return self._score_side(note_type, "front", as_front), self._score_side(
            note_type, "back", as_back
        )

    def _credit_units(self, note_type: NoteType) -> dict[str, float]:
        """CENTS counts only for notes below one unit, and DOLLARS mainly for the others."""
        subunit_words = self._lexicon.subunit_words
        printed = self._credit_words(note_type.currency.printed)
        units = {word: credit for word, credit in printed.items() if word not in subunit_words}
        if note_type.face_value >= 1:
            return units
        own_words = {
            word: credit
            for word, credit in self._credit_words(note_type.words).items()
            if word in subunit_words
        }
        return _merge_credits((1, own_words), (OTHER_UNIT_FACTOR, units))

    def _score_side(
        self, note_type: NoteType, side: Side, word_credits: dict[str, float]
    ) -> SideScore:
        evidence = self._evidence
        numeral, words = self.score_value(note_type)
        return SideScore(
            side=side,
            text=sum(word_credits.values()),
            script=self.script_score,
            numeral=numeral,
            words=words,
            serial=self._score_serial(note_type.serial, side),
            year=_score_year(evidence.printed_years, note_type, side),
            color=self._score_colors(note_type.get_face(side).colors),
            aspect=_score_aspect_ratio(evidence.aspect_ratio, note_type),
            layout=evidence.layout.score_design(note_type, side, self._name_lines)
            if evidence.layout
            else 0,
            missing_text=self._score_missing_text(note_type.get_face(side).text),
        )

    def _score_missing_text_uncached(self, phrases: tuple[str, ...]) -> float:
        """Small print often goes unread, so a missing phrase costs less than a found one earns."""
        weights = self._vocabulary.weigh_missing_phrases(phrases, self._evidence.word_hits)
        costs = (min(MISSING_TEXT_FACTOR * weight, MAX_MISSING_PHRASE_COST) for weight in weights)
        return -min(sum(costs), MAX_MISSING_TEXT_COST) * self._legibility

    def _score_serial(self, serial_format: SerialFormat | None, side: Side) -> float:
        if serial_format is None:
            return 0
        score = self._score_serial_format(serial_format.masks, serial_format.checksum)
        return score if side == serial_format.side else min(score, score / 2)


def score_digit_scripts(issuer: IssuerEntry, evidence: SideEvidence) -> float:
    """Bengali or Thai digits point to an issuer that prints its name in that script."""
    if not evidence.digit_scripts:
        return 0
    return min(
        5, 0.9 * sum(evidence.digit_scripts.get(s, 0) for s in _list_scripts(issuer.printed_names))
    )


@cache
def _list_scripts(printed_names: tuple[str, ...]) -> set[str]:
    return set(map(get_digit_script, "".join(printed_names)))


def _select_numerals(
    issuer: IssuerEntry, evidence: SideEvidence, native_factor: float
) -> dict[str, float]:
    """Add up the numerals in Western digits and in the issuer's own scripts."""
    totals: dict[str, float] = defaultdict(float)
    for script in sorted({"", *_list_scripts(issuer.printed_names)}):
        for digits, weight in evidence.numerals.get(script, {}).items():
            totals[digits] += weight * (native_factor if script else 1)
    return totals


def _merge_credits(*weighted_credits: tuple[float, dict[str, float]]) -> dict[str, float]:
    merged: dict[str, float] = {}
    for factor, word_credits in weighted_credits:
        for word, credit in word_credits.items():
            merged[word] = max(merged.get(word, 0), credit * factor)
    return merged


def _score_colors(color_shares: dict[str, float], colors: tuple[Color, ...]) -> float:
    agreement = measure_color_agreement(color_shares, colors)
    return 0 if agreement is None else float(np.interp(agreement, *COLOR_SCORE_BY_AGREEMENT))


def _score_year(printed_years: set[int], note_type: NoteType, side: Side) -> float:
    """A year before the type's may be a law's or a founder's; a later one cannot be explained."""
    if not printed_years:
        return 0
    years = list_issue_years(printed_years, note_type)
    first_year, last_year = note_type.years
    if last_year and any(last_year + 1 < year <= datetime.now(UTC).year for year in years):
        return LATER_YEAR_SCORE
    if any(is_within_years(year, note_type) for year in years):
        fixed_years = list_fixed_years(note_type, side)
        if fixed_years and not fixed_years & printed_years:
            return OTHER_FIXED_YEAR_SCORE
        return 0 if note_type.calendar == "none" else MATCHING_YEAR_SCORE
    is_earlier = any(1 < first_year - year < MAX_EARLIER_YEAR_COUNT for year in years)
    return EARLIER_YEAR_SCORE if is_earlier else 0


def _score_aspect_ratio(aspect_ratio: float | None, note_type: NoteType) -> float:
    if aspect_ratio is None or note_type.size_mm is None:
        return 0
    deviation = abs(math.log(aspect_ratio * note_type.size_mm[1] / note_type.size_mm[0]))
    return float(np.interp(deviation, *ASPECT_SCORE_BY_DEVIATION))
