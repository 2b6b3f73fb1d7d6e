import logging
from datetime import timedelta

from flask import current_app
from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import undefer

from rosette.catalog import get_catalog
from rosette.clock import get_now
from rosette.extensions import db
from rosette.market.rates import get_last_fetch_time, get_units_per_usd, refresh_rates
from rosette.notes.models import Note
from rosette.notes.refresh import refresh_note
from rosette.task_queue import celery, enqueue_task

logger = logging.getLogger(__name__)

# Small, because a scan that arrives meanwhile waits for the batch.
BATCH_SIZE = 25
MAX_MARKET_VALUE_AGE = timedelta(days=1)


@celery.task
def refresh_exchange_rates() -> None:
    if feed_url := current_app.config["FX_FEED_URL"]:
        refresh_rates(feed_url)
        enqueue_task(refresh_stale_notes)


@celery.task
def refresh_stale_notes(after_id: str = "") -> None:
    """Refresh one batch and queue the next behind any waiting scans."""
    if last_id := _refresh_batch(after_id):
        enqueue_task(refresh_stale_notes, last_id)


def refresh_all_stale_notes() -> None:
    last_id: str | None = ""
    while last_id is not None:
        last_id = _refresh_batch(last_id)


def _refresh_batch(after_id: str) -> str | None:
    """Refresh the next stale notes in id order, and return the last id, or None at the end."""
    note_ids = db.session.scalars(
        select(Note.id).where(Note.id > after_id, _is_stale()).order_by(Note.id).limit(BATCH_SIZE)
    ).all()
    units_per_usd = get_units_per_usd()
    for note_id in note_ids:
        # One note per transaction: holding a single lock cannot deadlock with a request.
        note = db.session.get(
            Note, note_id, with_for_update=True, options=[undefer(Note.findings_json)]
        )
        try:
            if note:
                refresh_note(note, units_per_usd)
            db.session.commit()
        except (LookupError, ValueError):
            logger.exception("Stored note is inconsistent", extra={"note_id": note_id})
            db.session.rollback()
    return note_ids[-1] if note_ids else None


def _is_stale() -> ColumnElement[bool]:
    oldest_valid_time = get_now() - MAX_MARKET_VALUE_AGE
    market_changed_at = max(oldest_valid_time, get_last_fetch_time() or oldest_valid_time)
    return or_(
        Note.catalog_version.is_distinct_from(get_catalog().version),
        and_(Note.depends_on_market, Note.refreshed_at < market_changed_at),
    )
