"""Creates and checks the databases that development, tests and benchmarks use."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from flask import Flask
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import URL, Engine, NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from rosette.config import REDIS_TIMEOUTS, load_config


def prepare_services(app: Flask) -> None:
    """Create and migrate the database, or exit with one line that names the faulty setting."""
    database_url = make_url(app.config["SQLALCHEMY_DATABASE_URI"])
    try:
        create_database(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL={database_url}: {reason}"
        ) from None
    try:
        with Redis.from_url(app.config["REDIS_URL"], **REDIS_TIMEOUTS) as client:
            client.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot reach Redis at REDIS_URL: {error}") from None
    with app.app_context():
        upgrade()


@contextmanager
def create_temporary_environment() -> Iterator[dict[str, str]]:
    """Yield the settings of an empty database, Redis namespace and image directory."""
    config = load_config({})
    name = f"rosette_temporary_{secrets.token_hex(4)}"
    database_url = make_url(config["SQLALCHEMY_DATABASE_URI"]).set(database=name)
    create_database(database_url)
    try:
        with TemporaryDirectory() as image_directory:
            yield {
                "SECRET_KEY": secrets.token_hex(32),
                "DATABASE_URL": database_url.render_as_string(hide_password=False),
                "REDIS_URL": config["REDIS_URL"],
                "REDIS_NAMESPACE": name,
                "STORAGE_URL": image_directory,
                "LOG_LEVEL": "WARNING",
            }
    finally:
        drop_database(database_url)
        delete_redis_keys(config["REDIS_URL"], f"*{name}*")


def delete_redis_keys(redis_url: str, pattern: str) -> None:
    with Redis.from_url(redis_url) as client:
        for key in client.scan_iter(pattern):
            client.delete(key)


def create_database(url: URL) -> None:
    with _create_admin_engine(url).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            connection.execute(text(f'CREATE DATABASE "{url.database}"'))


def drop_database(url: URL) -> None:
    with _create_admin_engine(url).connect() as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{url.database}" WITH (FORCE)'))


def _create_admin_engine(url: URL) -> Engine:
    return create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
