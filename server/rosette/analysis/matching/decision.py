"""Turns a ranking into a match level."""

from collections.abc import Sequence
from dataclasses import dataclass

from rosette.analysis.findings import MatchLevel
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.explanation import count_unknown_lines, measure_explained_share
from rosette.analysis.matching.matcher import Candidate, Matcher

# What establishes the issuer. "Shaped" means that a photo shows the outline of a note.
CONCLUSIVE_EVIDENCE = 14
CONCLUSIVE_SHAPED_EVIDENCE = 9.8
MIN_UNSHAPED_ISSUER_EVIDENCE = 8
MIN_ISSUER_EVIDENCE = 3.8
MIN_SUPPORTED_ISSUER_EVIDENCE = 1.3
MIN_WORD_EVIDENCE = 1
MIN_WORDLESS_LAYOUT_SCORE = 1
MIN_SCORE = 6
MIN_COUNTRY_MARGIN = 0.5
MIN_EXPLAINED_SHARE = 0.25

# What establishes the value.
MIN_VALUE_EVIDENCE = 0.6
MIN_PARTIAL_VALUE_EVIDENCE = 2
CLEAR_VALUE_EVIDENCE = 2.5
CONFLICT_SCORE_RANGE = 4
SETTLED_IDENTITY_MARGIN = 4

# What a strong match needs besides.
STRONG_ISSUER_EVIDENCE = 3
STRONG_OWN_EVIDENCE = 1.5
STRONG_EXPLAINED_SHARE = 0.25
STRONG_IDENTITY_MARGIN = 2.5
STRONG_TYPE_MARGIN = 1.2
STRONG_SERIES_SCORE = 1.4
NOTABLE_MISSING_TEXT_SCORE = -0.2
UNKNOWN_LINE_SCORE = -0.5
MAX_UNKNOWN_LINE_COUNT = 3


@dataclass(frozen=True)
class Match:
    """The best candidate and how far it can be trusted.

    The margins are its lead over the best candidate of another country, of another country or
    value, and of another type. `has_outline` is true when a photo shows a note's shape, and
    `has_value_conflict` when another value was read nearly as well as the best one's.
    `series_score` weighs the best type against a sibling design that the catalog lacks.
    """

    best: Candidate
    catalogued_rivals: tuple[Candidate, ...]
    country_margin: float
    identity_margin: float
    type_margin: float
    explained_share: float
    has_outline: bool
    has_value_conflict: bool
    series_score: float

    @property
    def level(self) -> MatchLevel | None:
        """Null when the issuer or the value was not established."""
        if not self.has_issuer or not self._has_value:
            return None
        if self.best.note_type is None:
            return MatchLevel.PARTIAL
        return MatchLevel.STRONG if self._is_strong else MatchLevel.LIKELY

    @property
    def _is_strong(self) -> bool:
        # Native digits are shared by a whole region, so something else must point to the issuer.
        own_evidence = sum(side.text + side.words + side.serial for side in self.best.sides)
        return (
            self.best.issuer_evidence >= STRONG_ISSUER_EVIDENCE
            and own_evidence >= STRONG_OWN_EVIDENCE
            and self.best.value_evidence >= CLEAR_VALUE_EVIDENCE
            and self.explained_share >= STRONG_EXPLAINED_SHARE
            and self.identity_margin >= STRONG_IDENTITY_MARGIN
            and not self.has_value_conflict
            and self._has_series
        )

    @property
    def _has_series(self) -> bool:
        """Sibling series share words, serials and colors, so a year or the layout must agree."""
        sides = self.best.sides
        return (
            self.type_margin >= STRONG_TYPE_MARGIN
            and self.series_score >= STRONG_SERIES_SCORE
            and any(side.year > 0 or side.layout > 0 for side in sides)
            and not any(side.year < 0 or side.serial < 0 for side in sides)
        )

    @property
    def is_settled(self) -> bool:
        """True when more reading is unlikely to change the country or the value."""
        has_clear_value = self.best.value_evidence >= CLEAR_VALUE_EVIDENCE
        return (
            bool(self.level) and has_clear_value and self.identity_margin >= SETTLED_IDENTITY_MARGIN
        )

    @property
    def has_issuer(self) -> bool:
        """Something shaped like a note needs less text than what might be a coin or a page."""
        evidence = self.best.issuer_evidence
        if evidence >= (CONCLUSIVE_SHAPED_EVIDENCE if self.has_outline else CONCLUSIVE_EVIDENCE):
            return True
        if self.best.score < MIN_SCORE or self._is_generic:
            return False
        has_clear_numeral = sum(side.numeral for side in self.best.sides) >= CLEAR_VALUE_EVIDENCE
        if self.has_outline and has_clear_numeral and self.country_margin >= MIN_COUNTRY_MARGIN:
            is_explained = self.explained_share >= MIN_EXPLAINED_SHARE / 2
            return evidence >= MIN_SUPPORTED_ISSUER_EVIDENCE and is_explained
        minimum = MIN_ISSUER_EVIDENCE if self.has_outline else MIN_UNSHAPED_ISSUER_EVIDENCE
        return evidence >= minimum and self.explained_share >= MIN_EXPLAINED_SHARE

    @property
    def _is_generic(self) -> bool:
        """A numeral, a color and a serial's shape fit some note of many countries."""
        sides = self.best.sides
        return bool(sides) and (
            sum(side.text + side.words + side.script for side in sides) < MIN_WORD_EVIDENCE
            and sum(side.layout for side in sides) < MIN_WORDLESS_LAYOUT_SCORE
        )

    @property
    def _has_value(self) -> bool:
        if self.best.note_type is None:
            return self.best.value_evidence >= MIN_PARTIAL_VALUE_EVIDENCE
        # A caption can settle the value although no numeral was read.
        return (
            self.best.value_evidence >= MIN_VALUE_EVIDENCE
            or self.identity_margin >= STRONG_IDENTITY_MARGIN
        )

    def list_rivals(self, score_range: float) -> list[Candidate]:
        return [c for c in self.catalogued_rivals if c.score > self.best.score - score_range]


