import pytest

from rosette.analysis.assessment.serials import find_fancy_patterns
from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import FancySerial, PrintingError, Traits
from tests.analysis.assessment.builders import (
    SERIAL,
    make_copy,
    make_findings,
    make_measurements,
    make_report,
    make_side,
)

MISMATCHED_COPIES = [make_copy(SERIAL), make_copy("PF90853657B")]
MISCUT = make_measurements(margins=(0, 0.2))


def test_ordinary_note_has_no_traits():
    assert make_report(make_findings()).traits == Traits()


def test_star_serial_marks_a_replacement():
    report = make_report(make_findings(serial="PF00853557*"))

    assert report.traits == Traits(star=True, replacement=True)


def test_star_before_the_serial_counts_on_a_note_outside_the_catalog():
    assert make_report(make_findings(None, serial="*02955091A")).traits.star


def test_star_on_both_copies_counts_although_the_serial_is_withheld():
    copies = [make_copy("PF00853557*", confidence=0.6)] * 2

    assert make_report(make_findings(serial=None, copies=copies)).traits.star


def test_star_that_every_serial_carries_is_no_trait():
    assert make_report(make_findings("classic-20", serial="482913*")).traits == Traits()


def test_replacement_prefix_is_no_star():
    report = make_report(make_findings("mark-100", serial="яя4829135"))

    assert report.traits == Traits(replacement=True)


def test_corrected_serial_is_normalized_and_sets_the_star():
    report = make_report(make_findings(), serial=" pf 0085 3557 ★")

    assert (report.formatted_serial, report.traits.star) == ("PF 00853557 *", True)


def test_empty_corrected_serial_clears_the_serial():
    assert make_report(make_findings(), serial="").serial is None


def test_cleared_serial_overrules_the_star_on_uncertain_copies():
    copies = [make_copy("PF00853557*", confidence=0.6)] * 2

    assert not make_report(make_findings(serial=None, copies=copies), serial="").traits.star


def test_corrected_traits_replace_the_detected_ones():
    assert make_report(make_findings(serial="PF00853557*"), traits=Traits()).traits == Traits()


def test_serial_letters_are_explained():
    (letter,) = make_report(make_findings()).serial_letters

    assert (letter.letter, letter.meaning) == ("F", "Atlanta")


def test_differing_copies_are_a_printing_error():
    report = make_report(make_findings(serial=None, copies=MISMATCHED_COPIES))

    assert report.traits.error is PrintingError.MISMATCHED_SERIALS


def test_doubtful_copy_is_no_printing_error():
    copies = [make_copy(SERIAL), make_copy("PF90853657B", confidence=0.8)]

    assert make_report(make_findings(copies=copies)).traits.error is None


def test_unrelated_print_that_fits_the_mask_is_no_printing_error():
    copies = [make_copy(SERIAL), make_copy("AA20202020A")]

    assert make_report(make_findings(copies=copies)).traits.error is None


def test_likely_match_reports_no_printing_error():
    findings = make_findings(copies=MISMATCHED_COPIES, match_level=MatchLevel.LIKELY)

    assert make_report(findings).traits.error is None


def test_corrected_serial_overrules_differing_copies():
    report = make_report(make_findings(serial=None, copies=MISMATCHED_COPIES), serial=SERIAL)

    assert report.traits.error is None


def test_upside_down_copies_are_an_inverted_overprint():
    copies = [make_copy(SERIAL, is_inverted=True)] * 2

    assert (
        make_report(make_findings(copies=copies)).traits.error is PrintingError.INVERTED_OVERPRINT
    )


def test_design_that_runs_off_an_edge_is_a_miscut():
    report = make_report(make_findings(sides=[make_side(measurements=MISCUT)]))

    assert report.traits.error is PrintingError.MISCUT


def test_uneven_margins_with_wrong_proportions_are_no_miscut():
    side = make_side(measurements=MISCUT, aspect_ratio=2)

    assert make_report(make_findings(sides=[side])).traits.error is None


@pytest.mark.parametrize(
    ("serial", "expected"),
    [
        ("A00000042B", {FancySerial.LOW}),
        ("A77777777B", {FancySerial.SOLID}),
        ("A12344321B", {FancySerial.RADAR}),
        ("A19471947B", {FancySerial.REPEATER}),
        ("A23456789B", {FancySerial.LADDER}),
        ("A87654321B", {FancySerial.LADDER}),
        ("A11711177B", {FancySerial.BINARY}),
        ("A12211221B", {FancySerial.RADAR, FancySerial.REPEATER, FancySerial.BINARY}),
        ("5AB١٢٣٤٥٦", {FancySerial.LADDER}),
        ("A90853557B", set()),
        ("A00000000A", set()),
        ("1221", set()),
    ],
)
def test_fancy_patterns(serial, expected):
    assert set(find_fancy_patterns(serial)) == expected
