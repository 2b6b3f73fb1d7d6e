"""Evidence for a face value from number words."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import accumulate

from rapidfuzz import fuzz, process
from rapidfuzz.distance import Levenshtein
from unicode_rbnf import RbnfEngine

from rosette.analysis.matching.vocabulary import IDEOGRAPHIC_SCRIPTS, UNSPACED_SCRIPTS, split_words
from rosette.analysis.reading.lines import Reading
from rosette.catalog.entries import IssuerEntry
from rosette.catalog.models import NoteType
from rosette.catalog.text import fold_inscription, get_script

STANDARD_VALUES = frozenset(
    {3, 15, 30, 300} | {base * 10**power for base in (1, 2, 25, 5) for power in range(10)}
)
# Commemoratives often take an anniversary as their value.
ANNIVERSARY_VALUES = frozenset({40, 60, 70, 75, 80})
SCALES = frozenset({10**3, 10**6, 10**9, 10**12})
MIN_SIMILARITY = 75
MIN_LETTER_COUNT = 4
MAX_EVIDENCE = 9


@dataclass(frozen=True)
class _Occurrence:
    """`letter_count` is what remains after subtracting for errors and adding for context."""

    value: float
    text: str
    span: range
    letter_count: float


class Lexicon:
    """The number words of one issuer, folded and without spaces or units."""

    def __init__(self, issuer: IssuerEntry, note_types: Sequence[NoteType]) -> None:
        printed_units = (unit for item in issuer.currencies.values() for unit in item.printed)
        self._units = {word for unit in printed_units for word in fold_inscription(unit).split()}
        self._values: dict[str, float] = {}
        for language in issuer.languages:
            self._values |= _spell_standard_values(language)
        for word, value in issuer.number_words.items():
            self._values[self._remove_units(word)] = value
        # TEN means 10 on a ten-cent note too, so a type is known by the numbers that it spells.
        self.spelled_values: dict[str, set[float]] = {}
        for note_type in sorted(note_types, key=lambda item: item.face_value < 1):
            phrases = filter(None, map(self._remove_units, note_type.words))
            values = {self._values.setdefault(phrase, note_type.face_value) for phrase in phrases}
            self.spelled_values[note_type.id] = values | {note_type.face_value}
        self.subunit_words = _collect_words(item for item in note_types if item.face_value < 1)
        self.subunit_words -= _collect_words(item for item in note_types if item.face_value >= 1)
        self._phrases = [phrase for phrase in self._values if phrase]

    def weigh_values(self, passages: Sequence[Reading]) -> dict[float, float]:
        """Return the evidence for each value. FIVE does not count inside FIVE HUNDRED."""
        occurrences = [
            occurrence
            for passage in passages
            for occurrence in _drop_overlapped(self._search_passage(passage))
        ]
        evidence: dict[float, float] = defaultdict(float)
        counted_texts: list[str] = []
        for occurrence in sorted(occurrences, key=lambda item: -item.letter_count):
            if not any(occurrence.text in text for text in counted_texts):
                counted_texts.append(occurrence.text)
                previous = evidence[occurrence.value]
                weight = min(occurrence.letter_count * 0.65, 7) * (0.3 if previous else 1)
                evidence[occurrence.value] = min(previous + weight, MAX_EVIDENCE)
        return evidence

    def _remove_units(self, phrase: str) -> str:
        words = [word for word in fold_inscription(phrase).split() if word not in self._units]
        text = "".join(words)
        for unit in self._units:
            # These scripts join the unit to the number.
            if get_script(unit[0]) in (*IDEOGRAPHIC_SCRIPTS, *UNSPACED_SCRIPTS, "HANGUL"):
                text = text.removesuffix(unit)
        return "" if text.isdecimal() else text

    def _search_passage(self, passage: Reading) -> Iterator[_Occurrence]:
        tokens = passage.folded_text.split()
        orders = [tokens]
        if any(get_script(token[0]) in IDEOGRAPHIC_SCRIPTS for token in tokens):
            # Older notes write Chinese and Japanese from right to left.
            orders.append([token[::-1] for token in reversed(tokens)])
        for ordered in orders:
            text = "".join(ordered)
            boundaries = {0, *accumulate(map(len, ordered))}
            for phrase, _, _ in process.extract(
                text,
                self._phrases,
                scorer=fuzz.partial_ratio,
                score_cutoff=MIN_SIMILARITY,
                limit=None,
            ):
                alignment = fuzz.partial_ratio_alignment(phrase, text)
                if alignment and len(text) >= 0.75 * len(phrase):
                    span = range(alignment.dest_start, alignment.dest_end)
                    count = self._count_letters(phrase, text, span, boundaries)
                    if count >= MIN_LETTER_COUNT:
                        count *= min(1, passage.confidence + 0.2)
                        yield _Occurrence(
                            self._values[phrase], text[span.start : span.stop], span, count
                        )

    def _count_letters(self, phrase: str, text: str, span: range, boundaries: set[int]) -> float:
        """A match counts for more when it is a whole word, and most when the unit follows it."""
        error_count = Levenshtein.distance(phrase, text[span.start : span.stop])
        has_unit = any(
            fuzz.ratio(unit, text[span.stop : span.stop + len(unit)]) >= 70 for unit in self._units
        )
        if get_script(phrase[-1]) in IDEOGRAPHIC_SCRIPTS:
            return 0 if error_count else 2.5 * len(phrase) + 3 * has_unit
        is_whole = span.start in boundaries and (has_unit or span.stop in boundaries)
        context = (1.5 if is_whole else -2) + 3 * has_unit
        return len(phrase) - 3 * error_count + context


@cache
def _spell_standard_values(language: str) -> dict[str, float]:
    engine = RbnfEngine.for_language(language)
    spellings = {
        fold_inscription(text).replace(" ", ""): value
        for value in sorted(STANDARD_VALUES | ANNIVERSARY_VALUES)
        for text in engine.format_number(value).text_by_ruleset.values()
    }
    for scale in SCALES:
        # "five million" gives the bare word "million", which may stand beside a numeral.
        words = fold_inscription(engine.format_number(5 * scale).text).split()
        if len(words) == 2 and words[0] == fold_inscription(engine.format_number(5).text):
            spellings.setdefault(words[1], scale)
    return {text: value for text, value in spellings.items() if text.isalpha()}


def add_scaled_values(
    words: Mapping[float, float], numerals: Mapping[str, float]
) -> dict[float, float]:
    """Add 50,000 where FIFTY or 50 was read in one place and THOUSAND in another."""
    multipliers = [
        (float(digits), weight) for digits, weight in numerals.items() if len(digits) < 4
    ]
    combined = dict(words)
    for scale in words.keys() & SCALES:
        for multiplier, weight in (*multipliers, *words.items()):
            if multiplier in STANDARD_VALUES and 1 < multiplier < 1000 and weight >= 2.5:
                evidence = 0.9 * weight + min(weight, words[scale])
                combined[multiplier * scale] = max(
                    combined.get(multiplier * scale, 0), min(evidence, MAX_EVIDENCE)
                )
    return combined


def _collect_words(note_types: Iterable[NoteType]) -> set[str]:
    return {word for item in note_types for phrase in item.words for word in split_words(phrase)}


def _drop_overlapped(occurrences: Iterable[_Occurrence]) -> list[_Occurrence]:
    kept: list[_Occurrence] = []
    for occurrence in sorted(occurrences, key=lambda item: -item.letter_count):
        if not any(set(occurrence.span) & set(other.span) for other in kept):
            kept.append(occurrence)
    return kept
