"""Turns image files into pixels."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageOps

from rosette.analysis.images import Pixels


def decode_pixels(data: bytes) -> Pixels:
    """Return the image upright by its EXIF orientation, in RGB."""
    with Image.open(BytesIO(data)) as image:
        ImageOps.exif_transpose(image, in_place=True)
        return np.asarray(image.convert("RGB"))
