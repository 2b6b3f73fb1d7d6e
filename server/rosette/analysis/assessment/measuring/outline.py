"""Traces the paper's outline against the background, to measure worn corners and edges."""

from collections.abc import Callable
from dataclasses import dataclass
from statistics import fmean

import cv2
import numpy as np
from numpy.polynomial import Polynomial
from numpy.typing import NDArray

from rosette.analysis.images import Pixels, RectifiedSide

SHORT_EDGE = 280
"""The note's short edge in working pixels; all other lengths here are in the same unit."""

MAX_ASPECT_RATIO = 4
OUTSET = 14
INSET = 24
BACKGROUND_DEPTH = 6
MIN_CONTRAST = 35
MIN_PLAIN_BACKGROUND_SHARE = 0.93
END_LENGTH = 24

Depths = NDArray[np.float64]


@dataclass(frozen=True)
class Edge:
    """`depths[x]` is where the paper begins in column x of a strip along the edge.

    `ideal_depths` is a smooth fit of them: the edge as cut, allowing for curl and perspective.
    """

    depths: Depths
    ideal_depths: Depths


def measure_outline(side: RectifiedSide) -> tuple[float | None, float | None]:
    """Return the mean corner loss and the worst edge loss; each needs two measurable ones."""
    image = _warp_with_background(side)
    edges = [_trace_edge(np.rot90(image, turns)[: OUTSET + INSET]) for turns in range(4)]
    corner_losses = [
        _measure_corner(edge, next_edge)
        for edge, next_edge in zip(edges, [*edges[1:], edges[0]], strict=True)
        if edge and next_edge
    ]
    edge_losses = [_measure_edge(edge) for edge in edges if edge]
    return _summarize_losses(corner_losses, fmean), _summarize_losses(edge_losses, max)


def _warp_with_background(side: RectifiedSide) -> Pixels:
    shape = np.array(side.pixels.shape[:2])
    height, width = np.rint(SHORT_EDGE * np.minimum(shape / shape.min(), MAX_ASPECT_RATIO))
    target = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32) + OUTSET
    transform = cv2.getPerspectiveTransform(side.corners, target)
    size = (int(width) + 2 * OUTSET, int(height) + 2 * OUTSET)
    warped = cv2.warpPerspective(
        side.photo.pixels, transform, size, borderMode=cv2.BORDER_REPLICATE
    )
    return np.asarray(cv2.blur(warped, (3, 3)), np.uint8)


def _trace_edge(strip: Pixels) -> Edge | None:
    """Trace the top edge in `strip`, or return None where the background is busy or too similar."""
    colors = strip.astype(np.float32)
    background = np.median(colors[:BACKGROUND_DEPTH, ::4], axis=(0, 1))
    distances = np.linalg.norm(colors - background, axis=2)
    contrast = np.percentile(distances[OUTSET + 3 : OUTSET + 10, OUTSET:-OUTSET], 25)
    plain_share = (distances[:BACKGROUND_DEPTH].max(axis=0) < contrast / 2).mean()
    if contrast < MIN_CONTRAST or plain_share < MIN_PLAIN_BACKGROUND_SHARE:
        return None
    # The low threshold keeps dark print that reaches the edge from counting as a nick.
    is_paper = distances > contrast / 3
    is_paper[:BACKGROUND_DEPTH] = False
    is_paper[-1] = True
    depths = is_paper.argmax(axis=0).astype(np.float64)
    columns = np.arange(len(depths))
    middle = slice(OUTSET + END_LENGTH, -OUTSET - END_LENGTH)
    return Edge(depths, Polynomial.fit(columns[middle], depths[middle], deg=2)(columns))


def _measure_edge(edge: Edge) -> float:
    """Return the depth of the nicks, ignoring the slow waves of a note that does not lie flat."""
    depths = edge.depths[OUTSET + END_LENGTH : -OUTSET - END_LENGTH]
    local_depths = cv2.blur(depths[np.newaxis], (41, 1))[0]
    return float(np.percentile(depths - local_depths, 99))


def _measure_corner(edge: Edge, next_edge: Edge) -> float:
    """Return the distance from the ideal corner, where the two edges meet, to the nearest paper."""
    corner_column = len(edge.depths) - 1 - next_edge.ideal_depths[OUTSET]
    corner_depth = edge.ideal_depths[-OUTSET]
    column_gaps = np.maximum(corner_column - np.arange(len(edge.depths)), 0)
    return float(np.hypot(column_gaps, np.maximum(edge.depths - corner_depth, 0)).min())


def _summarize_losses(
    losses: list[float], aggregate: Callable[[list[float]], float]
) -> float | None:
    return round(aggregate(losses) / SHORT_EDGE, 4) if len(losses) >= 2 else None
