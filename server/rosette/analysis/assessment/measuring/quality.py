"""How much a photo can show."""

import cv2
import numpy as np

from rosette.analysis.images import Pixels

PAPER_PERCENTILE = 90
COLOR_SAMPLE_SIZE = (160, 72)
COLOR_SAMPLE_BORDER = 5


def measure_sharpness(gray: Pixels) -> float:
    """Return the share of the coarse detail's contrast that is present at the finest scale."""
    fine = cv2.absdiff(gray, cv2.GaussianBlur(gray, (0, 0), 1)).mean()
    coarse = cv2.absdiff(gray, cv2.blur(gray, (13, 13))).mean()
    return round(min(float(fine / max(coarse, 1)), 1), 3)


def measure_brightness(gray: Pixels) -> float:
    return round(float(np.percentile(gray[::4, ::4], PAPER_PERCENTILE)) / 255, 3)


def measure_color_spread(pixels: Pixels) -> float:
    """Return the chroma of the most colorful 1% of the note, once the light's tint is removed."""
    sample = cv2.resize(pixels, COLOR_SAMPLE_SIZE, interpolation=cv2.INTER_AREA)
    inner = slice(COLOR_SAMPLE_BORDER, -COLOR_SAMPLE_BORDER)
    colors = sample[inner, inner].reshape(-1, 1, 3).astype(np.float32)
    tint = np.maximum(colors.mean(axis=0), 1)
    balanced = np.clip(colors * tint.min() / tint / 255, 0, 1).astype(np.float32)
    lab = cv2.cvtColor(balanced, cv2.COLOR_RGB2Lab)[:, 0]
    return round(float(np.percentile(np.hypot(lab[:, 1], lab[:, 2]), 99)), 2)
