"""Reads one photo in steps of rising cost, so that an easy photo stops early."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import cv2

from rosette.analysis.exposure import brighten_photo
from rosette.analysis.findings import Box
from rosette.analysis.geometry import (
    expand_quad,
    get_box_corners,
    get_image_corners,
    get_quad_size,
    map_from_quad,
    map_to_quad,
    measure_overlap,
    order_clockwise,
    warp_quad,
)
from rosette.analysis.images import Photo, Points
from rosette.analysis.location.close_up import find_close_up_outlines, is_doubtful
from rosette.analysis.location.outlines import find_outlines
from rosette.analysis.location.regions import CORNERS, list_numeral_boxes
from rosette.analysis.location.selection import select_outline, turn_upright
from rosette.analysis.matching.colors import measure_color_shares
from rosette.analysis.matching.evidence import SideEvidence, collect_evidence
from rosette.analysis.matching.matcher import Candidate, Matcher
from rosette.analysis.matching.note_lines import credit_best_issuer, list_note_lines
from rosette.analysis.reading.detector import Detection
from rosette.analysis.reading.line_reader import LineReader
from rosette.analysis.reading.lines import Line
from rosette.analysis.reading.region_reader import RegionReader
from rosette.catalog import NoteType
from rosette.catalog.entries import Side

DRAFT_DETECTION = Detection(pixel_count=400_000, threshold=0.2)
FULL_DETECTION = Detection(pixel_count=480_000, threshold=0.2)
COARSE_DETECTION = Detection(pixel_count=90_000, threshold=0.04)
FINE_DETECTION = Detection(pixel_count=800_000, threshold=0.1)
WHOLE_PHOTO_AREA_SHARE = 0.5
MIN_ISSUER_CREDIT = 3
MIN_OUTLINE_SCORE = 0.6
MAX_WINDOW_COUNT = 20
CORNER_DIGIT_COUNTS = (1, 3)
LEGIBLE_CONFIDENCE = 0.75
CLEAR_CONFIDENCE = 0.95
SMALL_PRINT_HEIGHT = 0.07
SAME_LINE_OVERLAP = 0.72


@dataclass(frozen=True)
class Readers:
    draft_reader: RegionReader
    region_reader: RegionReader
    line_reader: LineReader


class Survey:
    """The lines read so far in one photo, and the best outline given those lines."""

    def __init__(self, photo: Photo, readers: Readers, matcher: Matcher) -> None:
        self.photo = photo
        self._readers = readers
        self._matcher = matcher
        self._outlines = find_outlines(photo)
        self._whole_photo = order_clockwise(get_image_corners(photo.pixels))
        self._detected_quads: list[Points] = []
        self._all_lines: list[Line] = []
        self.outline = self._outlines[0]
        self.pixels = brighten_photo(photo.pixels, self.outline.corners)

    def read_draft(self) -> None:
        """Read with the faster recognizer, which is enough for most photos."""
        self._find_text(self._readers.draft_reader, DRAFT_DETECTION)

    def reread_text(self) -> None:
        """Start again at full quality, keeping the windows and the legible lines."""
        self._discard_doubtful_lines()
        self.outline = self._outlines[0]
        self._find_text(self._readers.region_reader, FULL_DETECTION)

    def read_small_print(self) -> None:
        """Look for a date at the fine scale, reading the doubtful small lines again."""
        self._discard_doubtful_lines(SMALL_PRINT_HEIGHT * min(get_quad_size(self.outline.corners)))
        self.read_at_scale(FINE_DETECTION)

    def read_at_scale(self, detection: Detection) -> None:
        """Detect again: a coarse scale finds very large numerals, a fine one small print."""
        region = expand_quad(self.outline.corners, 0.02, 0.04)
        self._read_region(region, self._readers.region_reader, detection)

    def read_value_windows(self, candidates: Sequence[Candidate]) -> None:
        """Read where the candidates print their value, which the detector often skips."""
        width, height = get_quad_size(self.outline.corners)
        boxes: list[Box] = []
        for candidate in candidates:
            if note_type := candidate.note_type:
                face = note_type.get_face(candidate.sides[0].side)
                boxes += [Box(*region) for region in face.words_at if isinstance(region, tuple)]
                for region in face.numerals or CORNERS:
                    boxes += list_numeral_boxes(region, len(note_type.numeral), width / height)
        self._read_windows(boxes)

    def read_corner_windows(self) -> None:
        """Read the corners, where a design that the catalog lacks most likely has its value."""
        width, height = get_quad_size(self.outline.corners)
        self._read_windows(
            box
            for digit_count in CORNER_DIGIT_COUNTS
            for corner in CORNERS
            for box in list_numeral_boxes(corner, digit_count, width / height)
        )

    def fit_outline(self, note_type: NoteType | None = None, side: Side = "front") -> None:
        """Choose the outline again, with the proportions of `note_type` where it has them."""
        size = note_type.size_mm if note_type else None
        note_lines = list_note_lines(self._matcher, self._all_lines)
        outline = select_outline(self._outlines, note_lines, size[0] / size[1] if size else None)
        is_vertical = bool(note_type.get_face(side).is_vertical) if note_type else None
        self.outline = turn_upright(outline, note_lines or self._all_lines, is_vertical=is_vertical)

    def list_lines(self) -> list[Line]:
        """Return the lines on the note, which leaves out a holder's label or a book below it."""
        return [
            line
            for line in self._all_lines
            if (
                abs(map_from_quad(line.corners, self.outline.corners).mean(axis=0) - 0.5) < 0.58
            ).all()
        ]

    def collect_evidence(self) -> SideEvidence:
        corners = self.outline.corners
        thumbnail = warp_quad(self.pixels, expand_quad(corners, -0.03, -0.05), (96, 48))
        return collect_evidence(
            self._matcher.vocabulary,
            self.list_lines(),
            corners=corners,
            color_shares=measure_color_shares(thumbnail),
            has_outline=self.outline.score >= MIN_OUTLINE_SCORE,
        )

    def map_box(self, box: Box) -> Points:
        """Return the photo coordinates of a box on the upright note."""
        return map_to_quad(get_box_corners(box), self.outline.corners)

    def _discard_doubtful_lines(self, max_height: float = math.inf) -> None:
        """Let the unclear lines up to `max_height` be read again, and drop the illegible ones."""

        def is_kept(line: Line, min_confidence: float) -> bool:
            return line.height > max_height or line.best_reading.confidence > min_confidence

        self._all_lines = [
            line for line in self._all_lines if line.is_window or is_kept(line, LEGIBLE_CONFIDENCE)
        ]
        self._detected_quads = [
            line.corners
            for line in self._all_lines
            if not line.is_window and is_kept(line, CLEAR_CONFIDENCE)
        ]

    def _get_search_region(self) -> Points:
        area_share = cv2.contourArea(self.outline.corners) / cv2.contourArea(self._whole_photo)
        if area_share > WHOLE_PHOTO_AREA_SHARE:
            return self._whole_photo
        return expand_quad(self.outline.corners, 0.07, 0.08)

    def _find_text(self, reader: RegionReader, detection: Detection) -> None:
        """Read the best outline; if it shows no issuer, look for the note in the whole photo."""
        region = self._get_search_region()
        self._read_region(region, reader, detection)
        if region is not self._whole_photo:
            credit, _ = credit_best_issuer(self._matcher, self._all_lines)
            if credit < MIN_ISSUER_CREDIT:
                self._read_region(self._whole_photo, reader, detection)
        self.fit_outline()
        if is_doubtful(self.outline):
            self._outlines += find_close_up_outlines(
                self.photo, list_note_lines(self._matcher, self._all_lines)
            )
            self._outlines.sort(key=lambda outline: -outline.score)
            self.fit_outline()
        closer = self._get_search_region()
        shared_area, _ = cv2.intersectConvexConvex(region, self.outline.corners)
        is_much_smaller = cv2.contourArea(closer) < 0.45 * cv2.contourArea(region)
        if is_much_smaller or shared_area < 0.9 * cv2.contourArea(self.outline.corners):
            self._read_region(closer, reader, detection)
            self.fit_outline()

    def _read_region(self, region: Points, reader: RegionReader, detection: Detection) -> None:
        quads = reader.detect_quads(self.pixels, region, detection)
        new_quads = [quad for quad in quads if not _is_known(quad, self._detected_quads)]
        self._detected_quads += new_quads
        self._all_lines += reader.read_quads(self.pixels, new_quads, region, self._all_lines)

    def _read_windows(self, boxes: Iterable[Box]) -> None:
        quads: list[Points] = []
        known = [line.corners for line in self._all_lines if line.is_window]
        for quad in map(self.map_box, boxes):
            if len(quads) < MAX_WINDOW_COUNT and not _is_known(quad, known + quads):
                quads.append(quad)
        read_line = self._readers.line_reader.read_line
        self._all_lines += [read_line(self.pixels, quad, is_window=True) for quad in quads]


def _is_known(quad: Points, known_quads: Sequence[Points]) -> bool:
    return any(measure_overlap(quad, known) > SAME_LINE_OVERLAP for known in known_quads)
