import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import jwt
import pytest

from rosette.accounts.tasks import delete_expired_credentials
from rosette.clock import get_now
from tests.api.support import ApiUser


def sign_in(app, client_address, device_secret=None):
    return app.test_client().post(
        "/auth/session",
        json={"deviceSecret": device_secret or secrets.token_hex(32)},
        headers={"X-Forwarded-For": client_address},
    )


def test_new_account_is_free_with_three_scans(user):
    account = user.get("/account").json

    assert account["entitlement"]["tier"] == "free"
    assert account["usage"]["scansLeft"] == 3


def test_same_device_secret_returns_to_the_same_account(app, user):
    user.delete("/auth/session")

    assert ApiUser(app, user.device_secret).id == user.id


def test_parallel_first_sign_ins_create_one_account(app):
    device_secret = secrets.token_hex(32)

    with ThreadPoolExecutor(8) as executor:
        user_ids = set(executor.map(lambda _: ApiUser(app, device_secret).id, range(8)))

    assert len(user_ids) == 1


def test_short_device_secret_is_refused(app):
    response = sign_in(app, "192.0.2.1", device_secret="guessable")

    assert response.status_code == 422
    assert "deviceSecret" in response.json["fieldErrors"]


def test_sign_out_revokes_the_token(user):
    user.delete("/auth/session")

    assert user.get("/account").status_code == 401


@pytest.mark.parametrize(
    "header",
    ["", "Bearer", "Bearer a.b.c", "Basic abc", f"Bearer {jwt.encode({'sub': 'x'}, 'k' * 32)}"],
)
def test_invalid_token_gives_401(app, header):
    response = app.test_client().get("/account", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("day_count", "expected_status"), [(364, 200), (366, 401)])
def test_token_lasts_one_year(user, time_machine, day_count, expected_status):
    time_machine.move_to(get_now() + timedelta(days=day_count))

    assert user.get("/account").status_code == expected_status


def test_expired_sessions_are_deleted(user, time_machine, count_rows):
    time_machine.move_to(get_now() + timedelta(days=366))

    delete_expired_credentials()

    assert "sessions" not in count_rows()


def test_account_creation_is_limited_per_client_behind_a_proxy(app, set_config):
    set_config(ACCOUNT_RATE_LIMIT="1/hour")
    sign_in(app, "192.0.2.1")

    assert sign_in(app, "192.0.2.1").json["code"] == "rate_limited"
    assert sign_in(app, "192.0.2.2").status_code == 201


def test_client_cannot_choose_its_rate_limit_key(app, set_config):
    set_config(ACCOUNT_RATE_LIMIT="1/hour")
    sign_in(app, "192.0.2.1")

    assert sign_in(app, "198.51.100.7, 192.0.2.1").status_code == 429


def test_returning_device_is_not_rate_limited(app, set_config):
    set_config(ACCOUNT_RATE_LIMIT="1/hour")
    device_secret = secrets.token_hex(32)
    sign_in(app, "192.0.2.1", device_secret)

    assert sign_in(app, "192.0.2.1", device_secret).status_code == 201
