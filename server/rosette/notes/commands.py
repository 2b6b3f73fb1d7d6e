"""`flask notes`: operator commands."""

import click
from flask.cli import AppGroup
from sqlalchemy import update

from rosette.extensions import db
from rosette.notes.models import Note
from rosette.notes.tasks import refresh_all_stale_notes

notes_group = AppGroup("notes", help="Maintain the stored notes.")


@notes_group.command("refresh")
@click.option("--all", "includes_all", is_flag=True, help="Also the notes that seem current.")
def refresh_notes(includes_all: bool) -> None:
    """Recompute the notes that are stale after a change of catalog, rates or sales."""
    if includes_all:
        db.session.execute(update(Note).values(catalog_version=None))
        db.session.commit()
    refresh_all_stale_notes()
    click.echo("The notes are up to date.")
