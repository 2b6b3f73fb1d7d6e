"""Finds the installed fonts that can draw a text."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont  # type: ignore[import-untyped]

from training.scripts import Script

FONT_DIRECTORY = Path("/usr/share/fonts")


@dataclass(frozen=True)
class Font:
    path: Path
    characters: frozenset[str]


def find_fonts(script: Script, text: str, is_held_out: bool) -> list[Font]:
    """Return the fonts of the training or the held-out split that have every glyph of `text`."""
    characters = set(text) - {" "}
    return [font for font in _list_fonts(script, is_held_out) if characters <= font.characters]


@cache
def _list_fonts(script: Script, is_held_out: bool) -> list[Font]:
    """A file that several patterns match is listed, and so sampled, that many times."""
    paths = [path for pattern in script.fonts for path in _find_font_files(pattern)]
    return [
        _load_font(path)
        for path in paths
        if any(map(path.match, script.held_out_fonts)) == is_held_out
    ]


def _find_font_files(pattern: str) -> list[Path]:
    paths = [path for path in FONT_DIRECTORY.rglob(pattern) if path.suffix in {".ttf", ".otf"}]
    if not paths:
        raise FileNotFoundError(f"No font in {FONT_DIRECTORY} matches {pattern!r}")
    return sorted(paths)


@cache
def _load_font(path: Path) -> Font:
    with TTFont(path, lazy=True) as font:
        return Font(path, frozenset(map(chr, font.getBestCmap() or ())))
