"""Runs the photo checks and combines them with the owner's checklist into a score."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass

from rosette.analysis.assessment import design_checks, serial_checks
from rosette.analysis.assessment.evidence import CheckResult, Evidence
from rosette.analysis.report import Authenticity, ChecklistItem, CheckOutcome, PhotoCheck, Verdict
from rosette.catalog.entries import CheckMethod
from rosette.catalog.models import NoteType

NEUTRAL_SCORE = 50
MAX_PHOTO_SCORE = 70
MAX_SCORE = 95
REPLICA_SCORE = 5
MIN_UNSUSPICIOUS_SCORE = 40
MIN_CONSISTENT_SCORE = 60
MISSING_KEY_FEATURE_SCORE = 35
MISSING_FEATURE_PENALTY = 10
KEY_FEATURE_WEIGHT = 3
OUTCOME_ORDER = (CheckOutcome.FAILED, CheckOutcome.PASSED, CheckOutcome.NOT_CHECKED)


@dataclass(frozen=True)
class Rule:
    """A pass adds `reward` to the score and a failure subtracts `penalty`."""

    check: Callable[[Evidence], CheckResult | None]
    reward: int = 0
    penalty: int = 0
    proves_replica: bool = False


RULES = {
    "catalog_status": Rule(design_checks.check_catalog_status, proves_replica=True),
    "replica_wording": Rule(design_checks.check_replica_wording, reward=1, proves_replica=True),
    "known_serial": Rule(serial_checks.check_known_serial, proves_replica=True),
    "denomination": Rule(design_checks.check_denomination, proves_replica=True),
    "monochrome": Rule(design_checks.check_monochrome, penalty=35),
    "serial_format": Rule(serial_checks.check_serial_format, reward=3, penalty=15),
    "serial_checksum": Rule(serial_checks.check_serial_checksum, reward=5, penalty=32),
    "serial_copies": Rule(serial_checks.check_serial_copies, reward=4, penalty=32),
    "series_letter": Rule(serial_checks.check_series_letter, reward=3, penalty=18),
    "district_letter": Rule(serial_checks.check_district_letter, reward=2, penalty=18),
    "inscriptions": Rule(design_checks.check_inscriptions, reward=5, penalty=10),
    "proportions": Rule(design_checks.check_proportions, reward=3, penalty=10),
    "colors": Rule(design_checks.check_colors, reward=3, penalty=10),
    "sides": Rule(design_checks.check_sides, reward=3, penalty=10),
}


def assess_authenticity(evidence: Evidence, answers: Mapping[str, bool]) -> Authenticity:
    """The score is null for a note outside the catalog, unless it is marked as a replica."""
    checks = _run_photo_checks(evidence)
    note_type = evidence.identity.note_type
    if any(rule.proves_replica for rule in _list_rules(checks, CheckOutcome.FAILED)):
        return Authenticity(
            score=REPLICA_SCORE, verdict=Verdict.REPLICA, photo_checks=checks, checklist=()
        )
    if not note_type:
        return Authenticity(
            score=None, verdict=Verdict.INCONCLUSIVE, photo_checks=checks, checklist=()
        )
    checklist = _build_checklist(note_type, answers)
    score = _compute_score(checks, checklist)
    return Authenticity(
        score=score,
        verdict=_choose_verdict(score, checks, checklist),
        photo_checks=checks,
        checklist=checklist,
    )


def _run_photo_checks(evidence: Evidence) -> tuple[PhotoCheck, ...]:
    """Return the checks that apply: failures first, then passes, then those not made."""
    checks = []
    for check_id, rule in RULES.items():
        if result := rule.check(evidence):
            outcome, summary = result
            checks.append(PhotoCheck(id=check_id, outcome=outcome, summary=summary))
    return tuple(sorted(checks, key=lambda check: OUTCOME_ORDER.index(check.outcome)))


def _list_rules(checks: Sequence[PhotoCheck], outcome: CheckOutcome) -> list[Rule]:
    return [RULES[check.id] for check in checks if check.outcome is outcome]


def _build_checklist(note_type: NoteType, answers: Mapping[str, bool]) -> tuple[ChecklistItem, ...]:
    methods = list(CheckMethod)
    features = sorted(note_type.features, key=lambda feature: methods.index(feature.method))
    return tuple(
        ChecklistItem(feature=feature, is_seen=answers.get(feature.id)) for feature in features
    )


def _compute_score(checks: Sequence[PhotoCheck], checklist: Sequence[ChecklistItem]) -> int:
    """Penalties apply after the caps, so that no number of passes hides a failure."""
    reward = sum(rule.reward for rule in _list_rules(checks, CheckOutcome.PASSED))
    photo_score = min(NEUTRAL_SCORE + reward, MAX_PHOTO_SCORE)
    score = photo_score + round((MAX_SCORE - photo_score) * _get_seen_share(checklist))
    score -= sum(rule.penalty for rule in _list_rules(checks, CheckOutcome.FAILED))
    missing_features = [item.feature for item in checklist if item.is_seen is False]
    if missing_features:
        has_missing_key = any(feature.is_key for feature in missing_features)
        cap = MISSING_KEY_FEATURE_SCORE if has_missing_key else MAX_PHOTO_SCORE
        score = min(score - MISSING_FEATURE_PENALTY, cap)
        score -= MISSING_FEATURE_PENALTY * (len(missing_features) - 1)
    return max(score, REPLICA_SCORE)


def _get_seen_share(checklist: Sequence[ChecklistItem]) -> float:
    weights = [KEY_FEATURE_WEIGHT if item.feature.is_key else 1 for item in checklist]
    seen_weights = (weight for weight, item in zip(weights, checklist, strict=True) if item.is_seen)
    return sum(seen_weights) / sum(weights) if checklist else 0


def _choose_verdict(
    score: int, checks: Sequence[PhotoCheck], checklist: Sequence[ChecklistItem]
) -> Verdict:
    if score < MIN_UNSUSPICIOUS_SCORE:
        return Verdict.SUSPICIOUS
    if score > MAX_PHOTO_SCORE:
        return Verdict.CHECKED_BY_HAND
    has_missing_feature = any(item.is_seen is False for item in checklist)
    has_discrepancy = has_missing_feature or bool(_list_rules(checks, CheckOutcome.FAILED))
    if has_discrepancy or score < MIN_CONSISTENT_SCORE:
        return Verdict.INCONCLUSIVE
    return Verdict.CONSISTENT
