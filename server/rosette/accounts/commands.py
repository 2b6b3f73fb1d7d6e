"""`flask accounts`: operator commands."""

import json

import click
from flask.cli import AppGroup
from sqlalchemy import or_, select

from rosette.accounts import service
from rosette.accounts.models import User
from rosette.accounts.schemas import AccountSchema
from rosette.extensions import db

accounts_group = AppGroup("accounts", help="Inspect and delete accounts.")


def find_user(id_or_email: str) -> User:
    user = db.session.scalar(
        select(User).where(or_(User.id == id_or_email, User.recovery_email == id_or_email.lower()))
    )
    if user is None:
        raise click.ClickException(f"No user has the id or recovery email {id_or_email!r}")
    return user


def print_account(user: User) -> None:
    click.echo(json.dumps(AccountSchema().dump(service.get_account(user)), indent=2))


@accounts_group.command("show")
@click.argument("id_or_email")
def show_account(id_or_email: str) -> None:
    """Print an account with its entitlement and usage."""
    print_account(find_user(id_or_email))


@accounts_group.command("delete")
@click.argument("id_or_email")
@click.confirmation_option(prompt="Delete this account with all its notes and images?")
def delete_account(id_or_email: str) -> None:
    """Delete an account with all its data."""
    service.delete_account(find_user(id_or_email))
