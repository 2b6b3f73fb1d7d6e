"""Totals and breakdowns of an album, computed in SQL."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, func, select

from rosette.accounts.models import User
from rosette.album.listing import TOTAL_VALUE_USD, NoteSort, load_notes
from rosette.analysis.report import Category
from rosette.extensions import db
from rosette.notes.models import Note

MOST_VALUABLE_COUNT = 5
GROUP_TOTALS = (func.count().label("note_count"), TOTAL_VALUE_USD.label("value_usd"))


def get_album_totals(user: User) -> dict[str, Any]:
    categories = _group_by_category(user)
    country_codes = select(Note.country_code).filter_by(user_id=user.id).distinct().subquery()
    return {
        "note_count": sum(group["note_count"] for group in categories),
        "country_count": db.session.scalar(select(func.count(country_codes.c.country_code))),
        "total_value_usd": sum(group["value_usd"] for group in categories),
        "categories": categories,
    }


def get_facets(user: User, category: Category | None = None) -> dict[str, Any]:
    """Return the countries, most notes first, and the decades, oldest first."""
    conditions = [Note.user_id == user.id]
    if category:
        conditions.append(Note.category == category)
    return {"countries": _group_by_country(conditions), "decades": _group_by_decade(conditions)}


def get_insights(user: User) -> dict[str, Any]:
    has_value = (Note.user_id == user.id) & Note.value_midpoint_usd.is_not(None)
    most_valuable_ids = select(Note.id).where(has_value).limit(MOST_VALUABLE_COUNT)
    purchases = select(
        func.count().label("note_count"),
        func.coalesce(func.sum(Note.price_paid_usd), 0).label("paid_usd"),
        TOTAL_VALUE_USD.label("estimated_usd"),
    ).where(has_value, Note.price_paid_usd.is_not(None))
    return {
        **get_facets(user),
        "categories": _group_by_category(user),
        "most_valuable": load_notes(most_valuable_ids, NoteSort.HIGHEST_VALUE),
        "purchases": db.session.execute(purchases).mappings().one(),
    }


def _group_by_category(user: User) -> list[dict[str, Any]]:
    query = select(Note.category, *GROUP_TOTALS).filter_by(user_id=user.id).group_by(Note.category)
    groups = {row.category: row._asdict() for row in db.session.execute(query)}
    return [
        groups.get(category, {"category": category, "note_count": 0, "value_usd": 0})
        for category in Category
    ]


def _group_by_country(conditions: list[ColumnElement[bool]]) -> Sequence[RowMapping]:
    query = (
        select(Note.country, func.max(Note.country_code).label("country_code"), *GROUP_TOTALS)
        .where(*conditions)
        .group_by(Note.country)
        .order_by(func.count().desc(), Note.country)
    )
    return db.session.execute(query).mappings().all()


def _group_by_decade(conditions: list[ColumnElement[bool]]) -> Sequence[RowMapping]:
    decade = (Note.filter_year // 10 * 10).label("decade")
    query = (
        select(decade, *GROUP_TOTALS)
        .where(*conditions, Note.filter_year.is_not(None))
        .group_by(decade)
        .order_by(decade)
    )
    return db.session.execute(query).mappings().all()
