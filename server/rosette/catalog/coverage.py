"""Counts of what the catalog holds."""

from collections import Counter
from collections.abc import Iterator, Sequence

from rosette.catalog.models import Catalog, NoteType

FIRST_RECENT_YEAR = 1990


def describe_coverage(catalog: Catalog) -> Iterator[str]:
    """Yield the lines of two Markdown tables: counts by region, and the share of details given."""
    note_types = list(catalog.types.values())
    issuer_counts = Counter(issuer.region for issuer in catalog.issuers.values())
    yield "| Region | Issuers | Types | Commemorative | Military | Replica |"
    yield "| --- | --- | --- | --- | --- | --- |"
    for region, issuer_count in sorted(issuer_counts.items()):
        regional = [item for item in note_types if item.issuer.region == region]
        yield _format_counts(region, issuer_count, regional)
    yield _format_counts("All", len(catalog.issuers), note_types)

    recent = [item for item in note_types if item.years[0] >= FIRST_RECENT_YEAR]
    older = [item for item in note_types if item.years[0] < FIRST_RECENT_YEAR]
    yield ""
    yield "| First issued | Types | Printer | Material | Size | Security features | All four |"
    yield "| --- | --- | --- | --- | --- | --- | --- |"
    yield _format_details(f"Since {FIRST_RECENT_YEAR}", recent)
    yield _format_details(f"Before {FIRST_RECENT_YEAR}", older)


def _format_counts(label: str, issuer_count: int, note_types: Sequence[NoteType]) -> str:
    flags = [(item.is_commemorative, item.is_military, item.is_replica) for item in note_types]
    counts = (issuer_count, len(note_types), *(sum(row[i] for row in flags) for i in range(3)))
    return f"| {label} | {' | '.join(f'{count:,}' for count in counts)} |"


def _format_details(label: str, note_types: Sequence[NoteType]) -> str:
    rows = [(item.printer, item.material, item.size_mm, item.features) for item in note_types]
    counts = [*(sum(map(bool, column)) for column in zip(*rows, strict=True)), sum(map(all, rows))]
    shares = " | ".join(f"{count / len(rows):.1%}" for count in counts)
    return f"| {label} | {len(rows):,} | {shares} |"
