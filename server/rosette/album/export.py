"""Streams an album as CSV, or as a ZIP archive with the photos, in bounded memory."""

import csv
import logging
from collections.abc import Callable, Iterable, Iterator
from io import StringIO

from sqlalchemy import select, tuple_
from sqlalchemy.orm import undefer
from zipstream import ZipStream

from rosette.analysis.report import GradeRange, Report
from rosette.catalog.entries import YearRange
from rosette.extensions import db
from rosette.images.models import ImageKind, StoredImage
from rosette.market.rates import get_units_per_usd
from rosette.notes.locking import lock_report
from rosette.notes.models import Note
from rosette.notes.refresh import build_note_report
from rosette.storage import get_storage

logger = logging.getLogger(__name__)

# Small, because a process serves no other request while it builds the reports of a batch.
BATCH_SIZE = 50
# Excel reads a CSV file as UTF-8 only when it starts with this mark.
BYTE_ORDER_MARK = "\ufeff".encode()
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
PHOTO_SUFFIXES = {ImageKind.RECTIFIED: "", ImageKind.ORIGINAL: "-original"}

COLUMNS: dict[str, Callable[[Note, Report], object]] = {
    "id": lambda note, _: note.id,
    "added_on": lambda note, _: note.created_at.date(),
    "category": lambda note, _: note.category,
    "country": lambda _, report: report.country,
    "country_code": lambda _, report: report.country_code,
    "issuer": lambda _, report: report.issuer,
    "denomination": lambda _, report: report.denomination,
    "currency_code": lambda _, report: report.currency_code,
    "year": lambda _, report: report.year,
    "years_issued": lambda _, report: report.type_years and _format_years(report.type_years),
    "series": lambda _, report: report.series,
    "pick_number": lambda _, report: report.pick_number and f"P-{report.pick_number}",
    "signatures": lambda _, report: "; ".join(report.signatures),
    "serial": lambda _, report: report.serial,
    "printer": lambda _, report: report.printer and report.printer.name,
    "material": lambda _, report: report.material and report.material.name,
    "size_mm": lambda _, report: report.size_mm and "{:g} x {:g}".format(*report.size_mm),
    "star": lambda _, report: "yes" if report.traits.star else "no",
    "replacement": lambda _, report: "yes" if report.traits.replacement else "no",
    "printing_error": lambda _, report: report.traits.error,
    "grade": lambda _, report: report.grade and _format_grade(report.grade),
    "rarity": lambda _, report: report.rarity,
    "authenticity_score": lambda _, report: report.authenticity.score,
    "value_low_usd": lambda note, _: note.value and round(note.value.low_usd, 2),
    "value_high_usd": lambda note, _: note.value and round(note.value.high_usd, 2),
    "value_basis": lambda note, _: note.value_basis,
    "own_value": lambda note, _: note.own_value and note.own_value.amount,
    "own_value_currency": lambda note, _: note.own_value and note.own_value.currency,
    "price_paid": lambda note, _: note.price_paid and note.price_paid.amount,
    "price_paid_currency": lambda note, _: note.price_paid and note.price_paid.currency,
    "acquired_on": lambda note, _: note.acquired_on,
    "storage_location": lambda note, _: note.storage_location,
    "grading_company": lambda note, _: note.certificate and note.certificate.company,
    "certified_grade": lambda note, _: note.certificate and note.certificate.grade,
    "certificate_number": lambda note, _: note.certificate and note.certificate.number,
    "notes": lambda note, _: note.user_notes,
}


def stream_csv(user_id: str, *, is_premium: bool) -> Iterator[bytes]:
    units_per_usd = get_units_per_usd()
    yield BYTE_ORDER_MARK + _encode_rows([COLUMNS])
    for notes in _iterate_note_batches(user_id):
        rows = []
        for note in notes:
            report = build_note_report(note, units_per_usd)
            if not is_premium:
                report = lock_report(report, note.corrections)
            rows.append([escape_formula(get_cell(note, report)) for get_cell in COLUMNS.values()])
        yield _encode_rows(rows)


def stream_archive(user_id: str, *, is_premium: bool) -> Iterator[bytes]:
    archive = ZipStream()
    archive.add(stream_csv(user_id, is_premium=is_premium), "collection.csv")
    yield from archive.all_files()
    for notes in _iterate_note_batches(user_id):
        for key, path in _list_photo_paths(notes):
            try:
                archive.add(get_storage().read(key), path)
            except FileNotFoundError:
                logger.warning("Image was deleted during the export", extra={"key": key})
            yield from archive.all_files()
    yield from archive.footer()


def escape_formula(cell: object) -> object:
    """Keep a spreadsheet from evaluating text that starts like a formula."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def _iterate_note_batches(user_id: str) -> Iterator[list[Note]]:
    """Yield notes oldest first, holding no database connection while the client reads."""
    first_batch = (
        select(Note)
        .filter_by(user_id=user_id)
        .order_by(Note.created_at, Note.id)
        .limit(BATCH_SIZE)
        .options(undefer(Note.findings_json))
    )
    query = first_batch
    while notes := list(db.session.scalars(query)):
        db.session.close()
        yield notes
        last_note = notes[-1]
        query = first_batch.where(
            tuple_(Note.created_at, Note.id) > (last_note.created_at, last_note.id)
        )


def _list_photo_paths(notes: list[Note]) -> list[tuple[str, str]]:
    """Return each photo's storage key and its path in the archive."""
    note_ids = {note.scan_id: note.id for note in notes}
    images = db.session.scalars(
        select(StoredImage)
        .where(StoredImage.scan_id.in_(note_ids), StoredImage.kind.in_(PHOTO_SUFFIXES))
        .order_by(StoredImage.scan_id)
    ).all()
    db.session.close()
    return [
        (
            image.key,
            f"photos/{note_ids[image.scan_id]}-{image.side}{PHOTO_SUFFIXES[image.kind]}.jpg",
        )
        for image in images
        if image.scan_id
    ]


def _encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    buffer = StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()


def _format_years(years: YearRange) -> str:
    first_year, last_year = years
    return f"{first_year} to {last_year or 'present'}"


def _format_grade(grade: GradeRange) -> str:
    return grade.low if grade.low is grade.high else f"{grade.low} to {grade.high}"
