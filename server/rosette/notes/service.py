"""Creates, changes and deletes notes."""

from typing import Any

from msgspec.structs import replace
from sqlalchemy import delete, select
from sqlalchemy.orm import undefer

from rosette.accounts.auth import lock_user
from rosette.accounts.models import User
from rosette.analysis.findings import Findings
from rosette.analysis.report import Corrections
from rosette.billing.quota import refund_scan
from rosette.clock import get_now
from rosette.database import generate_id
from rosette.errors import ApiError, ErrorCode, FieldError, NotFoundError
from rosette.extensions import db
from rosette.images.tasks import purge_images
from rosette.market.models import Money
from rosette.market.rates import get_units_per_usd
from rosette.notes.models import Note, OwnSale
from rosette.notes.refresh import build_note_report, refresh_note
from rosette.scans.models import Scan
from rosette.task_queue import enqueue_task

MAX_OWN_SALE_COUNT = 50


def get_note(user: User, note_id: str, *, for_update: bool = False) -> Note:
    query = select(Note).filter_by(id=note_id, user_id=user.id).options(undefer(Note.findings_json))
    if for_update:
        query = query.with_for_update().execution_options(populate_existing=True)
    note = db.session.scalar(query)
    if note is None:
        raise NotFoundError("Note", note_id)
    return note


def create_note(scan: Scan, findings: Findings | None, corrections: Corrections) -> Note:
    """The caller commits."""
    note = Note(user_id=scan.user_id, scan_id=scan.id, findings=findings, corrections=corrections)
    refresh_note(note, get_units_per_usd())
    db.session.add(note)
    return note


def replace_findings(note: Note, findings: Findings) -> None:
    """The caller commits."""
    db.session.refresh(note, with_for_update=True)
    note.findings = findings
    _record_change(note)


def update_note(user: User, note_id: str, changes: dict[str, Any]) -> Note:
    """Apply the fields in `changes`; a null value removes the owner's input for that field."""
    note = _lock_note(user, note_id)
    if corrections := changes.pop("corrections", None):
        _apply_corrections(note, corrections)
    if answers := changes.pop("checklist_answers", None):
        _apply_checklist_answers(note, answers)
    for attribute_name, value in changes.items():
        setattr(note, attribute_name, value)
    _record_change(note)
    db.session.commit()
    return note


def delete_note(user: User, note_id: str) -> None:
    """Deleting the scan deletes the note and its sales, and detaches its images."""
    note = _lock_note(user, note_id)
    charged_on = db.session.scalar(
        delete(Scan).filter_by(id=note.scan_id).returning(Scan.charged_on)
    )
    if charged_on:
        refund_scan(user.id, charged_on)
    db.session.commit()
    enqueue_task(purge_images)


def add_own_sale(user: User, note_id: str, price: Money, sale_values: dict[str, Any]) -> Note:
    note = _lock_note(user, note_id)
    if len(note.own_sales) >= MAX_OWN_SALE_COUNT:
        message = f"A note holds at most {MAX_OWN_SALE_COUNT} recorded sales"
        raise ApiError(ErrorCode.CONFLICT, message)
    note.own_sales.append(
        OwnSale(
            id=generate_id(),
            price_amount=price.amount,
            price_currency=price.currency,
            **sale_values,
        )
    )
    _record_change(note)
    db.session.commit()
    return note


def remove_own_sale(user: User, note_id: str, sale_id: str) -> Note:
    note = _lock_note(user, note_id)
    sale = next((sale for sale in note.own_sales if sale.id == sale_id), None)
    if sale is None:
        raise NotFoundError("Sale", sale_id)
    note.own_sales.remove(sale)
    _record_change(note)
    db.session.commit()
    return note


def _lock_note(user: User, note_id: str) -> Note:
    lock_user(user)
    return get_note(user, note_id, for_update=True)


def _record_change(note: Note) -> None:
    refresh_note(note, get_units_per_usd())
    note.updated_at = get_now()


def _apply_corrections(note: Note, changes: dict[str, Any]) -> None:
    corrections = note.corrections
    if changes.get("type_id") or changes.get("manual_entry"):
        corrections = replace(corrections, type_id=None, manual_entry=None)
    corrections = replace(corrections, **changes)
    if not (note.findings_json or corrections.type_id or corrections.manual_entry):
        message = "A note without an analysis needs catalogTypeId or manualEntry."
        raise FieldError("corrections", message)
    note.corrections = corrections
    # The answers were about the features of the previous type.
    if build_note_report(note, get_units_per_usd()).type_id != note.catalog_type_id:
        note.corrections = replace(corrections, checklist_answers={})


def _apply_checklist_answers(note: Note, changes: dict[str, bool | None]) -> None:
    checklist = build_note_report(note, get_units_per_usd()).authenticity.checklist
    if unknown_ids := changes.keys() - {item.feature.id for item in checklist}:
        raise FieldError("checklistAnswers", f"Not on the checklist: {sorted(unknown_ids)!r}.")
    answers = note.corrections.checklist_answers | changes
    note.corrections = replace(
        note.corrections,
        checklist_answers={key: is_seen for key, is_seen in answers.items() if is_seen is not None},
    )
