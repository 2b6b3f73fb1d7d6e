"""Turns a ranking into a match level."""

from collections.abc import Sequence
from dataclasses import dataclass

from rosette.analysis.findings import MatchLevel
from rosette.analysis.matching.matcher import Candidate

MIN_ISSUER_EVIDENCE = 2.5
MIN_VALUE_EVIDENCE = 0.8
MIN_PARTIAL_VALUE_EVIDENCE = 2
STRONG_ISSUER_EVIDENCE = 4
STRONG_IDENTITY_MARGIN = 2.5
STRONG_TYPE_MARGIN = 1.2
STRONG_SERIES_SUPPORT = 0.8
ALTERNATIVE_SCORE_WINDOW = 3.5
MAX_ALTERNATIVE_COUNT = 4


@dataclass(frozen=True)
class Match:
    """`identity_margin` is the lead over the best candidate of another country or value."""

    level: MatchLevel
    best: Candidate
    alternatives: tuple[Candidate, ...]
    identity_margin: float


def decide_match(candidates: Sequence[Candidate]) -> Match | None:
    """Return null when the issuer or the value was not established."""
    if not candidates:
        return None
    best, rivals = candidates[0], candidates[1:]
    identity_margin = _measure_lead(best, [c for c in rivals if not has_same_identity(c, best)])
    if best.issuer_evidence < MIN_ISSUER_EVIDENCE:
        return None
    # A caption can settle the value although no numeral was read.
    if best.value_evidence < MIN_VALUE_EVIDENCE and identity_margin < STRONG_TYPE_MARGIN:
        return None

    catalogued = [rival for rival in rivals if rival.note_type]
    alternatives = tuple(
        rival for rival in catalogued if rival.score > best.score - ALTERNATIVE_SCORE_WINDOW
    )[:MAX_ALTERNATIVE_COUNT]
    if best.note_type is None:
        if best.value_evidence < MIN_PARTIAL_VALUE_EVIDENCE:
            return None
        return Match(MatchLevel.PARTIAL, best, alternatives, identity_margin)

    is_strong = (
        best.issuer_evidence >= STRONG_ISSUER_EVIDENCE
        and identity_margin >= STRONG_IDENTITY_MARGIN
        and _measure_lead(best, catalogued) >= STRONG_TYPE_MARGIN
        and _measure_series_support(best) >= STRONG_SERIES_SUPPORT
    )
    level = MatchLevel.STRONG if is_strong else MatchLevel.LIKELY
    return Match(level, best, alternatives, identity_margin)


def has_same_identity(first: Candidate, second: Candidate) -> bool:
    is_same_country = first.issuer.country_code == second.issuer.country_code
    return is_same_country and first.face_value == second.face_value


def _measure_lead(best: Candidate, rivals: Sequence[Candidate]) -> float:
    return best.score - (rivals[0].score if rivals else 0)


def _measure_series_support(best: Candidate) -> float:
    return sum(side.year + side.serial + side.color + side.aspect for side in best.sides)
