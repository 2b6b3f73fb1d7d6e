"""The schema of the catalog's YAML files. Unknown keys are rejected."""

from enum import StrEnum
from typing import Annotated, Literal

from msgspec import Meta, Struct, field

Identifier = Annotated[str, Meta(pattern=r"^[a-z0-9]+([.-][a-z0-9]+)*$")]
Fraction = Annotated[float, Meta(ge=0, le=1)]
Year = Annotated[int, Meta(ge=1600, le=2100)]
YearRange = tuple[Year, Year | None]
"""First and last year; the last is null while notes are still issued."""

Side = Literal["front", "back"]
SIDES: tuple[Side, Side] = ("front", "back")

Zone = Literal[
    "top-left", "top", "top-right", "left", "center", "right",
    "bottom-left", "bottom", "bottom-right",
]  # fmt: skip
Region = Zone | tuple[Fraction, Fraction, Fraction, Fraction]
"""A ninth of the upright side by name, or an exact x, y, width and height."""

Color = Literal[
    "red", "orange", "yellow", "olive", "green", "teal",
    "blue", "purple", "pink", "brown", "gray", "black",
]  # fmt: skip
Checksum = Literal["euro"]
Calendar = Literal[
    "gregorian", "hijri", "solar_hijri", "buddhist", "minguo", "hebrew", "vikram", "ethiopian",
    "none",
]  # fmt: skip


class Grade(StrEnum):
    """The IBNS scale from Good upward, in ascending order."""

    GOOD = "G"
    VERY_GOOD = "VG"
    FINE = "F"
    VERY_FINE = "VF"
    EXTREMELY_FINE = "XF"
    ABOUT_UNCIRCULATED = "AU"
    UNCIRCULATED = "UNC"


class Rarity(StrEnum):
    COMMON = "common"
    SCARCE = "scarce"
    RARE = "rare"
    VERY_RARE = "very_rare"


class Tender(StrEnum):
    CURRENT = "current"
    EXCHANGEABLE = "exchangeable"
    WITHDRAWN = "withdrawn"


class CheckMethod(StrEnum):
    LOOK = "look"
    FEEL = "feel"
    TILT = "tilt"
    LIGHT = "light"
    UV = "uv"


class Entry(Struct, frozen=True, kw_only=True, forbid_unknown_fields=True):
    """Base of every catalog entry."""


class Material(Entry, frozen=True, kw_only=True):
    name: str
    description: str


class Printer(Entry, frozen=True, kw_only=True):
    name: str
    description: str
    imprints: tuple[str, ...] = ()


class FeatureDefinition(Entry, frozen=True, kw_only=True):
    """A security feature shared by many notes. `is_key` marks those that are hard to copy."""

    name: str
    description: str
    method: CheckMethod
    check: str
    is_key: bool = False


class FeatureUse(Entry, frozen=True, kw_only=True):
    """A shared feature on a particular note; `at` is its center on the upright `side`."""

    id: Identifier
    name: str | None = None
    check: str | None = None
    side: Side | None = None
    at: tuple[Fraction, Fraction] | None = None


class Successor(Entry, frozen=True, kw_only=True):
    """The currency that redeemable notes are paid out in, at `units` old units for one new."""

    code: str
    units: float


class Currency(Entry, frozen=True, kw_only=True):
    """`code` is absent for currencies that predate ISO 4217."""

    unit: str
    plural: str
    printed: tuple[str, ...]
    code: Annotated[str, Meta(pattern=r"^[A-Z]{3}$")] | None = None
    successor: Successor | None = None


class SerialLetter(Entry, frozen=True, kw_only=True):
    """The meaning of the serial's character at `index`."""

    index: int
    label: str
    meanings: dict[str, str]


class SerialFormat(Entry, frozen=True, kw_only=True):
    """`masks` and `replacement` use the syntax described in `rosette.catalog.masks`."""

    masks: tuple[str, ...]
    side: Side = "front"
    copies: Annotated[int, Meta(ge=1, le=4)] | None = None
    regions: tuple[Region, ...] = ()
    checksum: Checksum | None = None
    replacement: tuple[str, ...] = ()
    letters: tuple[SerialLetter, ...] = ()


class Face(Entry, frozen=True, kw_only=True):
    """One side of a design. A type's `text` adds to its series'; its other fields override."""

    subject: str | None = None
    text: tuple[str, ...] = ()
    numerals: tuple[Region, ...] = ()
    words_at: tuple[Region, ...] = ()
    name_at: tuple[Region, ...] = ()
    colors: tuple[Color, ...] = ()
    is_vertical: bool | None = None


class Variety(Entry, frozen=True, kw_only=True):
    """`estimates` are in USD by grade; `serial_prefix` is set where it implies this variety."""

    year: Year | None = None
    name: str | None = None
    pick: str | None = None
    signatures: tuple[str, ...] = ()
    seal: str | None = None
    serial_prefix: str | None = None
    rarity: Rarity | None = None
    estimates: dict[Grade, float] = field(default_factory=dict)


class InheritedFields(Entry, frozen=True, kw_only=True):
    """Fields that a series gives its types and that a type may override."""

    currency: str | None = None
    years: YearRange | None = None
    printer: Identifier | None = None
    material: Identifier | None = None
    size: tuple[float, float] | None = None
    tender: Tender | None = None
    calendar: Calendar | None = None
    serial: SerialFormat | None = None
    rarity: Rarity | None = None
    estimates: dict[Grade, float] | None = None
    commemorative: bool | None = None
    military: bool | None = None
    replica: bool | None = None
    front: Face = Face()
    back: Face = Face()
    features: tuple[FeatureUse, ...] = ()


class TypeEntry(InheritedFields, frozen=True, kw_only=True):
    """`value` is in major units. `numeral` and `label` are set where they do not follow from it."""

    id: Identifier
    value: float
    history: str
    numeral: str | None = None
    label: str | None = None
    words: tuple[str, ...] = ()
    pick: str | None = None
    signatures: tuple[str, ...] = ()
    varieties: tuple[Variety, ...] = ()


class SeriesEntry(InheritedFields, frozen=True, kw_only=True):
    id: Identifier
    name: str
    history: str
    types: tuple[TypeEntry, ...]


class IssuerEntry(Entry, frozen=True, kw_only=True):
    """One YAML file. The first of `currencies` is the default of its series."""

    id: Identifier
    name: str
    country: str
    country_code: Annotated[str, Meta(pattern=r"^[A-Z]{2}$")] | None
    region: Literal["Africa", "Americas", "Asia", "Europe", "Oceania", "None"]
    years: YearRange
    printed_names: tuple[str, ...]
    currencies: dict[str, Currency]
    history: str
    defunct: bool = False
    military: bool = False
    widely_held: bool = False
    languages: tuple[str, ...] = ()
    number_words: dict[str, float] = field(default_factory=dict)
    pauses: tuple[tuple[Year, Year], ...] = ()
    all_denominations: tuple[float, ...] = ()
    series: tuple[SeriesEntry, ...] = ()
