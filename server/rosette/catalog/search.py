"""Finds types by what people type: "20 pesos mexico", "zimbabwe trillion", "P-91"."""

import re
import string
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, datetime
from functools import cache

from rapidfuzz import fuzz, process

from rosette.catalog.models import Catalog, NoteType
from rosette.catalog.text import fold_text

MAX_TERM_COUNT = 12
PREFIX_FACTOR = 0.7
MISSPELLING_FACTOR = 0.5
MIN_MISSPELLING_SIMILARITY = 80
_PICK_PATTERN = re.compile(r"\b(?:pick|p)[\s#.-]*([a-z]{0,2}\d+[a-z]{0,2})\b", re.IGNORECASE)
_GROUP_SEPARATOR_PATTERN = re.compile(r"(?<=\d)[,.' ](?=\d{3}\b)")
_SCALE_NAMES = {10**3: "thousand", 10**6: "million", 10**9: "billion", 10**12: "trillion"}
_CURRENCY_SIGNS = str.maketrans({"$": " dollar ", "€": " euro ", "£": " pound ", "₹": " rupee "})
_COUNTRY_ALIASES = {
    "US": "USA America American",
    "GB": "UK Britain British England",
    "SU": "USSR Soviet Union Russia",
    "TR": "Turkey",
    "MM": "Burma Myanmar",
    "NL": "Holland Dutch",
    "AE": "UAE",
}

Scores = dict[NoteType, float]


def search_catalog(catalog: Catalog, query: str, *, include_pick_numbers: bool) -> list[NoteType]:
    """Return the types that match every term, best first and then newest first."""
    index = _build_index(catalog)
    pick_numbers = _PICK_PATTERN.findall(query)
    if pick_numbers and not include_pick_numbers:
        return []
    terms = _split_terms(_PICK_PATTERN.sub(" ", query))[:MAX_TERM_COUNT]
    matches = [index.find_term(term) for term in terms]
    matches += [index.by_pick_number.get(pick.upper(), {}) for pick in pick_numbers]
    if not matches:
        return []
    found = set(matches[0]).intersection(*matches[1:])
    return sorted(
        found,
        key=lambda item: (-sum(m[item] for m in matches), -item.years[0], item.face_value, item.id),
    )


class _Index:
    def __init__(self, note_types: Iterable[NoteType]) -> None:
        self.by_pick_number: dict[str, Scores] = defaultdict(dict)
        self._by_term: dict[str, Scores] = defaultdict(dict)
        for note_type in note_types:
            for weight, text in _list_fields(note_type):
                for term in _split_terms(text):
                    self._by_term[term].setdefault(note_type, weight)
            for pick in filter(None, (variety.pick for variety in note_type.varieties)):
                for key in (pick, pick.rstrip(string.ascii_lowercase)):
                    self.by_pick_number[key.upper()][note_type] = 1
        self._words = sorted(term for term in self._by_term if not term.isdecimal())

    def find_term(self, term: str) -> Scores:
        """Match a number exactly, and a word also by its start or with a small misspelling."""
        if term.isdecimal():
            return self._by_term.get(term, {})
        start, stop = bisect_left(self._words, term), bisect_left(self._words, term + "\U0010ffff")
        factors = {word: 1 if word == term else PREFIX_FACTOR for word in self._words[start:stop]}
        if not factors:
            similar = process.extract(
                term, self._words, scorer=fuzz.ratio, score_cutoff=MIN_MISSPELLING_SIMILARITY
            )
            factors = {word: MISSPELLING_FACTOR for word, _, _ in similar}
        scores: Scores = {}
        for word, factor in factors.items():
            for note_type, weight in self._by_term[word].items():
                scores[note_type] = max(scores.get(note_type, 0), weight * factor)
        return scores


@cache
def _build_index(catalog: Catalog) -> _Index:
    return _Index(catalog.types.values())


def _split_terms(text: str) -> list[str]:
    return fold_text(_GROUP_SEPARATOR_PATTERN.sub("", text).translate(_CURRENCY_SIGNS)).split()


def _list_fields(note_type: NoteType) -> list[tuple[float, str]]:
    """Return the searchable texts in descending order of weight."""
    issuer, currency, value = note_type.issuer, note_type.currency, note_type.face_value
    first_year, last_year = note_type.years
    years = range(first_year, (last_year or datetime.now(UTC).year) + 1)
    scale = max((scale for scale in _SCALE_NAMES if value >= scale), default=None)
    scaled_value = f"{value // scale:.0f} {_SCALE_NAMES[scale]}" if scale else ""
    return [
        (4, note_type.label),
        (4, note_type.numeral),
        (4, issuer.country),
        (3, _COUNTRY_ALIASES.get(issuer.country_code or "", "")),
        (3, f"{currency.unit} {currency.plural} {currency.code or ''} {issuer.country_code or ''}"),
        (2, scaled_value),
        (2, " ".join(map(str, years))),
        (2, issuer.name),
        (2, note_type.series.name),
        (1.5, f"{note_type.front.subject or ''} {note_type.back.subject or ''}"),
        (1, " ".join((*note_type.words, *issuer.printed_names, *currency.printed))),
        (1, " ".join(note_type.front.colors)),
    ]
