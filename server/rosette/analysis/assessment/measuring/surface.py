"""Folds, stains and margins, measured on the rectified note in landscape orientation."""

import cv2
import numpy as np
from numpy.typing import NDArray

from rosette.analysis.images import Pixels

VERTICAL_FOLD_POSITIONS = (1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4)
HORIZONTAL_FOLD_POSITIONS = (1 / 2,)
FOLD_POSITION_TOLERANCE = 0.035
FOLD_BAND_COUNT = 10
MIN_FOLD_CONTRAST = 0.02
MAX_FOLD_SLANT = 5

MAX_BARE_TEXTURE = 5
MIN_BARE_SHARE = 0.08
MAX_PAPER_CHROMA = 25

Floats = NDArray[np.float32]


def count_folds(gray: Pixels) -> int:
    """Count the lines that cross the whole note where people fold it: halves, thirds, quarters."""
    log_gray = np.log(gray.astype(np.float32) + 16)
    return _count_vertical_folds(log_gray, VERTICAL_FOLD_POSITIONS) + _count_vertical_folds(
        np.ascontiguousarray(log_gray.T), HORIZONTAL_FOLD_POSITIONS
    )


def measure_soiling(pixels: Pixels) -> float | None:
    """Return the share of the unprinted paper that is darker and browner than the paper around it.

    Return None for a design that leaves too little paper unprinted.
    """
    small = cv2.resize(pixels, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)[3:-3, 3:-3]
    lab = cv2.cvtColor(small, cv2.COLOR_RGB2Lab)
    lightness, redness, yellowness = cv2.split(lab.astype(np.float32) - np.float32([0, 128, 128]))
    texture = cv2.blur(np.abs(lightness - cv2.blur(lightness, (3, 3))), (5, 5))
    is_bare = (texture < MAX_BARE_TEXTURE) & (lightness > 0.65 * np.percentile(lightness, 95))
    if is_bare.mean() < MIN_BARE_SHARE:
        return None
    darkening = _average_nearby(lightness, is_bare) - lightness
    yellowing = yellowness - _average_nearby(yellowness, is_bare)
    reddening = redness - _average_nearby(redness, is_bare)
    is_stain = is_bare & (darkening > 5) & (yellowing > 2) & (np.abs(reddening) < yellowing)
    return round(float(is_stain.sum() / is_bare.sum()), 3)


def measure_margins(gray: Pixels) -> tuple[float, float]:
    """Return the height of the blank rows at the top and at the bottom."""
    height, width = gray.shape
    inner = gray[:, width // 20 : -width // 20]
    is_ink = cv2.morphologyEx(inner, cv2.MORPH_BLACKHAT, np.ones((1, 15), np.uint8)) > 18
    is_printed = is_ink.mean(axis=1) > 0.1
    top, bottom = int(is_printed.argmax()), int(is_printed[::-1].argmax())
    return round(top / height, 3), round(bottom / height, 3)


def _count_vertical_folds(log_gray: Floats, positions: tuple[float, ...]) -> int:
    strengths = measure_line_strengths(log_gray)
    offsets = np.arange(len(strengths)) / len(strengths) - np.array(positions)[:, np.newaxis]
    is_fold = (np.abs(offsets) <= FOLD_POSITION_TOLERANCE) & (strengths >= MIN_FOLD_CONTRAST)
    return int(is_fold.any(axis=1).sum())


def measure_line_strengths(log_gray: Floats) -> Floats:
    """Return, per column, the contrast that a line or a shading step keeps in nearly every band.

    Printed lines stop at the design's frame or at a vignette; a fold runs from edge to edge.
    """
    width = log_gray.shape[1]
    bands = cv2.resize(log_gray, (width, FOLD_BAND_COUNT), interpolation=cv2.INTER_AREA)
    center = cv2.blur(bands, (2, 1))
    surround = cv2.blur(bands, (3, 1))
    left, right = np.roll(surround, 3, axis=1), np.roll(surround, -3, axis=1)
    responses = np.stack(
        [
            np.minimum(left, right) - center,
            center - np.maximum(left, right),
            (left - right) / 2,
            (right - left) / 2,
        ]
    )
    strengths = np.zeros(width, np.float32)
    for slant in range(-MAX_FOLD_SLANT, MAX_FOLD_SLANT + 1):
        shifts = np.rint(np.linspace(-slant, slant, FOLD_BAND_COUNT)).astype(int)
        columns = (np.arange(width) + shifts[:, np.newaxis]) % width
        along_line = responses[:, np.arange(FOLD_BAND_COUNT)[:, np.newaxis], columns]
        strengths = np.maximum(strengths, np.partition(along_line, 1, axis=1)[:, 1].max(axis=0))
    return strengths


def _average_nearby(values: Floats, is_included: NDArray[np.bool_]) -> Floats:
    weights = is_included.astype(np.float32)
    totals = cv2.blur(values * weights, (61, 61))
    return np.asarray(totals / np.maximum(cv2.blur(weights, (61, 61)), 1e-3), np.float32)
