"""Evidence for a face value from numerals."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence

import numpy as np

from rosette.analysis.reading.lines import Line
from rosette.catalog.text import fold_text, get_digit_script

# A numeral's weight by its height, as a fraction of the note's short edge.
WEIGHT_BY_HEIGHT = ((0.03, 0.07, 0.12, 0.22), (0.5, 1.3, 3, 4.5))
WINDOW_WEIGHT = 2.8
# Many ornaments look like a lone Arabic-Indic or Thai digit.
SINGLE_NATIVE_DIGIT_FACTOR = 0.7
SMALL_DIGIT_FACTOR = 0.6
MAX_EVIDENCE = 9
_NUMBER_PATTERN = re.compile(r"(?<!\d)\d{1,3}(?:[.,' ]\d{3})+(?!\d)|\d+")


def weigh_numerals(lines: Sequence[Line], short_edge: float, script: str) -> dict[str, float]:
    """Return the evidence for each digit string. A small bare digit is often a plate number."""
    weights: dict[str, list[tuple[float, Line]]] = defaultdict(list)
    for line in lines:
        size_weight = float(np.interp(line.height / short_edge, *WEIGHT_BY_HEIGHT))
        if line.is_window:
            size_weight = WINDOW_WEIGHT
        for digits, probability in _list_numerals(line, script).items():
            length_factor = min(0.55 + 0.2 * len(digits), 1.3)
            if len(digits) == 1 and not line.is_window and line.height < 0.11 * short_edge:
                length_factor *= SMALL_DIGIT_FACTOR
            if script and len(digits) == 1:
                length_factor *= SINGLE_NATIVE_DIGIT_FACTOR
            weights[digits].append((size_weight * length_factor * probability**0.8, line))
    totals = {digits: _combine_distinct(found) for digits, found in weights.items()}
    return {digits: _discount_fragment(digits, totals) for digits in totals}


def get_numeral_evidence(numeral: str, numerals: Mapping[str, float]) -> float:
    """A reading that lacks one end of `numeral` still counts for a little."""
    digits = "".join(filter(str.isdecimal, numeral))
    fragments = (
        weight * (0.6 if len(read) >= 4 or read[0] == "0" else 0.25)
        for read, weight in numerals.items()
        if read != digits and len(read) >= max(2, len(digits) - 1) and read in digits
    )
    # In a long row of zeros, one too many is as easily read as one too few.
    overrun = 0.5 * numerals.get(f"{digits}0", 0) if len(digits) >= 6 else 0
    return numerals.get(digits, 0) + max(overrun, *fragments, 0)


def _discount_fragment(digits: str, totals: Mapping[str, float]) -> float:
    """A 10 beside a clear 100 is most likely that numeral with its end cut off."""
    longer = (
        weight
        for other, weight in totals.items()
        if other != digits and other.startswith(digits) and not other[len(digits) :].strip("0")
    )
    return max(totals[digits] - 0.5 * max(longer, default=0), 0.3 * totals[digits])


def _list_numerals(line: Line, script: str) -> dict[str, float]:
    reading = line.best_reading
    letter_count = sum(
        confidence
        for character, confidence in zip(reading.text, reading.confidences, strict=True)
        if character.isalpha()
    )
    # In a line of words, a stray O or S has some probability of being a digit.
    numerals = {
        d: p * (1 if letter_count < 2 else p * 0.7)
        for d, p in line.numerals.get(script, {}).items()
    }
    for match in _NUMBER_PATTERN.finditer(reading.text):
        if get_digit_script(match[0][0]) == script:
            digits = fold_text(match[0]).replace(" ", "")
            probability = min(reading.confidences[slice(*match.span())])
            numerals[digits] = max(numerals.get(digits, 0), probability**2 * 0.8)
    return numerals


def _combine_distinct(found: list[tuple[float, Line]]) -> float:
    """Sum with diminishing returns, counting readings of the same spot once."""
    counted: list[Line] = []
    total = 0.0
    for weight, line in sorted(found, key=lambda item: -item[0]):
        center = line.center
        distances = (
            np.linalg.norm(other.center - center) / max(line.height, other.height)
            for other in counted
        )
        if all(distance > 0.8 for distance in distances):
            total += weight * 0.7 ** len(counted)
            counted.append(line)
    return min(total, MAX_EVIDENCE)
