"""Parses the cells of a sales file as spreadsheets write them. Ambiguous text is an error."""

import re
from datetime import date, datetime
from enum import StrEnum
from functools import lru_cache

from babel.numbers import get_currency_symbol
from dateutil import parser as date_parser

from rosette.catalog.entries import Grade

TRUE_WORDS = {"yes", "y", "true", "1", "x"}
FALSE_WORDS = {"no", "n", "false", "0", ""}
GRADE_ALIASES = {"EF": Grade.EXTREMELY_FINE}
PRICE_PATTERN = re.compile(r"([^\d.,(−-]*)(\d[\d.,\s'’]*|[.,]\d+)([^\d.,)−-]*)")
# Two defaults that differ in every part show whether the text gave all three.
DATE_DEFAULTS = (datetime(2000, 1, 1), datetime(2004, 3, 2))  # noqa: DTZ001


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"


def parse_price(text: str, currency: str, decimal_mark: str | None) -> float:
    if re.fullmatch(r"\d(\.\d+)?[Ee][+-]\d+", text):
        return float(text)
    match = PRICE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("is not a positive amount")
    symbol = (match[1] + match[3]).strip()
    if symbol and symbol.upper() != currency and not _is_symbol_of(symbol, currency):
        raise ValueError(f"is not in {currency}; set the currency column or pass --currency")
    digits = re.sub(r"[\s'’]", "", match[2])
    decimal_mark = decimal_mark or _infer_decimal_mark(digits)
    group_mark = "," if decimal_mark == "." else "."
    grouped_integer = rf"\d{{1,3}}([{group_mark}]\d{{2,3}})*[{group_mark}]\d{{3}}"
    if not re.fullmatch(rf"(\d*|{grouped_integer})([{decimal_mark}]\d*)?", digits):
        raise ValueError(f"is not a number with the decimal mark {decimal_mark!r}")
    return float(digits.replace(group_mark, "").replace(decimal_mark, "."))


@lru_cache(maxsize=4096)
def parse_date(text: str, order: DateOrder | None) -> date:
    """`order` applies to dates that start with two numbers; with dots, the day comes first."""
    if re.match(r"\d{4}", text):
        order = DateOrder.MONTH_FIRST
    elif order is None and re.match(r"\d\d?\.\d\d?\.", text):
        order = DateOrder.DAY_FIRST
    dates = {_parse_full_date(text, candidate) for candidate in ([order] if order else DateOrder)}
    if len(dates) > 1:
        raise ValueError("is ambiguous; pass --date-order dmy or --date-order mdy")
    parsed_date = dates.pop()
    # The parser swaps day and month when the requested order gives no date.
    numbers = re.match(r"(?:\d{4}\D)?(\d\d?)\D(\d\d?)(?!\d)", text)
    month_group = 2 if order is DateOrder.DAY_FIRST else 1
    if order and numbers and int(numbers[month_group]) != parsed_date.month:
        raise ValueError(f"has no month {numbers[month_group]}; check it and --date-order")
    return parsed_date


def parse_grade(text: str) -> Grade | None:
    if not text:
        return None
    try:
        return GRADE_ALIASES.get(text.upper()) or Grade(text.upper())
    except ValueError:
        raise ValueError(f"is not one of {', '.join(Grade)}") from None


def parse_year(text: str) -> int | None:
    if not text:
        return None
    if match := re.fullmatch(r"(1[6-9]\d\d|20\d\d)([.,]0+)?", text):
        return int(match[1])
    raise ValueError("is not a year from 1600 to 2099")


def parse_flag(text: str) -> bool:
    if text.lower() not in TRUE_WORDS | FALSE_WORDS:
        raise ValueError("is neither yes nor no")
    return text.lower() in TRUE_WORDS


def _is_symbol_of(symbol: str, currency: str) -> bool:
    """Accept "$" for "CA$", too."""
    return get_currency_symbol(currency, locale="en_001").endswith(symbol)


def _infer_decimal_mark(digits: str) -> str:
    if re.fullmatch(r"[1-9]\d{0,2}[.,]\d{3}", digits):
        raise ValueError("is ambiguous; pass --decimal-mark . or --decimal-mark ,")
    marks: list[str] = re.findall(r"[.,]", digits)
    if not marks:
        return "."
    is_group_mark = marks.count(marks[-1]) > 1
    return {".": ",", ",": "."}[marks[-1]] if is_group_mark else marks[-1]


def _parse_full_date(text: str, order: DateOrder) -> date:
    is_day_first = order is DateOrder.DAY_FIRST
    try:
        first, second = (
            date_parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in DATE_DEFAULTS
        )
    except (ValueError, OverflowError):
        raise ValueError("is not a date such as 2026-11-30") from None
    if first != second:
        raise ValueError("lacks a day, month or year")
    return first
