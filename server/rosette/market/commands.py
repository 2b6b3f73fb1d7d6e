"""`flask sales`: operator commands."""

from collections.abc import Iterator
from pathlib import Path
from typing import TextIO

import click
from flask.cli import AppGroup

from rosette.market import sales_import
from rosette.market.sale_fields import DateOrder
from rosette.market.sale_file import (
    FileFormat,
    RowError,
    SaleFileError,
    detect_encoding,
    read_sales,
)

PROGRESS_LINE_COUNT = 10_000

sales_group = AppGroup("sales", help="Manage the recorded sales.")


@sales_group.command("import")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--currency", default="USD", show_default=True, help="For rows that name none.")
@click.option("--decimal-mark", type=click.Choice([".", ","]), help="For prices such as 1.234.")
@click.option("--date-order", type=click.Choice(["dmy", "mdy"]), help="For dates such as 1/2/2026.")
@click.option("--encoding", help="Of the file; detected by default.")
def import_sales(
    path: Path,
    currency: str,
    decimal_mark: str | None,
    date_order: str | None,
    encoding: str | None,
) -> None:
    """Import a CSV file of sales: all rows or none. Importing it again changes nothing."""
    file_format = FileFormat(currency, decimal_mark, DateOrder(date_order) if date_order else None)
    try:
        with path.open(encoding=encoding or detect_encoding(path), newline="") as file:
            rows = read_sales(_report_progress(file), file_format)
            result = sales_import.import_sales(rows, _print_row_error)
    except SaleFileError as error:
        raise click.ClickException(f"{error}. Nothing was imported.") from error
    except (UnicodeError, LookupError) as error:
        raise click.ClickException(f"{error}; check --encoding. Nothing was imported.") from error
    if result.error_count:
        raise click.ClickException(
            f"{result.error_count} of {result.row_count} rows are bad. Nothing was imported."
        )
    known_count = result.row_count - result.added_count
    click.echo(f"Imported {result.added_count} sales; {known_count} were already recorded.")


@sales_group.command("remove")
@click.argument("source_name")
def remove_sales(source_name: str) -> None:
    """Delete all imported sales of one source."""
    click.echo(f"Removed {sales_import.remove_sales(source_name)} sales.")


def _report_progress(file: TextIO) -> Iterator[str]:
    for line_number, line in enumerate(file, start=1):
        if line_number % PROGRESS_LINE_COUNT == 0:
            click.echo(f"Read {line_number:,} lines", err=True)
        yield line


def _print_row_error(error: RowError) -> None:
    click.echo(f"Line {error.line_number}: {error.message}", err=True)
