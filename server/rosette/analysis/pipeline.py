"""The whole analysis: locate, read, match, extract the serial, measure."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from rosette.analysis.description import describe_serial_copy, describe_side, rectify_side
from rosette.analysis.failures import classify_failure, is_too_small
from rosette.analysis.findings import (
    AnalysisFailedError,
    Box,
    FailureCode,
    Findings,
    MatchLevel,
    SerialCopy,
    SideFindings,
)
from rosette.analysis.images import Analysis, Photo, RectifiedSide
from rosette.analysis.matching.decision import (
    STRONG_IDENTITY_MARGIN,
    STRONG_TYPE_MARGIN,
    Match,
    decide_match,
    has_same_identity,
)
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.matching.identification import build_identification
from rosette.analysis.matching.matcher import Matcher
from rosette.analysis.reading.detector import TextDetector
from rosette.analysis.reading.line_reader import LineReader
from rosette.analysis.reading.recognizer import DRAFT_QUALITY, FULL_QUALITY
from rosette.analysis.reading.region_reader import RegionReader
from rosette.analysis.serials.extraction import SerialResult, extract_serial
from rosette.analysis.survey import COARSE_DETECTION, FINE_DETECTION, Readers, Survey
from rosette.catalog import Catalog, NoteType
from rosette.catalog.entries import SIDES, Side

WINDOW_SCORE_RANGE = 4


def _read_value_windows(survey: Survey, match: Match | None) -> None:
    leaders = [match.best, *match.list_rivals(WINDOW_SCORE_RANGE)] if match else []
    if match and match.has_issuer and match.best.note_type:
        survey.fit_outline(match.best.note_type, match.best.sides[0].side)
    else:
        survey.fit_outline()
    survey.read_value_windows(leaders)


def _read_corner_windows(survey: Survey, match: Match | None) -> None:
    if match and match.has_issuer and match.level is None:
        survey.read_corner_windows()


READING_STEPS: tuple[Callable[[Survey, Match | None], None], ...] = (
    lambda survey, _: survey.read_draft(),
    _read_value_windows,
    lambda survey, _: survey.reread_text(),
    _read_value_windows,
    lambda survey, _: survey.read_at_scale(COARSE_DETECTION),
    lambda survey, _: survey.read_at_scale(FINE_DETECTION),
    _read_value_windows,
    _read_corner_windows,
)


@dataclass(frozen=True)
class _SideResult:
    rectified: RectifiedSide
    findings: SideFindings
    serial: str | None
    serial_copies: list[SerialCopy]


class Analyzer:
    """Holds the models. Create one per process; it analyzes one scan at a time."""

    def __init__(self, catalog: Catalog, thread_count: int = 1) -> None:
        cv2.setNumThreads(thread_count)
        detector = TextDetector(thread_count)
        draft_line_reader = LineReader(thread_count, DRAFT_QUALITY)
        line_reader = LineReader(thread_count, FULL_QUALITY)
        self._readers = Readers(
            draft_reader=RegionReader(detector, draft_line_reader),
            region_reader=RegionReader(detector, line_reader),
            line_reader=line_reader,
        )
        self._matcher = Matcher(catalog)
        # The first run of a model allocates its memory, which the first scan should not wait for.
        blank = Photo(np.full((420, 900, 3), 255, dtype=np.uint8))
        survey = Survey(blank, self._readers, self._matcher)
        survey.read_draft()
        for reader in (draft_line_reader, line_reader):
            reader.read_line(blank.pixels, survey.outline.corners)

    def analyze(self, photos: Sequence[Photo]) -> Analysis:
        """Analyze one photo, or both sides in either order. Raises `AnalysisFailedError`."""
        if all(map(is_too_small, photos)):
            raise AnalysisFailedError(FailureCode.UNREADABLE_PHOTO)
        surveys = [Survey(photo, self._readers, self._matcher) for photo in photos]
        evidence, matches = zip(*map(self._survey_photo, surveys), strict=True)
        sides_agree = _compare_sides(matches)
        match, matched_count = matches[0], 1
        if len(surveys) > 1 and sides_agree is not False:
            joint_match = decide_match(self._matcher, evidence)
            # A second photo of something else must not cost the first its match.
            if joint_match and joint_match.level:
                match, matched_count = joint_match, len(surveys)
        if match is None or match.level is None:
            has_issuer = match is not None and match.has_issuer
            raise AnalysisFailedError(
                classify_failure(surveys[0], evidence[0], has_issuer=has_issuer)
            )
        identification = build_identification(
            match, match.level, evidence[:matched_count], self._matcher.vocabulary
        )

        first_side = match.best.sides[0].side if match.best.sides else "front"
        sides = SIDES if first_side == "front" else SIDES[::-1]
        results = [
            self._finish_side(
                survey,
                evidence[index],
                sides[index],
                match.best.note_type if index < matched_count else None,
            )
            for index, survey in enumerate(surveys)
        ]
        matched = results[:matched_count]
        findings = Findings(
            identification=identification,
            sides=tuple(result.findings for result in results),
            serial=max(filter(None, (result.serial for result in matched)), key=len, default=None),
            serial_copies=tuple(copy for result in matched for copy in result.serial_copies),
            sides_agree=sides_agree,
        )
        return Analysis(findings, tuple(result.rectified for result in results))

    def _survey_photo(self, survey: Survey) -> tuple[SideEvidence, Match | None]:
        """Read until the country and the value are settled, or nothing is left to try."""
        match = None
        for step in READING_STEPS:
            step(survey, match)
            evidence = survey.collect_evidence()
            match = decide_match(self._matcher, [evidence])
            if match and match.is_settled:
                return self._settle_series(survey, evidence, match)
        return evidence, match

    def _settle_series(
        self, survey: Survey, evidence: SideEvidence, match: Match
    ) -> tuple[SideEvidence, Match]:
        """Read the small print of a likely front, if its date is all that may be missing."""
        if not _may_lack_date(match):
            return evidence, match
        survey.fit_outline(match.best.note_type)
        survey.read_small_print()
        more_evidence = survey.collect_evidence()
        new_match = decide_match(self._matcher, [more_evidence])
        return (more_evidence, new_match) if new_match and new_match.level else (evidence, match)

    def _finish_side(
        self, survey: Survey, evidence: SideEvidence, side: Side, note_type: NoteType | None
    ) -> _SideResult:
        """`note_type` is null for a partial match, and for a photo of something else."""
        survey.fit_outline(note_type, side)
        result = self._read_serial(survey, evidence, note_type, side)
        rectified = rectify_side(survey)
        vocabulary = self._matcher.vocabulary
        return _SideResult(
            rectified=rectified,
            findings=describe_side(rectified, evidence, vocabulary, note_type, side, result.copies),
            serial=result.serial,
            serial_copies=[
                describe_serial_copy(vote, rectified, evidence, side) for vote in result.copies
            ],
        )

    def _read_serial(
        self, survey: Survey, evidence: SideEvidence, note_type: NoteType | None, side: Side
    ) -> SerialResult:
        serial_format = note_type.serial if note_type else None
        regions = serial_format.regions if serial_format and serial_format.side == side else ()
        windows = [survey.map_box(Box(*region)) for region in regions if isinstance(region, tuple)]
        return extract_serial(
            self._readers.line_reader, survey.pixels, evidence.lines, windows, serial_format
        )


def _may_lack_date(match: Match) -> bool:
    if match.level != MatchLevel.LIKELY:
        return False
    side = match.best.sides[0]
    leaders = [match.best, *match.list_rivals(STRONG_TYPE_MARGIN)]
    is_dated = any(item.note_type and item.note_type.calendar != "none" for item in leaders)
    return is_dated and side.side == "front" and side.year <= 0


def _compare_sides(matches: Sequence[Match | None]) -> bool | None:
    """Return whether two photos show one note, or null when they do not show enough to tell."""
    first, second = (*matches, None)[:2]
    if not (first and first.level and second and second.level):
        return None
    if has_same_identity(first.best, second.best):
        return True
    is_sure = min(first.identity_margin, second.identity_margin) >= STRONG_IDENTITY_MARGIN
    return False if is_sure else None
