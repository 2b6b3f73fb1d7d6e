"""The production API under gunicorn and a real worker, behind proxies that can cut a service."""

import os
import secrets
import signal
from contextlib import ExitStack, closing
from datetime import timedelta
from urllib.parse import urlsplit

import pytest
import requests
import socketio
from sqlalchemy import update

from dev.processes import LOOPBACK_HOST, run_api, run_worker, wait_until
from rosette.clock import get_now
from rosette.extensions import db
from rosette.scans.events import SCAN_FINISHED_EVENT
from rosette.scans.models import Scan
from rosette.scans.tasks import recover_stale_scans
from tests.api.proxy import OutageProxy
from tests.api.support import ApiUser, create_jpeg, create_scan_id

EVENT_TIMEOUT_SECONDS = 20
RECOVERY_TIMEOUT_SECONDS = 180
SILENCE_SECONDS = 0.3


@pytest.fixture(scope="module")
def database_proxy(app):
    with app.app_context():
        info = db.session.connection().connection.driver_connection.info
        is_unix_socket = info.host.startswith("/")
        upstream = f"{info.host}/.s.PGSQL.{info.port}" if is_unix_socket else (info.host, info.port)
    with closing(OutageProxy(upstream)) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(environment):
    url = urlsplit(environment["REDIS_URL"])
    with closing(OutageProxy((url.hostname, url.port or 6379))) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def settings(app, environment, database_proxy, redis_proxy):
    with app.app_context():
        database_url = db.engine.url.set(host=LOOPBACK_HOST, port=database_proxy.port)
    redis_url = urlsplit(environment["REDIS_URL"])
    credentials, separator, _ = redis_url.netloc.rpartition("@")
    redis_address = f"{credentials}{separator}{LOOPBACK_HOST}:{redis_proxy.port}"
    return environment | {
        "ACCOUNT_RATE_LIMIT": "1/hour",
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": redis_url._replace(netloc=redis_address).geturl(),
    }


@pytest.fixture(scope="module")
def api_url(settings):
    with run_api(settings) as url:
        yield url


@pytest.fixture
def pause_file(tmp_path):
    return tmp_path / "pause"


@pytest.fixture
def start_worker(settings, pause_file):
    worker_settings = settings | {"PAUSE_FILE": str(pause_file)}
    with ExitStack() as cleanup:
        yield lambda: cleanup.enter_context(run_worker("tests.api.stub_worker", worker_settings))


@pytest.fixture
def upload(api_url, user):
    return lambda: requests.post(
        f"{api_url}/scans",
        data={"id": create_scan_id()},
        files={"front": ("front.jpg", create_jpeg())},
        headers=user.headers,
    )


@pytest.fixture
def connect_socket(api_url):
    with ExitStack() as cleanup:

        def connect(auth):
            client = cleanup.enter_context(socketio.SimpleClient(reconnection=False))
            client.connect(api_url, auth=auth, transports=["websocket"])
            return client

        yield connect


@pytest.fixture
def run_scheduler_until_finished(app, user):
    """Skip the timeout after which the scan counts as stale, and wait for its outcome."""

    def expire_and_wait(scan):
        with app.app_context():
            db.session.execute(
                update(Scan).values(status_changed_at=get_now() - timedelta(hours=1))
            )
            db.session.commit()
        wait_for_status(user, scan, "done", "failed")

    return expire_and_wait


def wait_for_status(user, scan, *statuses):
    """Recover as the scheduler does, since a slow or closing connection may drop a task."""

    def recover_and_check():
        recover_stale_scans()
        return user.get_scan(scan)["status"] in statuses

    wait_until(recover_and_check, RECOVERY_TIMEOUT_SECONDS)


def assert_done_and_charged_once(user, scan, list_image_files):
    assert user.get_scan(scan)["status"] == "done"
    (side,) = user.get_note({"id": user.get_scan(scan)["noteId"]})["sides"]
    expected_files = {side[kind]["key"] for kind in ("original", "image", "thumbnail")}
    wait_until(lambda: list_image_files() == expected_files)
    assert (user.get("/notes").json["totalCount"], user.get_scans_used()) == (1, 1)


