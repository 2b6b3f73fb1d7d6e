"""`flask catalog`: checks and counts for people who edit the catalog."""

import click

from rosette.catalog import get_catalog
from rosette.catalog.coverage import describe_coverage
from rosette.catalog.loader import CatalogError
from rosette.catalog.validation import find_violations


@click.group("catalog")
def catalog_group() -> None:
    """Check the catalog and count what it holds."""


@catalog_group.command("check")
def check_catalog() -> None:
    """Validate every data file."""
    try:
        catalog = get_catalog()
    except CatalogError as error:
        raise click.ClickException(str(error)) from error
    if violations := find_violations(catalog):
        raise click.ClickException("\n".join(violations))
    click.echo(f"{len(catalog.issuers)} issuers and {len(catalog.types)} types are valid.")


@catalog_group.command("coverage")
def print_coverage() -> None:
    """Print the counts by region and the share of types with each detail."""
    click.echo("\n".join(describe_coverage(get_catalog())))
