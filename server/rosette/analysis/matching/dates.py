"""Years and series names printed on a note."""

import re
from collections.abc import Sequence

from rosette.analysis.reading.lines import Line
from rosette.catalog.entries import Calendar, Side
from rosette.catalog.models import NoteType
from rosette.catalog.text import fold_text

MIN_DIGIT_CONFIDENCE = 0.75
PLAUSIBLE_YEARS = range(1750, 2041)
# Gregorian year = factor * year + offset, to within the overlap of the two calendars' years.
_CONVERSIONS: dict[Calendar, tuple[float, float]] = {
    "hijri": (0.970229, 622.06),
    "solar_hijri": (1, 621),
    "buddhist": (1, -543),
    "vikram": (1, -57),
    "ethiopian": (1, 8),
    "minguo": (1, 1911),
}
_YEAR_PATTERN = re.compile(r"(?<!\d)\d{4}(?!\d)")
# Old-style figures print 1 as a small capital I.
_OLD_STYLE_ONE_PATTERN = re.compile(r"[Il](?=[89]\d\d(?!\d))")
_LIFE_SPAN_PATTERN = re.compile(r"(?<!\d)\d{4}\s*[-–—·~]\s*\d{4}(?!\d)")
_MINGUO_PATTERN = re.compile(r"民[國国](.{1,5}?)年")
_CHINESE_DIGITS = "一二三四五六七八九"


def find_printed_years(lines: Sequence[Line]) -> set[int]:
    """Return four-digit numbers and Minguo years as printed, apart from life spans."""
    years: set[int] = set()
    for line in lines:
        reading = line.best_reading
        text = _OLD_STYLE_ONE_PATTERN.sub("1", reading.text)
        spans = [match.span() for match in _LIFE_SPAN_PATTERN.finditer(text)]
        for match in _YEAR_PATTERN.finditer(text):
            is_sure = min(reading.confidences[slice(*match.span())]) >= MIN_DIGIT_CONFIDENCE
            is_in_span = any(
                start <= match.start() < stop and _is_life_span(text[start:stop])
                for start, stop in spans
            )
            if is_sure and not is_in_span:
                years.add(int(match[0]))
        for ordered in (text, text[::-1]):
            years.update(map(_parse_chinese_number, _MINGUO_PATTERN.findall(ordered)))
    return years


def convert_years(printed_years: set[int], calendar: Calendar | None) -> set[int]:
    """Return Gregorian years. Notes in other calendars often print the Gregorian year as well."""
    gregorian = {year for year in printed_years if year in PLAUSIBLE_YEARS}
    if calendar not in _CONVERSIONS:
        return gregorian
    factor, offset = _CONVERSIONS[calendar]
    converted = {int(year * factor + offset) for year in printed_years if year}
    converted = {year for year in converted if year in PLAUSIBLE_YEARS}
    # These calendars' own years look Gregorian, so they are never taken as such.
    return converted if calendar in ("vikram", "ethiopian") else gregorian or converted


def list_issue_years(printed_years: set[int], note_type: NoteType) -> set[int]:
    """Return the years read that could date the note, whether or not they fit the type."""
    years = convert_years(printed_years - {int(note_type.face_value)}, note_type.calendar)
    return {
        year
        for year in years
        if is_within_years(year, note_type) or not _is_part_of_design(year, note_type)
    }


def select_type_year(printed_years: set[int], note_type: NoteType) -> int | None:
    """Of a design year and a printing year, the later one dates the note."""
    if note_type.calendar == "none":
        return None
    years = list_issue_years(printed_years, note_type)
    return max((year for year in years if is_within_years(year, note_type)), default=None)


def list_fixed_years(note_type: NoteType, side: Side) -> set[int]:
    """Return the type's first year if every note of it is dated so, on `side` or on the front."""
    first_year = note_type.years[0]
    phrases = (*note_type.front.text, *note_type.get_face(side).text)
    is_printed = any(str(first_year) in phrase for phrase in phrases)
    return {first_year} if is_printed else set()


def _is_part_of_design(year: int, note_type: NoteType) -> bool:
    return any(str(year) in phrase for phrase in (*note_type.front.text, *note_type.back.text))


def is_within_years(year: int, note_type: NoteType) -> bool:
    first_year, last_year = note_type.years
    return first_year <= year <= (last_year or year)


def find_series_name(lines: Sequence[Line], note_type: NoteType) -> str | None:
    """Return the variety whose name, such as "2017A", was read with its suffix letter."""
    names = {
        fold_text(variety.name): variety.name for variety in note_type.varieties if variety.name
    }
    texts = [
        f" {line.best_reading.folded_text} " for line in lines if line.best_reading.confidence > 0.8
    ]
    found = [name for folded, name in names.items() if any(f" {folded} " in text for text in texts)]
    return max(found, key=len, default=None)


def _is_life_span(text: str) -> bool:
    """Two years far apart are a life or an anniversary; 1428-2007 is one year in two calendars."""
    first, second = map(int, _YEAR_PATTERN.findall(text))
    return 10 < abs(second - first) < 300


def _parse_chinese_number(text: str) -> int:
    if text.isdecimal():
        return int(text)
    total = digit = 0
    for character in text:
        if character in "十百":
            total, digit = total + (digit or 1) * (10 if character == "十" else 100), 0
        else:
            digit = _CHINESE_DIGITS.find(character) + 1
    return total + digit
