import numpy as np

from rosette.analysis.findings import Box
from rosette.analysis.images import Photo
from rosette.analysis.location.close_up import find_close_up_outlines
from rosette.analysis.location.outlines import find_outlines
from tests.analysis.identification.drawing import (
    TABLE_CORNERS,
    draw_dollar_front,
    draw_table,
    photograph_note,
)
from tests.analysis.identification.recorded_text import create_line


def test_skewed_note_is_outlined():
    outline = find_outlines(photograph_note(draw_dollar_front()))[0]

    np.testing.assert_allclose(outline.corners, TABLE_CORNERS, atol=15)


def test_cropped_scan_is_its_own_outline():
    outline = find_outlines(Photo(draw_dollar_front()))[0]

    np.testing.assert_allclose(outline.corners, [[0, 0], [1400, 0], [1400, 600], [0, 600]])


def test_guide_frame_chooses_between_two_notes():
    pixels = draw_table()
    pixels[100:450, 300:1100] = pixels[700:1030, 300:1060] = (214, 226, 208)

    outline = find_outlines(Photo(pixels, guide_frame=Box(0.15, 0.55, 0.55, 0.35)))[0]

    assert outline.corners[:, 1].min() > 650


def test_note_that_overflows_the_guide_frame_is_outlined_whole():
    pixels = photograph_note(draw_dollar_front()).pixels

    outline = find_outlines(Photo(pixels, guide_frame=Box(0.3, 0.35, 0.4, 0.25)))[0]

    np.testing.assert_allclose(outline.corners, TABLE_CORNERS, atol=15)


def test_close_up_outline_is_in_the_photos_coordinates():
    corners = np.float32([[700, 600], [1260, 600], [1260, 840], [700, 840]])
    photo = photograph_note(draw_dollar_front(), corners)
    lines = [create_line("PF31942672E", 820, 660, 20), create_line("PF31942672E", 1140, 770, 20)]

    outline = find_close_up_outlines(photo, lines)[0]

    np.testing.assert_allclose(outline.corners, corners, atol=10)


def test_text_that_spans_the_photo_needs_no_close_up():
    lines = [create_line("PF31942672E", 250, 160), create_line("PF31942672E", 1100, 420)]

    assert find_close_up_outlines(Photo(draw_dollar_front()), lines) == []
