"""Ranks the catalog's types, and each issuer's uncatalogued notes, against one or two photos."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rosette.analysis.matching.dates import select_type_year
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.number_words import STANDARD_VALUES, Lexicon
from rosette.analysis.matching.scoring import IssuerScorer, SideScore, score_digit_scripts
from rosette.analysis.matching.serial_shapes import SerialShapes
from rosette.analysis.matching.timeline import Timeline
from rosette.analysis.matching.vocabulary import Vocabulary, WordHits, list_issuer_phrases
from rosette.catalog import Catalog, NoteType
from rosette.catalog.entries import IssuerEntry, Rarity, Tender

MAX_ISSUER_COUNT = 12
ISSUER_SCORE_WINDOW = 8
VALUE_SCORE_WINDOW = 7
WIDELY_HELD_PRIOR = 0.7
FANTASY_PRIOR = -2
IN_PRINT_PRIOR = 0.3
SPENDABLE_PRIOR = 0.5
COMMEMORATIVE_PRIOR = -1.2
WORDLESS_SCORE = -1.2
MIN_NAME_LEAD = 2
MAX_NAME_BONUS = 4
# Native digits narrow the issuer down to a region, and no further.
SCRIPT_EVIDENCE_FACTOR = 0.5
UNCATALOGUED_PRIOR = -2.2
SHARED_WORDING_FACTOR = 0.7
VALUELESS_SCORE = -2
# Beyond this, a type's lead in wording mostly means that its siblings' entries list less of theirs.
MAX_TEXT_SCORE_LEAD = 3
EXCESS_TEXT_FACTOR = 0.9
_RARITY_PRIORS = {Rarity.SCARCE: -0.3, Rarity.RARE: -1, Rarity.VERY_RARE: -1.5}


@dataclass(frozen=True)
class Candidate:
    """`note_type` is null, and `sides` empty, for a note of the issuer outside the catalog.

    `issuer_evidence` and `value_evidence` are the parts of `score` that establish each.
    """

    issuer: IssuerEntry
    face_value: float
    note_type: NoteType | None
    sides: tuple[SideScore, ...]
    score: float
    issuer_evidence: float
    value_evidence: float

    @property
    def text_score(self) -> float:
        return sum(side.text + side.missing_text for side in self.sides)


@dataclass(frozen=True)
class _IssuerResult:
    candidates: list[Candidate]
    name_score: float
    text_score: float


class Matcher:
    def __init__(self, catalog: Catalog) -> None:
        self.vocabulary = Vocabulary(catalog)
        self._serial_shapes = SerialShapes(catalog)
        self._issuers = catalog.issuers
        self._types: dict[str, list[NoteType]] = defaultdict(list)
        for note_type in catalog.types.values():
            self._types[note_type.issuer.id].append(note_type)
        self._lexicons: dict[str, Lexicon] = {
            issuer.id: Lexicon(issuer, self._types[issuer.id])
            for issuer in catalog.issuers.values()
        }

    def score_gap(self, note_type: NoteType, evidence: Sequence[SideEvidence]) -> float:
        """Negative if the photos could as well show a neighboring design that the catalog lacks."""
        printed_years = {year for side in evidence for year in side.printed_years}
        timeline = Timeline(note_type.issuer, self._types[note_type.issuer.id])
        return timeline.score_gap(note_type, select_type_year(printed_years, note_type))

    def credit_issuers(self, hits: WordHits) -> dict[str, dict[str, float]]:
        """Return the word credits of the issuers that print the most telling of these words."""
        bounds: dict[str, float] = defaultdict(float)
        for word, hit in hits.items():
            for issuer_id in self.vocabulary.issuer_ids_by_word[word]:
                bounds[issuer_id] += self.vocabulary.weights[word] * hit.strength
        leaders = sorted(bounds, key=lambda key: (-bounds[key], key))[: 2 * MAX_ISSUER_COUNT]
        return {issuer_id: self.vocabulary.credit_issuer(issuer_id, hits) for issuer_id in leaders}

    def rank_candidates(self, evidence: Sequence[SideEvidence]) -> list[Candidate]:
        results = [
            self._score_issuer(issuer, evidence) for issuer in self._select_issuers(evidence)
        ]
        candidates = [
            candidate for result in _favor_named_issuer(results) for candidate in result.candidates
        ]
        return sorted(candidates, key=lambda candidate: -candidate.score)

    def _select_issuers(self, evidence: Sequence[SideEvidence]) -> list[IssuerEntry]:
        scores: dict[str, float] = defaultdict(float)
        for side in evidence:
            for issuer_id, word_credits in self.credit_issuers(side.word_hits).items():
                scores[issuer_id] += sum(word_credits.values())
            for issuer_id, score in self._serial_shapes.score_issuers(side.serial_lines).items():
                scores[issuer_id] += score
            for issuer in self._issuers.values():
                scores[issuer.id] += score_digit_scripts(issuer, side)
        # Issuers that share a serial shape or a script tie, and arrive in the order of a set.
        ranked = sorted(
            scores, key=lambda key: (-scores[key], not self._issuers[key].widely_held, key)
        )[:MAX_ISSUER_COUNT]
        floor = max(scores[ranked[0]] - ISSUER_SCORE_WINDOW, 0)
        return [self._issuers[issuer_id] for issuer_id in ranked if scores[issuer_id] > floor]

    def _score_issuer(self, issuer: IssuerEntry, evidence: Sequence[SideEvidence]) -> _IssuerResult:
        scorers = [
            IssuerScorer(self.vocabulary, issuer, self._lexicons[issuer.id], side)
            for side in evidence
        ]
        typed = [
            _score_type(note_type, scorers)
            for note_type in _select_types(self._types[issuer.id], scorers)
        ]

        # An uncatalogued series is taken to share as much wording as the closest catalogued one.
        phrases = list_issuer_phrases(issuer)
        issuer_score = sum(
            sum(self.vocabulary.credit_words(phrases, side.word_hits).values()) for side in evidence
        )
        script_score = sum(scorer.script_score for scorer in scorers)
        text_score = max(issuer_score, *(item.text_score for item in typed), 0)
        wording_score = max(issuer_score, SHARED_WORDING_FACTOR * text_score)
        prior = UNCATALOGUED_PRIOR + _get_issuer_prior(issuer)
        uncatalogued = [
            Candidate(
                issuer=issuer,
                face_value=value,
                note_type=None,
                sides=(),
                score=text_score + script_score + numeral + words + prior,
                issuer_evidence=wording_score + SCRIPT_EVIDENCE_FACTOR * script_score + words / 2,
                value_evidence=numeral + words,
            )
            for value, (numeral, words) in _list_read_values(scorers).items()
        ]
        name_score = sum(scorer.name_score for scorer in scorers)
        return _IssuerResult(_share_wording(typed) + uncatalogued, name_score, text_score)


def _share_wording(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Keep a long clause that one design of a value lists from outweighing another's year."""
    best_scores: dict[float, float] = defaultdict(float)
    for item in candidates:
        best_scores[item.face_value] = max(best_scores[item.face_value], item.text_score)
    shared = []
    for item in candidates:
        excess = max(0, best_scores[item.face_value] - item.text_score - MAX_TEXT_SCORE_LEAD)
        shared.append(replace(item, score=item.score + EXCESS_TEXT_FACTOR * excess))
    return shared


