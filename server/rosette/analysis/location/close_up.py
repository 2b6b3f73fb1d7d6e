"""A second search for the outline, in the part of the photo around the note's text.

In the whole photo, the edges of a book, a sheet or a table can crowd out the note's own.
"""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np

from rosette.analysis.geometry import get_image_corners, get_quad_size
from rosette.analysis.images import Photo, Points
from rosette.analysis.location.outlines import Outline, find_outlines, has_note_proportions
from rosette.analysis.reading.lines import Line

CLEAR_OUTLINE_SCORE = 0.9
# The margin around the text, as a fraction of its longer extent.
MARGIN = 0.3
MIN_CROP_EDGE = 120
MAX_CROP_AREA_SHARE = 0.7


def is_doubtful(outline: Outline) -> bool:
    """`outline` is upright. Text along the short edge is more often a page's than a note's."""
    width, height = get_quad_size(outline.corners)
    is_note_shaped = width > height and has_note_proportions(outline.corners)
    return outline.score < CLEAR_OUTLINE_SCORE or not is_note_shaped


def find_close_up_outlines(photo: Photo, note_lines: Sequence[Line]) -> list[Outline]:
    """Return the outlines around `note_lines`, or none if they span most of the photo."""
    if len(note_lines) < 2:
        return []
    points: Points = np.vstack([line.corners for line in note_lines])
    photo_size = get_image_corners(photo.pixels)[2]
    margin = MARGIN * max(cv2.minAreaRect(points)[1])
    start = np.clip(points.min(axis=0) - margin, 0, photo_size).astype(int)
    stop = np.clip(points.max(axis=0) + margin, 0, photo_size).astype(int)
    size = stop - start
    if size.min() < MIN_CROP_EDGE or size.prod() > MAX_CROP_AREA_SHARE * photo_size.prod():
        return []
    crop = Photo(photo.pixels[start[1] : stop[1], start[0] : stop[0]])
    return [
        replace(outline, corners=outline.corners + start.astype(np.float32))
        for outline in find_outlines(crop)
        if outline.has_edges and has_note_proportions(outline.corners)
    ]
