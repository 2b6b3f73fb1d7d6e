"""Photo checks on the serial number. Each returns None where it does not apply to the note."""

import re
from itertools import combinations

from rapidfuzz.distance import Hamming

from rosette.analysis.assessment.evidence import CheckResult, Evidence
from rosette.analysis.assessment.identity import has_serial_prefix
from rosette.analysis.assessment.markings import is_replica_serial
from rosette.analysis.assessment.serials import explain_serial_letters, find_serial_mask
from rosette.analysis.findings import SerialCopy
from rosette.analysis.report import CheckOutcome
from rosette.catalog.checksums import has_valid_checksum

MIN_CERTAIN_CONFIDENCE = 0.97
DISTRICT_LABEL = "Federal Reserve Bank"
MIN_DISTRICT_MARK_HEIGHT = 0.8
"""Relative to the serial's height. Plate positions have the same form but are smaller."""

_DISTRICT_MARK_PATTERN = re.compile(r"([A-L]) ?(\d{1,2})")


def check_serial_format(evidence: Evidence) -> CheckResult | None:
    serial, serial_format = evidence.identity.serial, evidence.serial_format
    if not serial_format:
        return None
    if serial and find_serial_mask(serial_format.masks, serial):
        return CheckOutcome.PASSED, "The serial number has the right format for this series."
    if serial and evidence.is_serial_corrected:
        return CheckOutcome.FAILED, "The serial number you entered does not fit this series."
    if evidence.sides and serial_format.side not in {side.side for side in evidence.sides}:
        return CheckOutcome.NOT_CHECKED, f"The serial number is on the {serial_format.side}."
    return CheckOutcome.NOT_CHECKED, "The serial number could not be read with certainty."


def check_serial_checksum(evidence: Evidence) -> CheckResult | None:
    serial, serial_format = evidence.identity.serial, evidence.serial_format
    if not serial_format or not serial_format.checksum:
        return None
    certain_texts = [copy.text for copy in list_certain_copies(evidence)]
    texts = [
        text
        for text in ([serial] if serial else certain_texts)
        if find_serial_mask(serial_format.masks, text)
    ]
    if any(has_valid_checksum(serial_format.checksum, text) for text in texts):
        return CheckOutcome.PASSED, "The serial number's check digit is correct."
    if any(evidence.is_serial_corrected or text in certain_texts for text in texts):
        return CheckOutcome.FAILED, "The serial number's check digit is wrong."
    return CheckOutcome.NOT_CHECKED, "The check digit needs a clearly read serial number."


def check_serial_copies(evidence: Evidence) -> CheckResult | None:
    if not evidence.expects_serial_copies:
        return None
    if mismatch := find_mismatched_copies(evidence):
        first, second = mismatch
        return CheckOutcome.FAILED, (
            f"The two serial numbers differ: {first.text} and {second.text}. That points to an "
            "altered note, a fake or a rare printing error."
        )
    if evidence.unanimous_serial:
        return CheckOutcome.PASSED, "Both serial numbers match."
    return CheckOutcome.NOT_CHECKED, "Both serial numbers must be clearly read to compare them."


def check_series_letter(evidence: Evidence) -> CheckResult | None:
    """Series of one year count as one, since a suffix such as the A of 2017A is easily missed."""
    identity = evidence.identity
    varieties = identity.note_type.varieties if identity.note_type else ()
    prefixed_varieties = [variety for variety in varieties if variety.serial_prefix]
    if not prefixed_varieties:
        return None
    years = {variety.year for variety in prefixed_varieties if variety.name == identity.series_name}
    if identity.serial and identity.series_name and years:
        same_year_varieties = (variety for variety in prefixed_varieties if variety.year in years)
        if any(has_serial_prefix(variety, identity.serial) for variety in same_year_varieties):
            return CheckOutcome.PASSED, "The serial's first letter fits the printed series."
        if _is_serial_certain(evidence):
            return CheckOutcome.FAILED, (
                f"The serial's first letter does not belong to series {identity.series_name}."
            )
    return CheckOutcome.NOT_CHECKED, "The series and the serial could not both be read clearly."


