"""Joins lines that continue one another, since a phrase is often split over several."""

from collections.abc import Sequence

import numpy as np

from rosette.analysis.geometry import get_quad_size
from rosette.analysis.reading.lines import Line, Reading


def list_passages(lines: Sequence[Line]) -> list[Reading]:
    """Return every reading, and each joined with the lines that continue it."""
    following = _find_following_lines(lines)
    passages: list[Reading] = []
    for line in lines:
        chain = [line]
        while len(chain) < 3 and chain[-1] in following:
            chain.append(following[chain[-1]])
        for readings in zip(*(link.readings for link in chain), strict=True):
            if max(reading.confidence for reading in readings) > 0.45:
                text = " ".join(reading.text for reading in readings)
                confidences = tuple(c for reading in readings for c in reading.confidences)
                passages.append(Reading(text, confidences))
    return passages


def _find_following_lines(lines: Sequence[Line]) -> dict[Line, Line]:
    """Map each line to the nearest one that starts where it ends or lies just below it."""
    lines = [line for line in lines if not line.is_window and line.best_reading.confidence > 0.45]
    centers = np.array([line.center for line in lines])
    directions = np.array([line.direction for line in lines])
    sizes = np.array([get_quad_size(line.corners) for line in lines])
    following: dict[Line, Line] = {}
    for line, center, direction, size in zip(lines, centers, directions, sizes, strict=True):
        along = (centers - center) @ direction
        below = (centers - center) @ (-direction[1], direction[0])
        half_widths, heights = (sizes[:, 0] + size[0]) / 2, (sizes[:, 1] + size[1]) / 2
        is_beside = (np.abs(below) < heights / 2) & (along > half_widths * 0.6)
        is_below = (below >= heights / 2) & (np.abs(along) < half_widths * 0.8)
        gaps = np.where(is_beside, (along - half_widths) / heights / 3, below / heights)
        is_similar = (directions @ direction > 0.9) & (np.abs(sizes[:, 1] - size[1]) < heights)
        gaps = np.where((is_beside | is_below) & is_similar, gaps, np.inf)
        if gaps.min() < 1.7:
            following[line] = lines[int(gaps.argmin())]
    return following
