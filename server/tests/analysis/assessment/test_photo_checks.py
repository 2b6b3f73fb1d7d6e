import pytest

from rosette.analysis.report import Category, CheckOutcome, Verdict
from tests.analysis.assessment.builders import (
    BLURRY_PHOTO,
    SERIAL,
    get_outcome,
    make_copy,
    make_findings,
    make_findings_with_text,
    make_line,
    make_measurements,
    make_report,
    make_side,
)

VALID_EURO_SERIAL = "P36007033744"
INVALID_EURO_SERIAL = "P36007033743"
MONOCHROME = make_measurements(color_spread=0)


@pytest.mark.parametrize(
    "text",
    [
        "COPY",
        "Copy Copy",
        "FOR MOTION PICTURE USE ONLY",
        "F0R MOTION PICTUREUSE",
        "THIS NOTE IS NOT LEGAL TENDER",
        "Didáctico",
        "БИЛЕТ БАНКА ПРИКОЛОВ",
        "练功券",
    ],
)
def test_replica_wording_marks_a_replica(text):
    report = make_report(make_findings_with_text(make_line(text)))

    assert (report.category, report.authenticity.verdict) == (Category.REPLICA, Verdict.REPLICA)
    assert report.authenticity.score < 40


@pytest.mark.parametrize(
    "text",
    [
        "THIS NOTE IS LEGAL TENDER",
        "THIS NOTE S LEGAL TENDER",
        "IT IS AN OFFENCE TO COPY THIS NOTE",
        "COPYRIGHT",
        "LA CONTREFAÇON OU LA REPRODUCTION",
        "OR IN GOLD OR LAWFUL MONEY",
        "MONEY",
        "БИЛЕТ БАНКА РОССИИ",
        "...",
    ],
)
def test_wording_of_real_notes_passes(text):
    report = make_report(make_findings_with_text(make_line(text)))

    assert get_outcome(report, "replica_wording") is CheckOutcome.PASSED


def test_doubtfully_read_word_is_ignored():
    report = make_report(make_findings_with_text(make_line("COPY", confidence=0.5)))

    assert report.category is Category.US


@pytest.mark.parametrize(("height", "expected"), [(0.03, Category.US), (0.2, Category.REPLICA)])
def test_word_beside_a_legal_clause_counts_only_as_a_large_overprint(height, expected):
    lines = make_line("COUNTERFEITERS WILL BE PUNISHED"), make_line("COPY", height=height)

    assert make_report(make_findings_with_text(*lines)).category is expected


def test_overprint_is_found_in_a_line_with_the_print_that_it_covers():
    findings = make_findings_with_text(make_line("COPY TWENTY", confidence=0.8, height=0.2))

    assert make_report(findings).category is Category.REPLICA


def test_wording_that_the_real_note_carries_is_ignored():
    findings = make_findings_with_text(make_line("NO CASH VALUE"), type_id="classic-20")

    assert make_report(findings).category is Category.VINTAGE


def test_specimen_is_not_a_replica():
    report = make_report(make_findings_with_text(make_line("SPECIMEN"), make_line("NO VALUE")))

    assert (report.is_specimen, report.category) == (True, Category.US)


def test_known_prop_serial_marks_a_replica():
    report = make_report(make_findings_with_text(make_line("PR 10008679 P"), serial=None))

    assert report.category is Category.REPLICA


def test_partial_match_to_a_fantasy_issuer_marks_a_replica():
    assert make_report(make_findings(None, issuer_id="toys")).category is Category.REPLICA


def test_denomination_that_was_never_printed_marks_a_replica():
    assert make_report(make_findings(None, face_value=1_000_000)).category is Category.REPLICA


@pytest.mark.parametrize(
    ("serial", "confidence", "expected"),
    [
        (VALID_EURO_SERIAL, 0.8, CheckOutcome.PASSED),
        (INVALID_EURO_SERIAL, 0.99, CheckOutcome.FAILED),
        (INVALID_EURO_SERIAL, 0.8, CheckOutcome.NOT_CHECKED),
    ],
)
def test_checksum_fails_only_on_a_certain_reading(serial, confidence, expected):
    findings = make_findings("euro-10", serial=serial, copies=[make_copy(serial, confidence)])

    assert get_outcome(make_report(findings), "serial_checksum") is expected


def test_checksum_of_a_withheld_serial_is_checked_on_its_copy():
    findings = make_findings("euro-10", serial=None, copies=[make_copy(INVALID_EURO_SERIAL)])

    assert get_outcome(make_report(findings), "serial_checksum") is CheckOutcome.FAILED


