"""The application on a temporary database, with a worker that the test runs by hand."""

import shutil
from pathlib import Path

import pytest
from sqlalchemy import func, select

from dev.app import create_development_app
from dev.services import create_temporary_environment, delete_redis_keys, prepare_services
from rosette.extensions import db
from rosette.task_queue import celery
from tests.api.support import ApiUser, StubAnalyzer

OPERATOR_SETTINGS = {
    "RATELIMIT_ENABLED": True,
    "PROXY_COUNT": 1,
    "BILLING_EVENT_SECRET": "billing-event-secret",
    "CHECKOUT_URL": "https://pay.example.com/checkout?shop=rosette",
    "FX_FEED_URL": None,
}


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment() as settings:
        yield settings


@pytest.fixture(scope="module")
def app(environment):
    app = create_development_app(environment | OPERATOR_SETTINGS)
    prepare_services(app)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(autouse=True)
def reset_state(app):
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    namespace = app.config["REDIS_NAMESPACE"]
    delete_redis_keys(app.config["REDIS_URL"], namespace)
    delete_redis_keys(app.config["REDIS_URL"], f"LIMITS*{namespace}*")
    for directory in Path(app.config["STORAGE_URL"]).iterdir():
        shutil.rmtree(directory)


@pytest.fixture(autouse=True)
def analyzer(app):
    stub = StubAnalyzer()
    app.extensions["get_analyzer"] = lambda: stub
    return stub


@pytest.fixture
def user(app):
    return ApiUser(app)


@pytest.fixture
def other_user(app):
    return ApiUser(app)


@pytest.fixture
def subscriber(user):
    user.set_plan("annual")
    return user


@pytest.fixture
def set_config(app, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setitem(app.config, name, value)

    return set_values


@pytest.fixture
def run_tasks(app):
    """Run the tasks that wait in Redis, and those that they queue."""

    def run_until_empty():
        with celery.connection_for_read() as connection:
            channel = connection.default_channel
            while message := channel.basic_get(app.config["REDIS_NAMESPACE"], no_ack=True):
                arguments, keyword_arguments, _ = message.payload
                celery.tasks[message.headers["task"]](*arguments, **keyword_arguments)

    return run_until_empty


@pytest.fixture
def scan_note(user, run_tasks):
    """Upload a scan, analyze it, and return its report."""

    def upload_and_analyze(**parts):
        scan = user.upload(**parts).json
        run_tasks()
        return user.get_note({"id": user.get_scan(scan)["noteId"]})

    return upload_and_analyze


@pytest.fixture
def failed_scan(user, analyzer, run_tasks):
    analyzer.fail_with("unidentified")
    scan = user.upload().json
    run_tasks()
    analyzer.failure_code = None
    return user.get_scan(scan)


@pytest.fixture
def list_image_files(app):
    return lambda: {path.stem for path in Path(app.config["STORAGE_URL"]).rglob("*.jpg")}


@pytest.fixture
def count_rows(app):
    """Return the row count of each table that has rows."""

    def count_by_table():
        with app.app_context():
            counts = {
                name: db.session.scalar(select(func.count()).select_from(table))
                for name, table in db.metadata.tables.items()
            }
        return {name: count for name, count in counts.items() if count}

    return count_by_table


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=[str(item) for item in arguments])
