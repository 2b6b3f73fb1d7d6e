from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from rosette.accounts.codes import MAX_ATTEMPT_COUNT
from rosette.clock import get_now
from rosette.extensions import mail
from tests.api.support import ApiUser

EMAIL = "ada@example.com"


def change_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


@pytest.fixture
def lost_phone(other_user):
    other_user.verify_email(EMAIL)
    return other_user


def test_mailed_code_links_the_address(user, run_tasks):
    user.post("/account/recovery-code", json={"email": "Ada@Example.com"})
    with mail.record_messages() as outbox:
        run_tasks()
    code = outbox[0].body.splitlines()[0][-6:]

    result = user.verify_email(EMAIL, code).json

    assert outbox[0].recipients == [EMAIL]
    assert (result["outcome"], result["account"]["recoveryEmail"]) == ("linked", EMAIL)


def test_code_request_does_not_reveal_whether_the_address_is_known(user, lost_phone):
    known = user.post("/account/recovery-code", json={"email": EMAIL})
    unknown = user.post("/account/recovery-code", json={"email": "bob@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_wrong_code_is_refused(user):
    code = user.request_code(EMAIL)

    assert user.verify_email(EMAIL, change_code(code)).json["code"] == "invalid_code"


def test_code_is_limited_in_attempts(user):
    code = user.request_code(EMAIL)
    for _ in range(MAX_ATTEMPT_COUNT):
        user.verify_email(EMAIL, change_code(code))

    assert user.verify_email(EMAIL, code).json["code"] == "code_expired"


def test_code_expires(user, time_machine):
    code = user.request_code(EMAIL)
    time_machine.move_to(get_now() + timedelta(minutes=16))

    assert user.verify_email(EMAIL, code).json["code"] == "code_expired"


def test_code_works_once(user):
    code = user.request_code(EMAIL)
    user.verify_email(EMAIL, code)

    assert user.verify_email(EMAIL, code).status_code == 422


def test_code_proves_only_the_address_that_it_was_sent_to(user, lost_phone):
    code = user.request_code("bob@example.com")

    assert user.verify_email(EMAIL, code).status_code == 422


def test_codes_to_one_address_are_limited_across_accounts(user, other_user, set_config):
    set_config(CODE_RATE_LIMIT="1/hour")
    other_user.request_code(EMAIL)

    assert user.post("/account/recovery-code", json={"email": EMAIL}).status_code == 429


def test_codes_of_one_account_are_limited_across_addresses(user, set_config):
    set_config(CODE_RATE_LIMIT="1/hour")
    user.request_code("bob@example.com")

    assert user.post("/account/recovery-code", json={"email": EMAIL}).status_code == 429


@pytest.mark.parametrize("email", [f"{EMAIL}\nBcc: eve@example.com", '"a,b"@example.com', "ada"])
def test_address_cannot_add_recipients_or_headers(user, email):
    assert user.post("/account/recovery-code", json={"email": email}).status_code == 422


def test_code_request_fails_when_mail_is_not_configured(user, set_config):
    set_config(MAIL_SERVER=None)

    assert user.post("/account/recovery-code", json={"email": EMAIL}).status_code == 503


def test_restoring_merges_the_notes_of_both_accounts(user, lost_phone):
    expected_ids = {lost_phone.seed_note()["id"], user.seed_note()["id"]}

    outcome = user.verify_email(EMAIL).json["outcome"]

    assert outcome == "restored"
    assert {note["id"] for note in user.get("/notes").json["items"]} == expected_ids


def test_restoring_keeps_the_later_entitlement(user, lost_phone):
    lost_phone.set_plan("annual")
    user.set_plan("monthly")

    assert user.verify_email(EMAIL).json["account"]["entitlement"]["tier"] == "annual"


def test_restoring_keeps_the_trial_used(user, lost_phone):
    lost_phone.set_plan("monthly", "expired")

    assert not user.verify_email(EMAIL).json["account"]["entitlement"]["isTrialAvailable"]


def test_restoring_grants_no_second_trial(user, lost_phone, time_machine):
    lost_phone.set_plan("monthly", "trial")
    time_machine.move_to(get_now() + timedelta(days=4))
    user.set_plan("annual", "trial")

    assert not user.verify_email(EMAIL).json["account"]["entitlement"]["isPremium"]


def test_restoring_keeps_a_first_trial(user, lost_phone):
    user.set_plan("annual", "trial")

    assert user.verify_email(EMAIL).json["account"]["entitlement"]["status"] == "trial"


def test_restoring_adds_up_the_usage(user, lost_phone):
    lost_phone.set_usage(2)
    user.set_usage(1)

    assert user.verify_email(EMAIL).json["account"]["usage"]["scansUsed"] == 3


def test_scan_pending_during_a_restore_is_refunded_to_the_merged_account(
    user, lost_phone, analyzer, run_tasks
):
    lost_phone.upload()
    analyzer.fail_with("not_banknote")
    analyzer.on_analyze = lambda: user.verify_email(EMAIL)

    run_tasks()

    assert user.get("/scans").json[0]["status"] == "failed"
    assert user.get_scans_used() == 0


def test_two_accounts_that_verify_one_address_at_once_are_merged(user, other_user):
    codes = {account: account.request_code(EMAIL) for account in (user, other_user)}

    with ThreadPoolExecutor(2) as executor:
        responses = executor.map(lambda account: account.verify_email(EMAIL, codes[account]), codes)

    assert {response.json["outcome"] for response in responses} == {"linked", "restored"}


def test_both_phones_reach_the_merged_account(user, lost_phone):
    user.verify_email(EMAIL)

    assert lost_phone.get("/account").json["id"] == user.id


def test_revoked_phone_cannot_sign_in_to_the_album_again(app, user, lost_phone):
    user.verify_email(EMAIL)

    user.delete("/account/other-devices")

    assert lost_phone.get("/account").status_code == 401
    assert ApiUser(app, lost_phone.device_secret).id != user.id


def test_removed_address_restores_nothing(user, lost_phone):
    lost_phone.delete("/account/recovery-email")

    assert user.verify_email(EMAIL).json["outcome"] == "linked"
