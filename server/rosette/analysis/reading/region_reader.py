"""Finds and reads every line in a region of a photo, whichever way up it lies."""

import math
from collections.abc import Callable, Sequence
from functools import cached_property, partial

import numpy as np

from rosette.analysis.geometry import (
    align_quad,
    get_aspect_ratio,
    get_direction,
    get_image_corners,
    get_quad_size,
    map_to_quad,
    order_clockwise,
    turn_quad,
    warp_quad,
)
from rosette.analysis.images import Pixels, Points
from rosette.analysis.reading.detector import Detection, TextDetector
from rosette.analysis.reading.line_reader import LineReader
from rosette.analysis.reading.lines import Line

MIN_LINE_HEIGHT = 7
MIN_WORD_ASPECT_RATIO = 1.6
MAX_TALL_NUMERAL_ASPECT_RATIO = 2.6
PARALLEL_COSINE = 0.75
DOUBTFUL_CONFIDENCE = 0.88
DECISIVE_LEGIBILITY_MARGIN = 5
UPRIGHT_TRIAL_COUNT = 3
UPRIGHT_CONFIDENCE = 0.96
MIN_UPRIGHT_SYMBOL_COUNT = 7
# The recognizer's time is proportional to the sum of the lines' aspect ratios.
ASPECT_RATIO_BUDGET = 130


class _Word:
    """A detected line that is read along `direction` or against it, each way at most once."""

    def __init__(
        self, read_line: Callable[[Points], Line], quad: Points, direction: Points
    ) -> None:
        self._read_line = read_line
        self._quad = quad if get_direction(quad) @ direction > 0 else turn_quad(quad, 2)
        self.is_reversed = False

    @cached_property
    def forward(self) -> Line:
        return self._read_line(self._quad)

    @cached_property
    def backward(self) -> Line:
        return self._read_line(turn_quad(self._quad, 2))

    @property
    def line(self) -> Line:
        return self.backward if self.is_reversed else self.forward

    def choose_direction(self, bias: float = 0) -> None:
        """Reverse the word if the other way is more legible by more than `bias`."""
        other = self.forward if self.is_reversed else self.backward
        if other.legibility > self.line.legibility + bias:
            self.is_reversed = not self.is_reversed


class RegionReader:
    def __init__(self, detector: TextDetector, line_reader: LineReader) -> None:
        self._detector = detector
        self._line_reader = line_reader

    def detect_quads(self, pixels: Pixels, region: Points, detection: Detection) -> list[Points]:
        """Return the lines inside `region`, in the photo's coordinates, long edge first."""
        crop = warp_quad(pixels, region)
        size = get_image_corners(crop)[2]
        quads = self._detector.detect_lines(crop, detection)
        return [order_clockwise(map_to_quad(quad / size, region)) for quad in quads]

    def read_quads(
        self, pixels: Pixels, quads: list[Points], region: Points, known_lines: Sequence[Line]
    ) -> list[Line]:
        """`known_lines` were read from the same photo, and spare the search for its way up."""
        quads = _select_within_budget(quads)
        axes = _group_by_axis([q for q in quads if get_aspect_ratio(q) >= MIN_WORD_ASPECT_RATIO])
        words = [word for axis in axes for word in self._read_axis(pixels, axis, known_lines)]
        _reverse_doubtful_words(words, known_lines)
        lines = [word.line for word in words]

        upright = find_upright_direction([*known_lines, *lines])
        for quad in quads:
            aspect_ratio = get_aspect_ratio(quad)
            if aspect_ratio >= MAX_TALL_NUMERAL_ASPECT_RATIO:
                continue
            aligned = align_quad(quad, get_direction(region) if upright is None else upright)
            width, height = get_quad_size(aligned)
            if aspect_ratio < MIN_WORD_ASPECT_RATIO or height > width:
                lines.append(self._read_short_line(pixels, aligned))
        return [line for line in lines if line.best_reading.text.strip() or line.numerals]

    def _read_axis(
        self, pixels: Pixels, quads: list[Points], known_lines: Sequence[Line]
    ) -> list[_Word]:
        """Read parallel lines both ways until one way has clearly won, then only that way."""
        direction = get_direction(quads[0])
        words = [
            _Word(partial(self._line_reader.read_line, pixels), quad, direction)
            for quad in sorted(quads, key=lambda quad: abs(math.log(get_aspect_ratio(quad) / 6)))
        ]
        margin = sum(
            line.legibility * round(float(line.direction @ direction)) / 2 for line in known_lines
        )
        if margin >= 0 and any(
            _is_surely_upright(word.forward) for word in words[:UPRIGHT_TRIAL_COUNT]
        ):
            margin += DECISIVE_LEGIBILITY_MARGIN
        compared_count = 0
        while abs(margin) < DECISIVE_LEGIBILITY_MARGIN and compared_count < len(words):
            word = words[compared_count]
            margin += word.forward.legibility - word.backward.legibility
            compared_count += 1
        for index, word in enumerate(words):
            word.is_reversed = margin < 0
            if index < compared_count:
                word.choose_direction(bias=min(abs(margin), 1))
        return words

    def _read_short_line(self, pixels: Pixels, quad: Points) -> Line:
        """Read upright, then sideways: large numerals often run along a short edge."""
        line = self._line_reader.read_line(pixels, quad)
        width, height = get_quad_size(quad)
        if not width < height < width * MIN_WORD_ASPECT_RATIO:
            return line
        sideways = (self._line_reader.read_line(pixels, turn_quad(quad, k)) for k in (1, 3))
        return max(line, *sideways, key=lambda read: read.legibility + 0.6 * (read is line))


