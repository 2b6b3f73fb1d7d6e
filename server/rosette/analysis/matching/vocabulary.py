"""The words printed on the catalog's notes, and a search for them in noisy text."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import pairwise

from rapidfuzz import fuzz, process

from rosette.analysis.reading.lines import Line, Reading
from rosette.catalog import Catalog
from rosette.catalog.entries import IssuerEntry
from rosette.catalog.models import NoteType
from rosette.catalog.text import fold_inscription, get_script

IDEOGRAPHIC_SCRIPTS = ("CJK", "HIRAGANA", "KATAKANA")
UNSPACED_SCRIPTS = ("THAI", "LAO", "KHMER", "MYANMAR")
PIECE_LENGTH = 6
WEIGHT_BY_LENGTH = {2: 0.12, 3: 0.35, 4: 0.6, 5: 0.75, 6: 0.9}
MIN_SIMILARITY = 0.78
MIN_NAME_SIMILARITY = 92
NAME_WORD_STRENGTH = 0.7
MIN_READING_CONFIDENCE = 0.35
MIN_PHRASE_COVERAGE = 0.25
# Text that a better word already explains counts this much for a second word.
CLAIMED_TEXT_FACTOR = 0.4


@dataclass(frozen=True)
class WordHit:
    """`strength` is 0 to 1, and that of the best occurrence; `lines` hold all the clear ones."""

    strength: float
    lines: tuple[Line, ...]


WordHits = Mapping[str, WordHit]


@cache
def split_words(phrase: str) -> tuple[str, ...]:
    """Return the folded words. Scripts without spaces are cut into short pieces."""
    words: list[str] = []
    for token in fold_inscription(phrase).split():
        script = get_script(token[0])
        if script in IDEOGRAPHIC_SCRIPTS:
            words += [token[start : start + 2] for start in range(len(token) - 1)]
        elif script in UNSPACED_SCRIPTS:
            piece_count = max(1, round(len(token) / PIECE_LENGTH))
            cuts = [len(token) * index // piece_count for index in range(piece_count + 1)]
            words += [token[start:stop] for start, stop in pairwise(cuts)]
        elif len(token) >= (3 if token.isdecimal() else 2):
            words.append(token)
    return tuple(dict.fromkeys(words))


def list_issuer_phrases(issuer: IssuerEntry) -> tuple[str, ...]:
    units = (unit for currency in issuer.currencies.values() for unit in currency.printed)
    return (*issuer.printed_names, *units)


@cache
def list_imprints(note_type: NoteType) -> tuple[str, ...]:
    """Return the printer's and the signers' names, which may stand on either side."""
    imprints = note_type.printer.imprints if note_type.printer else ()
    signers = {name for variety in note_type.varieties for name in variety.signatures}
    return (*imprints, *sorted(signers))


def list_type_phrases(note_type: NoteType) -> tuple[str, ...]:
    """Return every phrase that may stand on either side of the type."""
    return (
        *note_type.issuer.printed_names,
        *note_type.currency.printed,
        *note_type.words,
        *list_imprints(note_type),
        *note_type.front.text,
        *note_type.back.text,
    )


class Vocabulary:
    def __init__(self, catalog: Catalog) -> None:
        phrases_by_issuer = {
            issuer.id: set(list_issuer_phrases(issuer)) for issuer in catalog.issuers.values()
        }
        for note_type in catalog.types.values():
            phrases_by_issuer[note_type.issuer.id].update(list_type_phrases(note_type))
        self.issuer_ids_by_word: dict[str, set[str]] = defaultdict(set)
        self._phrases_by_issuer_word: dict[tuple[str, str], list[str]] = defaultdict(list)
        for issuer_id, phrases in phrases_by_issuer.items():
            for phrase in sorted(phrases):
                for word in split_words(phrase):
                    self.issuer_ids_by_word[word].add(issuer_id)
                    self._phrases_by_issuer_word[issuer_id, word].append(phrase)
        self.weights = {
            word: _weigh_word(word, len(issuer_ids))
            for word, issuer_ids in self.issuer_ids_by_word.items()
        }
        self._words_by_trigram: dict[str, list[str]] = defaultdict(list)
        for word in self.weights:
            if len(word) >= 4 and not word.isdecimal():
                for trigram in _list_trigrams(word):
                    self._words_by_trigram[trigram].append(word)
        self._names_by_text = {
            fold_inscription(name).replace(" ", ""): name
            for issuer in catalog.issuers.values()
            for name in issuer.printed_names
        }
        self._name_texts = sorted(self._names_by_text)
        # A photo's lines are searched again after each further step of reading.
        self._search_reading = lru_cache(maxsize=1024)(self._search_reading_uncached)

    def find_words(self, lines: Sequence[Line]) -> WordHits:
        strengths: dict[str, dict[Line, float]] = defaultdict(dict)
        for line in lines:
            for reading in filter(line.is_plausible, line.readings):
                for word, strength in self._search_reading(reading).items():
                    strengths[word][line] = max(strengths[word].get(line, 0), strength)
        hits = {}
        for word, by_line in strengths.items():
            best = max(by_line.values())
            hits[word] = WordHit(best, tuple(line for line in by_line if by_line[line] >= best / 2))
        return hits

    def measure_coverage(self, phrase: str, hits: WordHits) -> float:
        """Return the share of the phrase's letters that lie in words that were found."""
        words = split_words(phrase)
        if hits.keys().isdisjoint(words):
            return 0
        found = sum(len(word) * hits[word].strength for word in words if word in hits)
        return found / sum(map(len, words))

    def credit_words(self, phrases: Iterable[str], hits: WordHits) -> dict[str, float]:
        """Return each found word's weight, reduced where the rest of its phrase is missing."""
        word_credits: dict[str, float] = {}
        for phrase in phrases:
            if coverage := self.measure_coverage(phrase, hits):
                for word in split_words(phrase):
                    if word in hits:
                        credit = self.weights[word] * hits[word].strength * coverage**0.7
                        word_credits[word] = max(word_credits.get(word, 0), credit)
        return word_credits

    def credit_issuer(self, issuer_id: str, hits: WordHits) -> dict[str, float]:
        """Credit the words of every phrase that the issuer prints."""
        phrases = (
            phrase
            for word in hits
            for phrase in self._phrases_by_issuer_word.get((issuer_id, word), ())
        )
        return self.credit_words(dict.fromkeys(phrases), hits)

    def weigh_missing_phrases(self, phrases: Iterable[str], hits: WordHits) -> list[float]:
        """Return the weight of each phrase of which hardly anything was found."""
        return [
            sum(self.weights[word] for word in split_words(phrase))
            for phrase in phrases
            if self.measure_coverage(phrase, hits) < MIN_PHRASE_COVERAGE
        ]

    def _search_reading_uncached(self, reading: Reading) -> dict[str, float]:
        if reading.confidence < MIN_READING_CONFIDENCE:
            return {}
        tokens = reading.folded_text.split()
        text = "".join(tokens)
        strengths = dict(self._search_inexact(text, reading.confidence))
        # Short words arise from noise by chance, so they count only as far as the reading is sure.
        for word in {*tokens, *_list_ideograph_pairs(text)} & self.weights.keys():
            strengths[word] = max(strengths.get(word, 0), reading.confidence**2)
        for word in self._search_issuer_name(text):
            strengths[word] = max(strengths.get(word, 0), NAME_WORD_STRENGTH * reading.confidence)
        return strengths

    def _search_issuer_name(self, text: str) -> tuple[str, ...]:
        """Return the words of the name that `text` nearly is: CHLE is CHILE only in its context."""
        found = process.extractOne(
            text, self._name_texts, scorer=fuzz.ratio, score_cutoff=MIN_NAME_SIMILARITY
        )
        return split_words(self._names_by_text[found[0]]) if found else ()

    def _search_inexact(self, text: str, confidence: float) -> Iterator[tuple[str, float]]:
        shared_counts = Counter(
            word
            for trigram in _list_trigrams(text)
            for word in self._words_by_trigram.get(trigram, ())
        )
        occurrences = []
        for word, shared_count in shared_counts.items():
            if shared_count * 4 >= len(word) - 2:
                similarity, span = _align_word(word, text)
                if similarity >= (1 if len(word) == 4 else MIN_SIMILARITY):
                    # A match means more the more letters it has, and less for each wrong one.
                    letter_count = len(word) * (1 - 2.2 * (1 - similarity))
                    occurrences.append((letter_count, word, span))

        claimed: set[int] = set()
        for letter_count, word, span in sorted(occurrences, reverse=True, key=lambda o: o[:2]):
            strength = min(1, letter_count / min(len(word), 9)) * min(1, (letter_count - 1) / 4.5)
            strength *= min(1, confidence + len(word) / 30)
            is_claimed = len(claimed.intersection(span)) > 0.6 * len(span)
            claimed.update(span)
            yield word, strength * (CLAIMED_TEXT_FACTOR if is_claimed else 1)


