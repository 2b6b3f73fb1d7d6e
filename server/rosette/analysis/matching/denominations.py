"""Evidence for a face value, from numerals and from number words."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import accumulate

import numpy as np
from rapidfuzz import fuzz, process
from rapidfuzz.distance import Levenshtein
from unicode_rbnf import RbnfEngine

from rosette.analysis.geometry import get_direction, get_quad_size
from rosette.analysis.matching.vocabulary import IDEOGRAPHIC_SCRIPTS
from rosette.analysis.reading.lines import Line, Reading
from rosette.catalog.entries import IssuerEntry
from rosette.catalog.models import NoteType
from rosette.catalog.text import fold_inscription, fold_text, get_script

STANDARD_VALUES = frozenset(
    {3, 30, 300, 15, 40, 75} | {base * 10**power for base in (1, 2, 25, 5) for power in range(10)}
)
# A numeral's weight by its height, as a fraction of the note's short edge.
NUMERAL_WEIGHT_BY_HEIGHT = ((0.03, 0.07, 0.12, 0.22), (0.5, 1.3, 3, 4.5))
WINDOW_WEIGHT = 2.5
MAX_EVIDENCE = 9
_NUMBER_PATTERN = re.compile(r"(?<!\d)\d{1,3}(?:[.,' ]\d{3})+(?!\d)|\d+")

Lexicon = Mapping[str, float]
"""Number words, folded and without spaces, to their values."""


@dataclass(frozen=True)
class _Occurrence:
    value: float
    start: int
    stop: int
    evidence: float


def weigh_numerals(lines: Sequence[Line], short_edge: float) -> dict[str, float]:
    """Return the evidence for each digit string. A small bare digit is often a plate number."""
    weights: dict[str, list[tuple[float, Line]]] = defaultdict(list)
    for line in lines:
        size_weight = float(np.interp(line.height / short_edge, *NUMERAL_WEIGHT_BY_HEIGHT))
        if line.is_window:
            size_weight = WINDOW_WEIGHT
        for digits, probability in _list_numerals(line).items():
            length_factor = min(0.55 + 0.2 * len(digits), 1.3)
            weights[digits].append((size_weight * length_factor * probability**0.8, line))
    return {digits: _combine_distinct(found) for digits, found in weights.items()}


def get_numeral_evidence(numeral: str, numerals: Mapping[str, float]) -> float:
    """A reading that lacks one end of `numeral` still counts for a little."""
    digits = "".join(filter(str.isdecimal, numeral))
    fragments = (
        weight * (0.6 if len(read) >= 4 or read[0] == "0" else 0.25)
        for read, weight in numerals.items()
        if read != digits and len(read) >= max(2, len(digits) - 1) and read in digits
    )
    return numerals.get(digits, 0) + max(fragments, default=0)


def build_lexicon(issuer: IssuerEntry, note_types: Sequence[NoteType]) -> Lexicon:
    units = {
        fold_inscription(unit)
        for currency in issuer.currencies.values()
        for unit in currency.printed
    }
    numbers = {fold_inscription(word): value for word, value in issuer.number_words.items()}
    for language in issuer.languages:
        numbers |= _spell_standard_values(language)
    phrases = {f"{word} {unit}": value for word, value in numbers.items() for unit in ("", *units)}
    for note_type in note_types:
        for phrase in map(fold_inscription, note_type.words):
            without_units = " ".join(word for word in phrase.split() if word not in units)
            phrases[phrase] = note_type.face_value
            phrases.setdefault(f"{without_units} ", note_type.face_value)
    lexicon = {phrase.replace(" ", ""): value for phrase, value in phrases.items()}
    # Older notes write Chinese and Japanese from right to left.
    mirrored = {
        phrase[::-1]: value
        for phrase, value in lexicon.items()
        if phrase and get_script(phrase[-1]) in IDEOGRAPHIC_SCRIPTS
    }
    return {phrase: value for phrase, value in (mirrored | lexicon).items() if len(phrase) > 1}


def list_passages(lines: Sequence[Line]) -> list[Reading]:
    """Return every reading, and each joined with the lines that continue it."""
    following = _find_following_lines(lines)
    passages: list[Reading] = []
    for line in lines:
        chain = [line]
        while len(chain) < 3 and chain[-1] in following:
            chain.append(following[chain[-1]])
        for readings in zip(*(link.readings for link in chain), strict=True):
            if max(reading.confidence for reading in readings) > 0.45:
                text = " ".join(reading.text for reading in readings)
                confidences = tuple(c for reading in readings for c in reading.confidences)
                passages.append(Reading(text, confidences))
    return passages


def weigh_number_words(passages: Sequence[Reading], lexicon: Lexicon) -> dict[float, float]:
    """Return the evidence for each value. FIVE does not count inside FIVE HUNDRED."""
    evidence: dict[float, float] = defaultdict(float)
    claimed_texts: list[str] = []
    found = [
        (occurrence, passage.folded_text.replace(" ", ""))
        for passage in passages
        for occurrence in _drop_overlapped(_find_number_words(passage, lexicon))
    ]
    for occurrence, text in sorted(found, key=lambda item: -item[0].evidence):
        matched = text[occurrence.start : occurrence.stop]
        if any(matched in other for other in claimed_texts):
            continue
        claimed_texts.append(matched)
        weight = min(occurrence.evidence * 0.55, 7)
        previous = evidence[occurrence.value]
        evidence[occurrence.value] = min(previous + weight * (0.3 if previous else 1), MAX_EVIDENCE)
    return evidence


def _list_numerals(line: Line) -> dict[str, float]:
    reading = line.best_reading
    letter_count = sum(
        confidence
        for character, confidence in zip(reading.text, reading.confidences, strict=True)
        if character.isalpha()
    )
    # In a line of words, a stray O or S has some probability of being a digit.
    numerals = {d: p * (1 if letter_count < 2 else p * 0.7) for d, p in line.numerals.items()}
    for match in _NUMBER_PATTERN.finditer(reading.text):
        digits = fold_text(match[0]).replace(" ", "")
        probability = min(reading.confidences[slice(*match.span())])
        numerals[digits] = max(numerals.get(digits, 0), probability * 0.8)
    return numerals


def _combine_distinct(found: list[tuple[float, Line]]) -> float:
    """Sum with diminishing returns, counting readings of the same spot once."""
    counted: list[Line] = []
    total = 0.0
    for weight, line in sorted(found, key=lambda item: -item[0]):
        center = line.corners.mean(axis=0)
        distances = (
            np.linalg.norm(other.corners.mean(axis=0) - center) / max(line.height, other.height)
            for other in counted
        )
        if all(distance > 0.8 for distance in distances):
            total += weight * 0.7 ** len(counted)
            counted.append(line)
    return min(total, MAX_EVIDENCE)


@cache
def _spell_standard_values(language: str) -> dict[str, float]:
    engine = RbnfEngine.for_language(language)
    return {
        fold_inscription(text.replace("\N{SOFT HYPHEN}", "")): value
        for value in sorted(STANDARD_VALUES)
        for text in engine.format_number(value).text_by_ruleset.values()
    }


def _find_following_lines(lines: Sequence[Line]) -> dict[Line, Line]:
    """Map each line to the nearest one that starts where it ends or lies just below it."""
    lines = [line for line in lines if not line.is_window and line.best_reading.confidence > 0.45]
    centers = np.array([line.corners.mean(axis=0) for line in lines])
    directions = np.array([get_direction(line.corners) for line in lines])
    sizes = np.array([get_quad_size(line.corners) for line in lines])
    following: dict[Line, Line] = {}
    for line, center, direction, size in zip(lines, centers, directions, sizes, strict=True):
        along = (centers - center) @ direction
        below = (centers - center) @ (-direction[1], direction[0])
        half_widths, heights = (sizes[:, 0] + size[0]) / 2, (sizes[:, 1] + size[1]) / 2
        is_beside = (np.abs(below) < heights / 2) & (along > half_widths * 0.6)
        is_below = (below >= heights / 2) & (np.abs(along) < half_widths * 0.8)
        gaps = np.where(is_beside, (along - half_widths) / heights / 3, below / heights)
        is_similar = (directions @ direction > 0.9) & (np.abs(sizes[:, 1] - size[1]) < heights)
        gaps = np.where((is_beside | is_below) & is_similar, gaps, np.inf)
        if gaps.min() < 1.7:
            following[line] = lines[int(gaps.argmin())]
    return following


def _find_number_words(passage: Reading, lexicon: Lexicon) -> Iterator[_Occurrence]:
    tokens = passage.folded_text.split()
    text = "".join(tokens)
    boundaries = {0, *accumulate(map(len, tokens))}
    for phrase, _, _ in process.extract(
        text, list(lexicon), scorer=fuzz.partial_ratio, score_cutoff=80, limit=None
    ):
        value = lexicon[phrase]
        script = get_script(phrase[-1])
        if script in IDEOGRAPHIC_SCRIPTS:
            start = text.find(phrase)
            if start >= 0:
                yield _Occurrence(value, start, start + len(phrase), 3 * len(phrase))
            continue
        alignment = fuzz.partial_ratio_alignment(phrase, text)
        if alignment is None or len(text) < 0.75 * len(phrase):
            continue
        start, stop = alignment.dest_start, alignment.dest_end
        error_count = Levenshtein.distance(phrase, text[start:stop])
        is_whole = start in boundaries and stop in boundaries
        evidence = len(phrase) - 2.5 * error_count + (1.5 if is_whole else -2)
        if evidence >= 4 and (len(phrase) > 5 or not error_count):
            yield _Occurrence(value, start, stop, evidence * min(1, passage.confidence + 0.2))


def _drop_overlapped(occurrences: Iterator[_Occurrence]) -> list[_Occurrence]:
    kept: list[_Occurrence] = []
    for occurrence in sorted(occurrences, key=lambda item: -item.evidence):
        if all(occurrence.start >= other.stop or occurrence.stop <= other.start for other in kept):
            kept.append(occurrence)
    return kept
