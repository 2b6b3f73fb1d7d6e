import pytest

from rosette.analysis.assessment import build_report
from rosette.analysis.assessment.valuation import interpolate_price
from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import Corrections, PrintingError, Traits, ValueBasis
from rosette.catalog.entries import Grade
from tests.analysis.assessment.builders import (
    CATALOG,
    make_findings,
    make_findings_with_text,
    make_line,
    make_report,
)


def get_range(findings, **corrections):
    value = make_report(findings, **{"grade": Grade.FINE} | corrections).value
    return value.low_usd, value.high_usd


def test_worn_note_in_circulation_is_worth_its_face_value():
    value = make_report(make_findings(), grade=Grade.VERY_FINE).value

    assert (value.low_usd, value.high_usd, value.basis) == (20, 20, ValueBasis.FACE)
    assert "face value" in value.explanation


def test_note_in_circulation_that_may_be_worn_is_worth_its_face_value():
    assert make_report(make_findings()).value.basis is ValueBasis.FACE


def test_commemorative_with_a_large_premium_is_not_valued_at_face():
    assert make_report(make_findings("jubilee-10")).value.basis is ValueBasis.ESTIMATE


def test_regular_note_that_may_be_worn_stays_at_face_despite_a_large_unworn_premium():
    assert make_report(make_findings("regular-10")).value.basis is ValueBasis.FACE


def test_uncirculated_note_takes_the_dated_estimate():
    value = make_report(make_findings(), grade=Grade.UNCIRCULATED).value

    assert (value.low_usd, value.high_usd, value.basis) == (20, 35, ValueBasis.ESTIMATE)
    assert value.estimated_on is not None


def test_face_value_is_converted_at_the_exchange_rate():
    assert get_range(make_findings("euro-10")) == (12.5, 12.5)


def test_exchangeable_note_is_paid_out_in_the_successor_currency():
    assert get_range(make_findings("mark-100")) == (62.5, 62.5)


def test_withdrawn_note_ignores_the_successor_currency():
    assert get_range(make_findings("mark-1000")) == (1.3, 3.5)


def test_withdrawn_note_without_estimates_has_no_value():
    assert make_report(make_findings("mark-5000")).value is None


def test_missing_exchange_rate_gives_no_face_value():
    assert build_report(make_findings("euro-10"), Corrections(), CATALOG, {}).value is None


def test_unconfirmed_rare_variety_is_mentioned_but_not_priced():
    value = make_report(make_findings("classic-20"), grade=Grade.FINE).value

    assert value.high_usd < 100
    assert "Scarcer varieties" in value.explanation


def test_confirmed_rare_variety_is_priced():
    assert get_range(make_findings("classic-20", year=1928)) == (667, 1490)


def test_likely_match_spans_its_alternatives():
    findings = make_findings(match_level=MatchLevel.LIKELY, alternative_type_ids=("jubilee-5",))

    assert get_range(findings) == (5, 20)


def test_costly_alternative_at_most_triples_the_top():
    findings = make_findings(match_level=MatchLevel.LIKELY, alternative_type_ids=("classic-20",))

    value = make_report(findings, grade=Grade.EXTREMELY_FINE).value

    assert (value.low_usd, value.high_usd) == (20, 60)
    assert "confirm the design" in value.explanation


def test_rare_alternative_is_not_priced():
    findings = make_findings(match_level=MatchLevel.LIKELY, alternative_type_ids=("classic-5",))

    assert get_range(findings) == (20, 20)


def test_strong_match_ignores_its_alternatives():
    assert get_range(make_findings(alternative_type_ids=("classic-20",))) == (20, 20)


def test_star_raises_only_the_top_of_the_range():
    assert get_range(make_findings(serial="PF00853557*")) == (20, 23)


def test_fancy_serial_raises_only_the_top_of_the_range():
    assert get_range(make_findings(serial="PF12344321B")) == (20, 40)


def test_printing_error_adds_nothing():
    assert get_range(make_findings(), traits=Traits(error=PrintingError.MISCUT)) == (20, 20)


@pytest.mark.parametrize("wording", ["COPY", "SPECIMEN"])
def test_marked_note_never_takes_the_value_of_money(wording):
    report = make_report(make_findings_with_text(make_line(wording)))

    assert (report.value, report.tender, report.rarity) == (None, None, None)


def test_catalogued_novelty_takes_its_own_estimate():
    assert get_range(make_findings("novelty-1"), grade=Grade.UNCIRCULATED) == (1.3, 3.5)


def test_value_of_a_suspicious_note_is_conditional():
    value = make_report(make_findings(), checklist_answers={"watermark": False}).value

    assert "only if it is real" in value.explanation


@pytest.mark.parametrize(
    ("grade", "expected"),
    [
        (Grade.VERY_GOOD, 6.5),
        (Grade.FINE, 10),
        (Grade.VERY_FINE, 20),
        (Grade.ABOUT_UNCIRCULATED, 52),
    ],
)
def test_price_is_interpolated_between_and_beyond_listed_grades(grade, expected):
    estimates = {Grade.FINE: 10, Grade.EXTREMELY_FINE: 40}

    assert interpolate_price(estimates, grade) == pytest.approx(expected)
