from datetime import timedelta

import pytest

from rosette.analysis.findings import MatchLevel
from rosette.clock import get_now
from rosette.scans.tasks import delete_failed_scans
from tests.api.support import EURO_TYPE_ID, MANUAL_ENTRY, SERIAL, create_jpeg


def test_upload_is_listed_as_pending(user):
    scan = user.upload().json

    assert scan["status"] == "queued"
    assert user.get("/scans").json == [scan]


def test_analysis_files_a_note(scan_note):
    note = scan_note(back=create_jpeg())

    assert (note["countryCode"], note["denomination"]) == ("US", "20 Dollars")
    assert (note["serial"], note["category"]) == (SERIAL, "us")


def test_finished_scan_leaves_the_list(user, scan_note):
    scan_note()

    assert user.get("/scans").json == []


def test_each_side_keeps_an_original_a_rectified_image_and_a_thumbnail(scan_note, list_image_files):
    note = scan_note(back=create_jpeg())

    keys = {
        side[kind]["key"] for side in note["sides"] for kind in ("original", "image", "thumbnail")
    }

    assert len(keys) == 6
    assert list_image_files() == keys


def test_swapped_photos_are_filed_under_the_side_that_they_show(scan_note, analyzer):
    analyzer.sides = ("back", "front")

    note = scan_note(front=create_jpeg((300, 150)), back=create_jpeg((400, 200)))

    widths = {side["side"]: side["original"]["width"] for side in note["sides"]}
    assert widths == {"front": 400, "back": 300}


def test_serial_boxes_belong_to_their_side(scan_note):
    front, back = scan_note(back=create_jpeg())["sides"]

    assert (len(front["serialBoxes"]), len(back["serialBoxes"])) == (2, 0)


def test_serial_of_a_known_type_is_located_even_when_unread(scan_note, analyzer):
    analyzer.serial = None

    sides = scan_note(back=create_jpeg())["sides"]

    assert [side["isSerialLocated"] for side in sides] == [True, True]


@pytest.mark.parametrize(("serial", "is_located"), [(SERIAL, True), (None, False)])
def test_serial_of_an_unknown_type_is_located_by_two_copies(
    scan_note, analyzer, serial, is_located
):
    analyzer.match_level, analyzer.serial = MatchLevel.PARTIAL, serial

    assert scan_note()["sides"][0]["isSerialLocated"] is is_located


@pytest.mark.parametrize("code", ["not_banknote", "unreadable_photo", "unidentified"])
def test_failed_analysis_gives_its_reason_and_no_note(user, analyzer, run_tasks, code):
    analyzer.fail_with(code)
    scan = user.upload().json

    run_tasks()

    assert user.get_scan(scan)["errorCode"] == code
    assert user.get("/notes").json["totalCount"] == 0


def test_retry_analyzes_a_failed_scan_again(user, failed_scan, run_tasks):
    user.post(f"/scans/{failed_scan['id']}/retry")
    run_tasks()

    scan = user.get_scan(failed_scan)
    assert (scan["status"], scan["errorCode"]) == ("done", None)


def test_discard_removes_the_images(user, failed_scan, run_tasks, list_image_files):
    user.delete(f"/scans/{failed_scan['id']}")
    run_tasks()

    assert user.get("/scans").json == []
    assert list_image_files() == set()


def test_discard_does_not_delete_a_note(user, scan_note):
    note = scan_note()

    assert user.delete(f"/scans/{note['scan']['id']}").status_code == 409


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_failed_scan_is_kept_for_seven_days(
    user, failed_scan, time_machine, day_count, expected_count
):
    time_machine.move_to(get_now() + timedelta(days=day_count))

    delete_failed_scans()

    assert len(user.get("/scans").json) == expected_count


def test_failed_scan_is_filed_as_a_catalog_type(user, failed_scan):
    response = user.post(f"/scans/{failed_scan['id']}/note", json={"catalogTypeId": EURO_TYPE_ID})

    assert (response.json["currencyCode"], response.json["matchLevel"]) == ("EUR", None)
    assert response.json["scan"]["noteId"] == response.json["id"]


def test_failed_scan_is_filed_as_a_manual_entry(user, failed_scan):
    identity = {"manualEntry": MANUAL_ENTRY, "year": 1991}

    note = user.post(f"/scans/{failed_scan['id']}/note", json=identity).json

    assert (note["country"], note["year"], note["value"]) == ("Côte d'Ivoire", 1991, None)


def test_photo_that_was_never_analyzed_is_covered_whole(user, failed_scan):
    note = user.post(f"/scans/{failed_scan['id']}/note", json={"manualEntry": MANUAL_ENTRY}).json

    assert note["sides"][0]["coverBoxes"] == [{"x": 0, "y": 0, "w": 1, "h": 1}]


def test_filing_twice_makes_one_note(user, failed_scan):
    for _ in range(2):
        user.post(f"/scans/{failed_scan['id']}/note", json={"catalogTypeId": EURO_TYPE_ID})

    assert user.get("/notes").json["totalCount"] == 1


@pytest.mark.parametrize(
    "identity",
    [
        {},
        {"catalogTypeId": "unknown"},
        {"catalogTypeId": EURO_TYPE_ID, "manualEntry": MANUAL_ENTRY},
    ],
    ids=["none", "unknown type", "both"],
)
def test_filing_needs_exactly_one_identity(user, failed_scan, identity):
    assert user.post(f"/scans/{failed_scan['id']}/note", json=identity).status_code == 422


def test_pending_scan_cannot_be_filed(user):
    scan = user.upload().json

    response = user.post(f"/scans/{scan['id']}/note", json={"catalogTypeId": EURO_TYPE_ID})

    assert response.status_code == 409
