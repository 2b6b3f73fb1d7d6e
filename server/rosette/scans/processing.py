"""The worker's side of a scan.

A worker claims a queued scan, analyzes it outside any transaction, and records the outcome only
if its claim still stands. So a duplicate delivery, a deletion or a takeover after a timeout
leads to one note or one refund.
"""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import msgspec
from flask import current_app
from PIL import Image
from sqlalchemy import select, update

from rosette.accounts.models import User
from rosette.analysis.decoding import decode_pixels
from rosette.analysis.findings import AnalysisFailedError, Box
from rosette.analysis.images import Analysis, Photo
from rosette.analysis.report import Corrections
from rosette.billing.quota import refund_scan
from rosette.clock import get_now
from rosette.extensions import db
from rosette.images.encoding import EncodedImage, encode_image
from rosette.images.models import ImageKind, StoredImage
from rosette.images.service import attach_images, detach_images, store_images
from rosette.images.tasks import purge_images
from rosette.notes.service import create_note, replace_findings
from rosette.scans.events import publish_scan_finished
from rosette.scans.models import Scan, ScanErrorCode, ScanStatus
from rosette.storage import get_storage
from rosette.task_queue import enqueue_task

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3


class PhotoAnalyzer(Protocol):
    def analyze(self, photos: Sequence[Photo]) -> Analysis: ...


@dataclass(frozen=True)
class Claim:
    """Stands while the scan's `status_changed_at` is unchanged."""

    scan_id: str
    status_changed_at: datetime


def claim_scan(scan_id: str) -> Claim | None:
    claimed_at = db.session.scalar(
        update(Scan)
        .filter_by(id=scan_id, status=ScanStatus.QUEUED)
        .values(
            status=ScanStatus.ANALYZING,
            status_changed_at=get_now(),
            attempt_count=Scan.attempt_count + 1,
        )
        .returning(Scan.status_changed_at)
    )
    db.session.commit()
    return Claim(scan_id, claimed_at) if claimed_at else None


def run_analysis(claim: Claim) -> None:
    scan = db.session.get(Scan, claim.scan_id)
    if scan is None:
        return
    originals = scan.list_images(ImageKind.ORIGINAL, ImageKind.ADDED)
    db.session.commit()

    analyzer: PhotoAnalyzer = current_app.extensions["get_analyzer"]()
    try:
        analysis = analyzer.analyze([_load_photo(image) for image in originals])
    except AnalysisFailedError as error:
        if scan := _lock_claimed_scan(claim):
            _fail_scan(scan, ScanErrorCode(error.code))
        return
    with store_images(_encode_results(analysis)) as result_images:
        if scan := _lock_claimed_scan(claim):
            _complete_scan(scan, analysis, originals, result_images)


def release_claim(claim: Claim) -> bool:
    """Give up an attempt. Return whether the scan is queued again; if not, it has ended."""
    scan = _lock_claimed_scan(claim)
    if scan is None:
        db.session.rollback()
        return False
    if scan.attempt_count >= MAX_ATTEMPT_COUNT:
        _fail_scan(scan, ScanErrorCode.ANALYSIS_ERROR)
        return False
    scan.set_status(ScanStatus.QUEUED)
    db.session.commit()
    return True


def _lock_claimed_scan(claim: Claim) -> Scan | None:
    """Lock the owner and then the scan, in the order in which requests do."""
    owner = select(User.id).join(Scan).where(Scan.id == claim.scan_id).with_for_update(of=User)
    db.session.execute(owner)
    return db.session.scalar(
        select(Scan)
        .filter_by(id=claim.scan_id, status_changed_at=claim.status_changed_at)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def _load_photo(image: StoredImage) -> Photo:
    guide_frame = msgspec.convert(image.guide_frame, Box) if image.guide_frame else None
    return Photo(decode_pixels(get_storage().read(image.key)), guide_frame)


def _encode_results(analysis: Analysis) -> list[EncodedImage]:
    return [
        encode_image(Image.fromarray(rectified.pixels), side_findings.side, kind)
        for rectified, side_findings in zip(
            analysis.rectified_sides, analysis.findings.sides, strict=True
        )
        for kind in (ImageKind.RECTIFIED, ImageKind.THUMBNAIL)
    ]


def _complete_scan(
    scan: Scan, analysis: Analysis, originals: list[StoredImage], result_images: list[StoredImage]
) -> None:
    detach_images(scan.list_images(ImageKind.RECTIFIED, ImageKind.THUMBNAIL))
    attach_images(result_images, scan.id)
    for original, side_findings in zip(originals, analysis.findings.sides, strict=True):
        original.kind = ImageKind.ORIGINAL
        original.side = side_findings.side
    if scan.note:
        replace_findings(scan.note, analysis.findings)
    else:
        create_note(scan, analysis.findings, Corrections())
    scan.set_status(ScanStatus.DONE)
    _commit_outcome(scan)


def _fail_scan(scan: Scan, error_code: ScanErrorCode) -> None:
    if scan.charged_on:
        refund_scan(scan.user_id, scan.charged_on)
    detach_images(scan.list_images(ImageKind.ADDED))
    scan.set_status(ScanStatus.FAILED, error_code)
    _commit_outcome(scan)


def _commit_outcome(scan: Scan) -> None:
    scan.charged_on = None
    db.session.commit()
    db.session.expire(scan, ["images", "note"])
    publish_scan_finished(scan)
    enqueue_task(purge_images)
    logger.info(
        "Scan finished",
        extra={"scan_id": scan.id, "status": scan.status, "error_code": scan.error_code},
    )
