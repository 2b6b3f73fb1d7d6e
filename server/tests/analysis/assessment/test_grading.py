import pytest

from rosette.analysis.assessment.grading import estimate_grade
from rosette.catalog.entries import Grade
from tests.analysis.assessment.builders import (
    BLURRY_PHOTO,
    CLEAR_PHOTO,
    make_findings,
    make_measurements,
    make_report,
)


def test_two_flawless_photos_give_extremely_fine_to_uncirculated():
    grade = estimate_grade([CLEAR_PHOTO, CLEAR_PHOTO])

    assert (grade.low, grade.high) == (Grade.EXTREMELY_FINE, Grade.UNCIRCULATED)


def test_one_side_widens_the_range():
    assert estimate_grade([CLEAR_PHOTO]).low is Grade.VERY_FINE


@pytest.mark.parametrize(
    ("wear", "expected_high", "expected_phrase"),
    [
        ({"fold_count": 1}, Grade.EXTREMELY_FINE, "one fold"),
        ({"fold_count": 5}, Grade.FINE, "several folds"),
        ({"corner_loss": 0.04}, Grade.VERY_FINE, "rounded or bent corners"),
        ({"edge_loss": 0.06}, Grade.FINE, "ragged edges"),
        ({"soiling": 0.5}, Grade.FINE, "heavy stains"),
    ],
)
def test_wear_on_either_side_limits_the_grade(wear, expected_high, expected_phrase):
    grade = estimate_grade([CLEAR_PHOTO, make_measurements(**wear)])

    assert grade.high is expected_high
    assert expected_phrase in grade.explanation


def test_photo_that_shows_nothing_gives_a_wide_range_and_says_why():
    grade = estimate_grade([BLURRY_PHOTO])

    assert (grade.low, grade.high) == (Grade.FINE, Grade.UNCIRCULATED)
    assert "could not be judged" in grade.explanation


def test_corrected_grade_replaces_the_range():
    grade = make_report(make_findings(), grade=Grade.UNCIRCULATED).grade

    assert grade.low is grade.high is Grade.UNCIRCULATED
