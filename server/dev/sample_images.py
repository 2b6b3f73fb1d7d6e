"""Draws a generic banknote in the colors of a catalog type."""

import math
from functools import lru_cache

from PIL import Image, ImageColor, ImageDraw, ImageFont

from dev.sample_findings import get_aspect_ratio
from rosette.analysis.findings import Findings
from rosette.catalog import NoteType
from rosette.catalog.entries import Color, Side
from rosette.catalog.text import fold_text

WIDTH_PX = 900
PAPER = (247, 243, 230)
INKS: dict[Color, str] = {
    "red": "#a5322f", "orange": "#b65f17", "yellow": "#977514", "olive": "#646b2a",
    "green": "#2c6a45", "teal": "#1c6e73", "blue": "#28548f", "purple": "#654087",
    "pink": "#ad4a70", "brown": "#74492c", "gray": "#4f5a60", "black": "#303835",
}  # fmt: skip
ROSETTE_RINGS = ((0.80, 0.18, 12, 9), (0.50, 0.14, 8, 8), (0.22, 0.11, 6, 6))
"""Radius, amplitude, lobe count and curve count of each ring."""


def draw_note(note_type: NoteType, side: Side, findings: Findings) -> Image.Image:
    image = _draw_design(note_type, side).copy()
    draw = ImageDraw.Draw(image)
    for copy in findings.serial_copies:
        if copy.side == side:
            center_x, center_y = copy.box.x + copy.box.w / 2, copy.box.y + copy.box.h / 2
            center = (center_x * image.width, center_y * image.height)
            _draw_text(draw, center, copy.text, 27, ImageColor.getrgb(INKS["red"]))
    return image


@lru_cache(maxsize=64)
def _draw_design(note_type: NoteType, side: Side) -> Image.Image:
    """Drawn at twice the size and reduced, which smooths the curves."""
    width = 2 * WIDTH_PX
    height = round(width / get_aspect_ratio(note_type))
    colors = note_type.get_face(side).colors or ("green",)
    ink, accent = (ImageColor.getrgb(INKS[color]) for color in (colors[0], colors[-1]))
    image = Image.new("RGB", (width, height), _tint(ink, 0.14))
    draw = ImageDraw.Draw(image)
    for base_y in range(0, height, 16):
        wave = [(x, base_y + 14 * math.sin(x / 45 + base_y / 60)) for x in range(0, width, 9)]
        draw.line(wave, fill=_tint(accent, 0.26), width=2)
    draw.rectangle((0, 0, width, height), outline=PAPER, width=28)
    draw.rectangle((28, 28, width - 28, height - 28), outline=ink, width=14)
    draw.rectangle((52, 52, width - 52, height - 52), outline=ink, width=3)
    _draw_rosette(
        draw, (width * (0.54 if side == "front" else 0.5), height / 2), height * 0.29, ink
    )

    _draw_text(draw, (width / 2, height * 0.15), fold_text(note_type.issuer.name)[:34], 54, ink)
    _draw_text(draw, (width / 2, height * 0.86), note_type.label.upper(), 60, ink)
    if len(note_type.numeral) <= 5:
        for center in ((width * 0.14, height * 0.76), (width * 0.86, height * 0.32)):
            _draw_text(draw, center, note_type.numeral, 170 - 14 * len(note_type.numeral), ink)
    return image.reduce(2)


def _draw_rosette(
    draw: ImageDraw.ImageDraw, center: tuple[float, float], scale: float, ink: tuple[int, ...]
) -> None:
    angles = [math.tau * step / 360 for step in range(361)]
    for radius, amplitude, lobe_count, curve_count in ROSETTE_RINGS:
        for curve_index in range(curve_count):
            phase = math.tau * curve_index / curve_count
            points = []
            for angle in angles:
                distance = scale * (radius + amplitude * math.sin(lobe_count * angle + phase))
                points.append(
                    (center[0] + distance * math.cos(angle), center[1] + distance * math.sin(angle))
                )
            draw.line(points, fill=ink, width=2)


def _draw_text(
    draw: ImageDraw.ImageDraw,
    center: tuple[float, float],
    text: str,
    size: int,
    ink: tuple[int, ...],
) -> None:
    font = ImageFont.load_default(size)
    draw.text(center, text, fill=ink, font=font, anchor="mm", stroke_width=size // 45)


def _tint(ink: tuple[int, ...], strength: float) -> tuple[int, ...]:
    return tuple(
        round(paper + (channel - paper) * strength)
        for paper, channel in zip(PAPER, ink, strict=True)
    )
