"""How much of the clearly read text the catalog accounts for."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.vocabulary import Vocabulary, list_type_phrases
from rosette.analysis.reading.lines import Line
from rosette.catalog import NoteType
from rosette.catalog.entries import IssuerEntry

CLEAR_CONFIDENCE = 0.9
CLEAR_SCRIPTS = ("", "CYRILLIC", "GREEK")
MIN_LETTER_COUNT = 4
MIN_UNKNOWN_LETTER_COUNT = 7
MAX_UNKNOWN_EXPLAINED_SHARE = 0.3


@dataclass(frozen=True)
class _Explanation:
    line: Line
    letter_count: int
    explained_count: float


def measure_explained_share(
    vocabulary: Vocabulary, issuer: IssuerEntry, evidence: Sequence[SideEvidence]
) -> float:
    """Return the share of clearly read letters that belong to words which `issuer` prints."""
    explanations = [
        explanation
        for side in evidence
        for explanation in _explain_lines(
            vocabulary, vocabulary.credit_issuer(issuer.id, side.word_hits), side
        )
    ]
    explained_count = sum(item.explained_count for item in explanations)
    # The constants keep one stray word on a nearly wordless side from deciding the share.
    return (explained_count + 6) / (sum(item.letter_count for item in explanations) + 12)


def count_unknown_lines(
    vocabulary: Vocabulary, note_type: NoteType, evidence: Sequence[SideEvidence]
) -> int:
    """Count the clear lines of words, dates aside, that `note_type` is not known to print."""
    phrases = list_type_phrases(note_type)
    return sum(
        item.letter_count >= MIN_UNKNOWN_LETTER_COUNT
        and item.explained_count < MAX_UNKNOWN_EXPLAINED_SHARE * item.letter_count
        and not item.line.is_window
        and not any(map(str.isdecimal, item.line.best_reading.text))
        for side in evidence
        for item in _explain_lines(
            vocabulary, vocabulary.credit_words(phrases, side.word_hits), side
        )
    )


def _explain_lines(
    vocabulary: Vocabulary, word_credits: Mapping[str, float], side: SideEvidence
) -> Iterator[_Explanation]:
    explained_counts: dict[Line, float] = defaultdict(float)
    for word, credit in word_credits.items():
        for line in side.word_hits[word].lines:
            explained_counts[line] += len(word) * credit / vocabulary.weights[word]
    for line in side.lines:
        reading = line.best_reading
        letter_count = sum(map(str.isalpha, reading.folded_text))
        is_clear = reading.confidence > CLEAR_CONFIDENCE and reading.script in CLEAR_SCRIPTS
        if is_clear and letter_count >= MIN_LETTER_COUNT:
            yield _Explanation(line, letter_count, min(explained_counts[line], letter_count))
