"""Combines several fits into one serial, character by character."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import cv2

from rosette.analysis.reading.lines import Line
from rosette.analysis.serials.fitting import SerialFit


@dataclass(frozen=True)
class Vote:
    """`confidence` is that of the least certain character, after subtracting its best rival."""

    text: str
    confidence: float
    line: Line


def vote_serial(fits: Sequence[SerialFit]) -> Vote:
    best = max(fits, key=lambda fit: sum(fit.weights))
    voters = [fit for fit in fits if len(fit.text) == len(best.text)]
    text, confidences = "", []
    for position in range(len(best.text)):
        doubts: dict[str, float] = defaultdict(lambda: 1)
        totals: dict[str, float] = defaultdict(float)
        peaks: dict[str, float] = defaultdict(float)
        for fit in voters:
            peaks[fit.text[position]] = max(peaks[fit.text[position]], fit.weights[position])
            doubts[fit.text[position]] *= 1 - fit.weights[position]
            totals[fit.text[position]] += fit.weights[position] ** 3
        winner = max(totals, key=totals.__getitem__)
        text += winner
        share = totals[winner] / max(sum(totals.values()), 1e-9)
        # Readings of one glyph repeat its fault, so their number does not settle a disagreement.
        doubt, rival_doubt = 1 - peaks.pop(winner), 1 - max(peaks.values(), default=0)
        if peaks:
            share = min(share, rival_doubt / max(doubt + rival_doubt, 1e-9))
        confidences.append((1 - doubts[winner]) * share)
    return Vote(text, min(confidences), best.line)


def group_by_copy(fits: Sequence[SerialFit]) -> list[list[SerialFit]]:
    """Group the fits that were read from the same spot on the note."""
    groups: list[list[SerialFit]] = []
    for fit in fits:
        group = next((group for group in groups if do_lines_overlap(group[0].line, fit.line)), None)
        if group is None:
            groups.append([fit])
        else:
            group.append(fit)
    return groups


def do_lines_overlap(first: Line, second: Line) -> bool:
    shared, _ = cv2.intersectConvexConvex(first.corners, second.corners)
    return bool(shared > 0.3 * min(map(cv2.contourArea, (first.corners, second.corners))))
