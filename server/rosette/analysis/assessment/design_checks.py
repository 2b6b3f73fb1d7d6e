"""Photo checks on the design. Each returns None where it does not apply to the note."""

from rosette.analysis.assessment.evidence import CheckResult, Evidence
from rosette.analysis.assessment.markings import find_replica_wording
from rosette.analysis.findings import MatchLevel, SideFindings
from rosette.analysis.report import CheckOutcome
from rosette.catalog.models import NoteType

MIN_FOUND_INSCRIPTION_SHARE = 0.5
MIN_EXPECTED_INSCRIPTION_COUNT = 4
MAX_MATCHING_PROPORTION_ERROR = 0.05
MIN_WRONG_PROPORTION_ERROR = 0.2
MIN_MATCHING_COLOR_AGREEMENT = 0.5
MAX_WRONG_COLOR_AGREEMENT = 0.05
MAX_MONOCHROME_SPREAD = 2.5
NOVELTY_REGION = "None"
NEUTRAL_COLORS = {"gray", "black"}


def check_catalog_status(evidence: Evidence) -> CheckResult | None:
    note_type, issuer = evidence.identity.note_type, evidence.identity.issuer
    if note_type and note_type.is_replica:
        return CheckOutcome.FAILED, "This design is a known novelty and was never issued as money."
    if issuer and issuer.region == NOVELTY_REGION:
        return CheckOutcome.FAILED, "The name on this note belongs to a novelty, not to a bank."
    return None


def check_replica_wording(evidence: Evidence) -> CheckResult | None:
    if wording := find_replica_wording(evidence.sides, evidence.identity.note_type):
        return CheckOutcome.FAILED, f"The note is marked “{wording}”, as replicas are."
    if evidence.clear_sides:
        return CheckOutcome.PASSED, "No wording such as “copy” or “play money” was found."
    return CheckOutcome.NOT_CHECKED, "The photo is not clear enough to rule out a “copy” mark."


def check_denomination(evidence: Evidence) -> CheckResult | None:
    """Applies to partial matches only, since a catalog type was issued by definition."""
    identity = evidence.identity
    if identity.note_type or not identity.issuer or not identity.issuer.all_denominations:
        return None
    if identity.face_value in identity.issuer.all_denominations:
        return CheckOutcome.PASSED, "The issuer has printed notes of this denomination."
    if evidence.clear_sides:
        return CheckOutcome.FAILED, f"The issuer never printed a note of {identity.denomination}."
    return CheckOutcome.NOT_CHECKED, "The denomination could not be read with certainty."


def check_inscriptions(evidence: Evidence) -> CheckResult | None:
    if not evidence.identity.note_type:
        return None
    sides = evidence.matched_sides
    found_count = sum(len(side.found_inscriptions) for side in sides)
    expected_count = found_count + sum(len(side.missing_inscriptions) for side in sides)
    if found_count and found_count >= MIN_FOUND_INSCRIPTION_SHARE * expected_count:
        return CheckOutcome.PASSED, (
            f"The wording matches: {found_count} of {expected_count} known inscriptions were read."
        )
    if any(map(_lacks_all_inscriptions, _list_conclusive_sides(evidence))):
        return CheckOutcome.FAILED, "The photo is clear, but this design's wording is not there."
    return CheckOutcome.NOT_CHECKED, "Too little of the wording could be read to compare it."


def check_proportions(evidence: Evidence) -> CheckResult | None:
    note_type = evidence.identity.note_type
    if not note_type or not note_type.size_mm:
        return None
    errors = [get_proportion_error(side, note_type) for side in evidence.sides]
    if any(error is not None and error <= MAX_MATCHING_PROPORTION_ERROR for error in errors):
        return CheckOutcome.PASSED, "The note's proportions are right."
    is_wrong = all(error is not None and error >= MIN_WRONG_PROPORTION_ERROR for error in errors)
    if is_wrong and _are_both_sides_conclusive(evidence):
        return CheckOutcome.FAILED, "The note's proportions are wrong in both photos."
    return CheckOutcome.NOT_CHECKED, "Proportions need a straight-on photo that shows all edges."


def check_colors(evidence: Evidence) -> CheckResult | None:
    if not evidence.identity.note_type:
        return None
    sides = evidence.matched_sides
    agreements = [side.color_agreement for side in sides if side.color_agreement is not None]
    is_colored = not any(map(_is_monochrome, sides))
    if agreements and is_colored and min(agreements) >= MIN_MATCHING_COLOR_AGREEMENT:
        return CheckOutcome.PASSED, "The colors match this design."
    is_wrong = len(agreements) == 2 and max(agreements) <= MAX_WRONG_COLOR_AGREEMENT
    if is_wrong and is_colored and _are_both_sides_conclusive(evidence):
        return CheckOutcome.FAILED, "The colors of both sides differ from this design."
    return CheckOutcome.NOT_CHECKED, "The colors could not be confirmed in this light."


def check_monochrome(evidence: Evidence) -> CheckResult | None:
    note_type = evidence.identity.note_type
    if not note_type:
        return None
    for side in evidence.clear_sides:
        if _is_monochrome(side) and set(note_type.get_face(side.side).colors) - NEUTRAL_COLORS:
            return CheckOutcome.FAILED, (
                f"The {side.side} is black and white, but the real note is printed in color. "
                "If you used a filter, scan it again without one."
            )
    return None


def check_sides(evidence: Evidence) -> CheckResult | None:
    if evidence.sides_agree:
        return CheckOutcome.PASSED, "The front and back belong together."
    if evidence.sides_agree is False:
        return CheckOutcome.FAILED, "The two photos seem to show different notes."
    if len(evidence.sides) < 2:
        return CheckOutcome.NOT_CHECKED, "Comparing front and back needs a photo of each."
    return CheckOutcome.NOT_CHECKED, "One side shows too little to compare it with the other."


def get_proportion_error(side: SideFindings, note_type: NoteType) -> float | None:
    """Return the relative difference between the measured and the catalog's aspect ratio."""
    if side.aspect_ratio is None or note_type.size_mm is None:
        return None
    long_edge, short_edge = note_type.size_mm
    return abs(side.aspect_ratio * short_edge / long_edge - 1)


def _list_conclusive_sides(evidence: Evidence) -> list[SideFindings]:
    """A discrepancy counts only on a clear photo of a type that is not in doubt."""
    is_certain = evidence.identity.match_level is MatchLevel.STRONG
    return evidence.clear_sides if is_certain and evidence.sides_agree is not False else []


def _are_both_sides_conclusive(evidence: Evidence) -> bool:
    return len(_list_conclusive_sides(evidence)) == 2


def _lacks_all_inscriptions(side: SideFindings) -> bool:
    """Only Latin text is read reliably enough for its absence to count."""
    expected_count = sum(map(str.isascii, side.missing_inscriptions))
    return not side.found_inscriptions and expected_count >= MIN_EXPECTED_INSCRIPTION_COUNT


def _is_monochrome(side: SideFindings) -> bool:
    spread = side.measurements.color_spread
    return spread is not None and spread <= MAX_MONOCHROME_SPREAD
