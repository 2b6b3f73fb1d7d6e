"""Filtered, sorted pages of a user's notes."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Select, UnaryExpression, func, select
from sqlalchemy.orm import selectinload

from rosette.accounts.models import User
from rosette.analysis.report import Category
from rosette.extensions import db
from rosette.notes.models import Note
from rosette.notes.refresh import normalize_search_text
from rosette.schemas import Page

MAX_WHOLE_NUMBER_LENGTH = 3
TOTAL_VALUE_USD = func.coalesce(func.sum(Note.value_midpoint_usd), 0)


class NoteSort(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"
    HIGHEST_VALUE = "highest_value"
    LOWEST_VALUE = "lowest_value"
    COUNTRY = "country"


SORT_KEYS: dict[NoteSort, tuple[UnaryExpression[Any], ...]] = {
    NoteSort.NEWEST: (Note.created_at.desc(), Note.id.desc()),
    NoteSort.OLDEST: (Note.created_at.asc(), Note.id.asc()),
    NoteSort.HIGHEST_VALUE: (Note.value_midpoint_usd.desc().nulls_last(), Note.id.asc()),
    NoteSort.LOWEST_VALUE: (Note.value_midpoint_usd.asc().nulls_last(), Note.id.asc()),
    NoteSort.COUNTRY: (Note.country.asc(), Note.filter_year.asc(), Note.id.asc()),
}


@dataclass(frozen=True)
class NoteFilter:
    category: Category | None = None
    country: str | None = None
    year_from: int | None = None
    year_to: int | None = None
    search: str = ""


@dataclass(frozen=True)
class NotePage(Page[Note]):
    total_value_usd: float


def list_notes(
    user: User, note_filter: NoteFilter, sort: NoteSort, page: int, page_size: int
) -> NotePage:
    conditions = [Note.user_id == user.id, *_build_conditions(note_filter)]
    totals = select(func.count(), TOTAL_VALUE_USD).where(*conditions)
    total_count, total_value_usd = db.session.execute(totals).one()
    page_ids = select(Note.id).where(*conditions).offset((page - 1) * page_size).limit(page_size)
    return NotePage(load_notes(page_ids, sort), page, page_size, total_count, total_value_usd or 0)


def load_notes(id_query: Select[str], sort: NoteSort) -> list[Note]:
    """Load notes with their thumbnails. Sorting ids alone keeps the wide rows out of the sort."""
    order = SORT_KEYS[sort]
    query = select(Note).where(Note.id.in_(id_query.order_by(*order))).order_by(*order)
    return list(db.session.scalars(query.options(selectinload(Note.thumbnails))))


def _build_conditions(note_filter: NoteFilter) -> list[ColumnElement[bool]]:
    conditions = [_match_word(word) for word in note_filter.search.split()]
    if note_filter.category:
        conditions.append(Note.category == note_filter.category)
    if note_filter.country:
        conditions.append(Note.country == note_filter.country)
    if note_filter.year_from:
        conditions.append(Note.filter_year >= note_filter.year_from)
    if note_filter.year_to:
        conditions.append(Note.filter_year <= note_filter.year_to)
    return conditions


def _match_word(word: str) -> ColumnElement[bool]:
    """A short number matches only as a whole, so that "20" does not find the year 2017."""
    term = normalize_search_text(word)
    is_short_number = term.isdigit() and len(term) <= MAX_WHOLE_NUMBER_LENGTH
    return Note.search_text.contains(f" {term} " if is_short_number else term)
