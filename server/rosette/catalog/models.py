"""The loaded catalog, with inheritance and references resolved."""

from dataclasses import dataclass

from rosette.catalog.entries import (
    Calendar,
    CheckMethod,
    Currency,
    Face,
    IssuerEntry,
    Material,
    Printer,
    SerialFormat,
    SeriesEntry,
    Side,
    Tender,
    Variety,
    YearRange,
)


@dataclass(frozen=True)
class SecurityFeature:
    id: str
    name: str
    description: str
    method: CheckMethod
    check: str
    is_key: bool
    side: Side | None
    position: tuple[float, float] | None


@dataclass(frozen=True, eq=False, repr=False)
class NoteType:
    """One design of one denomination.

    `size_mm` is the long edge, then the short one. `varieties` is never empty, and each holds
    the Pick number, signatures, rarity and estimates that it inherits.
    """

    id: str
    issuer: IssuerEntry
    series: SeriesEntry
    currency: Currency
    face_value: float
    numeral: str
    label: str
    words: tuple[str, ...]
    years: YearRange
    calendar: Calendar | None
    printer: Printer | None
    material: Material | None
    size_mm: tuple[float, float] | None
    tender: Tender | None
    serial: SerialFormat | None
    front: Face
    back: Face
    features: tuple[SecurityFeature, ...]
    pick_number: str | None
    varieties: tuple[Variety, ...]
    history: str
    is_commemorative: bool
    is_military: bool
    is_replica: bool

    def get_face(self, side: Side) -> Face:
        return self.front if side == "front" else self.back

    def __repr__(self) -> str:
        return f"NoteType({self.id!r})"


@dataclass(frozen=True, eq=False)
class Catalog:
    """`version` is a digest of the data files, so it changes whenever they do."""

    issuers: dict[str, IssuerEntry]
    types: dict[str, NoteType]
    version: str
