"""A range on the IBNS scale from the measured wear."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from math import ceil, inf

from rosette.analysis.measurements import SideMeasurements
from rosette.analysis.report import GradeRange
from rosette.catalog.entries import Grade

GRADES = list(Grade)
UNKNOWNS_PER_STEP = 3
"""The bottom of the range drops one grade per this many missing measurements or sides."""


@dataclass(frozen=True)
class WearLevel:
    """A measurement of at most `limit` allows `best_grade`."""

    limit: float
    best_grade: Grade
    description: str


@dataclass(frozen=True)
class Criterion:
    name: str
    get_measurement: Callable[[SideMeasurements], float | None]
    levels: tuple[WearLevel, ...]


CRITERIA = (
    Criterion(
        "folds",
        lambda side: side.fold_count,
        (
            WearLevel(0, Grade.UNCIRCULATED, "no clear folds"),
            WearLevel(1, Grade.EXTREMELY_FINE, "one fold"),
            WearLevel(2, Grade.VERY_FINE, "two folds"),
            WearLevel(inf, Grade.FINE, "several folds"),
        ),
    ),
    Criterion(
        "corners",
        lambda side: side.corner_loss,
        (
            WearLevel(0.012, Grade.UNCIRCULATED, "sharp corners"),
            WearLevel(0.025, Grade.EXTREMELY_FINE, "slightly rounded corners"),
            WearLevel(0.05, Grade.VERY_FINE, "rounded or bent corners"),
            WearLevel(inf, Grade.FINE, "badly worn or folded corners"),
        ),
    ),
    Criterion(
        "edges",
        lambda side: side.edge_loss,
        (
            WearLevel(0.012, Grade.UNCIRCULATED, "even edges"),
            WearLevel(0.03, Grade.VERY_FINE, "slightly uneven edges"),
            WearLevel(inf, Grade.FINE, "nicked or ragged edges"),
        ),
    ),
    Criterion(
        "stains",
        lambda side: side.soiling,
        (
            WearLevel(0.01, Grade.UNCIRCULATED, "no clear stains"),
            WearLevel(0.03, Grade.EXTREMELY_FINE, "light soiling"),
            WearLevel(0.1, Grade.VERY_FINE, "some stains or dirt"),
            WearLevel(inf, Grade.FINE, "heavy stains or dirt"),
        ),
    ),
)


def estimate_grade(sides: Sequence[SideMeasurements]) -> GradeRange | None:
    """The worst wear seen sets the top of the range; what the photos hide lowers its bottom."""
    if not sides:
        return None
    levels = {criterion.name: _find_wear_level(criterion, sides) for criterion in CRITERIA}
    measured_levels = [level for level in levels.values() if level]
    unmeasured_names = [name for name, level in levels.items() if not level]
    best_grades = (level.best_grade for level in measured_levels)
    high = min(best_grades, key=GRADES.index, default=Grade.UNCIRCULATED)
    has_one_side = len(sides) == 1
    # Light folds often escape a photo, so seeing no wear is weaker evidence than seeing some.
    step_count = 2 if high is Grade.UNCIRCULATED else 1
    step_count += ceil((len(unmeasured_names) + has_one_side) / UNKNOWNS_PER_STEP)
    return GradeRange(
        low=GRADES[max(GRADES.index(high) - step_count, 0)],
        high=high,
        explanation=_explain_grade(measured_levels, unmeasured_names, has_one_side, high),
    )


def describe_owner_grade(grade: Grade) -> GradeRange:
    return GradeRange(low=grade, high=grade, explanation="You set this grade.")


def _find_wear_level(criterion: Criterion, sides: Sequence[SideMeasurements]) -> WearLevel | None:
    values = [value for side in sides if (value := criterion.get_measurement(side)) is not None]
    if not values:
        return None
    return next(level for level in criterion.levels if max(values) <= level.limit)


def _explain_grade(
    measured_levels: Sequence[WearLevel],
    unmeasured_names: Sequence[str],
    has_one_side: bool,
    high: Grade,
) -> str:
    sentences = []
    if measured_levels:
        descriptions = _join_phrases([level.description for level in measured_levels])
        sentences.append(f"The {'photo shows' if has_one_side else 'photos show'} {descriptions}.")
    if unmeasured_names:
        sentences.append(
            f"{_join_phrases(unmeasured_names).capitalize()} could not be judged, so the range is "
            "wider. A sharp photo on a plain, dark surface shows more."
        )
    if has_one_side:
        sentences.append("The other side may have wear of its own.")
    if high is Grade.UNCIRCULATED:
        sentences.append("Light folds can hide in a photo, so confirm Uncirculated by hand.")
    return " ".join(sentences)


def _join_phrases(phrases: Sequence[str]) -> str:
    *leading, last = phrases
    return f"{', '.join(leading)} and {last}" if leading else last
