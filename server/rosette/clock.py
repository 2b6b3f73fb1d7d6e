"""The current time, in UTC."""

from datetime import UTC, date, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_now().date()
