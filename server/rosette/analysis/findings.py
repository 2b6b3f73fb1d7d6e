"""What an analysis establishes from the photos. Findings are stored as JSON with each note."""

from enum import StrEnum

from msgspec import Struct

from rosette.analysis.measurements import SideMeasurements
from rosette.catalog.entries import Side

ANALYSIS_VERSION = 1


class MatchLevel(StrEnum):
    STRONG = "strong"
    LIKELY = "likely"
    PARTIAL = "partial"


class FailureCode(StrEnum):
    NOT_BANKNOTE = "not_banknote"
    UNREADABLE_PHOTO = "unreadable_photo"
    UNIDENTIFIED = "unidentified"


class AnalysisFailedError(Exception):
    """The photos yield no report, for the reason in `code`."""

    def __init__(self, code: FailureCode) -> None:
        super().__init__(code)
        self.code = code


class Box(Struct, frozen=True):
    """A rectangle in fractions of the image's width and height."""

    x: float
    y: float
    w: float
    h: float


class TextLine(Struct, frozen=True):
    text: str
    confidence: float
    box: Box


class SerialCopy(Struct, frozen=True):
    """One printed copy of the serial. `confidence` is that of its least certain character."""

    text: str
    confidence: float
    side: Side
    box: Box
    is_inverted: bool = False


class SideFindings(Struct, frozen=True, kw_only=True):
    """One photographed side. Boxes refer to its rectified image.

    `side` is the side of the note that the photo shows, whichever slot it was uploaded in.
    `aspect_ratio` is long edge over short edge, and null when the note's edges were not found.
    `color_agreement` is 0 to 1 against the matched type's colors.
    `cover_boxes` hide every place that holds or may hold a serial.
    """

    side: Side
    lines: tuple[TextLine, ...]
    aspect_ratio: float | None
    color_shares: dict[str, float]
    color_agreement: float | None
    found_inscriptions: tuple[str, ...]
    missing_inscriptions: tuple[str, ...]
    cover_boxes: tuple[Box, ...]
    measurements: SideMeasurements


class Identification(Struct, frozen=True, kw_only=True):
    """`type_id` is null for a partial match. `year` and `series_name` are set only when read.

    `currency_key` is a key of the issuer's `currencies`, and null when the unit is ambiguous.
    `series_name` is the `name` of one of the type's varieties, such as "2017A".
    """

    match_level: MatchLevel
    issuer_id: str
    face_value: float
    currency_key: str | None = None
    type_id: str | None = None
    alternative_type_ids: tuple[str, ...] = ()
    year: int | None = None
    series_name: str | None = None


class Findings(Struct, frozen=True, kw_only=True):
    """`serial` has no spaces, uses `*` for a star, and is null when unread or doubtful.

    `sides_agree` is null with one photo, or when the second shows too little to tell.
    """

    identification: Identification
    sides: tuple[SideFindings, ...]
    serial: str | None = None
    serial_copies: tuple[SerialCopy, ...] = ()
    sides_agree: bool | None = None
    version: int = ANALYSIS_VERSION