def _favor_named_issuer(results: Sequence[_IssuerResult]) -> list[_IssuerResult]:
    """Favor the issuer whose name was read, and credit it with the clauses that others list.

    Otherwise "This note is legal tender" would outweigh the name of a sparsely catalogued issuer.
    """
    if len(results) < 2:
        return list(results)
    named, *others = sorted(results, key=lambda result: -result.name_score)
    name_lead = named.name_score - others[0].name_score
    if name_lead < MIN_NAME_LEAD:
        return list(results)
    clause_score = max(other.text_score - other.name_score for other in others)
    own_clause_score = named.text_score - named.name_score
    bonus = min(name_lead, MAX_NAME_BONUS) + max(0, 0.9 * clause_score - own_clause_score)
    favored = [replace(item, score=item.score + bonus) for item in named.candidates]
    return [replace(named, candidates=favored), *others]


def _get_issuer_prior(issuer: IssuerEntry) -> float:
    """A fantasy issuer, which has no region, needs its own wording as evidence."""
    return WIDELY_HELD_PRIOR * issuer.widely_held + FANTASY_PRIOR * (issuer.region == "None")


def _select_types(
    note_types: Sequence[NoteType], scorers: Sequence[IssuerScorer]
) -> list[NoteType]:
    """Leave out the types whose value is far less evident than another's."""
    scores = [sum(sum(scorer.score_value(item)) for scorer in scorers) for item in note_types]
    floor = max(scores, default=0) - VALUE_SCORE_WINDOW
    return [item for item, score in zip(note_types, scores, strict=True) if score > floor]


