"""Reads each printed copy of the serial, and decides whether the result can be trusted."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz
from rapidfuzz.distance import Hamming, Levenshtein

from rosette.analysis.findings import Box
from rosette.analysis.geometry import get_box_corners, get_quad_size, map_to_quad
from rosette.analysis.images import Pixels, Points
from rosette.analysis.reading.line_reader import LineReader
from rosette.analysis.reading.lines import Line
from rosette.analysis.serials.fitting import SerialFit, fit_line, may_be_serial
from rosette.analysis.serials.voting import Vote, do_lines_overlap, group_by_copy, vote_serial
from rosette.catalog.checksums import has_valid_checksum
from rosette.catalog.entries import SerialFormat
from rosette.catalog.masks import SerialMask, parse_mask
from rosette.catalog.text import fold_text

MIN_CONFIDENCE = 0.8
MIN_CONFIDENCE_WITH_CHECKSUM = 0.4
SETTLED_CONFIDENCE = 0.95
MIN_COPY_SIMILARITY = 60
MAX_REREAD_LINE_COUNT = 3
USUAL_COPY_COUNT = 2
# Margins to the left and right, in line heights: a prefix or a star often lies outside the box.
REREAD_MARGINS = ((0.9, 0.9), (3.2, 0.5))
_UNKNOWN_FORMAT_PATTERN = re.compile(r"\d?[^\W\d]{1,4}\d{6,12}[A-Z]?|\d{6,12}")


@dataclass(frozen=True)
class SerialResult:
    """`serial` is null when it was not read or is doubtful."""

    serial: str | None
    copies: tuple[Vote, ...]


def extract_serial(
    line_reader: LineReader,
    pixels: Pixels,
    lines: Sequence[Line],
    windows: Sequence[Points],
    serial_format: SerialFormat | None,
) -> SerialResult:
    """`windows` are the regions in which the catalog expects a copy."""
    candidates = sorted(
        filter(may_be_serial, lines), key=lambda line: -line.best_reading.confidence
    )
    masks = [parse_mask(mask) for mask in serial_format.masks] if serial_format else []
    fits = [fit for line in candidates for fit in fit_line(line, masks)]
    rereads: list[Line] = []
    for line in candidates[:MAX_REREAD_LINE_COUNT]:
        for margins in REREAD_MARGINS:
            if _is_settled(fits, line) or _has_every_copy(fits, serial_format):
                break
            rereads.append(line_reader.read_line(pixels, _widen_line(line, *margins)))
            fits += fit_line(rereads[-1], masks)
    for window in windows:
        if not any(do_lines_overlap(Line(window, ()), fit.line) for fit in fits):
            line = line_reader.read_line(pixels, window, is_window=True)
            if not _is_fragment(line, candidates):
                fits += fit_line(line, masks)

    fits = [fit for fit in fits if fit.mean_weight > 0.3]
    if not fits:
        fits = _fit_unknown_format([*candidates, *rereads])
        serial_format = None
    if not fits:
        return SerialResult(None, ())
    groups = _drop_noise(group_by_copy(fits))
    copies = tuple(map(vote_serial, groups))
    kept_fits = [fit for group in groups for fit in group]
    return SerialResult(_choose_serial(kept_fits, copies, serial_format), copies)


def _is_fragment(window: Line, lines: Sequence[Line]) -> bool:
    """A window can cut the end off a serial, and what remains may fit a shorter mask."""
    text, *others = (line.best_reading.folded_text.replace(" ", "") for line in (window, *lines))
    return any(text in other and text != other for other in others)


def _drop_noise(groups: list[list[SerialFit]]) -> list[list[SerialFit]]:
    """An ornament can be read as a row of digits; it is both less sure and unlike the serial."""
    votes = [vote_serial(group) for group in groups]
    best = max(votes, key=lambda vote: vote.confidence)
    return [
        group
        for group, vote in zip(groups, votes, strict=True)
        if not _is_shifted(vote.text, best.text)
        and (vote.confidence > 0.9 or fuzz.ratio(vote.text, best.text) >= MIN_COPY_SIMILARITY)
    ]


def _is_shifted(text: str, best_text: str) -> bool:
    """A dropped character shifts the rest, which a numbering machine's error never does."""
    is_permutation = sorted(text) == sorted(best_text)
    has_offset = Levenshtein.distance(text, best_text) < Hamming.distance(text, best_text)
    return has_offset and not is_permutation


def _is_settled(fits: Sequence[SerialFit], line: Line) -> bool:
    own = [fit for fit in fits if do_lines_overlap(fit.line, line)]
    if not own:
        return False
    vote = vote_serial(own)
    is_repeated = sum(fit.text == vote.text and fit.mean_weight > 0.7 for fit in fits) > 1
    return is_repeated and vote.confidence >= SETTLED_CONFIDENCE


def _has_every_copy(fits: Sequence[SerialFit], serial_format: SerialFormat | None) -> bool:
    copies = [group for group in group_by_copy(fits) if _is_settled(fits, group[0].line)]
    return len(copies) >= ((serial_format and serial_format.copies) or USUAL_COPY_COUNT)


def _widen_line(line: Line, left: float, right: float) -> Points:
    width, height = get_quad_size(line.corners)
    box = Box(-left * height / width, 0, 1 + (left + right) * height / width, 1)
    return map_to_quad(get_box_corners(box), line.corners)


def _fit_unknown_format(lines: Sequence[Line]) -> list[SerialFit]:
    """With no format to check against, take the longest serial that two readings agree on."""
    texts = [
        fold_text(line.best_reading.text).replace(" ", "")
        for line in lines
        if line.best_reading.confidence > 0.9
    ]
    repeated = [t for t in texts if texts.count(t) > 1 and _UNKNOWN_FORMAT_PATTERN.fullmatch(t)]
    if not repeated:
        return []
    serial = max(repeated, key=len)
    mask = SerialMask(tuple(serial), frozenset())
    return [fit for line in lines for fit in fit_line(line, [mask])]


def _choose_serial(
    fits: Sequence[SerialFit], copies: Sequence[Vote], serial_format: SerialFormat | None
) -> str | None:
    overall = vote_serial(fits)
    if serial_format and serial_format.checksum:
        valid = {
            vote.text
            for vote in (overall, *copies)
            if vote.confidence >= MIN_CONFIDENCE_WITH_CHECKSUM
            and has_valid_checksum(serial_format.checksum, vote.text)
        }
        if len(valid) == 1:
            return valid.pop()
        return overall.text if overall.confidence >= 0.98 else None
    return overall.text if overall.confidence >= MIN_CONFIDENCE else None
