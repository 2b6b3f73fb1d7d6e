"""Evidence for a design from where its numerals, its serial and its issuer's name stand."""

import math
from collections.abc import Sequence
from functools import lru_cache

import numpy as np

from rosette.analysis.findings import Box
from rosette.analysis.geometry import (
    get_bounding_box,
    get_direction,
    get_quad_size,
    map_from_quad,
    turn_quad,
)
from rosette.analysis.images import Points
from rosette.analysis.location.regions import get_region_box
from rosette.analysis.reading.lines import Line
from rosette.catalog.entries import Region, Side
from rosette.catalog.models import NoteType

MIN_NUMERAL_HEIGHT = 0.09
MIN_NUMERAL_PROBABILITY = 0.6
MIN_SERIAL_CONFIDENCE = 0.8
MIN_SPOT_DISTANCE = 0.1
# The score of one element by its distance from the nearest catalogued region, in fractions.
SCORE_BY_DISTANCE = ((0.02, 0.1, 0.25), (0.4, 0, -0.9))
# What an element earns besides by its intersection over union with an exact region.
SCORE_BY_OVERLAP = ((0.2, 0.45, 0.65), (0, 0.15, 0.4))
SCORE_RANGE = (-3, 4)
NAME_FACTOR = 2
TURNED_SCORE = -0.3


class Layout:
    """The lines of one photo, located on the note whose corners are `corners`."""

    def __init__(
        self, corners: Points, lines: Sequence[Line], serial_lines: Sequence[Line]
    ) -> None:
        width, height = get_quad_size(corners)
        self._corners = corners
        self._is_vertical = height > width
        downward = get_direction(turn_quad(corners, 1))
        agreement = sum(
            line.legibility * round(float(line.direction @ downward))
            for line in lines
            if not line.is_window
        )
        self._sideways_turns = 1 if agreement >= 0 else 3
        self._serial_lines = tuple(
            line for line in serial_lines if line.best_reading.confidence > MIN_SERIAL_CONFIDENCE
        )
        self._large_lines = [
            line
            for line in lines
            if not line.is_window and line.height >= MIN_NUMERAL_HEIGHT * min(width, height)
        ]
        self._boxes: dict[tuple[tuple[Line, ...], int], list[Box]] = {}

    def score_design(self, note_type: NoteType, side: Side, name_lines: Sequence[Line]) -> float:
        """`name_lines` are those that hold the issuer's name."""
        if bool(note_type.get_face(side).is_vertical) == self._is_vertical:
            return self._score_turn(note_type, side, name_lines, 0)
        # Text that runs along a short edge can outweigh the rest, and turn the outline sideways.
        return self._score_turn(note_type, side, name_lines, self._sideways_turns) + TURNED_SCORE

    def _score_turn(
        self, note_type: NoteType, side: Side, name_lines: Sequence[Line], quarter_turns: int
    ) -> float:
        def score_lines(lines: Sequence[Line], regions: tuple[Region, ...]) -> list[float]:
            boxes = self._locate_lines(tuple(lines), quarter_turns) if regions else []
            return [_score_position(box, regions) for box in boxes]

        face, serial_format = note_type.get_face(side), note_type.serial
        numeral_lines = [
            line
            for line in self._large_lines
            if line.western_numerals.get(note_type.numeral, 0) >= MIN_NUMERAL_PROBABILITY
        ]
        score = sum(score_lines(numeral_lines, face.numerals))
        if serial_format and serial_format.side == side:
            score += sum(score_lines(self._serial_lines, serial_format.regions))
        score += NAME_FACTOR * max(score_lines(name_lines, face.name_at), default=0)
        return min(max(score, SCORE_RANGE[0]), SCORE_RANGE[1])

    def _locate_lines(self, lines: tuple[Line, ...], quarter_turns: int) -> list[Box]:
        """Return the lines' boxes, once for each spot."""
        if (lines, quarter_turns) not in self._boxes:
            corners = turn_quad(self._corners, quarter_turns)
            boxes: list[Box] = []
            for line in lines:
                box = get_bounding_box(map_from_quad(line.corners, corners))
                distances = (math.dist(_get_center(box), _get_center(other)) for other in boxes)
                if all(distance > MIN_SPOT_DISTANCE for distance in distances):
                    boxes.append(box)
            self._boxes[lines, quarter_turns] = boxes
        return self._boxes[lines, quarter_turns]


def _get_center(box: Box) -> tuple[float, float]:
    return box.x + box.w / 2, box.y + box.h / 2


# The types of a series share their regions.
@lru_cache(maxsize=1024)
def _score_position(found: Box, regions: tuple[Region, ...]) -> float:
    x, y = _get_center(found)
    distance = min(
        math.hypot(max(box.x - x, x - box.x - box.w, 0), max(box.y - y, y - box.y - box.h, 0))
        for box in map(get_region_box, regions)
    )
    score = float(np.interp(distance, *SCORE_BY_DISTANCE))
    if all(isinstance(region, tuple) for region in regions):
        overlap = max(_measure_overlap(found, box) for box in map(get_region_box, regions))
        score += float(np.interp(overlap, *SCORE_BY_OVERLAP))
    return score


def _measure_overlap(first: Box, second: Box) -> float:
    """Return the intersection over union. `geometry.measure_overlap` is inexact on some boxes."""
    width = min(first.x + first.w, second.x + second.w) - max(first.x, second.x)
    height = min(first.y + first.h, second.y + second.h) - max(first.y, second.y)
    shared = max(width, 0) * max(height, 0)
    return shared / (first.w * first.h + second.w * second.h - shared)
