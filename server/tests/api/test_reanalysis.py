from datetime import timedelta

import pytest

from rosette.clock import get_now
from rosette.scans.tasks import delete_failed_scans
from tests.api.support import EURO_TYPE_ID, create_jpeg


@pytest.fixture
def note(scan_note):
    return scan_note()


@pytest.fixture
def reanalyze(user, note, run_tasks):
    def request_and_analyze():
        user.reanalyze_note(note)
        run_tasks()
        return user.get_note(note)

    return request_and_analyze


def test_new_findings_replace_the_old(analyzer, reanalyze):
    analyzer.type_id, analyzer.serial = EURO_TYPE_ID, None

    assert reanalyze()["currencyCode"] == "EUR"


def test_manual_category_is_kept(user, note, reanalyze):
    user.update_note(note, category="commemorative")

    assert reanalyze()["category"] == "commemorative"


def test_corrections_are_kept(user, note, reanalyze):
    user.update_note(note, corrections={"year": 2006})

    assert reanalyze()["year"] == 2006


def test_edit_made_during_the_analysis_is_kept(user, note, analyzer, reanalyze):
    analyzer.on_analyze = lambda: user.update_note(note, userNotes="From Ada")

    assert reanalyze()["userNotes"] == "From Ada"


def test_reanalysis_is_free_at_the_daily_limit(user, reanalyze):
    user.set_usage(3)

    assert reanalyze()["scan"]["status"] == "done"
    assert user.get_scans_used() == 3


def test_replaced_images_are_deleted(reanalyze, list_image_files):
    (side,) = reanalyze()["sides"]

    assert list_image_files() == {side[kind]["key"] for kind in ("original", "image", "thumbnail")}


def test_failure_leaves_the_note_unchanged(note, analyzer, reanalyze):
    analyzer.fail_with("unidentified")

    result = reanalyze()

    assert result.pop("scan")["errorCode"] == "unidentified"
    assert result.items() <= note.items()


def test_failure_refunds_nothing(user, analyzer, reanalyze):
    analyzer.fail_with("unidentified")

    reanalyze()

    assert user.get_scans_used() == 1


def test_failure_is_not_treated_as_a_failed_scan(user, analyzer, reanalyze, time_machine):
    analyzer.fail_with("unidentified")
    reanalyze()
    assert user.get("/scans").json == []
    time_machine.move_to(get_now() + timedelta(days=8))

    delete_failed_scans()

    assert user.get("/notes").json["totalCount"] == 1


def test_reanalysis_is_rate_limited(user, note, set_config):
    set_config(REANALYSIS_RATE_LIMIT="1/hour")
    user.reanalyze_note(note)

    assert user.add_back(note).json["code"] == "rate_limited"


def test_added_back_appears_once_it_is_analyzed(user, note, run_tasks):
    user.add_back(note)
    assert len(user.get_note(note)["sides"]) == 1

    run_tasks()

    assert [side["side"] for side in user.get_note(note)["sides"]] == ["front", "back"]


def test_back_added_during_an_analysis_is_not_lost(user, note, analyzer, reanalyze):
    analyzer.on_analyze = lambda: len(analyzer.calls) == 2 and user.add_back(note)

    assert len(reanalyze()["sides"]) == 2


def test_added_back_is_dropped_when_the_analysis_fails(
    user, note, analyzer, run_tasks, list_image_files
):
    expected_files = list_image_files()
    analyzer.fail_with("unreadable_photo")

    user.add_back(note)
    run_tasks()

    assert list_image_files() == expected_files


def test_note_with_both_sides_takes_no_third_photo(user, scan_note):
    assert user.add_back(scan_note(back=create_jpeg())).status_code == 409
