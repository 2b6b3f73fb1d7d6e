"""The images that enter and leave an analysis."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from rosette.analysis.findings import Box, Findings

Pixels = NDArray[np.integer | np.floating]
"""Height x width x 3 bytes, in RGB order. The type is as wide as OpenCV's return type."""

Floats = NDArray[np.float32]

Points = NDArray[np.float32]
"""N x 2 pixel coordinates."""


@dataclass(frozen=True)
class Photo:
    """An upright photo; `guide_frame` is where the camera asked for the note."""

    pixels: Pixels
    guide_frame: Box | None = None


@dataclass(frozen=True)
class RectifiedSide:
    """The note warped flat and upright.

    `corners` are the image's top-left, top-right, bottom-right and bottom-left in `photo`.
    `has_edges` is true when all four follow the note's real edges against a visible background.
    """

    pixels: Pixels
    photo: Photo
    corners: Points
    has_edges: bool


@dataclass(frozen=True)
class Analysis:
    """`rectified_sides[i]` and `findings.sides[i]` belong to the i-th photo given."""

    findings: Findings
    rectified_sides: tuple[RectifiedSide, ...]
