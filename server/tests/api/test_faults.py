"""Each scan ends done or refunded, exactly once, and leaves no orphaned image."""

import errno
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from dev.services import delete_redis_keys
from rosette.clock import get_now
from rosette.images.tasks import purge_images
from rosette.scans import service as scan_service
from rosette.scans.processing import MAX_ATTEMPT_COUNT, claim_scan
from rosette.scans.tasks import analyze_scan, recover_stale_scans
from rosette.storage import ImageStorage
from tests.api.support import ApiUser, create_jpeg, create_scan_id

UPLOAD_IMAGE_COUNT = 2
ANALYZED_IMAGE_COUNT = 3


@pytest.fixture
def fill_disk(monkeypatch):
    """From then on a write stores half of its data and fails."""
    write = ImageStorage.write

    def write_partially(storage, key, data):
        write(storage, key, data[: len(data) // 2])
        raise OSError(errno.ENOSPC, "No space left on device")

    return lambda: monkeypatch.setattr(ImageStorage, "write", write_partially)


@pytest.fixture
def recover_after_timeout(time_machine):
    def shift_time_and_recover():
        time_machine.move_to(get_now() + timedelta(minutes=2))
        recover_stale_scans()

    return shift_time_and_recover


def upload_in_parallel(user, scan_ids):
    with ThreadPoolExecutor(len(scan_ids)) as executor:
        return Counter(response.status_code for response in executor.map(user.upload, scan_ids))


def test_fifty_parallel_uploads_share_the_last_unit_of_quota(user, run_tasks, list_image_files):
    user.set_usage(2)

    status_counts = upload_in_parallel(user, [create_scan_id() for _ in range(50)])
    run_tasks()

    assert status_counts == {202: 1, 429: 49}
    assert user.get_scans_used() == 3
    assert len(list_image_files()) == ANALYZED_IMAGE_COUNT


def test_parallel_replays_are_charged_once(user, run_tasks, list_image_files):
    status_counts = upload_in_parallel(user, [create_scan_id()] * 10)
    run_tasks()

    assert status_counts == {202: 10}
    assert user.get_scans_used() == 1
    assert len(list_image_files()) == ANALYZED_IMAGE_COUNT


def test_duplicate_delivery_is_analyzed_once(user, analyzer, run_tasks):
    scan = user.upload().json

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(analyze_scan, [scan["id"]] * 4))
    run_tasks()

    assert len(analyzer.calls) == 1
    assert user.get("/notes").json["totalCount"] == 1


def test_duplicate_delivery_of_a_failed_scan_is_refunded_once(user, failed_scan):
    user.set_usage(2)

    analyze_scan(failed_scan["id"])

    assert user.get_scans_used() == 2


def test_task_is_queued_after_the_commit(user, monkeypatch):
    monkeypatch.setattr(scan_service, "enqueue_task", lambda task, scan_id: task(scan_id))

    assert user.get_scan(user.upload().json)["status"] == "done"


def test_lost_task_is_queued_again(app, user, run_tasks, recover_after_timeout):
    scan = user.upload().json
    delete_redis_keys(app.config["REDIS_URL"], app.config["REDIS_NAMESPACE"])

    recover_after_timeout()
    run_tasks()

    assert user.get_scan(scan)["status"] == "done"


def test_running_analysis_is_not_taken_over(user, analyzer, scan_note):
    analyzer.on_analyze = recover_stale_scans

    scan_note()

    assert len(analyzer.calls) == 1


def test_result_of_an_overtaken_worker_is_dropped(
    user, analyzer, run_tasks, recover_after_timeout, list_image_files
):
    user.upload()
    analyzer.on_analyze = lambda: len(analyzer.calls) == 1 and recover_after_timeout()

    run_tasks()

    assert (len(analyzer.calls), user.get("/notes").json["totalCount"]) == (2, 1)
    assert len(list_image_files()) == ANALYZED_IMAGE_COUNT


def test_scan_that_kills_every_worker_ends_refunded(app, user, recover_after_timeout):
    scan = user.upload().json

    for _ in range(MAX_ATTEMPT_COUNT):
        with app.app_context():
            claim_scan(scan["id"])
        recover_after_timeout()

    assert user.get_scan(scan)["errorCode"] == "analysis_error"
    assert user.get_scans_used() == 0


def test_crashing_analysis_ends_refunded(user, analyzer, run_tasks):
    analyzer.on_analyze = lambda: 1 / 0
    scan = user.upload().json

    run_tasks()

    assert len(analyzer.calls) == MAX_ATTEMPT_COUNT
    assert (user.get_scan(scan)["errorCode"], user.get_scans_used()) == ("analysis_error", 0)


def test_upload_to_a_full_disk_is_not_charged(user, fill_disk, run_tasks, list_image_files):
    fill_disk()

    response = user.upload()
    run_tasks()

    assert (response.status_code, user.get_scans_used()) == (503, 0)
    assert list_image_files() == set()


def test_analysis_on_a_full_disk_ends_refunded(user, fill_disk, run_tasks, list_image_files):
    scan = user.upload().json
    fill_disk()

    run_tasks()

    assert (user.get_scan(scan)["errorCode"], user.get_scans_used()) == ("analysis_error", 0)
    assert len(list_image_files()) == UPLOAD_IMAGE_COUNT


def test_scan_discarded_during_its_analysis_is_refunded_once(
    user, analyzer, run_tasks, list_image_files
):
    user.set_usage(1)
    scan = user.upload().json
    analyzer.on_analyze = lambda: user.delete(f"/scans/{scan['id']}")

    run_tasks()

    assert (user.get_scans_used(), user.get("/notes").json["totalCount"]) == (1, 0)
    assert list_image_files() == set()


def test_note_deleted_during_its_reanalysis_stays_deleted(
    user, scan_note, analyzer, run_tasks, list_image_files
):
    note = scan_note()
    user.add_back(note)
    analyzer.on_analyze = lambda: user.delete(f"/notes/{note['id']}")

    run_tasks()

    assert user.get("/notes").json["totalCount"] == 0
    assert list_image_files() == set()


def test_account_deleted_during_an_analysis_leaves_nothing(
    user, analyzer, run_tasks, count_rows, list_image_files
):
    user.upload(back=create_jpeg())
    analyzer.on_analyze = lambda: user.delete("/account")

    run_tasks()

    assert (count_rows(), list_image_files()) == ({}, set())


def test_images_of_an_interrupted_upload_are_purged_after_their_reservation(
    user, monkeypatch, time_machine, list_image_files
):
    monkeypatch.setattr("rosette.images.service._release_reservations", lambda _keys: None)
    monkeypatch.setattr(scan_service, "lock_user", lambda _user: 1 / 0)
    user.upload()
    purge_images()
    assert len(list_image_files()) == UPLOAD_IMAGE_COUNT
    time_machine.move_to(get_now() + timedelta(minutes=16))

    purge_images()

    assert list_image_files() == set()


def test_refund_after_midnight_goes_to_the_day_that_was_charged(
    app, analyzer, run_tasks, time_machine
):
    before_midnight = datetime(2030, 5, 1, 23, 59, 59, tzinfo=UTC)
    time_machine.move_to(before_midnight, tick=False)
    user = ApiUser(app)
    user.upload()
    time_machine.shift(timedelta(seconds=2))
    user.set_usage(2)
    analyzer.fail_with("not_banknote")

    run_tasks()

    assert user.get_scans_used() == 2
    time_machine.move_to(before_midnight)
    assert user.get_scans_used() == 0
