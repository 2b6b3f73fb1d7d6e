from datetime import UTC, datetime

import pytest

from tests.api.support import MANUAL_ENTRY, ApiUser, create_scan_id


@pytest.mark.parametrize(
    ("tier", "status", "daily_limit"),
    [
        ("free", "none", 3),
        ("monthly", "active", 30),
        ("annual", "active", 200),
        ("annual", "trial", 200),
        ("annual", "expired", 3),
    ],
)
def test_daily_limit_follows_the_plan(user, tier, status, daily_limit):
    user.set_plan(tier, status)
    user.set_usage(daily_limit - 1)

    assert [user.upload().status_code, user.upload().status_code] == [202, 429]


def test_spent_quota_names_the_next_utc_midnight(app, time_machine):
    time_machine.move_to(datetime(2030, 5, 1, 23, 0, tzinfo=UTC), tick=False)
    user = ApiUser(app)
    user.set_usage(3)

    response = user.upload()

    assert response.json["code"] == "quota_exceeded"
    assert response.json["retryAt"] == "2030-05-02T00:00:00+00:00"
    assert response.headers["Retry-After"] == "3600"


def test_quota_resets_at_utc_midnight(user, time_machine):
    user.set_usage(3)
    time_machine.move_to(datetime.fromisoformat(user.get("/account").json["usage"]["resetsAt"]))

    assert user.upload().status_code == 202


def test_replayed_upload_is_free_and_makes_no_duplicate(user, run_tasks):
    scan_id = create_scan_id()
    user.upload(scan_id)
    run_tasks()

    replay = user.upload(scan_id).json
    run_tasks()

    assert replay["status"] == "done"
    assert (user.get_scans_used(), user.get("/notes").json["totalCount"]) == (1, 1)


def test_replay_is_answered_when_the_quota_is_spent(user):
    user.set_usage(2)
    scan = user.upload().json

    assert user.upload(scan["id"]).status_code == 202


def test_failed_analysis_is_refunded(user, failed_scan):
    assert user.get_scans_used() == 0


def test_retry_is_charged_once(user, failed_scan):
    for _ in range(2):
        user.post(f"/scans/{failed_scan['id']}/retry")

    assert user.get_scans_used() == 1


def test_retry_needs_quota(user, failed_scan):
    user.set_usage(3)

    assert user.post(f"/scans/{failed_scan['id']}/retry").json["code"] == "quota_exceeded"
    assert user.get_scan(failed_scan)["status"] == "failed"


def test_discarding_a_failed_scan_refunds_nothing_more(user, failed_scan):
    user.set_usage(2)

    user.delete(f"/scans/{failed_scan['id']}")

    assert user.get_scans_used() == 2


def test_deleting_a_note_refunds_nothing(user, scan_note):
    user.delete(f"/notes/{scan_note()['id']}")

    assert user.get_scans_used() == 1


@pytest.fixture
def filed_note(user, failed_scan):
    return user.post(f"/scans/{failed_scan['id']}/note", json={"manualEntry": MANUAL_ENTRY}).json


def test_filing_a_failed_scan_is_free(user, filed_note):
    assert user.get_scans_used() == 0


@pytest.mark.parametrize("request_analysis", [ApiUser.add_back, ApiUser.reanalyze_note])
def test_first_analysis_of_a_filed_note_is_charged(user, filed_note, run_tasks, request_analysis):
    request_analysis(user, filed_note)
    run_tasks()

    assert user.get_scans_used() == 1


@pytest.mark.parametrize("request_analysis", [ApiUser.add_back, ApiUser.reanalyze_note])
def test_first_analysis_of_a_filed_note_needs_quota(user, filed_note, request_analysis):
    user.set_usage(3)

    assert request_analysis(user, filed_note).json["code"] == "quota_exceeded"
    assert user.get_note(filed_note) == filed_note


def test_note_says_whether_its_analysis_uses_a_scan(filed_note, scan_note):
    assert (filed_note["analysisUsesScan"], scan_note()["analysisUsesScan"]) == (True, False)


def test_back_that_the_quota_refuses_is_not_stored(user, filed_note, run_tasks, list_image_files):
    expected_files = list_image_files()
    user.set_usage(3)

    user.add_back(filed_note)
    run_tasks()

    assert list_image_files() == expected_files


def test_failed_analysis_of_a_filed_note_is_refunded(user, filed_note, analyzer, run_tasks):
    analyzer.fail_with("unidentified")

    user.add_back(filed_note)
    run_tasks()

    assert user.get_scans_used() == 0


def test_second_analysis_of_a_filed_note_is_free(user, filed_note, run_tasks):
    user.reanalyze_note(filed_note)
    run_tasks()

    user.add_back(filed_note)

    assert user.get_scans_used() == 1


def test_back_added_during_a_charged_analysis_is_free(user, filed_note):
    user.reanalyze_note(filed_note)

    user.add_back(filed_note)

    assert user.get_scans_used() == 1


def test_deleting_a_note_refunds_its_pending_analysis(user, filed_note):
    user.add_back(filed_note)

    user.delete(f"/notes/{filed_note['id']}")

    assert user.get_scans_used() == 0


def test_refunded_uploads_are_rate_limited(user, set_config):
    set_config(UPLOAD_RATE_LIMIT="1/hour")
    user.delete(f"/scans/{user.upload().json['id']}")

    response = user.upload()

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_upload_rate_limit_is_per_user(user, other_user, set_config):
    set_config(UPLOAD_RATE_LIMIT="1/hour")
    other_user.upload()

    assert user.upload().status_code == 202
