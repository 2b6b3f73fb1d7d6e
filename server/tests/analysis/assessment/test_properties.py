from hypothesis import given, settings
from hypothesis import strategies as st
from msgspec.structs import replace

from rosette.analysis.assessment.grading import GRADES, estimate_grade
from rosette.analysis.findings import MatchLevel
from rosette.analysis.measurements import SideMeasurements
from rosette.analysis.report import CheckOutcome
from tests.analysis.assessment.builders import (
    BLURRY_PHOTO,
    CATALOG,
    make_copy,
    make_findings,
    make_report,
    make_side,
)

SEEDED = settings(derandomize=True, deadline=None)
FEATURE_IDS = st.sampled_from(["watermark", "security-thread", "raised-print", "microprint"])
TYPE_IDS = st.sampled_from([item.id for item in CATALOG.types.values() if not item.is_replica])
FRACTIONS = st.none() | st.floats(0, 1)
SERIALS = st.from_regex(r"[A-P][A-L]?[0-9]{6,11}[A*]?", fullmatch=True)
ANSWERS = st.dictionaries(FEATURE_IDS, st.booleans())
MEASUREMENTS = st.builds(
    SideMeasurements,
    resolution=st.integers(100, 4000),
    sharpness=FRACTIONS,
    brightness=FRACTIONS,
    color_spread=st.floats(0, 50),
    fold_count=st.none() | st.integers(0, 6),
    soiling=FRACTIONS,
    corner_loss=FRACTIONS,
    edge_loss=FRACTIONS,
)
SIDES = st.builds(
    make_side,
    measurements=MEASUREMENTS,
    aspect_ratio=st.none() | st.floats(1, 4),
    color_agreement=FRACTIONS,
)
FINDINGS = st.builds(
    make_findings,
    type_id=TYPE_IDS,
    serial=st.none() | SERIALS,
    copies=st.lists(st.builds(make_copy, SERIALS, st.floats(0, 1)), max_size=2),
    sides=st.lists(SIDES, min_size=1, max_size=2),
    match_level=st.sampled_from([MatchLevel.STRONG, MatchLevel.LIKELY]),
    alternative_type_ids=st.tuples(TYPE_IDS),
    year=st.none() | st.integers(1900, 2030),
)


def get_score(findings, answers):
    return make_report(findings, checklist_answers=answers).authenticity.score


@SEEDED
@given(FINDINGS)
def test_score_without_answers_is_at_most_70(findings):
    assert 0 <= get_score(findings, {}) <= 70


@SEEDED
@given(FINDINGS, ANSWERS, FEATURE_IDS)
def test_seen_feature_never_lowers_and_missing_one_never_raises(findings, answers, feature_id):
    answers.pop(feature_id, None)

    missing = get_score(findings, answers | {feature_id: False})
    seen = get_score(findings, answers | {feature_id: True})

    assert 0 <= missing <= get_score(findings, answers) <= seen <= 95


@SEEDED
@given(FINDINGS)
def test_poor_photo_fails_no_check(findings):
    sides = tuple(replace(side, measurements=BLURRY_PHOTO) for side in findings.sides)

    checks = make_report(replace(findings, sides=sides)).authenticity.photo_checks

    assert CheckOutcome.FAILED not in {check.outcome for check in checks}


@SEEDED
@given(st.lists(MEASUREMENTS, min_size=1, max_size=2))
def test_grade_from_photos_is_a_range(sides):
    grade = estimate_grade(sides)

    assert GRADES.index(grade.low) < GRADES.index(grade.high)


@SEEDED
@given(FINDINGS)
def test_value_is_ordered_and_never_below_face(findings):
    value = make_report(findings).value

    assert value is None or (value.face_usd or 0) <= value.low_usd <= value.high_usd


@SEEDED
@given(FINDINGS)
def test_value_never_falls_as_the_grade_rises(findings):
    values = [make_report(findings, grade=grade).value for grade in GRADES]

    highs = [value.high_usd for value in values if value]

    assert highs == sorted(highs)


@SEEDED
@given(TYPE_IDS, st.text(max_size=20))
def test_any_entered_serial_is_displayed_without_loss(type_id, text):
    report = make_report(make_findings(type_id), serial=text)

    assert (report.formatted_serial or "").replace(" ", "") == (report.serial or "")
