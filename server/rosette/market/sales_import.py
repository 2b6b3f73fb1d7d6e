"""Adds and removes imported sales, and marks the notes that they affect as stale."""

from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass, field
from itertools import islice
from typing import Any

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from rosette.extensions import db
from rosette.market.models import SaleRecord
from rosette.market.sale_file import RowError
from rosette.notes.models import Note
from rosette.notes.tasks import refresh_stale_notes
from rosette.task_queue import enqueue_task

BATCH_SIZE = 1000


@dataclass
class ImportResult:
    row_count: int = 0
    added_count: int = 0
    error_count: int = 0
    type_ids: set[str] = field(default_factory=set)


def import_sales(
    rows: Iterator[dict[str, Any] | RowError], report_error: Callable[[RowError], None]
) -> ImportResult:
    """Import all rows in one transaction, or none if any is bad. Every bad row is reported."""
    result = ImportResult()
    while batch := list(islice(rows, BATCH_SIZE)):
        result.row_count += len(batch)
        for row in batch:
            if isinstance(row, RowError):
                result.error_count += 1
                report_error(row)
        if result.error_count == 0:
            sales = [row for row in batch if isinstance(row, dict)]
            if added_count := _insert_new_sales(sales):
                result.added_count += added_count
                result.type_ids.update(sale["catalog_type_id"] for sale in sales)
    if result.error_count:
        db.session.rollback()
    else:
        _commit_and_refresh_notes(result.type_ids)
    return result


def remove_sales(source_name: str) -> int:
    """Delete the sales of one source and return their count."""
    type_ids = db.session.scalars(
        delete(SaleRecord).filter_by(source_name=source_name).returning(SaleRecord.catalog_type_id)
    ).all()
    _commit_and_refresh_notes(set(type_ids))
    return len(type_ids)


def _insert_new_sales(sales: list[dict[str, Any]]) -> int:
    """Return the count of rows added. RETURNING would make the driver parse a huge statement."""
    statement = insert(SaleRecord).on_conflict_do_nothing()
    connection = db.session.connection()
    return connection.execute(statement.execution_options(preserve_rowcount=True), sales).rowcount


def _commit_and_refresh_notes(type_ids: Collection[str]) -> None:
    db.session.execute(
        update(Note).where(Note.catalog_type_id.in_(type_ids)).values(catalog_version=None)
    )
    db.session.commit()
    enqueue_task(refresh_stale_notes)
