"""A note's colors, in the catalog's palette."""

from collections.abc import Mapping
from functools import cache

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

from rosette.analysis.images import Pixels
from rosette.catalog.entries import Color

# The hue, in degrees, and the tolerance around it that each name covers on real notes.
_HUES: dict[Color, tuple[float, float]] = {
    "red": (0, 20),
    "orange": (24, 16),
    "brown": (28, 22),
    "yellow": (48, 16),
    "olive": (62, 24),
    "green": (120, 48),
    "teal": (178, 28),
    "blue": (212, 30),
    "purple": (285, 45),
    "pink": (340, 26),
}
_NEUTRAL_COLORS = ("gray", "black")
_RANK_WEIGHTS = (1, 0.75, 0.6)
FULL_CHROMA = 45


def measure_color_shares(pixels: Pixels) -> dict[str, float]:
    """Return each palette color's share of the note, after removing most of the light's tint."""
    rgb = pixels.reshape(-1, 3).astype(np.float32) + 1
    brightness = rgb.min(axis=1)
    paper = rgb[brightness >= np.percentile(brightness, 90)].mean(axis=0)
    balanced = np.clip(rgb * (paper.max() / paper) ** 0.6 * (235 / paper.max()), 0, 255)
    hue, saturation, value = cv2.cvtColor(
        balanced[np.newaxis].astype(np.float32), cv2.COLOR_RGB2HSV
    )[0].T
    colorfulness = np.clip((saturation * value - 6) / FULL_CHROMA, 0, 1)

    centers = np.array([center for center, _ in _HUES.values()])
    nearest = _get_hue_distance(np.arange(361)[:, np.newaxis], centers).argmin(axis=1)
    totals = np.bincount(nearest[hue.astype(int)], colorfulness, minlength=len(_HUES))
    shares = dict(zip(_HUES, (totals / len(hue)).tolist(), strict=True))
    return {
        name: round(share, 3)
        for name, share in {**shares, "gray": 1 - sum(shares.values())}.items()
    }


def measure_color_agreement(shares: Mapping[str, float], colors: tuple[Color, ...]) -> float | None:
    """Return 0 to 1, or null when the catalog gives no colors."""
    if not colors:
        return None
    colorful_share = 1 - shares["gray"]
    hue_agreement = sum(
        shares[name] * _measure_affinity(center, colors) for name, (center, _) in _HUES.items()
    ) / max(colorful_share, 1e-3)
    # The hue of a nearly gray note is mostly the light's.
    neutral_agreement = 0.9 if colors[0] in _NEUTRAL_COLORS else 0.45
    trust = min(1, colorful_share / (0.6 if colors[0] in _NEUTRAL_COLORS else 0.2))
    return trust * hue_agreement + (1 - trust) * neutral_agreement


@cache
def _measure_affinity(hue: float, colors: tuple[Color, ...]) -> float:
    affinities = [0.0]
    for color, weight in zip(colors, _RANK_WEIGHTS, strict=False):
        # Gray and black print leaves the paper's own cream as the main hue.
        center, tolerance = _HUES.get(color, (45, 25))
        distance = float(_get_hue_distance(hue, center)) / tolerance
        affinities.append(
            weight * (1 if color in _HUES else 0.6) * float(np.exp(-(distance**2) / 2))
        )
    return max(affinities)


def _get_hue_distance(first: ArrayLike, second: ArrayLike) -> NDArray[np.float64]:
    distance: NDArray[np.float64] = np.abs((np.subtract(first, second) + 180) % 360 - 180)
    return distance
