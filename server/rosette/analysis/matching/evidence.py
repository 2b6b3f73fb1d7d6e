"""Everything that one photo offers the matcher."""

from collections.abc import Sequence
from dataclasses import dataclass

from rosette.analysis.geometry import get_aspect_ratio, get_quad_size
from rosette.analysis.images import Points
from rosette.analysis.location.outlines import has_note_proportions
from rosette.analysis.matching.dates import find_printed_years
from rosette.analysis.matching.layout import Layout
from rosette.analysis.matching.numerals import weigh_numerals
from rosette.analysis.matching.passages import list_passages
from rosette.analysis.matching.vocabulary import Vocabulary, WordHits
from rosette.analysis.reading.lines import Line, Reading
from rosette.analysis.serials.fitting import may_be_serial
from rosette.analysis.serials.voting import do_lines_overlap
from rosette.catalog.text import get_digit_script

MAX_SERIAL_HEIGHT = 0.17


@dataclass(frozen=True, eq=False)
class SideEvidence:
    """`numerals` is keyed by script; `digit_scripts` counts the legible non-Western digits."""

    lines: Sequence[Line]
    word_hits: WordHits
    numerals: dict[str, dict[str, float]]
    passages: Sequence[Reading]
    printed_years: set[int]
    serial_lines: Sequence[Line]
    digit_scripts: dict[str, float]
    color_shares: dict[str, float]
    aspect_ratio: float | None
    has_note_shape: bool
    layout: Layout | None


def collect_evidence(
    vocabulary: Vocabulary,
    lines: Sequence[Line],
    corners: Points,
    color_shares: dict[str, float],
    *,
    has_outline: bool,
) -> SideEvidence:
    """`has_outline` is false when `corners` are only a guess."""
    short_edge = min(get_quad_size(corners))
    serial_lines = [
        line
        for line in lines
        if may_be_serial(line) and line.height < MAX_SERIAL_HEIGHT * short_edge
    ]
    # A window or a second detection may cut a piece out of a serial, which is then no numeral.
    other_lines = [
        line
        for line in lines
        if not any(
            do_lines_overlap(line, serial_line)
            and (line.is_window or line.height < 1.6 * serial_line.height)
            for serial_line in serial_lines
        )
    ]
    scripts = {"", *(script for line in other_lines for script in line.numerals)}
    return SideEvidence(
        lines=lines,
        word_hits=vocabulary.find_words(lines),
        numerals={script: weigh_numerals(other_lines, short_edge, script) for script in scripts},
        passages=list_passages(lines),
        printed_years=find_printed_years(other_lines),
        serial_lines=serial_lines,
        digit_scripts=_count_native_digits(lines),
        color_shares=color_shares,
        aspect_ratio=get_aspect_ratio(corners) if has_outline else None,
        has_note_shape=has_outline and has_note_proportions(corners),
        layout=Layout(corners, other_lines, serial_lines) if has_outline else None,
    )


def _count_native_digits(lines: Sequence[Line]) -> dict[str, float]:
    counts: dict[str, float] = {}
    for reading in (line.best_reading for line in lines):
        digits = [
            (get_digit_script(character), confidence)
            for character, confidence in zip(reading.text, reading.confidences, strict=True)
            if character.isdecimal() and not character.isascii() and confidence > 0.7
        ]
        if len(digits) > 1 and reading.confidence > 0.75:
            for script, confidence in digits:
                counts[script] = counts.get(script, 0) + confidence
    return counts
