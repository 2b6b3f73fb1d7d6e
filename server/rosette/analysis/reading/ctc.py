"""Decodes a recognizer's per-frame probabilities. Symbol 0 is the blank."""

import heapq
import unicodedata
from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from rosette.analysis.images import Floats
from rosette.analysis.reading.lines import Reading
from rosette.catalog.text import get_digit_script

BEAM_WIDTH = 8
MIN_DIGIT_PROBABILITY = 0.02
MIN_PEAK_PROBABILITY = 0.1


def decode_greedy(probabilities: Floats, symbols: Sequence[str]) -> Reading:
    indexes = probabilities.argmax(axis=1)
    peaks = probabilities[np.arange(len(indexes)), indexes]
    run_starts = np.flatnonzero(np.diff(indexes, prepend=-1))
    is_symbol = indexes[run_starts] > 0
    confidences = np.maximum.reduceat(peaks, run_starts)[is_symbol]
    text = "".join(symbols[index] for index in indexes[run_starts][is_symbol])
    return Reading(text, tuple(confidences.tolist()))


class NumeralDecoder:
    """Finds the likely digit strings in one script, treating every other symbol as a blank."""

    def __init__(self, symbols: Sequence[str], script: str = "") -> None:
        digits = {
            index: unicodedata.decimal(symbol)
            for index, symbol in enumerate(symbols)
            if symbol.isdecimal() and get_digit_script(symbol) == script
        }
        self._indexes = np.array(list(digits))
        self._digit_matrix = np.eye(10, dtype=np.float32)[list(digits.values())]

    def decode_numerals(self, probabilities: Floats) -> dict[str, float]:
        frames = probabilities[:, self._indexes] @ self._digit_matrix
        peaks = frames.max(axis=1)
        if peaks.max() < MIN_PEAK_PROBABILITY:
            return {}
        # A run of frames without digits separates two digits just as its first frame alone does.
        has_digit = peaks >= MIN_DIGIT_PROBABILITY
        frames = frames[has_digit | np.append(False, has_digit[:-1])]
        # A path is the digits so far and the digit of the last frame, or "" after a blank.
        paths = {("", ""): 1.0}
        for frame in frames.tolist():
            options = [(str(d), p) for d, p in enumerate(frame) if p >= MIN_DIGIT_PROBABILITY]
            options.append(("", 1 - sum(frame)))
            extended: dict[tuple[str, str], float] = defaultdict(float)
            for (digits, last), probability in paths.items():
                for digit, step in options:
                    key = (digits if digit == last else digits + digit, digit)
                    extended[key] += probability * step
            paths = dict(heapq.nlargest(BEAM_WIDTH, extended.items(), key=lambda item: item[1]))

        numerals: dict[str, float] = defaultdict(float)
        for (digits, _), probability in paths.items():
            numerals[digits] += probability
        return {digits: p for digits, p in numerals.items() if digits and p >= 0.03}
