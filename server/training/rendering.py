"""Draws a line of text as a camera would see it on a banknote."""

from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFont

from rosette.analysis.images import Pixels

Mask = NDArray[np.float32]
"""Height x width coverage, from 0 to 1."""

GLYPH_HEIGHT = 56
FONT_SIZE = 64


def render_line(text: str, font_path: Path, has_shaping: bool, rng: Generator) -> Pixels:
    is_short = len(text) <= 5
    glyphs = _draw_glyphs(text, font_path, has_shaping, rng)
    glyphs = _distort_baseline(_add_margins(glyphs, rng), rng)
    paper, ink = _choose_colors(rng)
    image = _draw_background(glyphs.shape, paper, ink, rng, is_dense=is_short)
    is_ornamental = rng.random() < (0.55 if is_short else 0.25)
    if is_ornamental:
        image = _draw_ornamental_lettering(image, glyphs, paper, ink, rng)
    else:
        image = _blend_color(image, glyphs, ink)
    return _simulate_camera(image, rng)


def _draw_glyphs(text: str, font_path: Path, has_shaping: bool, rng: Generator) -> Mask:
    font = ImageFont.truetype(font_path, FONT_SIZE)
    stroke_width = int(rng.choice((0, 0, 0, 1, 1, 2)))
    can_space_letters = not has_shaping or text.isdigit()
    is_right_to_left = any("\u0590" <= character <= "\u05ff" for character in text)
    is_spaced = can_space_letters and not is_right_to_left and rng.random() < 0.45
    spacing = rng.uniform(-0.03, 0.3) * FONT_SIZE
    canvas = Image.new("L", (FONT_SIZE * (2 * len(text) + 3), FONT_SIZE * 4))
    draw = ImageDraw.Draw(canvas)
    x = float(FONT_SIZE)
    for run in text if is_spaced else [text]:
        draw.text((x, FONT_SIZE * 2.5), run, 255, font, anchor="ls", stroke_width=stroke_width)
        x += font.getlength(run) + spacing
    glyphs = np.asarray(canvas.crop(canvas.getbbox()))
    stretch = float(np.exp(rng.uniform(-0.45, 0.35)))
    width = max(8, round(glyphs.shape[1] * GLYPH_HEIGHT / glyphs.shape[0] * stretch))
    resized = cv2.resize(glyphs, (width, GLYPH_HEIGHT), interpolation=cv2.INTER_AREA)
    return resized.astype(np.float32) / np.float32(255)


def _add_margins(glyphs: Mask, rng: Generator) -> Mask:
    top, bottom = rng.integers(3, 18, size=2)
    left, right = rng.integers(3, 28, size=2)
    return np.pad(glyphs, ((top, bottom), (left, right)))


def _distort_baseline(glyphs: Mask, rng: Generator) -> Mask:
    height, width = glyphs.shape
    y, x = np.indices(glyphs.shape, dtype=np.float32)
    position = 2 * x / width - 1
    offset = rng.normal(0, 1.8) * position + rng.normal(0, 2.5) * (position**2 - 0.5)
    slant = rng.normal(0, 0.05) * (y - height / 2)
    return np.asarray(cv2.remap(glyphs, x + slant, y + offset, cv2.INTER_LINEAR), np.float32)


def _choose_colors(rng: Generator) -> tuple[Mask, Mask]:
    """Return the paper and ink colors; a fifth of the lines are light on dark."""
    light = np.clip(rng.uniform(150, 240) + rng.normal(0, 18, 3), 0, 255).astype(np.float32)
    dark = np.clip(rng.uniform(10, 90) + rng.normal(0, 26, 3), 0, 255).astype(np.float32)
    return (dark, light) if rng.random() < 0.2 else (light, dark)


