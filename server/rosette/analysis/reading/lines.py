"""What was read from one line of a photo."""

from dataclasses import dataclass, field
from functools import cached_property

from rosette.analysis.geometry import get_quad_size
from rosette.analysis.images import Points
from rosette.catalog.text import fold_inscription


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

    `numerals` gives the probability of each digit string that the line may hold, letters aside.
    `is_window` marks a region that the catalog named and the detector did not find.
    """

    corners: Points
    readings: tuple[Reading, ...]
    numerals: dict[str, float] = field(default_factory=dict)
    is_window: bool = False

    @cached_property
    def best_reading(self) -> Reading:
        return max(self.readings, key=measure_legibility)

    @cached_property
    def height(self) -> float:
        return get_quad_size(self.corners)[1]


def measure_legibility(reading: Reading) -> float:
    """Return roughly the number of characters that were read with confidence."""
    return sum(
        confidence**3
        for character, confidence in zip(reading.text, reading.confidences, strict=True)
        if character.isalnum()
    )
