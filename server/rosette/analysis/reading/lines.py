"""What was read from one line of a photo."""

from dataclasses import dataclass, field
from functools import cached_property

from rosette.analysis.geometry import get_direction, get_quad_size
from rosette.analysis.images import Points
from rosette.catalog.text import fold_inscription

# The second head is more often sure of noise than the stock head is.
SCRIPT_HEAD_LEGIBILITY_FACTOR = 0.7


@dataclass(frozen=True)
class Reading:
    """One decoding of a line. `script` is empty for the stock recognizer's."""

    text: str
    confidences: tuple[float, ...]
    script: str = ""

    @cached_property
    def confidence(self) -> float:
        return sum(self.confidences) / max(len(self.confidences), 1)

    @cached_property
    def folded_text(self) -> str:
        return fold_inscription(self.text)


@dataclass(frozen=True, eq=False)
class Line:
    """`corners` are in the photo, and start at the text's top-left.

    `numerals` gives, by script, the probability of each digit string that the line may hold,
    letters aside. The script of Western digits is "".
    `is_window` marks a region that the catalog named and the detector did not find.
    """

    corners: Points
    readings: tuple[Reading, ...]
    numerals: dict[str, dict[str, float]] = field(default_factory=dict)
    is_window: bool = False

    @cached_property
    def best_reading(self) -> Reading:
        return max(self.readings, key=measure_legibility)

    def is_plausible(self, reading: Reading) -> bool:
        """The second head reads any print as one of its scripts, Latin that is clear included."""
        if reading.script in ("", "LATIN", "CYRILLIC", "GREEK") or reading is self.best_reading:
            return True
        return self.best_reading.confidence < 0.9 and reading.confidence > 0.55

    @property
    def western_numerals(self) -> dict[str, float]:
        return self.numerals.get("", {})

    @cached_property
    def center(self) -> Points:
        center: Points = self.corners.mean(axis=0)
        return center

    @cached_property
    def direction(self) -> Points:
        return get_direction(self.corners)

    @cached_property
    def legibility(self) -> float:
        return measure_legibility(self.best_reading)

    @cached_property
    def height(self) -> float:
        return get_quad_size(self.corners)[1]


def measure_legibility(reading: Reading) -> float:
    """Return roughly the number of characters that were read with confidence."""
    factor = SCRIPT_HEAD_LEGIBILITY_FACTOR if reading.script else 1
    return factor * sum(
        confidence**3
        for character, confidence in zip(reading.text, reading.confidences, strict=True)
        if character.isalnum()
    )