def _draw_background(
    shape: tuple[int, ...], paper: Mask, ink: Mask, rng: Generator, is_dense: bool
) -> Mask:
    image = np.full((*shape, 3), paper, np.float32)
    for _ in range(rng.integers(0, 3)):
        color = (ink + rng.normal(0, 45, 3)).astype(np.float32)
        opacity = rng.uniform(0.1, 0.75 if is_dense else 0.45)
        image = _blend_color(image, _draw_guilloche(shape, rng) * opacity, color)
    if rng.random() < 0.2:
        rule = np.zeros(shape, np.float32)
        rule[: rng.integers(1, 4)] = 1
        image = _blend_color(image, rule[:: rng.choice((1, -1))], ink)
    return image


def _draw_guilloche(shape: tuple[int, ...], rng: Generator) -> Mask:
    """Return a family of waves, or a rosette of concentric waves."""
    y, x = np.indices(shape, dtype=np.float32)
    if rng.random() < 0.5:
        phase = y + rng.uniform(-1, 1) * x + rng.uniform(2, 14) * np.sin(x / rng.uniform(4, 25))
    else:
        x, y = x - rng.uniform(0, shape[1]), y - rng.uniform(0, shape[0])
        petals = np.sin(np.arctan2(y, x) * int(rng.integers(6, 30)))
        phase = np.hypot(x, y) + rng.uniform(2, 9) * petals
    lines = np.sin(phase * rng.uniform(0.5, 2)) * 2 - rng.uniform(0.2, 1.2)
    return np.asarray(np.clip(lines, 0, 1), np.float32)


def _draw_ornamental_lettering(
    image: Mask, glyphs: Mask, paper: Mask, ink: Mask, rng: Generator
) -> Mask:
    """Draw outlined letters with a blank, hatched, shaded or solid face and an optional shadow."""
    body = _dilate_mask(glyphs, int(rng.integers(0, 2)))
    outline = _dilate_mask(body, int(rng.integers(1, 4)))
    if rng.random() < 0.3:
        image = _blend_color(image, _dilate_mask(outline, 2), paper)
    if rng.random() < 0.55:
        offset = (int(rng.integers(1, 5)), int(rng.integers(-4, 6)))
        image = _blend_color(image, np.roll(outline, offset, (0, 1)) * rng.uniform(0.5, 1), ink)
    image = _blend_color(_blend_color(image, outline, ink), body, paper)
    y, x = np.indices(glyphs.shape, dtype=np.float32)
    faces = (
        np.zeros_like(y),
        (np.sin((y + x * rng.choice((0, 0, 1, -1))) * rng.uniform(1, 2.4)) > 0).astype(np.float32),
        (y / glyphs.shape[0])[:: rng.choice((1, -1))],
        _draw_guilloche(glyphs.shape, rng),
        1 - cv2.erode(body, np.ones((5, 5))),
    )
    face = faces[rng.choice(len(faces), p=(0.35, 0.25, 0.15, 0.15, 0.1))]
    return _blend_color(image, body * face, ink)


def _dilate_mask(mask: Mask, radius: int) -> Mask:
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * radius + 1, 2 * radius + 1))
    return np.asarray(cv2.dilate(mask, kernel), np.float32)


def _blend_color(image: Mask, coverage: Mask, color: Mask) -> Mask:
    return np.asarray(image + coverage[..., None] * (color - image), np.float32)


def _simulate_camera(image: Mask, rng: Generator) -> Pixels:
    height, width = image.shape[:2]
    lighting = cv2.resize(rng.uniform(0.7, 1.1, (2, 4)).astype(np.float32), (width, height))
    blurred = cv2.GaussianBlur(image * lighting[..., None], (0, 0), rng.uniform(0.3, 1.5))
    scale = min(1, rng.uniform(18, 72) / height)
    small = cv2.resize(blurred, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    noisy = small + rng.normal(0, rng.uniform(1, 8), (*small.shape[:2], 1))
    quality = [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(40, 95))]
    _, encoded = cv2.imencode(".jpg", np.clip(noisy, 0, 255).astype(np.uint8), quality)
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR), np.uint8)