def test_note_without_findings_is_not_told_that_its_serial_is_on_another_side():
    checks = make_report(None, type_id="modern-20").authenticity.photo_checks

    (check,) = (check for check in checks if check.id == "serial_format")
    assert "could not be read" in check.summary


def test_entered_serial_of_the_wrong_format_fails():
    report = make_report(make_findings(), serial="12345")

    assert get_outcome(report, "serial_format") is CheckOutcome.FAILED


def test_entered_serial_may_use_latin_look_alikes_of_cyrillic_letters():
    report = make_report(make_findings("mark-100"), serial="AB 1234597")

    assert get_outcome(report, "serial_format") is CheckOutcome.PASSED


def test_serial_read_for_another_type_is_not_held_against_the_corrected_type():
    report = make_report(make_findings(), type_id="mark-100")

    assert get_outcome(report, "serial_format") is CheckOutcome.NOT_CHECKED


def test_differing_copies_make_the_note_suspicious():
    findings = make_findings(serial=None, copies=[make_copy(SERIAL), make_copy("PF90853657B")])

    assert make_report(findings).authenticity.verdict is Verdict.SUSPICIOUS


@pytest.mark.parametrize(
    ("series_name", "expected"),
    [("2017A", CheckOutcome.PASSED), ("2017", CheckOutcome.PASSED), ("2013", CheckOutcome.FAILED)],
)
def test_series_letter_must_fit_the_series_year(series_name, expected):
    report = make_report(make_findings(series_name=series_name))

    assert get_outcome(report, "series_letter") is expected


@pytest.mark.parametrize(
    ("mark", "height", "expected"),
    [("F6", 0.05, CheckOutcome.PASSED), ("B2", 0.05, CheckOutcome.FAILED), ("B2", 0.02, None)],
)
def test_district_letter_is_compared_with_the_district_mark(mark, height, expected):
    report = make_report(make_findings_with_text(make_line(mark, height=height)))

    assert get_outcome(report, "district_letter") is expected


def test_district_letter_that_was_read_once_is_not_held_against_the_note():
    findings = make_findings_with_text(make_line("B2"), copies=[make_copy(SERIAL)])

    assert get_outcome(make_report(findings), "district_letter") is CheckOutcome.NOT_CHECKED


def test_monochrome_image_of_a_colored_note_is_suspicious():
    report = make_report(make_findings(sides=[make_side(measurements=MONOCHROME)]))

    assert report.authenticity.verdict is Verdict.SUSPICIOUS


def test_note_printed_in_black_may_be_monochrome():
    report = make_report(make_findings("classic-20", sides=[make_side(measurements=MONOCHROME)]))

    assert get_outcome(report, "monochrome") is None


def test_clear_photo_without_any_expected_inscription_fails():
    side = make_side(found_inscriptions=(), missing_inscriptions=("A", "B", "C", "D"))

    assert (
        get_outcome(make_report(make_findings(sides=[side])), "inscriptions") is CheckOutcome.FAILED
    )


@pytest.mark.parametrize(
    ("check_id", "overrides"),
    [("proportions", {"aspect_ratio": 1.5}), ("colors", {"color_agreement": 0})],
)
@pytest.mark.parametrize(
    ("side_names", "expected"),
    [(["front"], CheckOutcome.NOT_CHECKED), (["front", "back"], CheckOutcome.FAILED)],
)
def test_discrepancy_that_one_photo_can_cause_needs_both(check_id, overrides, side_names, expected):
    sides = [make_side(side=name, **overrides) for name in side_names]

    assert get_outcome(make_report(make_findings(sides=sides)), check_id) is expected


def test_sides_of_different_notes_fail():
    findings = make_findings(sides=[make_side(), make_side(side="back")], sides_agree=False)

    assert get_outcome(make_report(findings), "sides") is CheckOutcome.FAILED


def test_poor_photo_stays_near_the_middle():
    side = make_side(
        measurements=BLURRY_PHOTO,
        aspect_ratio=1.5,
        color_agreement=0,
        found_inscriptions=(),
        missing_inscriptions=("A", "B", "C", "D"),
    )
    copies = [make_copy(SERIAL), make_copy("PF90853657B")]

    authenticity = make_report(make_findings(serial=None, copies=copies, sides=[side])).authenticity

    assert (authenticity.score, authenticity.verdict) == (50, Verdict.INCONCLUSIVE)
