"""Finds folds: changes of shading, without a change of color, that cross the whole note."""

import cv2
import numpy as np

from rosette.analysis.images import Floats, Pixels

# The minimum contrast by position. Threads and printed panels often stand near the quarters.
VERTICAL_THRESHOLDS = {1 / 4: 0.03, 1 / 2: 0.015, 3 / 4: 0.03}
HORIZONTAL_THRESHOLDS = {1 / 2: 0.015}
ANALYSIS_SIZE = (320, 144)
BAND_COUNT = 36
INK_FILTER_HEIGHT = 15

# The following are in pixels at ANALYSIS_SIZE.
POSITION_TOLERANCE = 12
MAX_SLANT = 4
PROBE_DISTANCES = (2, 6)

MAX_INTERRUPTED_BAND_COUNT = 3


def count_folds(pixels: Pixels) -> int:
    """Look where people fold a note in landscape orientation: at its halves and quarters."""
    transposed = np.asarray(cv2.transpose(pixels), np.uint8)
    vertical_count = _count_vertical_folds(pixels, VERTICAL_THRESHOLDS)
    return vertical_count + _count_vertical_folds(transposed, HORIZONTAL_THRESHOLDS)


def _count_vertical_folds(pixels: Pixels, thresholds: dict[float, float]) -> int:
    width = ANALYSIS_SIZE[0]
    resized = cv2.resize(pixels, ANALYSIS_SIZE, interpolation=cv2.INTER_AREA)
    paper = cv2.morphologyEx(resized, cv2.MORPH_CLOSE, np.ones((INK_FILTER_HEIGHT, 1), np.uint8))
    bands = cv2.resize(paper, (width, BAND_COUNT), interpolation=cv2.INTER_AREA)
    responses = _compute_shading_responses(np.log(bands.astype(np.float32) + 16))
    return sum(
        _find_strongest_line(responses, round(position * width)) >= threshold
        for position, threshold in thresholds.items()
    )


def _compute_shading_responses(log_colors: Floats) -> Floats:
    """Return [pattern, band, column] contrasts for steps and for dark and light lines.

    Shading moves the logarithms of all three channels equally; any other change is ink.
    """
    channels = np.ascontiguousarray(np.moveaxis(log_colors, 2, 0))
    responses = []
    for distance in PROBE_DISTANCES:
        left, right = (np.roll(channels, shift, axis=2) for shift in (distance, -distance))
        for difference in (left - right, left + right - 2 * channels):
            shading = difference.mean(axis=0)
            color_change = np.linalg.norm(difference - shading, axis=0)
            responses += [shading - color_change, -shading - color_change]
    return np.stack(responses)


def _find_strongest_line(responses: Floats, center: int) -> float:
    """A line's contrast is that of its weakest bands: print stops at a frame, a fold does not."""
    slants = np.arange(-MAX_SLANT, MAX_SLANT + 1)
    shifts = np.rint(np.outer(slants, np.linspace(-1, 1, BAND_COUNT))).astype(int)
    starts = np.arange(center - POSITION_TOLERANCE, center + POSITION_TOLERANCE)
    columns = starts[:, np.newaxis, np.newaxis] + shifts
    along_lines = responses[:, np.arange(BAND_COUNT), columns]
    return float(np.sort(along_lines, axis=-1)[..., MAX_INTERRUPTED_BAND_COUNT].max())
