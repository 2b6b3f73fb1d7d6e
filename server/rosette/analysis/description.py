"""Describes one surveyed photo: its rectified image and its findings."""

from collections.abc import Sequence

from rosette.analysis.assessment.measuring import measure_side
from rosette.analysis.findings import Box, SerialCopy, SideFindings, TextLine
from rosette.analysis.geometry import (
    expand_quad,
    get_bounding_box,
    get_direction,
    get_quad_size,
    map_from_quad,
    warp_quad,
)
from rosette.analysis.images import Points, RectifiedSide
from rosette.analysis.location.regions import get_region_box
from rosette.analysis.matching.colors import measure_color_agreement
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.vocabulary import Vocabulary
from rosette.analysis.serials.voting import Vote
from rosette.analysis.survey import Survey
from rosette.catalog import NoteType
from rosette.catalog.entries import Side

MAX_RECTIFIED_EDGE = 1600
MIN_INSCRIPTION_COVERAGE = 0.5
MIN_LINE_CONFIDENCE = 0.4


def rectify_side(survey: Survey) -> RectifiedSide:
    corners = survey.outline.corners
    width, height = get_quad_size(corners)
    scale = min(1, MAX_RECTIFIED_EDGE / max(width, height))
    size = (max(2, round(width * scale)), max(2, round(height * scale)))
    pixels = warp_quad(survey.photo.pixels, corners, size)
    return RectifiedSide(pixels, survey.photo, corners, survey.outline.has_edges)


def describe_side(
    rectified: RectifiedSide,
    evidence: SideEvidence,
    vocabulary: Vocabulary,
    note_type: NoteType | None,
    side: Side,
    serial_copies: Sequence[Vote],
) -> SideFindings:
    phrases = note_type.get_face(side).text if note_type else ()
    colors = note_type.get_face(side).colors if note_type else ()
    found = tuple(
        phrase
        for phrase in phrases
        if vocabulary.measure_coverage(phrase, evidence.word_hits) >= MIN_INSCRIPTION_COVERAGE
    )
    return SideFindings(
        side=side,
        lines=tuple(
            TextLine(reading.text, round(reading.confidence, 3), _get_box(line.corners, rectified))
            for line in evidence.lines
            if (reading := line.best_reading).confidence >= MIN_LINE_CONFIDENCE
        ),
        aspect_ratio=evidence.aspect_ratio if rectified.has_edges else None,
        color_shares=evidence.color_shares,
        color_agreement=measure_color_agreement(evidence.color_shares, colors),
        found_inscriptions=found,
        missing_inscriptions=tuple(phrase for phrase in phrases if phrase not in found),
        cover_boxes=_list_cover_boxes(rectified, evidence, note_type, side, serial_copies),
        measurements=measure_side(rectified),
    )


def describe_serial_copy(
    vote: Vote, rectified: RectifiedSide, evidence: SideEvidence, side: Side
) -> SerialCopy:
    """A copy is inverted when it runs against the note and against every clear word on it."""
    direction = vote.line.direction
    words = [
        line for hit in evidence.word_hits.values() if hit.strength > 0.9 for line in hit.lines
    ]
    is_inverted = direction @ get_direction(rectified.corners) < -0.9 and all(
        direction @ line.direction < 0.5 for line in words
    )
    box = _get_box(vote.line.corners, rectified)
    return SerialCopy(vote.text, round(vote.confidence, 3), side, box, bool(is_inverted))


def _get_box(corners: Points, rectified: RectifiedSide) -> Box:
    return get_bounding_box(map_from_quad(corners, rectified.corners))


def _list_cover_boxes(
    rectified: RectifiedSide,
    evidence: SideEvidence,
    note_type: NoteType | None,
    side: Side,
    serial_copies: Sequence[Vote],
) -> tuple[Box, ...]:
    """Cover every line like a serial, and each catalogued region in which none was found."""
    boxes = []
    for line in dict.fromkeys((*evidence.serial_lines, *(vote.line for vote in serial_copies))):
        width, height = get_quad_size(line.corners)
        boxes.append(_get_box(expand_quad(line.corners, 1.2 * height / width, 0.12), rectified))
    serial_format = note_type.serial if note_type else None
    if (
        serial_format
        and serial_format.side == side
        and len(serial_copies) < (serial_format.copies or 2)
    ):
        regions = map(get_region_box, serial_format.regions)
        boxes += [
            region for region in regions if not any(_contains_center(region, box) for box in boxes)
        ]
    return tuple(boxes)


def _contains_center(outer: Box, inner: Box) -> bool:
    x, y = inner.x + inner.w / 2, inner.y + inner.h / 2
    return outer.x <= x <= outer.x + outer.w and outer.y <= y <= outer.y + outer.h
