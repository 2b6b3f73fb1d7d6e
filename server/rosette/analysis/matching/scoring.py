"""Scores one issuer's types against one photo. Scores add up like log-likelihood ratios."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

import numpy as np

from rosette.analysis.matching.colors import measure_color_agreement
from rosette.analysis.matching.dates import is_within_years, list_issue_years
from rosette.analysis.matching.denominations import (
    Lexicon,
    get_numeral_evidence,
    weigh_number_words,
)
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.vocabulary import Vocabulary, list_side_independent_phrases
from rosette.analysis.serials.fitting import count_longest_digit_run, fit_line
from rosette.catalog.entries import IssuerEntry, SerialFormat, Side
from rosette.catalog.masks import parse_mask
from rosette.catalog.models import NoteType
from rosette.catalog.text import get_script

OTHER_SIDE_FACTOR = 0.7
ISSUER_NAME_FACTOR = 0.85
COLOR_SCORE_BY_AGREEMENT = ((0.05, 0.4, 0.8), (-1.8, 0, 1))
ASPECT_SCORE_BY_DEVIATION = ((0.03, 0.09, 0.2), (0.4, 0, -1))


@dataclass(frozen=True)
class SideScore:
    """`credits` is each word's contribution to `text`."""

    side: Side
    credits: dict[str, float]
    text: float
    numeral: float
    words: float
    serial: float
    year: float
    color: float
    aspect: float

    @property
    def total(self) -> float:
        value = self.numeral + self.words
        return self.text + value + self.serial + self.year + self.color + self.aspect


class IssuerScorer:
    """Holds what the types of one issuer share, so that it is computed once per photo."""

    def __init__(
        self, vocabulary: Vocabulary, issuer: IssuerEntry, lexicon: Lexicon, evidence: SideEvidence
    ) -> None:
        self._vocabulary = vocabulary
        self._evidence = evidence
        self._name_credits = vocabulary.credit_words(issuer.printed_names, evidence.word_hits)
        self._serial_scores: dict[tuple[str, ...], float] = {}
        self.script_score = score_digit_scripts(issuer, evidence)
        self.number_words = weigh_number_words(evidence.passages, lexicon)

    def score_type(self, note_type: NoteType) -> tuple[SideScore, SideScore]:
        """Return the scores of the photo as the type's front and as its back."""
        hits = self._evidence.word_hits
        shared = self._vocabulary.credit_words(list_side_independent_phrases(note_type), hits)
        front = self._vocabulary.credit_words(note_type.front.text, hits)
        back = self._vocabulary.credit_words(note_type.back.text, hits)
        return (
            self._score_side(
                note_type, "front", _merge_credits(front, back, shared, self._name_credits)
            ),
            self._score_side(
                note_type, "back", _merge_credits(back, front, shared, self._name_credits)
            ),
        )

    def _score_side(self, note_type: NoteType, side: Side, credits: dict[str, float]) -> SideScore:
        evidence = self._evidence
        colors = note_type.get_face(side).colors or note_type.front.colors
        agreement = measure_color_agreement(evidence.color_shares, colors)
        return SideScore(
            side=side,
            credits=credits,
            text=sum(credits.values()) + self.script_score,
            numeral=get_numeral_evidence(note_type.numeral, evidence.numerals),
            words=self.number_words.get(note_type.face_value, 0),
            serial=self._score_serial(note_type.serial, side),
            year=_score_year(evidence.printed_years, note_type),
            color=0
            if agreement is None
            else float(np.interp(agreement, *COLOR_SCORE_BY_AGREEMENT)),
            aspect=_score_aspect_ratio(evidence.aspect_ratio, note_type),
        )

    def _score_serial(self, serial_format: SerialFormat | None, side: Side) -> float:
        if serial_format is None:
            return 0
        if serial_format.masks not in self._serial_scores:
            self._serial_scores[serial_format.masks] = score_serial_masks(
                serial_format.masks, self._evidence
            )
        score = self._serial_scores[serial_format.masks]
        return score if side == serial_format.side else min(score, score / 2)


def score_digit_scripts(issuer: IssuerEntry, evidence: SideEvidence) -> float:
    """Bengali or Thai digits point to an issuer that prints its name in that script."""
    if not evidence.digit_scripts:
        return 0
    scripts = {get_script(name[0]) for name in issuer.printed_names}
    return min(5, 0.9 * sum(evidence.digit_scripts.get(script, 0) for script in scripts))


def score_serial_masks(mask_texts: Sequence[str], evidence: SideEvidence) -> float:
    """Reward a fit by how particular it is; penalize a clear serial that has no fit."""
    masks = [parse_mask(mask) for mask in mask_texts]
    fits = [fit for line in evidence.serial_lines for fit in fit_line(line, masks)]
    if fits:
        return max(
            min(3, 0.16 * len(fit.text) + 0.45 * sum(not c.isdecimal() for c in fit.text))
            * fit.mean_weight**2
            for fit in fits
        )
    digit_counts = [sum(allowed.isdecimal() for allowed in mask.positions) for mask in masks]
    clear_readings = (
        line.best_reading for line in evidence.serial_lines if line.best_reading.confidence > 0.93
    )
    longest = max(map(count_longest_digit_run, clear_readings), default=0)
    return -1.5 if longest > max(digit_counts) else 0


def _merge_credits(
    own: dict[str, float],
    other: dict[str, float],
    shared: dict[str, float],
    names: dict[str, float],
) -> dict[str, float]:
    merged: dict[str, float] = {}
    for credits, factor in (
        (own, 1),
        (other, OTHER_SIDE_FACTOR),
        (shared, 1),
        (names, ISSUER_NAME_FACTOR),
    ):
        for word, credit in credits.items():
            merged[word] = max(merged.get(word, 0), credit * factor)
    return merged


def _score_year(printed_years: set[int], note_type: NoteType) -> float:
    """A year before the type's may be a law's or a founder's; a later one cannot be explained."""
    years = list_issue_years(printed_years, note_type)
    first_year, last_year = note_type.years
    if last_year and any(last_year + 1 < year <= datetime.now(UTC).year for year in years):
        return -4
    if any(is_within_years(year, note_type) for year in years):
        return 0 if note_type.calendar == "none" else 2
    return -2.5 if any(first_year - 60 < year < first_year - 1 for year in years) else 0


def _score_aspect_ratio(aspect_ratio: float | None, note_type: NoteType) -> float:
    if aspect_ratio is None or note_type.size_mm is None:
        return 0
    deviation = abs(math.log(aspect_ratio * note_type.size_mm[1] / note_type.size_mm[0]))
    return float(np.interp(deviation, *ASPECT_SCORE_BY_DEVIATION))
