"""Brightens a dim photo before it is read."""

import cv2
import numpy as np

from rosette.analysis.geometry import warp_quad
from rosette.analysis.images import Pixels, Points

TARGET_HIGHLIGHT = 235
MIN_GAIN = 1.3
MAX_GAIN = 6


def brighten_photo(pixels: Pixels, note_corners: Points) -> Pixels:
    """Scale the brightness so that the note's paper is nearly white."""
    highlight = float(np.percentile(warp_quad(pixels, note_corners, (64, 32)).max(axis=2), 97))
    gain = min(TARGET_HIGHLIGHT / max(highlight, 1), MAX_GAIN)
    if gain < MIN_GAIN:
        return pixels
    brightened: Pixels = cv2.convertScaleAbs(pixels, alpha=gain)
    return brightened