def _align_word(word: str, text: str) -> tuple[float, range]:
    """Return the similarity, 0 to 1, and the span of the best occurrence of the whole word."""
    if len(text) <= len(word):
        return fuzz.ratio(word, text) / 100, range(len(text))
    alignment = fuzz.partial_ratio_alignment(word, text, score_cutoff=100 * MIN_SIMILARITY)
    if alignment is None:
        return 0, range(0)
    return alignment.score / 100, range(alignment.dest_start, alignment.dest_end)


def _list_trigrams(text: str) -> set[str]:
    return {text[start : start + 3] for start in range(len(text) - 2)}


def _list_ideograph_pairs(text: str) -> Iterator[str]:
    """Yield both orders, because older notes write Chinese and Japanese from right to left."""
    for first, second in pairwise(text):
        if get_script(first) in IDEOGRAPHIC_SCRIPTS:
            yield from (first + second, second + first)


def _weigh_word(word: str, issuer_count: int) -> float:
    """Weigh a word by how unlikely it is to be read by chance, and by how few issuers use it."""
    if word.isdecimal():
        return 0.6
    script = get_script(word[0])
    # Without their dots, Arabic letters have fewer shapes, so short words match by chance.
    length = max(2, len(word) - 1) if script == "ARABIC" else len(word)
    length_factor = 0.6 if script in IDEOGRAPHIC_SCRIPTS else WEIGHT_BY_LENGTH.get(length, 1)
    return length_factor * max(0.8, 4.5 - math.log(issuer_count))
