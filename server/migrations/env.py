"""Alembic's entry point, run by `flask db` inside the application context."""

from alembic import context

from rosette.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
