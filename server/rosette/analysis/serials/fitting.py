"""Fits a reading to a serial mask."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from rosette.analysis.reading.lines import Line, Reading
from rosette.catalog.masks import SerialMask
from rosette.catalog.text import fold_look_alikes

STARS = "★☆*✱✶✩"
MIN_DIGIT_COUNT = 4
MIN_SCRIPT_HEAD_CONFIDENCE = 0.75
LOOK_ALIKE_FACTOR = 0.8
_LOOK_ALIKE_GROUPS = ("0O", "0D", "0Q", "1I", "2Z", "5S", "6G", "8B", "3З", "6Б", "4Ч")  # fmt: skip
# A round number, or a smaller one repeated as microprint.
_FACE_VALUE_PATTERN = re.compile(r"\D?[1-9]\d?0{3,}|0*([125]0+)\1+[125]?0*")
_DATE_PATTERN = re.compile(r"\D*(\d\d?([./-] ?)\d\d?\2\d{4}|\d{4}([./-] ?)\d\d?\3\d\d?)\D*")
_DIGIT_RUN_PATTERN = re.compile(r"\d(?: ?\d)*")


@dataclass(frozen=True)
class SerialFit:
    """`weights` gives each character's confidence, lowered where the head is a poor judge."""

    text: str
    weights: tuple[float, ...]
    line: Line

    @property
    def mean_weight(self) -> float:
        return sum(self.weights) / len(self.weights)


@dataclass(frozen=True)
class _Character:
    value: str
    confidence: float
    starts_group: bool


def count_longest_digit_run(reading: Reading) -> int:
    runs = _DIGIT_RUN_PATTERN.findall(reading.text)
    return max((len(run.replace(" ", "")) for run in runs), default=0)


def may_be_serial(line: Line) -> bool:
    """True for a short line that is mostly digits, other than a date or a face value."""
    if _DATE_PATTERN.fullmatch(line.best_reading.text):
        return False
    likely_numerals = (digits for digits, p in line.western_numerals.items() if p > 0.3)
    texts = (line.best_reading.folded_text.replace(" ", ""), *likely_numerals)
    if any(map(_FACE_VALUE_PATTERN.fullmatch, texts)) and not _has_prefix(line.best_reading):
        return False
    for reading in line.readings:
        if reading.script and reading.confidence < MIN_SCRIPT_HEAD_CONFIDENCE:
            continue
        digit_count = sum(map(str.isdecimal, reading.text))
        letter_count = sum(map(str.isalpha, reading.text))
        if digit_count > max(MIN_DIGIT_COUNT, letter_count):
            return True
    return False


def _has_prefix(reading: Reading) -> bool:
    """A serial such as AB 5000000 is round too, but has letters."""
    return reading.confidence > 0.9 and sum(map(str.isalpha, reading.text)) in (2, 3)


def fit_line(line: Line, masks: Sequence[SerialMask]) -> list[SerialFit]:
    """Return the best fit of each of the line's readings."""
    fits = (
        max(
            (fit for mask in masks for fit in _fit_reading(line, reading, mask)),
            key=lambda fit: sum(fit.weights),
            default=None,
        )
        for reading in line.readings
    )
    return [fit for fit in fits if fit]


def _fit_reading(line: Line, reading: Reading, mask: SerialMask) -> Iterator[SerialFit]:
    characters = _list_characters(reading)
    length = len(mask.positions)
    for start in range(len(characters) - length + 1):
        factor = _weigh_neighbors(characters, start, start + length)
        text, weights = "", []
        for character, allowed in zip(characters[start:], mask.positions, strict=False):
            value, coercion_factor = _coerce_character(character.value, allowed)
            if not value or not factor:
                break
            head_factor = _weigh_head(reading, mask, allowed)
            text += value
            weights.append(character.confidence * coercion_factor * head_factor * factor)
        else:
            yield SerialFit(text, tuple(weights), line)


def _weigh_head(reading: Reading, mask: SerialMask, allowed: str) -> float:
    """The stock head is the better judge of Latin text, and no judge of any other script."""
    if not reading.script:
        return 1 if allowed.isascii() else 0.3
    has_native_digits = any(c.isdecimal() and not c.isascii() for c in reading.text)
    if has_native_digits or not allowed.isascii():
        return 1
    return 0.45 if "".join(mask.positions).isascii() else 0.9


@lru_cache(maxsize=256)
def _list_characters(reading: Reading) -> list[_Character]:
    characters: list[_Character] = []
    starts_group = True
    for symbol, confidence in zip(reading.text, reading.confidences, strict=True):
        if symbol in STARS or symbol.isalnum():
            value = "*" if symbol in STARS else str(unicodedata.decimal(symbol, symbol.upper()))
            characters.append(_Character(value, confidence, starts_group))
        starts_group = not symbol.isalnum()
    return characters


def _weigh_neighbors(characters: Sequence[_Character], start: int, stop: int) -> float:
    """A sure character next to the fit suggests that the serial is longer than the mask."""
    factor = 1.0
    for neighbor, boundary in ((start - 1, start), (stop, stop)):
        if 0 <= neighbor < len(characters) and characters[neighbor].confidence > 0.7:
            is_digit = characters[neighbor].value.isdecimal()
            if characters[boundary].starts_group:
                factor *= 0.6 if is_digit else 0.9
            else:
                factor *= 0 if is_digit else 0.6
    return factor


@cache
def _coerce_character(value: str, allowed: str) -> tuple[str, float]:
    """Return the allowed character that `value` is or resembles, with a confidence factor."""
    shape = fold_look_alikes(value)
    for candidate in allowed:
        if fold_look_alikes(candidate) == shape:
            return candidate, 1
    for group in _LOOK_ALIKE_GROUPS:
        for candidate in allowed:
            if shape in group and fold_look_alikes(candidate) in group:
                return candidate, LOOK_ALIKE_FACTOR
    return "", 0
