from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from rosette.catalog.entries import Grade
from rosette.database import Base


@dataclass(frozen=True)
class Money:
    amount: float
    currency: str


class FxRate(Base):
    """A rate from the operator's feed. `as_of` is the date that the feed gives it."""

    __tablename__ = "fx_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    per_usd: Mapped[float]
    as_of: Mapped[date]
    fetched_at: Mapped[datetime]


class Sale(Base):
    """The columns that imported sales share with those that a user records."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    price_amount: Mapped[float]
    price_currency: Mapped[str]
    sold_date: Mapped[date]
    source_name: Mapped[str]
    url: Mapped[str | None]

    @property
    def price(self) -> Money:
        return Money(self.price_amount, self.price_currency)


class SaleRecord(Sale):
    """An imported sale. `id` is a digest of the sale, which makes an import idempotent."""

    __tablename__ = "sale_records"
    __table_args__ = (Index(None, "catalog_type_id", "sold_date"),)

    catalog_type_id: Mapped[str]
    year: Mapped[int | None]
    grade: Mapped[Grade | None]
    is_replacement: Mapped[bool]
