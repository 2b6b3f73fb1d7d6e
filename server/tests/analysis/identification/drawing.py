"""Draws notes and photographs of them."""

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from rosette.analysis.images import Photo

TABLE_CORNERS = np.float32([[260, 330], [1370, 270], [1420, 800], [230, 850]])


def draw_note(texts, paper=(214, 226, 208), size=(1400, 600)):
    """`texts` are (text, x, y, height): the center and the font size, in fractions."""
    image = Image.new("RGB", size, paper)
    draw = ImageDraw.Draw(image)
    width, height = size
    draw.ellipse((0.42 * width, 0.32 * height, 0.58 * width, 0.7 * height), fill=(120, 130, 125))
    for text, x, y, text_height in texts:
        font = ImageFont.load_default(text_height * height)
        draw.text((x * width, y * height), text, fill=(25, 35, 30), font=font, anchor="mm")
    return np.asarray(image)


def draw_dollar_front(serial="PF 31942672 E"):
    return draw_note(
        [
            ("FEDERAL RESERVE NOTE", 0.5, 0.08, 0.06),
            ("THE UNITED STATES", 0.76, 0.24, 0.065),
            ("OF AMERICA", 0.76, 0.33, 0.065),
            (serial, 0.19, 0.27, 0.06),
            (serial, 0.73, 0.66, 0.06),
            ("JACKSON", 0.5, 0.78, 0.04),
            ("SERIES 2017A", 0.2, 0.7, 0.04),
            ("TWENTY DOLLARS", 0.62, 0.9, 0.08),
            ("20", 0.07, 0.13, 0.17),
            ("20", 0.93, 0.13, 0.17),
            ("20", 0.07, 0.85, 0.17),
        ]
    )


def draw_dollar_back(numeral="20", words="TWENTY DOLLARS", caption="THE WHITE HOUSE"):
    return draw_note(
        [
            ("THE UNITED STATES OF AMERICA", 0.5, 0.1, 0.07),
            ("IN GOD WE TRUST", 0.5, 0.24, 0.05),
            (caption, 0.5, 0.77, 0.04),
            (words, 0.5, 0.9, 0.08),
            (numeral, 0.07, 0.13, 0.17),
            (numeral, 0.92, 0.83, 0.22),
        ]
    )


def draw_table():
    grain = np.random.default_rng(1).normal(0, 9, (1200, 40, 1))
    grain = cv2.resize(grain, (1600, 1200))[..., np.newaxis]
    return np.clip(grain + np.array([122, 86, 58]), 0, 255).astype(np.uint8)


def photograph_note(note, corners=TABLE_CORNERS):
    height, width = note.shape[:2]
    source = np.float32([[0, 0], [width, 0], [width, height], [0, height]])
    matrix = cv2.getPerspectiveTransform(source, corners)
    pixels = draw_table()
    cv2.warpPerspective(note, matrix, (1600, 1200), pixels, borderMode=cv2.BORDER_TRANSPARENT)
    return Photo(pixels)
