"""Stains and margins, measured on the rectified note in landscape orientation."""

import cv2
import numpy as np

from rosette.analysis.images import Floats, Pixels

MAX_BARE_TEXTURE = 4
MIN_BARE_SHARE = 0.08
NEIGHBORHOOD_SIZE = (81, 81)

# The following compare the natural logarithms of pixel values.
MAX_BARE_DARKENING = 0.45
MIN_RED_LOSS = 0.02
MIN_GREEN_TO_RED_LOSS_RATIO = 1.15
MIN_EXTRA_BLUE_LOSS = 0.06
MAX_BLUE_TO_GREEN_LOSS_RATIO = 2.5

MIN_INK_CONTRAST = 18
MIN_PRINTED_ROW_SHARE = 0.1


def measure_soiling(pixels: Pixels, gray: Pixels) -> float | None:
    """Return the share of the unprinted paper that is browner than the paper around it.

    Return None for a design that leaves too little paper unprinted.
    """
    detail = cv2.absdiff(gray, cv2.blur(gray, (3, 3))).astype(np.float32)
    texture = _halve_size(cv2.blur(detail, (7, 7)))
    log_colors = np.log(_halve_size(pixels) + 8)
    green = log_colors[..., 1]
    is_light = green > np.percentile(green, 95) - MAX_BARE_DARKENING
    is_bare = (texture < MAX_BARE_TEXTURE) & is_light
    if is_bare.mean() < MIN_BARE_SHARE:
        return None
    losses = _average_nearby(log_colors, is_bare.astype(np.float32)) - log_colors
    red_loss, green_loss, blue_loss = np.moveaxis(losses, 2, 0)
    # Brown absorbs some red, more green and most blue; a yellow ink absorbs blue alone.
    is_brown = (
        (red_loss > MIN_RED_LOSS)
        & (green_loss > red_loss * MIN_GREEN_TO_RED_LOSS_RATIO)
        & (blue_loss > green_loss + MIN_EXTRA_BLUE_LOSS)
        & (blue_loss < green_loss * MAX_BLUE_TO_GREEN_LOSS_RATIO)
    )
    brown_mask = (is_bare & is_brown).astype(np.uint8)
    stain_mask = cv2.morphologyEx(brown_mask, cv2.MORPH_OPEN, np.ones((3, 3), np.uint8))
    return round(float(stain_mask.sum() / is_bare.sum()), 3)


def measure_margins(gray: Pixels) -> tuple[float, float]:
    """Return the height of the blank rows at the top and at the bottom."""
    height, width = gray.shape
    inner = gray[:, width // 20 : -width // 20]
    ink = cv2.morphologyEx(inner, cv2.MORPH_BLACKHAT, np.ones((1, 15), np.uint8))
    is_printed = (ink > MIN_INK_CONTRAST).mean(axis=1) > MIN_PRINTED_ROW_SHARE
    top, bottom = int(is_printed.argmax()), int(is_printed[::-1].argmax())
    return round(top / height, 3), round(bottom / height, 3)


def _halve_size(image: cv2.typing.MatLike) -> Floats:
    return cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA).astype(np.float32)


def _average_nearby(colors: Floats, weights: Floats) -> Floats:
    totals = cv2.blur(colors * weights[..., np.newaxis], NEIGHBORHOOD_SIZE)
    total_weights = np.maximum(cv2.blur(weights, NEIGHBORHOOD_SIZE), 1e-3)
    return np.asarray(totals / total_weights[..., np.newaxis], np.float32)
