"""Fills an album with sample notes, and the market with sample sales."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from random import Random
from typing import Any

from dev.sample_findings import create_findings, generate_serial
from dev.sample_images import draw_note
from rosette.accounts.models import User
from rosette.analysis.assessment import build_report
from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import Category, Corrections
from rosette.catalog import NoteType, get_catalog
from rosette.catalog.entries import SIDES, Grade
from rosette.clock import get_today
from rosette.database import generate_id
from rosette.extensions import db
from rosette.images.encoding import encode_image
from rosette.images.models import ImageKind
from rosette.images.service import attach_images, store_images
from rosette.market.models import Money
from rosette.market.pricing import Trend
from rosette.market.sales_import import import_sales
from rosette.notes.models import Note, NoteValueBasis, ValueRange
from rosette.notes.service import create_note
from rosette.scans.models import Scan, ScanStatus

SAMPLE_SOURCE_NAME = "Sample source"
SAMPLE_SALE_COUNT = 8
PRICE_GROWTH_PER_SALE = {Trend.UP: 1.06, Trend.FLAT: 1, Trend.DOWN: 0.94}
SEEDED_IMAGE_KINDS = (ImageKind.ORIGINAL, ImageKind.RECTIFIED, ImageKind.THUMBNAIL)


@dataclass(frozen=True)
class NoteSeed:
    """A field left unset is drawn at random, or follows from the type."""

    catalog_type_id: str | None = None
    category: Category | None = None
    count: int = 1
    value_low_usd: float | None = None
    value_high_usd: float | None = None
    serial: str | None = None
    year: int | None = None
    grade: Grade | None = None
    is_star: bool = False
    has_back: bool = True
    match_level: MatchLevel = MatchLevel.STRONG
    price_paid_usd: float | None = None


def seed_notes(user: User, seeds: list[NoteSeed]) -> list[Note]:
    random = Random(0)
    return [_seed_note(user, seed, random) for seed in seeds for _ in range(seed.count)]


def seed_sales(note_type: NoteType, price_usd: float, trend: Trend) -> None:
    """Add monthly sales that end at `price_usd`, of both ordinary and replacement notes."""
    rows: list[dict[str, Any]] = [
        {
            "id": f"sample-{note_type.id}-{price_usd}-{trend}-{is_replacement}-{age}",
            "catalog_type_id": note_type.id,
            "title": f"{note_type.label}, {note_type.series.name}",
            "price_amount": round(
                price_usd / PRICE_GROWTH_PER_SALE[trend] ** age * (1 + 0.03 * (age % 3 - 1)), 2
            ),
            "price_currency": "USD",
            "sold_date": get_today() - timedelta(days=6 + 29 * age),
            "source_name": SAMPLE_SOURCE_NAME,
            "url": "https://example.com/sample-sale" if age % 2 == 0 else None,
            "is_replacement": is_replacement,
        }
        for age in range(SAMPLE_SALE_COUNT)
        for is_replacement in (False, True)
    ]
    import_sales(iter(rows), report_error=print)


def _seed_note(user: User, seed: NoteSeed, random: Random) -> Note:
    is_star = seed.is_star or seed.category is Category.ERROR_STAR
    note_type = (
        get_catalog().types[seed.catalog_type_id]
        if seed.catalog_type_id
        else random.choice(_list_types(Category.US if is_star else seed.category))
    )
    sides = SIDES if seed.has_back else SIDES[:1]
    serial = seed.serial or generate_serial(note_type, random, is_star=is_star)
    findings = create_findings(note_type, serial=serial, match_level=seed.match_level, sides=sides)
    drawings = {side: draw_note(note_type, side, findings) for side in sides}
    encoded_images = [
        encode_image(drawings[side], side, kind) for side in sides for kind in SEEDED_IMAGE_KINDS
    ]
    with store_images(encoded_images) as images:
        scan = Scan(id=generate_id(), user_id=user.id, status=ScanStatus.DONE)
        db.session.add(scan)
        db.session.flush()
        attach_images(images, scan.id)
        note = create_note(scan, findings, Corrections(year=seed.year, grade=seed.grade))
        _apply_chosen_values(note, seed)
        db.session.commit()
    return note


def _apply_chosen_values(note: Note, seed: NoteSeed) -> None:
    """A chosen value range lasts until the note is next edited or refreshed."""
    if seed.category and seed.category is not note.category:
        note.category = note.category_override = seed.category
    if seed.value_low_usd is not None:
        high_usd = seed.value_high_usd or seed.value_low_usd
        note.value = ValueRange(seed.value_low_usd, high_usd, NoteValueBasis.ESTIMATE)
    if seed.price_paid_usd is not None:
        note.price_paid = Money(seed.price_paid_usd, "USD")
        note.price_paid_usd = seed.price_paid_usd


@cache
def _list_types(category: Category | None) -> list[NoteType]:
    catalog = get_catalog()
    return [
        note_type
        for note_type in catalog.types.values()
        if category is None
        or category is build_report(None, Corrections(type_id=note_type.id), catalog, {}).category
    ]