def find_upright_direction(lines: Sequence[Line]) -> Points | None:
    """Return the reading direction that most legible text shares."""
    weights = np.array([line.legibility * math.sqrt(line.height) for line in lines])
    if not weights.any():
        return None
    directions = np.array([line.direction for line in lines])
    agreement = (directions @ directions.T > 0.97) * weights
    total = agreement[np.argmax(agreement.sum(axis=1))] @ directions
    upright: Points = (total / np.linalg.norm(total)).astype(np.float32)
    return upright


def _reverse_doubtful_words(words: Sequence[_Word], known_lines: Sequence[Line]) -> None:
    """Lines across the main text run up one edge of a note and down the other."""
    upright = find_upright_direction([*known_lines, *(word.line for word in words)])
    for word in words:
        is_across = upright is not None and abs(word.line.direction @ upright) < 0.5
        if is_across and word.line.best_reading.confidence < DOUBTFUL_CONFIDENCE:
            word.choose_direction()


def _is_surely_upright(line: Line) -> bool:
    """The recognizer reads a short word even upside down, but not a long line."""
    reading = line.best_reading
    return (
        not reading.script
        and reading.confidence >= UPRIGHT_CONFIDENCE
        and len(set(reading.text)) >= MIN_UPRIGHT_SYMBOL_COUNT
    )


def _select_within_budget(quads: list[Points]) -> list[Points]:
    """Keep the largest print, and short lines such as dates before long ones."""
    legible = [quad for quad in quads if get_quad_size(quad)[1] >= MIN_LINE_HEIGHT]
    legible.sort(key=lambda quad: -get_quad_size(quad)[1] / get_aspect_ratio(quad) ** 0.2)
    totals = np.cumsum([get_aspect_ratio(quad) for quad in legible])
    return legible[: int(np.searchsorted(totals, ASPECT_RATIO_BUDGET)) + 1]


def _group_by_axis(quads: list[Points]) -> list[list[Points]]:
    axes: list[list[Points]] = []
    for quad in sorted(quads, key=lambda quad: -get_quad_size(quad)[0]):
        direction = get_direction(quad)
        for axis in axes:
            if abs(get_direction(axis[0]) @ direction) > PARALLEL_COSINE:
                axis.append(quad)
                break
        else:
            axes.append([quad])
    return axes
