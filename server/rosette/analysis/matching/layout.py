"""Evidence for a design from where its numerals, its serial and its issuer's name stand."""

import math
from collections.abc import Sequence

import numpy as np

from rosette.analysis.geometry import get_quad_size, map_from_quad
from rosette.analysis.images import Points
from rosette.analysis.location.regions import get_region_box
from rosette.analysis.reading.lines import Line
from rosette.catalog.entries import Region, Side
from rosette.catalog.models import NoteType

MIN_NUMERAL_HEIGHT = 0.09
MIN_NUMERAL_PROBABILITY = 0.6
# The score of one element by its distance from the nearest catalogued region, in fractions.
SCORE_BY_DISTANCE = ((0.02, 0.1, 0.25), (0.4, 0, -0.9))
SCORE_RANGE = (-2.5, 1.5)
ORIENTATION_MISMATCH_SCORE = -0.6


class Layout:
    """The lines of one photo, located on the upright note whose corners are `corners`."""

    def __init__(
        self, corners: Points, lines: Sequence[Line], serial_lines: Sequence[Line]
    ) -> None:
        width, height = get_quad_size(corners)
        self._corners = corners
        self._is_vertical = height > width
        self._serials = self._locate_lines(
            [line for line in serial_lines if line.best_reading.confidence > 0.8]
        )
        self._large_lines = [
            line
            for line in lines
            if not line.is_window and line.height >= MIN_NUMERAL_HEIGHT * min(width, height)
        ]
        self._numerals: dict[str, list[tuple[float, float]]] = {}

    def score_design(self, note_type: NoteType, side: Side, name_lines: Sequence[Line]) -> float:
        """`name_lines` are those that hold the issuer's name."""
        face, serial_format = note_type.get_face(side), note_type.serial
        if bool(face.is_vertical) != self._is_vertical:
            return ORIENTATION_MISMATCH_SCORE
        score = sum(
            _score_position(point, face.numerals)
            for point in self._find_numerals(note_type.numeral)
        )
        if serial_format and serial_format.side == side:
            score += sum(_score_position(point, serial_format.regions) for point in self._serials)
        names = (_score_position(point, face.name_at) for point in self._locate_lines(name_lines))
        score += 2 * max(names, default=0)
        return min(max(score, SCORE_RANGE[0]), SCORE_RANGE[1])

    def _find_numerals(self, numeral: str) -> list[tuple[float, float]]:
        if numeral not in self._numerals:
            self._numerals[numeral] = self._locate_lines(
                [
                    line
                    for line in self._large_lines
                    if line.western_numerals.get(numeral, 0) >= MIN_NUMERAL_PROBABILITY
                ]
            )
        return self._numerals[numeral]

    def _locate_lines(self, lines: Sequence[Line]) -> list[tuple[float, float]]:
        """Return the lines' centers, once for each spot."""
        centers: list[tuple[float, float]] = []
        for line in lines:
            x, y = map_from_quad(line.center, self._corners).tolist()
            if all(math.dist((x, y), other) > 0.1 for other in centers):
                centers.append((x, y))
        return centers


def _score_position(point: tuple[float, float], regions: Sequence[Region]) -> float:
    if not regions:
        return 0
    x, y = point
    distance = min(
        math.hypot(max(box.x - x, x - box.x - box.w, 0), max(box.y - y, y - box.y - box.h, 0))
        for box in map(get_region_box, regions)
    )
    return float(np.interp(distance, *SCORE_BY_DISTANCE))