def check_district_letter(evidence: Evidence) -> CheckResult | None:
    """Compare the serial's district letter with the mark beside it, such as "F6"."""
    letters = explain_serial_letters(evidence.identity.serial, evidence.serial_format)
    district = next((letter for letter in letters if letter.label == DISTRICT_LABEL), None)
    marked_letters = _list_district_marks(evidence)
    if not district or not marked_letters:
        return None
    if district.letter in marked_letters:
        return CheckOutcome.PASSED, f"The serial and the district mark agree: {district.meaning}."
    if _is_serial_certain(evidence):
        return CheckOutcome.FAILED, "The serial and the district mark name different banks."
    return CheckOutcome.NOT_CHECKED, "The district letter could not be read with certainty."


def check_known_serial(evidence: Evidence) -> CheckResult | None:
    """Props ignore the series' format, so every line of text is a candidate."""
    identity = evidence.identity
    texts = [line.text.replace(" ", "") for side in evidence.sides for line in side.lines]
    for text in (identity.serial or "", *texts):
        if is_replica_serial(text, identity.country_code, identity.face_value):
            return CheckOutcome.FAILED, f"Serial {text} is known from props and reproductions."
    return None


def list_certain_copies(evidence: Evidence) -> list[SerialCopy]:
    """Return the copies whose every character was read with confidence from a clear photo."""
    clear_sides = {side.side for side in evidence.clear_sides}
    return [
        copy
        for copy in evidence.serial_copies
        if copy.confidence >= MIN_CERTAIN_CONFIDENCE and copy.side in clear_sides
    ]


def find_mismatched_copies(evidence: Evidence) -> tuple[SerialCopy, SerialCopy] | None:
    """Return two well-formed copies on one side that differ in a digit."""
    serial_format = evidence.serial_format
    if not serial_format or not evidence.expects_serial_copies:
        return None
    copies = [
        copy
        for copy in list_certain_copies(evidence)
        if find_serial_mask(serial_format.masks, copy.text)
    ]
    return next((pair for pair in combinations(copies, 2) if _is_mismatch(*pair)), None)


def _is_mismatch(first: SerialCopy, second: SerialCopy) -> bool:
    """Other print can fit the mask by chance; a true copy shares its letters or most digits."""
    first_digits, second_digits = (re.sub(r"\D", "", copy.text) for copy in (first, second))
    first_letters, second_letters = (re.sub(r"\d", "", copy.text) for copy in (first, second))
    if first.side != second.side or len(first_digits) != len(second_digits):
        return False
    changed_count = Hamming.distance(first_digits, second_digits)
    has_same_letters = first_letters != "" and first_letters == second_letters
    return changed_count > 0 and (has_same_letters or 2 * changed_count <= len(first_digits))


def _is_serial_certain(evidence: Evidence) -> bool:
    """A letter under a stamp or a smudge can be misread with confidence, but rarely twice."""
    certain_texts = [copy.text for copy in list_certain_copies(evidence)]
    return evidence.is_serial_corrected or certain_texts.count(evidence.identity.serial or "") >= 2


def _list_district_marks(evidence: Evidence) -> set[str]:
    """A mark is a letter followed by its position in the alphabet."""
    if not evidence.serial_copies:
        return set()
    serial_height = min(copy.box.h for copy in evidence.serial_copies)
    lines = (line for side in evidence.sides if side.side == "front" for line in side.lines)
    return {
        match[1]
        for line in lines
        if line.box.h >= MIN_DISTRICT_MARK_HEIGHT * serial_height
        and (match := _DISTRICT_MARK_PATTERN.fullmatch(line.text))
        and ord(match[1]) - ord("A") + 1 == int(match[2])
    }
