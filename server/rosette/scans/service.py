"""What a user does with scans: submit, retry, discard, file, analyze again."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import IO

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from rosette.accounts.auth import lock_user
from rosette.accounts.models import User
from rosette.analysis.findings import Box
from rosette.analysis.report import Corrections
from rosette.billing import quota
from rosette.catalog.entries import SIDES, Side
from rosette.errors import ApiError, ErrorCode, NotFoundError
from rosette.extensions import db
from rosette.images.encoding import EncodedImage, decode_upload, encode_image
from rosette.images.models import ImageKind
from rosette.images.service import attach_images, store_images
from rosette.images.tasks import purge_images
from rosette.notes.models import Note
from rosette.notes.service import create_note, get_note
from rosette.scans.models import Scan, ScanStatus
from rosette.scans.tasks import analyze_scan
from rosette.task_queue import enqueue_task

MAX_LISTED_SCAN_COUNT = 200


@dataclass(frozen=True)
class PhotoUpload:
    field_name: str
    stream: IO[bytes]
    guide_frame: Box | None


def find_scan(user: User, scan_id: str, *, for_update: bool = False) -> Scan | None:
    query = select(Scan).filter_by(id=scan_id, user_id=user.id)
    if for_update:
        query = query.with_for_update().execution_options(populate_existing=True)
    return db.session.scalar(query)


def get_scan(user: User, scan_id: str, *, for_update: bool = False) -> Scan:
    scan = find_scan(user, scan_id, for_update=for_update)
    if scan is None:
        raise NotFoundError("Scan", scan_id)
    return scan


def list_unfinished_scans(user: User) -> Sequence[Scan]:
    """Return the pending and failed scans that have no note, newest first."""
    return db.session.scalars(
        select(Scan)
        .where(Scan.user_id == user.id, Scan.status != ScanStatus.DONE, ~Scan.is_reanalysis)
        .order_by(Scan.created_at.desc())
        .limit(MAX_LISTED_SCAN_COUNT)
        .options(selectinload(Scan.images), selectinload(Scan.note))
    ).all()


def submit_scan(user: User, scan_id: str, uploads: Sequence[PhotoUpload]) -> Scan:
    """Store the photos, charge the quota and queue the analysis. A replay does none of that."""
    if scan := find_scan(user, scan_id):
        return scan
    quota.require_remaining_scan(user)
    with store_images(_encode_uploads(uploads)) as images:
        lock_user(user)
        if scan := find_scan(user, scan_id):
            return scan
        scan = db.session.scalar(
            insert(Scan)
            .values(id=scan_id, user_id=user.id, charged_on=quota.charge_scan(user))
            .on_conflict_do_nothing()
            .returning(Scan)
        )
        if scan is None:
            raise ApiError(ErrorCode.CONFLICT, f"The scan id {scan_id!r} is in use")
        attach_images(images, scan.id)
        db.session.commit()
    enqueue_task(analyze_scan, scan.id)
    return scan


def retry_scan(user: User, scan_id: str) -> Scan:
    """Charge for a failed scan again and queue it. Any other scan is returned as it is."""
    scan = _lock_scan(user, scan_id)
    if scan.status is ScanStatus.FAILED and not scan.is_reanalysis:
        scan.charged_on = quota.charge_scan(user)
        _queue_analysis(scan)
    return scan


def discard_scan(user: User, scan_id: str) -> None:
    """Delete a scan that has no note, refunding it if its analysis is still pending."""
    scan = _lock_scan(user, scan_id)
    if scan.note:
        raise ApiError(ErrorCode.CONFLICT, f"Scan {scan_id!r} has a note; delete the note")
    if scan.charged_on:
        quota.refund_scan(user.id, scan.charged_on)
    db.session.execute(delete(Scan).filter_by(id=scan.id))
    db.session.commit()
    enqueue_task(purge_images)


def file_scan(user: User, scan_id: str, corrections: Corrections) -> Note:
    """Create the note of a failed scan from what its owner says that it is."""
    scan = _lock_scan(user, scan_id)
    if scan.note:
        return scan.note
    if scan.status is not ScanStatus.FAILED:
        raise ApiError(ErrorCode.CONFLICT, f"Scan {scan_id!r} is {scan.status}, not failed")
    note = create_note(scan, findings=None, corrections=corrections)
    scan.set_status(ScanStatus.DONE)
    db.session.commit()
    return note


def reanalyze_note(user: User, note_id: str) -> Scan:
    scan = _lock_scan(user, get_note(user, note_id).scan_id)
    if not scan.is_pending:
        _queue_reanalysis(user, scan)
    return scan


def add_missing_side(user: User, note_id: str, upload: PhotoUpload) -> Scan:
    scan = get_note(user, note_id).scan
    side = _get_missing_side(scan)
    photo = decode_upload(upload.stream, upload.field_name)
    with store_images([encode_image(photo, side, ImageKind.ADDED, upload.guide_frame)]) as images:
        scan = _lock_scan(user, scan.id)
        images[0].side = _get_missing_side(scan)
        attach_images(images, scan.id)
        _queue_reanalysis(user, scan)
    return scan


def _lock_scan(user: User, scan_id: str) -> Scan:
    lock_user(user)
    return get_scan(user, scan_id, for_update=True)


def _queue_reanalysis(user: User, scan: Scan) -> None:
    """Charge only if the note has no findings: its failed scan was refunded before it was filed."""
    has_no_findings = exists().where(Note.scan_id == scan.id, Note.findings_json.is_(None))
    if scan.charged_on is None and db.session.scalar(select(has_no_findings)):
        scan.charged_on = quota.charge_scan(user)
    scan.is_reanalysis = True
    _queue_analysis(scan)


def _queue_analysis(scan: Scan) -> None:
    scan.set_status(ScanStatus.QUEUED)
    scan.attempt_count = 0
    db.session.commit()
    enqueue_task(analyze_scan, scan.id)


def _get_missing_side(scan: Scan) -> Side:
    photos = scan.list_images(ImageKind.ORIGINAL, ImageKind.ADDED)
    if len(photos) == len(SIDES):
        raise ApiError(ErrorCode.CONFLICT, "The note already has photos of both sides")
    return "back" if photos[0].side == "front" else "front"


def _encode_uploads(uploads: Sequence[PhotoUpload]) -> list[EncodedImage]:
    encoded_images = []
    for side, upload in zip(SIDES, uploads, strict=False):
        photo = decode_upload(upload.stream, upload.field_name)
        encoded_images += [
            encode_image(photo, side, ImageKind.ORIGINAL, upload.guide_frame),
            encode_image(photo, side, ImageKind.THUMBNAIL),
        ]
    return encoded_images
