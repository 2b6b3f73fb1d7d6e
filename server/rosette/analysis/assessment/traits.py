"""Stars, replacement notes and the printing errors that a photo can establish."""

from rosette.analysis.assessment.design_checks import (
    MAX_MATCHING_PROPORTION_ERROR,
    get_proportion_error,
)
from rosette.analysis.assessment.evidence import Evidence
from rosette.analysis.assessment.serial_checks import find_mismatched_copies, list_certain_copies
from rosette.analysis.assessment.serials import find_serial_mask
from rosette.analysis.findings import MatchLevel, SideFindings
from rosette.analysis.report import PrintingError, Traits
from rosette.catalog.models import NoteType

MAX_CUT_MARGIN = 0.005
MIN_WIDE_MARGIN = 0.14


def find_traits(evidence: Evidence) -> Traits:
    """A star that the series' regular masks include is an ornament, not a replacement marker."""
    # A serial too uncertain to report still shows its marker if every copy reads the same.
    serial = evidence.identity.serial or evidence.unanimous_serial or ""
    serial_format = evidence.serial_format
    is_replacement = bool(serial_format and find_serial_mask(serial_format.replacement, serial))
    is_regular = bool(serial_format and find_serial_mask(serial_format.masks, serial))
    is_star = "*" in serial and (is_replacement or not is_regular)
    return Traits(
        star=is_star, replacement=is_star or is_replacement, error=_find_printing_error(evidence)
    )


def _find_printing_error(evidence: Evidence) -> PrintingError | None:
    note_type = evidence.identity.note_type
    if not note_type or evidence.identity.match_level is not MatchLevel.STRONG:
        return None
    if find_mismatched_copies(evidence):
        return PrintingError.MISMATCHED_SERIALS
    copies = list_certain_copies(evidence)
    if len(copies) >= 2 and all(copy.is_inverted for copy in copies):
        return PrintingError.INVERTED_OVERPRINT
    if evidence.sides and all(_is_miscut(side, note_type) for side in evidence.sides):
        return PrintingError.MISCUT
    return None


def _is_miscut(side: SideFindings, note_type: NoteType) -> bool:
    """The design runs off one long edge and leaves a wide margin at the other.

    Wrong proportions would mean that the outline was misplaced or the note was trimmed.
    """
    margins = side.measurements.margins
    proportion_error = get_proportion_error(side, note_type)
    if margins is None or proportion_error is None or not side.measurements.is_clear:
        return False
    is_shifted = min(margins) <= MAX_CUT_MARGIN and max(margins) >= MIN_WIDE_MARGIN
    return is_shifted and proportion_error <= MAX_MATCHING_PROPORTION_ERROR
