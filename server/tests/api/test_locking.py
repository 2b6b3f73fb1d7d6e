import csv

import pytest

from tests.api.support import DOLLAR_TYPE_ID, MANUAL_ENTRY, OLD_DOLLAR_TYPE_ID, SALE

ALL_SECTIONS = ["pickNumber", "grade", "rarity", "soldListings", "securityChecks"]


@pytest.fixture
def note(user):
    user.post("/dev/sales", json={"catalogTypeId": OLD_DOLLAR_TYPE_ID})
    return user.seed_note(OLD_DOLLAR_TYPE_ID)


@pytest.fixture
def pick_number(user, note):
    user.set_plan("monthly")
    value = user.get_note(note)["pickNumber"]
    user.set_plan("free")
    return value


def list_premium_values(note):
    authenticity = note["authenticity"]
    return [
        *(note[name] for name in ("pickNumber", "grade", "rarity", "soldListings")),
        authenticity["checklist"],
        authenticity["photoChecks"],
    ]


def test_free_report_holds_no_premium_value(note):
    assert note["lockedSections"] == ALL_SECTIONS
    assert not any(list_premium_values(note))


def test_values_appear_as_soon_as_the_plan_changes(user, note):
    user.post("/billing/purchase", json={"planId": "monthly"})

    unlocked = user.get_note(note)

    assert unlocked["lockedSections"] == []
    assert all(list_premium_values(unlocked))


def test_expiry_locks_the_values_again(user, note):
    user.set_plan("annual", "expired")

    assert user.get_note(note)["lockedSections"] == ALL_SECTIONS


def test_free_report_keeps_the_value_and_the_score(note):
    assert note["value"]["lowUsd"] > 0
    assert note["authenticity"]["score"] > 0


def test_free_report_explains_features_without_method_or_position(note):
    assert note["securityFeatures"][0].keys() == {"id", "name", "description"}


def test_reason_for_a_failed_check_is_never_locked(user):
    note = user.seed_note(DOLLAR_TYPE_ID)

    checks = user.update_note(note, corrections={"serial": "123"}).json["authenticity"][
        "photoChecks"
    ]

    assert {check["outcome"] for check in checks} == {"failed"}


def test_own_grade_is_never_locked(user, note):
    updated = user.update_note(note, corrections={"grade": "VF"}).json

    assert updated["grade"]["low"] == "VF"
    assert "grade" not in updated["lockedSections"]


def test_own_pick_number_is_never_locked(user, note):
    updated = user.update_note(note, corrections={"manualEntry": MANUAL_ENTRY}).json

    assert updated["pickNumber"] == MANUAL_ENTRY["pickNumber"]


def test_own_sale_is_never_locked(user, note):
    listings = user.post(f"/notes/{note['id']}/sales", json=SALE).json["soldListings"]

    assert [listing["title"] for listing in listings] == [SALE["title"]]


def test_unknown_value_is_not_offered_for_unlocking(user):
    assert "pickNumber" not in user.seed_note(matchLevel="partial")["lockedSections"]


def test_alternatives_hold_no_pick_number(user):
    alternatives = user.seed_note(OLD_DOLLAR_TYPE_ID, matchLevel="likely")["alternatives"]

    assert {alternative["pickNumber"] for alternative in alternatives} == {None}


def test_free_export_holds_no_premium_value(user, note):
    (row,) = csv.DictReader(user.get("/album/export.csv").text.splitlines())

    assert (row["pick_number"], row["grade"], row["rarity"]) == ("", "", "")


def test_album_search_does_not_match_the_pick_number(user, pick_number):
    assert user.get("/notes", query_string={"search": pick_number}).json["items"] == []


@pytest.mark.parametrize(("tier", "is_found"), [("free", False), ("monthly", True)])
def test_catalog_search_matches_pick_numbers_for_premium_only(user, pick_number, tier, is_found):
    user.set_plan(tier)

    page = user.get("/catalog/types", query_string={"query": f"P-{pick_number}"}).json

    assert (OLD_DOLLAR_TYPE_ID in [item["id"] for item in page["items"]]) is is_found


def test_free_catalog_search_holds_no_pick_number(user):
    items = user.get("/catalog/types?query=pesos").json["items"]

    assert {item["pickNumber"] for item in items} == {None}
