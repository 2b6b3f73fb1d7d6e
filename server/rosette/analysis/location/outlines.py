"""Quadrilaterals that may be the note's outline, scored from the image alone."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from rosette.analysis.exposure import brighten_photo
from rosette.analysis.geometry import (
    get_aspect_ratio,
    get_box_corners,
    get_image_corners,
    measure_overlap,
    order_clockwise,
    shrink_image,
)
from rosette.analysis.images import Floats, Photo, Pixels, Points
from rosette.analysis.location.edges import BORDER_COUNT, Edges, find_edges

WORKING_LONG_EDGE = 400
MAX_OUTLINE_COUNT = 100
BEST_OUTLINE_COUNT = 25
DISTINCT_CELL_SIZE = 24
MIN_SIDE_LENGTH = 20
MAX_CORNER_OVERHANG = 8
BORDER_SUPPORT = 0.55
OVERSHOOT_LENGTH = 20
NOTE_ASPECT_RATIOS = (1.35, 2.9)
ASPECT_RATIO_PRIOR = ((1.0, 1.35, 1.6, 2.5, 3.2), (-0.35, -0.12, 0, 0, -0.35))
# A photo of these proportions is unlike any camera's, so it has been cropped to the note.
CROPPED_ASPECT_RATIO_PRIOR = (
    (1.3, 1.36, 1.52, 1.6, 1.74, 1.78, 1.82),
    (0, 0.6, 0.6, 0.9, 0.9, 0.6, 1),
)

Indexes = NDArray[np.intp]


@dataclass(frozen=True)
class Outline:
    """`has_edges` is false when any side is the photo's border or a guess."""

    corners: Points
    score: float
    has_edges: bool


def has_note_proportions(corners: Points) -> bool:
    return NOTE_ASPECT_RATIOS[0] < get_aspect_ratio(corners) < NOTE_ASPECT_RATIOS[1]


def find_outlines(photo: Photo) -> list[Outline]:
    """Return the candidates, best first. The whole photo is always among them."""
    small = shrink_image(photo.pixels, WORKING_LONG_EDGE)
    small = brighten_photo(small, get_image_corners(small))
    lab = cv2.cvtColor(small, cv2.COLOR_RGB2LAB)
    edges = find_edges(lab.astype(np.float32))
    center = get_image_corners(small)[2] / 2
    crossings = _intersect_edges(edges)
    is_inside = (np.abs(crossings) <= center + MAX_CORNER_OVERHANG).all(axis=2)
    sides = _list_side_combinations(edges, is_inside)
    # Side i runs from corner i to corner i + 1.
    corners = np.asfortranarray(crossings[np.roll(sides, 1, axis=1), sides])
    is_possible = _check_shapes(corners)
    # Sums and minima over the four sides are several times faster in column-major order.
    sides, corners = np.asfortranarray(sides[is_possible]), np.asfortranarray(corners[is_possible])
    has_edges = sides.min(axis=1) >= BORDER_COUNT
    scores = _score_sides(edges, sides, corners) + _score_shapes(corners, center, has_edges)

    foreground = _estimate_foreground(lab)
    to_photo = get_image_corners(photo.pixels)[2] / (2 * center)
    outlines = [_create_whole_photo_outline(photo, lab)]
    for index in _select_distinct(corners, scores):
        quad = corners[index] + center
        score = scores[index] + _score_region(foreground, quad)
        if photo.guide_frame:
            fractions = (quad / (2 * center)).astype(np.float32)
            score += 0.3 * measure_overlap(fractions, get_box_corners(photo.guide_frame))
        outlines.append(
            Outline(order_clockwise(quad * to_photo), float(score), bool(has_edges[index]))
        )
    return sorted(outlines, key=lambda outline: -outline.score)


