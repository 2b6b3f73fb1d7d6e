"""Finds the wording and the serials that mark replicas and specimens."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from functools import cache, lru_cache
from pathlib import Path

import msgspec
from rapidfuzz import fuzz

from rosette.analysis.findings import SideFindings, TextLine
from rosette.catalog.models import NoteType

DATA_DIRECTORY = Path(__file__).parent / "data"
LINE_SEPARATOR = "||||"
MAX_PHRASE_LENGTH = 40
MIN_PHRASE_SIMILARITY = 87
MIN_PHRASE_CONFIDENCE = 0.6
MIN_WORD_CONFIDENCE = 0.85
MIN_OVERPRINT_SIZE = 0.1


class Wording(msgspec.Struct, frozen=True, forbid_unknown_fields=True):
    replica_phrases: tuple[str, ...]
    replica_denials: tuple[str, ...]
    replica_words: tuple[str, ...]
    specimen_words: tuple[str, ...]
    clause_stems: tuple[str, ...]


class ReplicaSerial(msgspec.Struct, frozen=True, forbid_unknown_fields=True):
    country_code: str
    serial: str
    face_value: float | None = None


def find_replica_wording(sides: Sequence[SideFindings], note_type: NoteType | None) -> str | None:
    """Return the first replica marking on `sides` that the real `note_type` does not carry."""
    is_specimen = has_specimen_overprint(sides)
    genuine_type = note_type if note_type and not note_type.is_replica else None
    inscriptions = (*genuine_type.front.text, *genuine_type.back.text) if genuine_type else ()
    genuine_text = _normalize_text(" ".join(inscriptions))
    for side in sides:
        markings = _find_replica_phrases(side.lines)
        if not is_specimen:
            markings += _find_denials(side.lines) + _find_replica_words(side.lines)
        for marking in markings:
            if _normalize_text(marking) not in genuine_text:
                return marking
    return None


def has_specimen_overprint(sides: Sequence[SideFindings]) -> bool:
    words = _load_wording().specimen_words
    lines = [line for side in sides for line in side.lines]
    return bool(_find_whole_lines(lines, words) or _find_overprints(lines, words))


def is_replica_serial(serial: str, country_code: str | None, face_value: float | None) -> bool:
    return any(
        (entry.serial, entry.country_code) == (serial, country_code)
        and entry.face_value in (None, face_value)
        for entry in _load_replica_serials()
    )


def _find_replica_phrases(lines: Sequence[TextLine]) -> list[str]:
    # The padding keeps a short text, such as "MONEY", from matching a phrase that contains it.
    text = _join_texts(lines, MIN_PHRASE_CONFIDENCE).ljust(MAX_PHRASE_LENGTH, "|")
    return [
        phrase
        for phrase in _load_wording().replica_phrases
        if fuzz.partial_ratio(_normalize_text(phrase), text, score_cutoff=MIN_PHRASE_SIMILARITY)
    ]


def _find_denials(lines: Sequence[TextLine]) -> list[str]:
    return _find_substrings(lines, _load_wording().replica_denials, MIN_WORD_CONFIDENCE)


def _find_replica_words(lines: Sequence[TextLine]) -> list[str]:
    """Beside a legal clause, a small word may be a piece of it; only a large overprint counts."""
    wording = _load_wording()
    has_clause = _find_substrings(lines, wording.clause_stems, MIN_PHRASE_CONFIDENCE)
    small_matches = [] if has_clause else _find_whole_lines(lines, wording.replica_words)
    return small_matches + _find_overprints(lines, wording.replica_words)


def _find_overprints(lines: Sequence[TextLine], words: Iterable[str]) -> list[str]:
    """An overprint is large, and is often read as one line with the print that it covers."""
    tokens = {
        _normalize_text(token)
        for line in lines
        if line.confidence >= MIN_PHRASE_CONFIDENCE
        and min(line.box.h, line.box.w) >= MIN_OVERPRINT_SIZE
        for token in (line.text, *line.text.split())
    }
    return [word for word in words if _normalize_text(word) in tokens]


def _find_substrings(
    lines: Sequence[TextLine], phrases: Iterable[str], min_confidence: float
) -> list[str]:
    text = _join_texts(lines, min_confidence)
    return [phrase for phrase in phrases if _normalize_text(phrase) in text]


def _find_whole_lines(lines: Sequence[TextLine], words: Iterable[str]) -> list[str]:
    """Return the `words` that make up a line, once or repeated."""
    texts = _list_texts(lines, MIN_WORD_CONFIDENCE)
    unrepeated_texts = {re.sub(r"^(.+?)\1+$", r"\1", text) for text in texts}
    return [word for word in words if _normalize_text(word) in unrepeated_texts]


def _join_texts(lines: Sequence[TextLine], min_confidence: float) -> str:
    return LINE_SEPARATOR.join(_list_texts(lines, min_confidence))


def _list_texts(lines: Sequence[TextLine], min_confidence: float) -> list[str]:
    texts = (_normalize_text(line.text) for line in lines if line.confidence >= min_confidence)
    return [text for text in texts if text]


@lru_cache(maxsize=2048)
def _normalize_text(text: str) -> str:
    """Return the letters and digits of `text` in upper case, without accents."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text)).upper()


@cache
def _load_wording() -> Wording:
    return msgspec.yaml.decode((DATA_DIRECTORY / "wording.yaml").read_bytes(), type=Wording)


@cache
def _load_replica_serials() -> tuple[ReplicaSerial, ...]:
    content = (DATA_DIRECTORY / "replica_serials.yaml").read_bytes()
    return msgspec.yaml.decode(content, type=tuple[ReplicaSerial, ...])