def decide_match(matcher: Matcher, evidence: Sequence[SideEvidence]) -> Match | None:
    """Return the best candidate, or null when no issuer is in question."""
    candidates = matcher.rank_candidates(evidence)
    if not candidates:
        return None
    best, rivals = candidates[0], candidates[1:]
    catalogued = [rival for rival in rivals if rival.note_type]
    foreign = [c for c in rivals if c.issuer.country_code != best.issuer.country_code]
    return Match(
        best=best,
        catalogued_rivals=tuple(catalogued),
        country_margin=_measure_lead(best, foreign),
        identity_margin=_measure_lead(best, [c for c in rivals if not has_same_identity(c, best)]),
        type_margin=_measure_lead(best, catalogued),
        has_value_conflict=any(
            rival.issuer is best.issuer
            and rival.face_value != best.face_value
            and rival.value_evidence > max(CLEAR_VALUE_EVIDENCE, best.value_evidence - 1)
            and rival.score > best.score - CONFLICT_SCORE_RANGE
            for rival in rivals
        ),
        series_score=_score_series(matcher, best, evidence),
        explained_share=measure_explained_share(matcher.vocabulary, best.issuer, evidence),
        has_outline=any(side.has_note_shape for side in evidence),
    )


def has_same_identity(first: Candidate, second: Candidate) -> bool:
    is_same_country = first.issuer.country_code == second.issuer.country_code
    return is_same_country and first.face_value == second.face_value


def _measure_lead(best: Candidate, rivals: Sequence[Candidate]) -> float:
    return best.score - (rivals[0].score if rivals else 0)


def _score_series(matcher: Matcher, best: Candidate, evidence: Sequence[SideEvidence]) -> float:
    if best.note_type is None:
        return 0
    score = sum(side.series for side in best.sides) + matcher.score_gap(best.note_type, evidence)
    # Words that the entry lacks are often just unlisted; in place of listed ones, they are not.
    if any(side.missing_text < NOTABLE_MISSING_TEXT_SCORE for side in best.sides):
        line_count = count_unknown_lines(matcher.vocabulary, best.note_type, evidence)
        score += UNKNOWN_LINE_SCORE * min(line_count, MAX_UNKNOWN_LINE_COUNT)
    return score
