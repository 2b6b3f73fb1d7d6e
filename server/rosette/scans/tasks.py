import logging
from datetime import timedelta

from sqlalchemy import and_, delete, or_, select

from rosette.clock import get_now
from rosette.extensions import db
from rosette.images.tasks import purge_images
from rosette.scans.models import Scan, ScanStatus
from rosette.scans.processing import Claim, claim_scan, release_claim, run_analysis
from rosette.task_queue import celery, enqueue_task

logger = logging.getLogger(__name__)

ANALYSIS_TIME_LIMIT = timedelta(seconds=60)
STALE_AFTER = {
    ScanStatus.QUEUED: timedelta(seconds=30),
    ScanStatus.ANALYZING: ANALYSIS_TIME_LIMIT + timedelta(seconds=15),
}
FAILED_SCAN_RETENTION = timedelta(days=7)
BATCH_SIZE = 500


@celery.task(time_limit=ANALYSIS_TIME_LIMIT.seconds)
def analyze_scan(scan_id: str) -> None:
    claim = claim_scan(scan_id)
    if claim is None:
        return
    try:
        run_analysis(claim)
    except Exception:
        logger.exception("Analysis attempt failed", extra={"scan_id": scan_id})
        db.session.rollback()
        _requeue_or_fail(claim)


@celery.task
def recover_stale_scans() -> None:
    """Queue again the scans whose task was lost or whose worker died."""
    now = get_now()
    is_stale = or_(
        *(
            and_(Scan.status == status, Scan.status_changed_at < now - timeout)
            for status, timeout in STALE_AFTER.items()
        )
    )
    stale_scans = db.session.execute(
        select(Scan.id, Scan.status_changed_at)
        .where(is_stale)
        .order_by(Scan.status_changed_at)
        .limit(BATCH_SIZE)
    ).all()
    for scan_id, status_changed_at in stale_scans:
        _requeue_or_fail(Claim(scan_id, status_changed_at))


@celery.task
def delete_failed_scans() -> None:
    db.session.execute(
        delete(Scan).where(
            Scan.status == ScanStatus.FAILED,
            ~Scan.is_reanalysis,
            Scan.status_changed_at < get_now() - FAILED_SCAN_RETENTION,
        )
    )
    db.session.commit()
    enqueue_task(purge_images)


def _requeue_or_fail(claim: Claim) -> None:
    if release_claim(claim):
        enqueue_task(analyze_scan, claim.scan_id)
