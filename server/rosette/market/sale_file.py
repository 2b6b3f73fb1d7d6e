"""Reads a CSV file of sales, row by row."""

import csv
import hashlib
import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any, TypeVar
from unicodedata import normalize

from charset_normalizer import from_bytes
from marshmallow import ValidationError

from rosette.catalog import get_catalog
from rosette.market import sale_fields
from rosette.market.rates import load_snapshot
from rosette.market.schemas import SaleRequestSchema
from rosette.schemas import flatten_messages

T = TypeVar("T")

DELIMITERS = ",;\t|"
OTHER_SPREADSHEET_ENCODINGS = ["utf_16", "cp1252"]
ENCODING_SAMPLE_BYTE_COUNT = 2**22
MAX_PREAMBLE_LINE_COUNT = 20
REQUIRED_COLUMNS = ("catalog_type_id", "title", "price", "sold_date", "source_name")
OPTIONAL_COLUMNS = ("currency", "url", "grade", "year", "replacement")
COLUMN_BY_HEADING = {name.replace("_", ""): name for name in REQUIRED_COLUMNS + OPTIONAL_COLUMNS}


class SaleFileError(ValueError):
    """The file as a whole cannot be read."""


@dataclass(frozen=True)
class FileFormat:
    currency: str = "USD"
    decimal_mark: str | None = None
    date_order: sale_fields.DateOrder | None = None


@dataclass(frozen=True)
class RowError:
    line_number: int
    message: str


@dataclass(frozen=True)
class Header:
    """`columns` has None for each heading that the import does not know."""

    line_number: int
    delimiter: str
    columns: list[str | None]


def detect_encoding(path: Path) -> str:
    """Choose among the encodings that spreadsheets save in."""
    if _is_utf8(path):
        return "utf_8"
    with path.open("rb") as file:
        sample = file.read(ENCODING_SAMPLE_BYTE_COUNT)
    match = from_bytes(sample, cp_isolation=OTHER_SPREADSHEET_ENCODINGS).best()
    if match is None:
        raise SaleFileError("The file is not UTF-8, UTF-16 or Windows-1252 text; pass --encoding")
    return match.encoding


def read_sales(
    lines: Iterator[str], file_format: FileFormat
) -> Iterator[dict[str, Any] | RowError]:
    """Yield each row as the column values of a `SaleRecord`, or as the reason that it is bad."""
    header = _read_header(lines)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    schema = SaleRequestSchema()
    try:
        for cells in reader:
            if not any(cell.strip() for cell in cells):
                continue
            try:
                yield _parse_row(_name_cells(cells, header), file_format, schema)
            except ValueError as error:
                yield RowError(header.line_number + reader.line_num, str(error))
    except csv.Error as error:
        raise SaleFileError(f"Line {header.line_number + reader.line_num}: {error}") from error


def _is_utf8(path: Path) -> bool:
    """Decode the whole file, since a sample may end inside a character or hold only ASCII."""
    try:
        with path.open(encoding="utf_8") as file:
            while file.read(ENCODING_SAMPLE_BYTE_COUNT):
                pass
    except UnicodeDecodeError:
        return False
    return True


def _read_header(lines: Iterator[str]) -> Header:
    """Skip any title lines. The delimiter is the one that reveals the required columns."""
    fewest_missing = list(REQUIRED_COLUMNS)
    for line_number, line in enumerate(islice(lines, MAX_PREAMBLE_LINE_COUNT), start=1):
        for delimiter in DELIMITERS:
            headings = (re.sub(r"[\W_]", "", cell.lower()) for cell in line.split(delimiter))
            columns = [COLUMN_BY_HEADING.get(heading) for heading in headings]
            missing = [name for name in REQUIRED_COLUMNS if name not in columns]
            if not missing:
                return Header(line_number, delimiter, columns)
            fewest_missing = min(fewest_missing, missing, key=len)
    raise SaleFileError(f"The header row lacks the columns {', '.join(fewest_missing)}")


def _name_cells(cells: list[str], header: Header) -> dict[str, str]:
    if any(cell.strip() for cell in cells[len(header.columns) :]):
        raise ValueError(f"has {len(cells)} cells, but the header has {len(header.columns)}")
    named_cells = zip(header.columns, cells, strict=False)
    return {name: normalize("NFC", " ".join(cell.split())) for name, cell in named_cells if name}


def _parse_row(
    cells: dict[str, str], file_format: FileFormat, schema: SaleRequestSchema
) -> dict[str, Any]:
    def parse_cell(name: str, parse: Callable[..., T], *arguments: object) -> T:
        text = cells.get(name, "")
        if not text and name in REQUIRED_COLUMNS:
            raise ValueError(f"{name} is empty")
        try:
            return parse(text, *arguments)
        except ValueError as error:
            raise ValueError(f"{name} {text!r} {error}") from error

    type_id = parse_cell("catalog_type_id", _parse_type_id)
    currency = parse_cell("currency", _parse_currency, file_format.currency)
    amount = parse_cell("price", sale_fields.parse_price, currency, file_format.decimal_mark)
    sold_date = parse_cell("sold_date", sale_fields.parse_date, file_format.date_order)
    listing = {
        "title": parse_cell("title", str),
        "price": {"amount": amount, "currency": currency},
        "soldDate": sold_date.isoformat(),
        "sourceName": parse_cell("source_name", str),
        "url": cells.get("url") or None,
    }
    try:
        values: dict[str, Any] = schema.load(listing)
    except ValidationError as error:
        problems = (
            f"{COLUMN_BY_HEADING[name.partition('.')[0].lower()]}: {' '.join(messages)}"
            for name, messages in flatten_messages(error.messages)
        )
        raise ValueError(" ".join(problems)) from error
    del values["price"]
    return values | {
        "id": hashlib.sha256(repr((type_id, listing)).encode()).hexdigest()[:32],
        "catalog_type_id": type_id,
        "price_amount": amount,
        "price_currency": currency,
        "grade": parse_cell("grade", sale_fields.parse_grade),
        "year": parse_cell("year", sale_fields.parse_year),
        "is_replacement": parse_cell("replacement", sale_fields.parse_flag),
    }


def _parse_type_id(text: str) -> str:
    if text.lower() not in get_catalog().types:
        raise ValueError("is not in the catalog")
    return text.lower()


def _parse_currency(text: str, default_currency: str) -> str:
    currency = (text or default_currency).upper()
    if currency not in load_snapshot():
        raise ValueError("is not an ISO 4217 code with an exchange rate")
    return currency
