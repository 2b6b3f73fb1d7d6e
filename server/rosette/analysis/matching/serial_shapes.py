"""Evidence for a series from the shape of the serial that was read."""

import math
from collections import defaultdict
from collections.abc import Sequence

from rosette.analysis.reading.lines import Line, Reading
from rosette.analysis.serials.fitting import count_longest_digit_run, fit_line
from rosette.catalog import Catalog
from rosette.catalog.checksums import has_valid_checksum
from rosette.catalog.entries import Checksum
from rosette.catalog.masks import SerialMask, parse_mask
from rosette.catalog.text import fold_text

MAX_SCORE = 3
CHECKSUM_SCORE = 1.5
MISFIT_SCORE = -1.5
CLEAR_READING_CONFIDENCE = 0.93


class SerialShapes:
    """Finds the issuers whose formats a clear serial fits exactly."""

    def __init__(self, catalog: Catalog) -> None:
        self._issuer_ids: dict[int, dict[SerialMask, set[str]]] = defaultdict(
            lambda: defaultdict(set)
        )
        for note_type in catalog.types.values():
            for mask in map(parse_mask, note_type.serial.masks if note_type.serial else ()):
                self._issuer_ids[len(mask.positions)][mask].add(note_type.issuer.id)

    def score_issuers(self, serial_lines: Sequence[Line]) -> dict[str, float]:
        """The fewer issuers share a shape, the more it says about each."""
        scores: dict[str, float] = {}
        for reading in (line.best_reading for line in serial_lines):
            text = fold_text(reading.text).replace(" ", "")
            candidates = self._issuer_ids.get(len(text), {})
            issuer_ids = {
                key for mask, ids in candidates.items() if mask.matches(text) for key in ids
            }
            for issuer_id in issuer_ids:
                score = max(0.3, MAX_SCORE - 0.7 * math.log(len(issuer_ids))) * reading.confidence
                scores[issuer_id] = max(scores.get(issuer_id, 0), score)
        return scores


def score_serial_format(
    mask_texts: tuple[str, ...], checksum: Checksum | None, serial_lines: Sequence[Line]
) -> float:
    """Reward a fit by how particular it is; penalize a clear serial that has no fit."""
    masks = [parse_mask(mask) for mask in mask_texts]
    scores = []
    for fit in (fit for line in serial_lines for fit in fit_line(line, masks)):
        letter_count = sum(not character.isdecimal() for character in fit.text)
        score = min(MAX_SCORE, 0.16 * len(fit.text) + 0.45 * letter_count)
        if checksum and has_valid_checksum(checksum, fit.text):
            score += CHECKSUM_SCORE
        scores.append(score * min(1, min(fit.weights) / 0.85) ** 2 * fit.mean_weight)
    best_score = max(scores, default=0)
    clear_readings = [
        line.best_reading
        for line in serial_lines
        if line.best_reading.confidence > CLEAR_READING_CONFIDENCE
        and len(set(line.best_reading.text)) > 3
    ]
    texts = [reading.folded_text.replace(" ", "") for reading in clear_readings]
    lengths = {len(mask.positions) for mask in masks}
    has_other_letters = (
        any(texts.count(text) > 1 and len(text) in lengths and text.isascii() for text in texts)
        and not scores
    )
    is_too_long = any(_exceeds_masks(reading, masks) for reading in clear_readings)
    return MISFIT_SCORE if has_other_letters or (is_too_long and best_score < 1) else best_score


def _exceeds_masks(reading: Reading, masks: Sequence[SerialMask]) -> bool:
    digit_count = max(sum(allowed.isdecimal() for allowed in mask.positions) for mask in masks)
    run_length = count_longest_digit_run(reading)
    has_extra_letter = (
        len(reading.text.replace(" ", "")) == max(len(m.positions) for m in masks) + 1
    )
    return run_length > digit_count or (
        run_length == digit_count and has_extra_letter and reading.text.isascii()
    )
