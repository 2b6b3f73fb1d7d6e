"""Finds the recorded sales of similar notes."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import or_, select

from rosette.analysis.report import GradeRange, Report, Verdict
from rosette.catalog import get_catalog
from rosette.catalog.entries import Grade
from rosette.clock import get_today
from rosette.extensions import db
from rosette.market.models import SaleRecord

RECENT_PERIOD = timedelta(days=730)
MAX_SALE_COUNT = 200
GRADES = list(Grade)


def has_sale_records() -> bool:
    return db.session.scalar(select(SaleRecord.id).limit(1)) is not None


def find_similar_sales(report: Report) -> Sequence[SaleRecord]:
    """Return recent sales of the same type, year and replacement status, in a similar grade.

    A sale with no year or no grade counts for every year or grade.
    """
    if not _is_comparable(report):
        return []
    query = select(SaleRecord).where(
        SaleRecord.catalog_type_id == report.type_id,
        SaleRecord.sold_date >= get_today() - RECENT_PERIOD,
        SaleRecord.is_replacement == (report.traits.star or report.traits.replacement),
    )
    if report.year:
        query = query.where(or_(SaleRecord.year.is_(None), SaleRecord.year == report.year))
    if report.grade:
        grades = _list_similar_grades(report.grade)
        query = query.where(or_(SaleRecord.grade.is_(None), SaleRecord.grade.in_(grades)))
    newest_first = query.order_by(SaleRecord.sold_date.desc(), SaleRecord.id)
    return db.session.scalars(newest_first.limit(MAX_SALE_COUNT)).all()


def _is_comparable(report: Report) -> bool:
    """A copy, a specimen or an error note does not sell like the ordinary note of its type."""
    if report.type_id is None or report.is_specimen or report.traits.error:
        return False
    is_replica = report.authenticity.verdict is Verdict.REPLICA
    return not is_replica or get_catalog().types[report.type_id].is_replica


def _list_similar_grades(grade_range: GradeRange) -> list[Grade]:
    low_index, high_index = GRADES.index(grade_range.low), GRADES.index(grade_range.high)
    return GRADES[max(0, low_index - 1) : high_index + 2]
