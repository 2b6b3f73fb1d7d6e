"""Tells the lines that are printed on the note from those on its surroundings."""

import math
from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache
from itertools import combinations

from rosette.analysis.geometry import get_quad_size
from rosette.analysis.matching.matcher import Matcher
from rosette.analysis.reading.lines import Line
from rosette.analysis.serials.fitting import may_be_serial

MIN_WORD_CREDIT = 0.5
MIN_LETTER_COUNT = 4
MIN_LETTER_SHARE = 1 / 3
MIN_NUMBER_CONFIDENCE = 0.85
MIN_ROUND_NUMBER_PROBABILITY = 0.8
MIN_LEGIBILITY = 2
# In widths of a serial, and in distances between its two copies.
MIN_COPY_SEPARATION = 2
NOTE_RADIUS = 1.1


def credit_best_issuer(matcher: Matcher, lines: Sequence[Line]) -> tuple[float, list[Line]]:
    """Return the best issuer's credit, and the lines that consist largely of its words."""
    return _credit_best_issuer(matcher, tuple(lines))


# The outline is fitted several times to the same lines.
@lru_cache(maxsize=1)
def _credit_best_issuer(matcher: Matcher, lines: tuple[Line, ...]) -> tuple[float, list[Line]]:
    hits = matcher.vocabulary.find_words(lines)
    word_credits = max(
        matcher.credit_issuers(hits).values(), key=lambda c: sum(c.values()), default={}
    )
    letter_counts: dict[Line, int] = defaultdict(int)
    for word in (word for word, credit in word_credits.items() if credit > MIN_WORD_CREDIT):
        for line in hits[word].lines:
            letter_counts[line] += len(word)
    inscriptions = [
        line
        for line, count in letter_counts.items()
        if count >= max(MIN_LETTER_COUNT, len(line.best_reading.text) * MIN_LETTER_SHARE)
    ]
    return sum(word_credits.values()), inscriptions


def list_note_lines(matcher: Matcher, lines: Sequence[Line]) -> list[Line]:
    """Return the inscriptions, values and serials, or without any, all legible lines."""
    _, inscriptions = credit_best_issuer(matcher, lines)
    detected = [line for line in lines if not line.is_window]
    known = [line for line in detected if line in inscriptions or _is_clear_number(line)]
    legible = [line for line in detected if line.legibility > MIN_LEGIBILITY]
    return _drop_remote_lines(known) or legible


def _is_clear_number(line: Line) -> bool:
    is_round = any(
        digits.endswith("0") and probability > MIN_ROUND_NUMBER_PROBABILITY
        for digits, probability in line.western_numerals.items()
    )
    is_clear = line.best_reading.confidence > MIN_NUMBER_CONFIDENCE
    return is_clear and (is_round or may_be_serial(line))


def _drop_remote_lines(lines: list[Line]) -> list[Line]:
    """Two copies of a serial mark the note; a catalog word far from them is on a book below it."""
    for first, second in combinations(filter(may_be_serial, lines), 2):
        separation = math.dist(first.center, second.center)
        is_apart = separation > MIN_COPY_SEPARATION * get_quad_size(first.corners)[0]
        if is_apart and first.best_reading.text == second.best_reading.text:
            middle, radius = (first.center + second.center) / 2, NOTE_RADIUS * separation
            return [line for line in lines if math.dist(line.center, middle) < radius]
    return lines
