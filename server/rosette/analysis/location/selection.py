"""Chooses the outline that fits the text read, and turns it upright."""

import math
from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from rosette.analysis.geometry import (
    UNIT_SQUARE,
    align_quad,
    get_aspect_ratio,
    get_direction,
    map_from_quad,
    order_clockwise,
)
from rosette.analysis.images import Points
from rosette.analysis.location.outlines import Outline, has_note_proportions
from rosette.analysis.reading.lines import Line
from rosette.analysis.reading.region_reader import find_upright_direction

TEXT_OUTLINE_SCORE = 0.3
# Few notes are nearly square or have their text along the short edge, but books and sheets do.
PAGE_SHAPE_SCORE = -0.15
# Inscriptions span most of a note, so an outline far larger than them is a table or a page.
SCORE_BY_TEXT_SPAN = ((0.1, 0.35, 0.55), (-0.7, -0.3, 0))
SCORE_BY_ASPECT_DEVIATION = ((0.04, 0.3), (0, -0.4))
SCORE_BY_TEXT_ANGLE = ((5, 20), (0, -0.6))


def select_outline(
    outlines: Sequence[Outline], note_lines: Sequence[Line], aspect_ratio: float | None = None
) -> Outline:
    """`note_lines` are known to lie on the note; `aspect_ratio` is the catalog's, if known."""
    upright = find_upright_direction(note_lines)
    if upright is None:
        return outlines[0]
    points = np.vstack([line.corners for line in note_lines])
    # Detected boxes are padded, so only their inner part must lie within the note.
    centers = np.repeat([line.center for line in note_lines], 4, axis=0)
    inner_points = (0.75 * points + 0.25 * centers).astype(np.float32)
    candidates = [*outlines, _frame_text(points, upright, aspect_ratio or 2.1)]

    def score_outline(outline: Outline) -> float:
        fractions = map_from_quad(inner_points, outline.corners)
        outside_share = (np.abs(fractions - 0.5) > 0.51).any(axis=1).mean()
        score = outline.score - 1.2 * math.sqrt(outside_share)
        if len(note_lines) > 1:
            score += np.interp(np.ptp(fractions, axis=0).max(), *SCORE_BY_TEXT_SPAN)
        angle = math.degrees(
            math.acos(min(1, abs(float(get_direction(outline.corners) @ upright))))
        )
        score += np.interp(min(angle, 90 - angle), *SCORE_BY_TEXT_ANGLE)
        if angle > 45 or not has_note_proportions(outline.corners):
            score += PAGE_SHAPE_SCORE
        if aspect_ratio:
            deviation = abs(math.log(get_aspect_ratio(outline.corners) / aspect_ratio))
            score += np.interp(deviation, *SCORE_BY_ASPECT_DEVIATION)
        return float(score)

    best, best_score = candidates[0], -math.inf
    for outline in candidates:
        # Text only lowers a score, so an outline that starts below the best cannot win.
        if outline.score > best_score and (score := score_outline(outline)) > best_score:
            best, best_score = outline, score
    return best


def turn_upright(outline: Outline, lines: Sequence[Line], *, is_vertical: bool | None) -> Outline:
    """`is_vertical` is the catalog's word on the design; without it the text decides."""
    if is_vertical is not None:
        long_axis = get_direction(order_clockwise(outline.corners))
        lines = [
            line for line in lines if (abs(line.direction @ long_axis) < 0.7) == is_vertical
        ] or lines
    upright = find_upright_direction(lines)
    if upright is None:
        return outline
    return replace(outline, corners=align_quad(outline.corners, upright))


def _frame_text(points: Points, upright: Points, aspect_ratio: float) -> Outline:
    """Guess the outline from the text alone, for a note whose edges do not show."""
    axes = np.array([upright, (-upright[1], upright[0])])
    projected = points @ axes.T
    center = (projected.min(axis=0) + projected.max(axis=0)) / 2
    width, height = np.ptp(projected, axis=0) * 1.25
    width = max(width, height * aspect_ratio)
    corners = (center + (UNIT_SQUARE - 0.5) * (width, width / aspect_ratio)) @ axes
    return Outline(corners.astype(np.float32), TEXT_OUTLINE_SCORE, has_edges=False)
