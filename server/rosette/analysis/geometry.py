"""Quadrilaterals. Corners run clockwise from the top-left of the content that they enclose."""

import math

import cv2
import numpy as np

from rosette.analysis.findings import Box
from rosette.analysis.images import Pixels, Points

UNIT_SQUARE = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], dtype=np.float32)


def get_image_corners(pixels: Pixels) -> Points:
    height, width = pixels.shape[:2]
    return UNIT_SQUARE * np.array([width, height], dtype=np.float32)


def get_quad_size(quad: Points) -> tuple[float, float]:
    """Return the mean width and the mean height."""
    top_left, top_right, bottom_right, bottom_left = quad.tolist()
    return (
        (math.dist(top_left, top_right) + math.dist(bottom_left, bottom_right)) / 2,
        (math.dist(top_left, bottom_left) + math.dist(top_right, bottom_right)) / 2,
    )


def get_aspect_ratio(quad: Points) -> float:
    """Return the long edge over the short one."""
    size = get_quad_size(quad)
    return max(size) / max(min(size), 1)


def get_direction(quad: Points) -> Points:
    """Return the unit vector from the left edge to the right one."""
    vector = quad[1] - quad[0] + quad[2] - quad[3]
    direction: Points = vector / max(math.hypot(*vector.tolist()), 1e-6)
    return direction


def turn_quad(quad: Points, quarter_turns: int) -> Points:
    """Start `quarter_turns` corners later, which turns the warped content counterclockwise."""
    return np.concatenate([quad[quarter_turns:], quad[:quarter_turns]])


def align_quad(quad: Points, direction: Points) -> Points:
    """Return the turn of `quad` whose own direction is nearest to `direction`."""
    turns = (turn_quad(quad, quarter_turns) for quarter_turns in range(4))
    return max(turns, key=lambda turned: float(get_direction(turned) @ direction))


def order_clockwise(points: Points) -> Points:
    """Order four points clockwise on screen, with a long edge first."""
    offsets = points - points.sum(axis=0) / 4
    quad = points[np.arctan2(offsets[:, 1], offsets[:, 0]).argsort()].astype(np.float32)
    width, height = get_quad_size(quad)
    quad = quad if width >= height else turn_quad(quad, 1)
    return quad if get_direction(quad)[0] >= 0 else turn_quad(quad, 2)


def map_to_quad(points: Points, quad: Points) -> Points:
    """Convert fractions of `quad` to pixel coordinates."""
    return _transform_points(points, UNIT_SQUARE, quad)


def map_from_quad(points: Points, quad: Points) -> Points:
    """Convert pixel coordinates to fractions of `quad`."""
    return _transform_points(points, quad, UNIT_SQUARE)


def get_box_corners(box: Box) -> Points:
    corners = UNIT_SQUARE * (box.w, box.h) + (box.x, box.y)
    return corners.astype(np.float32)


def get_bounding_box(points: Points) -> Box:
    """Return the box around `points`, which are fractions, clipped to 0..1."""
    left, top = np.clip(points.min(axis=0), 0, 1).tolist()
    right, bottom = np.clip(points.max(axis=0), 0, 1).tolist()
    return Box(*(round(value, 4) for value in (left, top, right - left, bottom - top)))


def measure_overlap(first: Points, second: Points) -> float:
    """Return the intersection over union of two convex quadrilaterals."""
    shared, _ = cv2.intersectConvexConvex(first, second)
    return shared / (cv2.contourArea(first) + cv2.contourArea(second) - shared) if shared else 0


def expand_quad(quad: Points, x_margin: float, y_margin: float) -> Points:
    """Add a margin on every side, in fractions of the width and height."""
    box = Box(-x_margin, -y_margin, 1 + 2 * x_margin, 1 + 2 * y_margin)
    return map_to_quad(get_box_corners(box), quad)


def warp_quad(pixels: Pixels, quad: Points, size: tuple[int, int] | None = None) -> Pixels:
    """Return the content of `quad` as a rectangle, by default at its own resolution."""
    width, height = size or [max(2, round(edge)) for edge in get_quad_size(quad)]
    target = UNIT_SQUARE * np.array([width, height], dtype=np.float32)
    matrix = cv2.getPerspectiveTransform(quad - np.float32(0.5), target - np.float32(0.5))
    warped: Pixels = cv2.warpPerspective(
        pixels, matrix, (width, height), borderMode=cv2.BORDER_REPLICATE
    )
    return warped


def shrink_image(pixels: Pixels, long_edge: int) -> Pixels:
    """Scale the image down so that its long edge is at most `long_edge`."""
    # Halving has a fast path in OpenCV; an arbitrary area filter is several times slower.
    while max(pixels.shape[:2]) >= 2 * long_edge and min(pixels.shape[:2]) >= 2:
        height, width = (edge // 2 for edge in pixels.shape[:2])
        even = pixels[: 2 * height, : 2 * width]
        pixels = cv2.resize(even, (width, height), interpolation=cv2.INTER_AREA)
    scale = long_edge / max(pixels.shape[:2])
    if scale >= 1:
        return pixels
    height, width = (max(1, round(edge * scale)) for edge in pixels.shape[:2])
    shrunk: Pixels = cv2.resize(pixels, (width, height), interpolation=cv2.INTER_LINEAR)
    return shrunk


def _transform_points(points: Points, source: Points, target: Points) -> Points:
    matrix = cv2.getPerspectiveTransform(source, target)
    transformed = cv2.perspectiveTransform(points.reshape(-1, 1, 2).astype(np.float32), matrix)
    return transformed.reshape(points.shape).astype(np.float32)