def assert_receives_nothing(client):
    with pytest.raises(socketio.exceptions.TimeoutError):
        client.receive(SILENCE_SECONDS)


def test_socket_receives_the_finished_scan(user, connect_socket, run_tasks):
    client = connect_socket({"token": user.token})
    scan = user.upload().json

    run_tasks()

    assert client.receive(EVENT_TIMEOUT_SECONDS) == [SCAN_FINISHED_EVENT, user.get_scan(scan)]


def test_socket_receives_nothing_of_another_user(user, other_user, connect_socket, scan_note):
    own_client = connect_socket({"token": user.token})
    other_client = connect_socket({"token": other_user.token})

    scan_note()

    own_client.receive(EVENT_TIMEOUT_SECONDS)
    assert_receives_nothing(other_client)


def test_open_socket_receives_nothing_after_sign_out(app, user, connect_socket, scan_note):
    old_session = ApiUser(app, user.device_secret)
    old_client = connect_socket({"token": old_session.token})
    current_client = connect_socket({"token": user.token})
    old_session.delete("/auth/session")

    scan_note()

    current_client.receive(EVENT_TIMEOUT_SECONDS)
    assert_receives_nothing(old_client)


@pytest.mark.parametrize("auth", [None, {"token": 1}, {"token": "a.b.c"}], ids=str)
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth)


def test_socket_with_a_revoked_token_is_refused(user, connect_socket):
    user.delete("/auth/session")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket({"token": user.token})


def test_production_has_no_development_routes(api_url, user):
    response = requests.put(f"{api_url}/dev/plan", json={"tier": "annual"}, headers=user.headers)

    assert response.status_code == 404


def test_forwarded_address_is_ignored_without_a_proxy(api_url):
    responses = [
        requests.post(
            f"{api_url}/auth/session",
            json={"deviceSecret": secrets.token_hex(32)},
            headers={"X-Forwarded-For": address},
        )
        for address in ("192.0.2.1", "192.0.2.2")
    ]

    assert [response.status_code for response in responses] == [201, 429]


def test_scan_survives_a_worker_killed_during_the_analysis(
    user, upload, start_worker, pause_file, run_scheduler_until_finished, list_image_files
):
    pause_file.touch()
    worker_group_id = start_worker()
    scan = upload().json()
    wait_for_status(user, scan, "analyzing")

    os.killpg(worker_group_id, signal.SIGKILL)
    pause_file.unlink()
    start_worker()
    run_scheduler_until_finished(scan)

    assert_done_and_charged_once(user, scan, list_image_files)


def test_scan_uploaded_while_redis_is_down_is_analyzed_afterwards(
    user, upload, start_worker, redis_proxy, run_scheduler_until_finished, list_image_files
):
    start_worker()
    first_scan = upload().json()
    wait_for_status(user, first_scan, "done")
    user.delete(f"/notes/{user.get_scan(first_scan)['noteId']}")
    user.set_usage(0)

    with redis_proxy.simulate_outage():
        scan = upload().json()
    run_scheduler_until_finished(scan)

    assert_done_and_charged_once(user, scan, list_image_files)


def test_scan_survives_a_database_restart_during_the_analysis(
    user,
    upload,
    start_worker,
    pause_file,
    database_proxy,
    run_scheduler_until_finished,
    list_image_files,
):
    pause_file.touch()
    start_worker()
    scan = upload().json()
    wait_for_status(user, scan, "analyzing")

    with database_proxy.simulate_outage():
        pause_file.unlink()
        wait_until(lambda: database_proxy.refused_count)
    run_scheduler_until_finished(scan)

    assert_done_and_charged_once(user, scan, list_image_files)


def test_api_answers_503_only_while_the_database_is_down(upload, database_proxy):
    with database_proxy.simulate_outage():
        assert upload().json()["code"] == "service_unavailable"

    assert upload().status_code == 202


def test_health_fails_without_the_database(api_url, database_proxy):
    with database_proxy.simulate_outage():
        assert requests.get(f"{api_url}/health").status_code == 503


def test_health_reports_an_unreachable_queue(api_url, redis_proxy):
    with redis_proxy.simulate_outage():
        assert requests.get(f"{api_url}/health").json() == {"isQueueReachable": False}
