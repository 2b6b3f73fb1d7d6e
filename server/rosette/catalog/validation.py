"""Rules for catalog data that the schema cannot express."""

from collections.abc import Iterator

from unicode_rbnf import RbnfEngine

from rosette.catalog.entries import Grade, IssuerEntry
from rosette.catalog.masks import parse_mask
from rosette.catalog.models import Catalog, NoteType

HISTORY_WORD_RANGE = range(80, 151)


def find_violations(catalog: Catalog) -> list[str]:
    languages = set(RbnfEngine.get_supported_languages())
    violations = [
        f"{issuer.id}: {violation}"
        for issuer in catalog.issuers.values()
        for violation in _check_issuer(issuer, languages)
    ]
    return violations + [
        f"{note_type.id}: {violation}"
        for note_type in catalog.types.values()
        for violation in _check_type(note_type)
    ]


def _check_issuer(issuer: IssuerEntry, supported_languages: set[str]) -> Iterator[str]:
    for language in set(issuer.languages) - supported_languages:
        yield f"language {language!r} has no CLDR spell-out rules; use number_words"
    if not issuer.printed_names:
        yield "printed_names is empty"


def _check_type(note_type: NoteType) -> Iterator[str]:
    word_count = len(note_type.history.split())
    if word_count not in HISTORY_WORD_RANGE:
        yield f"series and type history total {word_count} words, expected 80 to 150"
    yield from _check_varieties(note_type)
    yield from _check_details(note_type)


def _check_varieties(note_type: NoteType) -> Iterator[str]:
    first_year, last_year = note_type.years
    if last_year is not None and last_year < first_year:
        yield f"years {note_type.years} are in descending order"
    for variety in note_type.varieties:
        if variety.year and not first_year <= variety.year <= (last_year or variety.year):
            yield f"variety year {variety.year} is outside years {note_type.years}"
        amounts = [variety.estimates[grade] for grade in Grade if grade in variety.estimates]
        if amounts != sorted(amounts):
            yield f"estimates {amounts} fall as the grade rises"
        if variety.pick and variety.pick.startswith("P-"):
            yield f"pick {variety.pick!r} has the prefix 'P-'"


def _check_details(note_type: NoteType) -> Iterator[str]:
    if note_type.serial:
        lengths = {len(parse_mask(mask).positions) for mask in note_type.serial.masks}
        for mask in note_type.serial.replacement:
            if len(parse_mask(mask).positions) not in lengths:
                yield f"replacement mask {mask!r} has the length of none of masks"

    for feature in note_type.features:
        if feature.position and not feature.side:
            yield f"feature {feature.id!r} has `at` without `side`"
