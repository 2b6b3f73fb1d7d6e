"""The input and output of `rosette.analysis.assessment.build_report`."""

from datetime import date
from enum import StrEnum

from msgspec import Struct, field

from rosette.analysis.findings import MatchLevel
from rosette.catalog.entries import Grade, Material, Printer, Rarity, Tender, YearRange
from rosette.catalog.models import SecurityFeature


class Category(StrEnum):
    US = "us"
    WORLD = "world"
    VINTAGE = "vintage"
    COMMEMORATIVE = "commemorative"
    ERROR_STAR = "errorStar"
    MILITARY = "military"
    REPLICA = "replica"


class PrintingError(StrEnum):
    MISMATCHED_SERIALS = "mismatched_serials"
    MISCUT = "miscut"
    INVERTED_OVERPRINT = "inverted_overprint"
    OTHER = "other"


class FancySerial(StrEnum):
    LOW = "low"
    SOLID = "solid"
    RADAR = "radar"
    REPEATER = "repeater"
    LADDER = "ladder"
    BINARY = "binary"


class Traits(Struct, frozen=True, kw_only=True):
    star: bool = False
    replacement: bool = False
    error: PrintingError | None = None


class ManualEntry(Struct, frozen=True, kw_only=True):
    """A note outside the catalog, as its owner describes it."""

    country: str
    country_code: str | None
    denomination: str
    pick_number: str | None = None


class Corrections(Struct, frozen=True, kw_only=True):
    """The owner's input, applied on top of the findings.

    `checklist_answers` maps a security feature's id to whether the owner saw it.
    """

    type_id: str | None = None
    manual_entry: ManualEntry | None = None
    year: int | None = None
    serial: str | None = None
    grade: Grade | None = None
    traits: Traits | None = None
    checklist_answers: dict[str, bool] = field(default_factory=dict)


class GradeRange(Struct, frozen=True, kw_only=True):
    low: Grade
    high: Grade
    explanation: str


class ValueBasis(StrEnum):
    FACE = "face"
    ESTIMATE = "estimate"


class Value(Struct, frozen=True, kw_only=True):
    """`face_usd` is what the note can be redeemed for, and the floor of any range."""

    low_usd: float
    high_usd: float
    basis: ValueBasis
    explanation: str
    face_usd: float | None
    estimated_on: date | None


class CheckOutcome(StrEnum):
    PASSED = "passed"
    FAILED = "failed"
    NOT_CHECKED = "not_checked"


class PhotoCheck(Struct, frozen=True, kw_only=True):
    """`summary` is one sentence for the owner, such as "Both serial numbers match"."""

    id: str
    outcome: CheckOutcome
    summary: str


class Verdict(StrEnum):
    """What the score rests on. Only `checked_by_hand` exceeds the photo's cap."""

    REPLICA = "replica"
    SUSPICIOUS = "suspicious"
    INCONCLUSIVE = "inconclusive"
    CONSISTENT = "consistent"
    CHECKED_BY_HAND = "checked_by_hand"


class ChecklistItem(Struct, frozen=True, kw_only=True):
    feature: SecurityFeature
    is_seen: bool | None


class Authenticity(Struct, frozen=True, kw_only=True):
    score: int | None
    verdict: Verdict
    photo_checks: tuple[PhotoCheck, ...]
    checklist: tuple[ChecklistItem, ...]


class SerialLetterMeaning(Struct, frozen=True, kw_only=True):
    letter: str
    label: str
    meaning: str


class Report(Struct, frozen=True, kw_only=True):
    """Everything said about one note. A fact that is not known is null or empty.

    `match_level` is null when the owner chose the type or entered the note.
    `year` is the year on this note; where it is null, `type_years` is shown as a range.
    `formatted_serial` is `serial` with the spaces that its series prints.
    """

    match_level: MatchLevel | None
    type_id: str | None
    alternative_type_ids: tuple[str, ...]
    country: str
    country_code: str | None
    issuer: str | None
    denomination: str
    face_value: float | None
    currency_code: str | None
    year: int | None
    type_years: YearRange | None
    series: str | None
    pick_number: str | None
    signatures: tuple[str, ...]
    printer: Printer | None
    material: Material | None
    size_mm: tuple[float, float] | None
    front_subject: str | None
    back_subject: str | None
    security_features: tuple[SecurityFeature, ...]
    tender: Tender | None
    serial: str | None
    formatted_serial: str | None
    serial_letters: tuple[SerialLetterMeaning, ...]
    fancy_serials: tuple[FancySerial, ...]
    traits: Traits
    is_specimen: bool
    sides_agree: bool | None
    category: Category
    grade: GradeRange | None
    rarity: Rarity | None
    value: Value | None
    authenticity: Authenticity
    history: str | None