def _create_whole_photo_outline(photo: Photo, lab: Pixels) -> Outline:
    """A cropped scan's border is the note's own margin, so it has the color of the paper."""
    corners = order_clockwise(get_image_corners(photo.pixels))
    prior = np.interp(get_aspect_ratio(corners), *CROPPED_ASPECT_RATIO_PRIOR)
    height, width = lab.shape[:2]
    interior = lab[height // 6 : height - height // 6 : 2, width // 6 : width - width // 6 : 2]
    interior = interior.reshape(-1, 3)
    paper = interior[interior[:, 0] >= np.percentile(interior[:, 0], 85)].mean(axis=0)
    inset = min(height, width) // 60
    border = np.vstack([lab[inset], lab[-1 - inset], lab[:, inset], lab[:, -1 - inset]])
    distance = np.linalg.norm((np.median(border, axis=0) - paper) * (0.6, 1.5, 1.5))
    margin_bonus = np.interp(distance, (14, 26), (0.45, 0))
    return Outline(corners, float(0.45 + prior * (0.5 + margin_bonus)), has_edges=False)


def _list_side_combinations(edges: Edges, is_inside: NDArray[np.bool_]) -> Indexes:
    """Return edge indexes [n, 4], in order around each quadrilateral.

    `is_inside[i, j]` is true when edges i and j cross within the image.
    """
    cosines = np.abs(edges.normals @ edges.normals.T)
    pairs = np.argwhere(np.triu(cosines > 0.95, k=1))
    crosses_pair = is_inside[pairs[:, 0]] & is_inside[pairs[:, 1]]
    is_enclosed = crosses_pair[:, pairs[:, 0]] & crosses_pair[:, pairs[:, 1]]
    is_across = cosines[pairs[:, 0]][:, pairs[:, 0]] < 0.4
    first, second = np.nonzero(np.triu(is_across & is_enclosed))
    return np.stack([pairs[first, 0], pairs[second, 0], pairs[first, 1], pairs[second, 1]], axis=1)


def _intersect_edges(edges: Edges) -> Floats:
    """Return the point [edge, edge, 2] at which each two edges cross."""
    lines = np.column_stack([edges.normals, -edges.offsets])
    crossings = np.cross(lines[:, np.newaxis], lines[np.newaxis])
    with np.errstate(divide="ignore", invalid="ignore"):
        return (crossings[..., :2] / crossings[..., 2:]).astype(np.float32)


def _measure_side_lengths(corners: Floats) -> Floats:
    vectors = np.roll(corners, -1, axis=1) - corners
    lengths: Floats = np.hypot(vectors[..., 0], vectors[..., 1])
    return lengths


def _check_shapes(corners: Floats) -> NDArray[np.bool_]:
    lengths = _measure_side_lengths(corners)
    is_even = np.abs(lengths[:, :2] - lengths[:, 2:]) < 0.15 * (lengths[:, :2] + lengths[:, 2:])
    diagonal = np.linalg.norm(corners[:, 0] - corners[:, 2], axis=1)
    is_convex = diagonal > 0.97 * lengths.max(axis=1)
    is_possible: NDArray[np.bool_] = (
        is_even.all(axis=1) & is_convex & (lengths.min(axis=1) >= MIN_SIDE_LENGTH)
    )
    return is_possible


def _score_sides(edges: Edges, sides: Indexes, corners: Floats) -> Floats:
    """Reward support along every side; an edge that runs on past a corner is the table's."""
    directions = edges.directions[sides]
    ends = [(points * directions).sum(axis=2) for points in (corners, np.roll(corners, -1, axis=1))]
    start, stop = np.minimum(*ends) + edges.radius, np.maximum(*ends) + edges.radius

    def get_mean_support(begin: Floats, end: Floats) -> Floats:
        first, last = np.clip([begin, end], 0, 2 * edges.radius).astype(np.intp)
        total = edges.support_sums[sides, last] - edges.support_sums[sides, first]
        mean: Floats = total / np.maximum(last - first, 1)
        return mean

    is_border = sides < BORDER_COUNT
    support = np.where(is_border, BORDER_SUPPORT, get_mean_support(start, stop))
    overshoot = get_mean_support(start - 6 - OVERSHOOT_LENGTH, start - 6)
    overshoot += get_mean_support(stop + 6, stop + 6 + OVERSHOOT_LENGTH)
    overshoot = np.where(is_border, 0.4, overshoot / 2)
    scores: Floats = (
        0.6 * support.mean(axis=1) + 0.3 * support.min(axis=1) - 0.35 * overshoot.mean(axis=1)
    )
    return scores


def _score_shapes(corners: Floats, center: Points, has_edges: NDArray[np.bool_]) -> Floats:
    lengths = _measure_side_lengths(corners)
    size = (lengths[:, :2] + lengths[:, 2:]) / 2
    area_share = size.prod(axis=1) / (4 * center.prod())
    aspect_scores = np.interp(size.max(axis=1) / size.min(axis=1), *ASPECT_RATIO_PRIOR)
    skew = (np.abs(lengths[:, :2] - lengths[:, 2:]) / size).sum(axis=1)
    # A small shape against the border is more often a panel of a cropped note than a note.
    is_panel = ~has_edges & (area_share < 0.55)
    scores: Floats = aspect_scores + 0.07 * np.log(area_share) - 0.3 * skew - 0.25 * is_panel
    return scores


def _select_distinct(corners: Floats, scores: Floats) -> Indexes:
    """Return the best, then only those of another position or size, for variety."""
    order = np.argsort(-scores)[: 30 * MAX_OUTLINE_COUNT]
    extents = np.hstack([corners[order].min(axis=1), corners[order].max(axis=1)])
    cells = (extents // DISTINCT_CELL_SIZE).astype(np.intp) @ (64**3, 64**2, 64, 1)
    _, first_ranks = np.unique(cells, return_index=True)
    ranks = np.union1d(first_ranks, np.arange(min(len(order), BEST_OUTLINE_COUNT)))
    return order[ranks[:MAX_OUTLINE_COUNT]]


def _estimate_foreground(lab: Pixels) -> Floats:
    """Return, at a quarter of the size, how unlike the photo's border each pixel's color is."""
    pixels = np.ascontiguousarray(lab[::4, ::4])
    is_border = np.ones(pixels.shape[:2], dtype=bool)
    is_border[2:-2, 2:-2] = False
    bins = (pixels // (32, 8, 8)) @ (1024, 32, 1)
    border_shares = np.bincount(bins[is_border], minlength=8192) / is_border.sum()
    overall_shares = np.bincount(bins.ravel(), minlength=8192) / bins.size
    foreground: Floats = np.clip(1 - border_shares[bins] / overall_shares[bins], 0, 1)
    return foreground


def _score_region(foreground: Floats, quad: Points) -> float:
    """Reward a quadrilateral that is filled with foreground and leaves little of it outside."""
    mask = np.zeros(foreground.shape, dtype=np.uint8)
    cv2.fillConvexPoly(mask, np.round(quad / 4).astype(np.int32), 1)
    area = cv2.countNonZero(mask)
    inside = cv2.mean(foreground, mask)[0] * area
    return inside / max(cv2.sumElems(foreground)[0] + area, 1)