def _score_type(note_type: NoteType, scorers: Sequence[IssuerScorer]) -> Candidate:
    """Photos may be in either order, so both assignments of sides are scored."""
    options = [scorer.score_type(note_type) for scorer in scorers]
    in_order = tuple(option[index] for index, option in enumerate(options))
    swapped = tuple(option[1 - index] for index, option in enumerate(options))
    is_swapped = sum(side.total for side in swapped) > sum(side.total for side in in_order) + 0.2
    sides = swapped if is_swapped else in_order
    text_score = sum(side.text + side.script + side.words for side in sides)
    # A numeral and a color fit some note of nearly every country; a single word does not.
    wordless_score = WORDLESS_SCORE * max(0, 1 - text_score / 1.5)
    value_evidence = sum(side.numeral + side.words for side in sides)
    valueless_score = VALUELESS_SCORE * max(0, 1 - value_evidence)
    return Candidate(
        issuer=note_type.issuer,
        face_value=note_type.face_value,
        note_type=note_type,
        sides=sides,
        score=sum(side.total for side in sides)
        + wordless_score
        + valueless_score
        + _get_prior(note_type),
        issuer_evidence=sum(
            side.text + side.words / 2 + SCRIPT_EVIDENCE_FACTOR * side.script + max(side.serial, 0)
            for side in sides
        ),
        value_evidence=value_evidence,
    )


def _get_prior(note_type: NoteType) -> float:
    """Notes that more people hold are likelier."""
    rarity = min(
        (_RARITY_PRIORS.get(item.rarity or Rarity.COMMON, 0) for item in note_type.varieties),
        key=abs,
    )
    is_in_print = note_type.years[1] is None
    is_spendable = note_type.tender == Tender.CURRENT
    return (
        rarity
        + IN_PRINT_PRIOR * is_in_print
        + SPENDABLE_PRIOR * is_spendable
        + COMMEMORATIVE_PRIOR * note_type.is_commemorative
        + _get_issuer_prior(note_type.issuer)
    )


def _list_read_values(scorers: Sequence[IssuerScorer]) -> dict[float, tuple[float, float]]:
    """Return the evidence from numerals and from words for each value that was read."""
    values: set[float] = {value for scorer in scorers for value in scorer.number_words}
    values.update(
        int(digits)
        for scorer in scorers
        for digits in scorer.numerals
        if int(digits) in STANDARD_VALUES and digits[0] != "0"
    )
    return {
        value: (
            sum(scorer.numerals.get(f"{value:.15g}", 0) for scorer in scorers),
            sum(scorer.number_words.get(value, 0) for scorer in scorers),
        )
        for value in sorted(values)
    }
