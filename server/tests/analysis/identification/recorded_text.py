"""Builds lines as the reader would return them, on a note of 1000 by 500 pixels."""

import numpy as np

from rosette.analysis.reading.lines import Line, Reading
from rosette.catalog.text import fold_text, get_digit_script

NOTE_CORNERS = np.float32([[0, 0], [1000, 0], [1000, 500], [0, 500]])


def create_line(text, x=500, y=250, height=30, confidence=0.99, script=""):
    half_size = np.array([0.3 * height * len(text), height / 2])
    corners = np.array([x, y]) + half_size * [[-1, -1], [1, -1], [1, 1], [-1, 1]]
    reading = Reading(text, (confidence,) * len(text), script)
    numerals = (
        {get_digit_script(text[0]): {fold_text(text): confidence}} if text.isdecimal() else {}
    )
    return Line(corners.astype(np.float32), (reading,), numerals)
