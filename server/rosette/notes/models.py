from dataclasses import dataclass
from datetime import date
from enum import StrEnum

import msgspec
from sqlalchemy import Computed, Double, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, composite, foreign, mapped_column, relationship

from rosette.analysis.findings import Findings, MatchLevel
from rosette.analysis.report import Category, Corrections, PrintingError, Traits
from rosette.catalog.entries import SIDES, YearRange
from rosette.database import Base, GeneratedId, JsonObject, OwnerId, Timestamp
from rosette.images.models import ImageKind, StoredImage
from rosette.market.models import Money, Sale
from rosette.scans.models import Scan


class NoteValueBasis(StrEnum):
    FACE = "face"
    ESTIMATE = "estimate"
    SALES = "sales"
    OWNER = "owner"


@dataclass(frozen=True)
class ValueRange:
    """`exact` is the amount in its own currency when the value is one figure, such as 50 EUR."""

    low_usd: float
    high_usd: float
    basis: NoteValueBasis
    exact: Money | None = None


@dataclass(frozen=True)
class Certificate:
    company: str
    grade: str
    number: str


def _map_money(name: str) -> Mapped[Money | None]:
    return composite(
        Money,
        mapped_column(f"{name}_amount", Double, nullable=True),
        mapped_column(f"{name}_currency", Text, nullable=True),
        return_none_on=lambda amount, _currency: amount is None,
    )


class OwnSale(Sale):
    """A sale that the owner of a note recorded. It affects that note only."""

    __tablename__ = "own_sales"

    note_id: Mapped[str] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (
        Index(None, "user_id", "serial"),
        # Holds every column that totals and insights read, so they need not read the table.
        Index(
            "ix_notes_totals",
            "user_id",
            postgresql_include=[
                "category",
                "country",
                "country_code",
                "filter_year",
                "value_midpoint_usd",
                "price_paid_usd",
            ],
        ),
        # One for each sort of the album, so that a late page needs no sorting.
        Index("ix_notes_by_date", "user_id", "created_at", "id"),
        Index("ix_notes_by_country", "user_id", "country", "filter_year", "id"),
        Index("ix_notes_by_low_value", "user_id", "value_midpoint_usd", "id"),
        Index(
            "ix_notes_by_high_value", "user_id", text("value_midpoint_usd DESC NULLS LAST"), "id"
        ),
    )

    id: Mapped[GeneratedId]
    user_id: Mapped[OwnerId]
    scan_id: Mapped[str] = mapped_column(ForeignKey(Scan.id, ondelete="CASCADE"), unique=True)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    # What the analysis found; null for a failed scan that its owner filed.
    findings_json: Mapped[JsonObject | None] = mapped_column(deferred=True)

    # The owner's input, which survives a new analysis.
    corrections_json: Mapped[JsonObject]
    category_override: Mapped[Category | None]
    user_notes: Mapped[str] = mapped_column(default="")
    own_value: Mapped[Money | None] = _map_money("own_value")
    price_paid: Mapped[Money | None] = _map_money("price_paid")
    acquired_on: Mapped[date | None]
    storage_location: Mapped[str] = mapped_column(default="")
    certificate: Mapped[Certificate | None] = composite(
        mapped_column("certificate_company", Text, nullable=True),
        mapped_column("certificate_grade", Text, nullable=True),
        mapped_column("certificate_number", Text, nullable=True),
    )

    # Derived from the above by `refresh_note`, for lists, filters and totals.
    catalog_type_id: Mapped[str | None] = mapped_column(index=True)
    match_level: Mapped[MatchLevel | None]
    category: Mapped[Category]
    country: Mapped[str]
    country_code: Mapped[str | None]
    denomination: Mapped[str]
    year: Mapped[int | None]
    type_first_year: Mapped[int | None]
    type_last_year: Mapped[int | None]
    filter_year: Mapped[int | None] = mapped_column(
        Computed("coalesce(year, type_first_year)", persisted=True)
    )
    serial: Mapped[str | None]
    is_star: Mapped[bool]
    is_replacement: Mapped[bool]
    printing_error: Mapped[PrintingError | None]
    value_low_usd: Mapped[float | None]
    value_high_usd: Mapped[float | None]
    value_midpoint_usd: Mapped[float | None] = mapped_column(
        Computed("(value_low_usd + value_high_usd) / 2", persisted=True)
    )
    value_basis: Mapped[NoteValueBasis | None]
    exact_value: Mapped[Money | None] = _map_money("exact_value")
    price_paid_usd: Mapped[float | None]
    search_text: Mapped[str]
    depends_on_market: Mapped[bool]
    catalog_version: Mapped[str | None]
    refreshed_at: Mapped[Timestamp]

    scan: Mapped[Scan] = relationship(viewonly=True)
    thumbnails: Mapped[list[StoredImage]] = relationship(
        primaryjoin=lambda: (
            (foreign(StoredImage.scan_id) == Note.scan_id)
            & (StoredImage.kind == ImageKind.THUMBNAIL)
        ),
        viewonly=True,
    )
    own_sales: Mapped[list[OwnSale]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=OwnSale.id
    )

    @property
    def findings(self) -> Findings | None:
        return msgspec.convert(self.findings_json, Findings) if self.findings_json else None

    @findings.setter
    def findings(self, findings: Findings | None) -> None:
        self.findings_json = msgspec.to_builtins(findings)

    @property
    def corrections(self) -> Corrections:
        return msgspec.convert(self.corrections_json, Corrections)

    @corrections.setter
    def corrections(self, corrections: Corrections) -> None:
        self.corrections_json = msgspec.to_builtins(corrections)

    @property
    def thumbnail(self) -> StoredImage:
        return min(self.thumbnails, key=lambda image: SIDES.index(image.side))

    @property
    def type_years(self) -> YearRange | None:
        return (self.type_first_year, self.type_last_year) if self.type_first_year else None

    @property
    def traits(self) -> Traits:
        return Traits(star=self.is_star, replacement=self.is_replacement, error=self.printing_error)

    @property
    def value(self) -> ValueRange | None:
        if self.value_low_usd is None or self.value_high_usd is None or self.value_basis is None:
            return None
        return ValueRange(
            self.value_low_usd, self.value_high_usd, self.value_basis, self.exact_value
        )

    @value.setter
    def value(self, value: ValueRange | None) -> None:
        self.value_low_usd = value.low_usd if value else None
        self.value_high_usd = value.high_usd if value else None
        self.value_basis = value.basis if value else None
        self.exact_value = value.exact if value else None
