"""Straight edges in a photo, and how well the image supports each along its length."""

from dataclasses import dataclass

import cv2
import numpy as np

from rosette.analysis.images import Floats

MAX_EDGE_COUNT = 44
MAX_PARALLEL_EDGE_COUNT = 18
MIN_SEGMENT_LENGTH = 12
STRIP_RADIUS = 7
STEP_WIDTH = 3
CONTRAST_RANGE = (3, 16)
BORDER_COUNT = 4


@dataclass(frozen=True)
class Edges:
    """Infinite lines, relative to the image's center. The first four are the image's borders.

    A point p lies on line i where `p @ normals[i] == offsets[i]`, at the position
    `p @ directions[i] + radius`. `support_sums[i]` is the running sum, by position, of a 0 to 1
    measure of the color step across the line.
    """

    normals: Floats
    offsets: Floats
    directions: Floats
    support_sums: Floats
    radius: int


def find_edges(lab: Floats) -> Edges:
    height, width = lab.shape[:2]
    center = np.array([width, height], dtype=np.float32) / 2
    normals, offsets = _merge_segments(_detect_segments(lab) - np.tile(center, 2))
    normals = np.vstack([[[1, 0], [1, 0], [0, 1], [0, 1]], normals]).astype(np.float32)
    borders = [-center[0], center[0], -center[1], center[1]]
    offsets = np.concatenate([borders, offsets]).astype(np.float32)
    directions = np.stack([-normals[:, 1], normals[:, 0]], axis=1)

    radius = int(np.linalg.norm(center)) + 2
    support = [
        _measure_support(lab, center + normal * offset, normal, direction, radius)
        for normal, offset, direction in zip(normals, offsets, directions, strict=True)
    ]
    return Edges(normals, offsets, directions, np.cumsum(support, axis=1), radius)


def _detect_segments(lab: Floats) -> Floats:
    detector = cv2.createLineSegmentDetector(cv2.LSD_REFINE_NONE, 0.6)
    segments = [np.empty((0, 4), dtype=np.float32)]
    for channel, gain in zip(cv2.split(lab), (1.4, 3, 3), strict=True):
        stretched = np.clip((channel - channel.mean()) * gain + 128, 0, 255).astype(np.uint8)
        found = detector.detect(stretched)[0]
        if found is not None:
            segments.append(found.reshape(-1, 4))
    return np.vstack(segments)


def _merge_segments(segments: Floats) -> tuple[Floats, Floats]:
    """Return the lines along which the most segment length lies, in varied directions."""
    lengths = np.linalg.norm(segments[:, 2:] - segments[:, :2], axis=1)
    longest = np.argsort(-lengths)[: min(400, int((lengths >= MIN_SEGMENT_LENGTH).sum()))]
    starts, ends, lengths = segments[longest, :2], segments[longest, 2:], lengths[longest]
    normals = (ends - starts)[:, ::-1] * (1, -1) / lengths[:, np.newaxis]
    offsets = (normals * starts).sum(axis=1)

    distances = np.maximum(
        np.abs(normals @ starts.T - offsets[:, np.newaxis]),
        np.abs(normals @ ends.T - offsets[:, np.newaxis]),
    )
    cosines = np.abs(normals @ normals.T)
    is_collinear = (distances < 2.5) & (cosines > 0.99)
    unclaimed_weights = lengths**1.5
    chosen: list[int] = []
    is_open = np.ones(len(lengths), dtype=bool)
    while is_open.any() and len(chosen) < MAX_EDGE_COUNT:
        index = int(np.argmax(np.where(is_open, is_collinear @ unclaimed_weights, -1)))
        chosen.append(index)
        unclaimed_weights[is_collinear[index]] = 0
        is_open &= ~is_collinear[index]
        is_open &= (cosines[chosen] > 0.94).sum(axis=0) < MAX_PARALLEL_EDGE_COUNT
    return normals[chosen], offsets[chosen]


def _measure_support(
    lab: Floats, midpoint: Floats, normal: Floats, direction: Floats, radius: int
) -> Floats:
    origin = midpoint - direction * radius - normal * STRIP_RADIUS
    strip = cv2.warpAffine(
        lab,
        np.stack([direction, normal, origin], axis=1),
        (2 * radius + 1, 2 * STRIP_RADIUS + 1),
        flags=cv2.INTER_NEAREST | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    # Averaging along the line cancels texture and keeps a straight step.
    smoothed = cv2.blur(strip, (13, STEP_WIDTH))
    steps = (smoothed[STEP_WIDTH + 3 : -2] - smoothed[2 : -STEP_WIDTH - 3]) ** 2
    contrast = np.sqrt((steps @ np.array([0.4, 2.5, 2.5], dtype=np.float32)).max(axis=0))
    support: Floats = np.interp(contrast, CONTRAST_RANGE, (0, 1)).astype(np.float32)
    return support
