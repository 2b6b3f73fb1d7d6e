import json

from tests.api.support import SALE, ApiUser


def test_display_currency_is_saved(user):
    user.patch("/account", json={"displayCurrency": "JPY"})

    assert user.get("/account").json["displayCurrency"] == "JPY"


def test_display_currency_needs_an_exchange_rate(user):
    assert user.patch("/account", json={"displayCurrency": "DEM"}).status_code == 422


def test_deleting_the_account_ends_all_its_sessions(app, user):
    second_session = ApiUser(app, user.device_secret)

    user.delete("/account")

    assert second_session.get("/account").status_code == 401


def test_deleting_the_account_removes_every_row_and_image(
    user, scan_note, run_tasks, count_rows, list_image_files
):
    user.post(f"/notes/{scan_note()['id']}/sales", json=SALE)
    user.post("/billing/purchase", json={"planId": "annual"})
    user.request_code("ada@example.com")

    user.delete("/account")
    run_tasks()

    assert count_rows() == {}
    assert list_image_files() == set()


def test_deleting_the_account_leaves_other_accounts(user, other_user, run_tasks):
    note = other_user.seed_note()

    user.delete("/account")
    run_tasks()

    assert other_user.get(f"/images/{note['sides'][0]['image']['key']}").status_code == 200


def test_operator_finds_an_account_by_recovery_email(user, run_command):
    user.verify_email("ada@example.com")

    result = run_command("accounts", "show", "Ada@example.com")

    assert json.loads(result.stdout)["id"] == user.id


def test_operator_deletes_an_account(user, run_command):
    run_command("accounts", "delete", user.id, "--yes")

    assert user.get("/account").status_code == 401


def test_operator_command_names_an_unknown_user(run_command):
    result = run_command("accounts", "show", "nobody")

    assert result.exit_code == 1
    assert "'nobody'" in result.stderr
