"""Collects the measurements of one side."""

import cv2
import numpy as np
from msgspec.structs import replace

from rosette.analysis.assessment.measuring.folds import count_folds
from rosette.analysis.assessment.measuring.outline import measure_outline
from rosette.analysis.assessment.measuring.quality import (
    measure_brightness,
    measure_color_spread,
    measure_sharpness,
)
from rosette.analysis.assessment.measuring.surface import measure_margins, measure_soiling
from rosette.analysis.images import Pixels, RectifiedSide
from rosette.analysis.measurements import SideMeasurements

WORKING_WIDTH = 640


def measure_side(side: RectifiedSide) -> SideMeasurements:
    """Wear is measured only on a clear photo, and the outline only where it is visible."""
    pixels = _scale_to_landscape(side.pixels)
    gray = np.asarray(cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY), np.uint8)
    edge_lengths = np.linalg.norm(side.corners - np.roll(side.corners, 1, axis=0), axis=1)
    quality = SideMeasurements(
        resolution=round(float(edge_lengths.max())),
        sharpness=measure_sharpness(gray),
        brightness=measure_brightness(gray),
        color_spread=measure_color_spread(pixels),
    )
    if not quality.is_clear:
        return quality
    corner_loss, edge_loss = measure_outline(side) if side.has_edges else (None, None)
    return replace(
        quality,
        fold_count=count_folds(pixels),
        soiling=measure_soiling(pixels, gray),
        corner_loss=corner_loss,
        edge_loss=edge_loss,
        margins=measure_margins(gray) if corner_loss is not None else None,
    )


def _scale_to_landscape(pixels: Pixels) -> Pixels:
    height, width = pixels.shape[:2]
    scale = WORKING_WIDTH / max(height, width)
    size = (max(round(width * scale), 1), max(round(height * scale), 1))
    # Area averaging is several times faster by a whole factor, so scale to twice the size first.
    doubled = cv2.resize(pixels, (2 * size[0], 2 * size[1]), interpolation=cv2.INTER_LINEAR)
    scaled = np.asarray(cv2.resize(doubled, size, interpolation=cv2.INTER_AREA), np.uint8)
    return np.ascontiguousarray(np.rot90(scaled)) if height > width else scaled
