from alembic.script import ScriptDirectory
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from rosette.config import SERVER_DIRECTORY
from rosette.extensions import db


def test_there_is_one_head():
    assert len(ScriptDirectory(str(SERVER_DIRECTORY / "migrations")).get_heads()) == 1


def test_migrations_match_the_models(run_command):
    result = run_command("db", "check")

    assert result.exit_code == 0, result.output


def test_upgrade_keeps_the_data_of_a_populated_database(app, user, scan_note):
    note = scan_note()

    with app.app_context():
        upgrade()

    assert user.get_note(note) == note


def test_populated_database_can_be_downgraded_and_upgraded(app, scan_note, run_command):
    scan_note()

    with app.app_context():
        downgrade(revision="base")
        remaining_tables = inspect(db.engine).get_table_names()
        upgrade()

    assert remaining_tables == ["alembic_version"]
    assert run_command("db", "check").exit_code == 0
