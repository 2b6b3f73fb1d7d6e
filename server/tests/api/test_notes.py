import pytest

from tests.api.support import (
    DOLLAR_TYPE_ID,
    EURO_TYPE_ID,
    MANUAL_ENTRY,
    OLD_DOLLAR_TYPE_ID,
    SALE,
    SERIAL,
)

STAR_TRAITS = {"star": True, "replacement": True, "error": None}


@pytest.fixture
def note(subscriber):
    return subscriber.seed_note(serial=SERIAL)


def get_answers(note):
    return [item["isSeen"] for item in note["authenticity"]["checklist"]]


def test_report_holds_the_catalog_details(note):
    assert note["printer"]["name"] == "Bureau of Engraving and Printing"
    assert note["sizeMm"] == {"w": 156, "h": 66}
    assert "watermark" in [feature["id"] for feature in note["securityFeatures"]]


def test_star_note_is_filed_under_error_and_star(user):
    note = user.seed_note(isStar=True)

    assert (note["traits"]["star"], note["category"]) == (True, "errorStar")


def test_likely_match_lists_its_alternatives(user):
    alternatives = user.seed_note(matchLevel="likely")["alternatives"]

    assert {alternative["denomination"] for alternative in alternatives} == {"20 Dollars"}


def test_partial_match_invents_no_value_or_score(subscriber):
    note = subscriber.seed_note(matchLevel="partial")

    assert (note["pickNumber"], note["value"], note["authenticity"]["score"]) == (None, None, None)


@pytest.mark.parametrize(
    "changes",
    [
        {"userNotes": "From Ada,\nin 1999 🎁"},
        {"storageLocation": "Album 2, page 4"},
        {"acquiredOn": "2020-02-29"},
        {"pricePaid": {"amount": 1500, "currency": "JPY"}},
        {"ownValue": {"amount": 35.5, "currency": "EUR"}},
        {"certificate": {"company": "PMG", "grade": "64 EPQ", "number": "1234567-001"}},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_owner_input_is_saved(user, note, changes):
    user.update_note(note, **changes)

    assert changes.items() <= user.get_note(note).items()


def test_null_clears_a_field(user, note):
    user.update_note(note, certificate={"company": "PMG", "grade": "64", "number": ""})

    user.update_note(note, certificate=None)

    assert user.get_note(note)["certificate"] is None


def test_omitted_field_is_left_alone(user, note):
    user.update_note(note, userNotes="From Ada")

    assert user.update_note(note, storageLocation="Safe").json["userNotes"] == "From Ada"


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"category": "coins"}, "category"),
        ({"userNotes": "a" * 2001}, "userNotes"),
        ({"userNotes": "a\0b"}, "userNotes"),
        ({"userNotes": "\ud800"}, "userNotes"),
        ({"acquiredOn": "2999-01-01"}, "acquiredOn"),
        ({"pricePaid": {"amount": -1, "currency": "USD"}}, "pricePaid.amount"),
        ({"ownValue": {"amount": "NaN", "currency": "USD"}}, "ownValue.amount"),
        ({"corrections": {"year": 99}}, "corrections.year"),
        ({"checklistAnswers": {"moon-dust": True}}, "checklistAnswers"),
        ({"valueLowUsd": 1}, "valueLowUsd"),
    ],
)
def test_bad_input_is_refused_by_field_and_changes_nothing(user, note, changes, expected_field):
    response = user.update_note(note, storageLocation="Safe", **changes)

    assert list(response.json["fieldErrors"]) == [expected_field]
    assert user.get_note(note) == note


def test_manual_category_is_marked(user, note):
    updated = user.update_note(note, category="commemorative").json

    assert (updated["category"], updated["categoryOverridden"]) == ("commemorative", True)


def test_null_category_returns_to_the_automatic_one(user, note):
    user.update_note(note, category="commemorative")

    assert user.update_note(note, category=None).json["category"] == "us"


def test_corrected_type_changes_the_report_and_the_list(user, note):
    updated = user.update_note(note, corrections={"catalogTypeId": EURO_TYPE_ID}).json

    assert (updated["currencyCode"], updated["category"]) == ("EUR", "world")
    assert user.get("/notes").json["items"][0]["denomination"] == updated["denomination"]


def test_corrected_traits_change_the_category(user, note):
    assert (
        user.update_note(note, corrections={"traits": STAR_TRAITS}).json["category"] == "errorStar"
    )


def test_corrected_grade_changes_the_value(user):
    note = user.seed_note(OLD_DOLLAR_TYPE_ID, grade="G")

    updated = user.update_note(note, corrections={"grade": "UNC"}).json

    assert updated["value"]["highUsd"] > note["value"]["highUsd"]


def test_corrections_are_merged(user, note):
    user.update_note(note, corrections={"year": 2006})

    corrections = user.update_note(note, corrections={"grade": "F"}).json["corrections"]

    assert (corrections["year"], corrections["grade"]) == (2006, "F")


def test_catalog_type_replaces_a_manual_entry(user, note):
    user.update_note(note, corrections={"manualEntry": MANUAL_ENTRY})

    updated = user.update_note(note, corrections={"catalogTypeId": EURO_TYPE_ID}).json

    assert (updated["catalogTypeId"], updated["corrections"]["manualEntry"]) == (EURO_TYPE_ID, None)


def test_filed_scan_cannot_lose_its_only_identity(user, failed_scan):
    note = user.post(f"/scans/{failed_scan['id']}/note", json={"manualEntry": MANUAL_ENTRY}).json

    assert user.update_note(note, corrections={"manualEntry": None}).status_code == 422


def test_checklist_answers_move_the_score(user, note):
    answers = {item["id"]: True for item in note["authenticity"]["checklist"]}

    user.update_note(note, checklistAnswers=answers)

    assert user.get_note(note)["authenticity"]["score"] > note["authenticity"]["score"]


def test_null_clears_one_checklist_answer(user, note):
    first_id, second_id, *_ = (item["id"] for item in note["authenticity"]["checklist"])
    user.update_note(note, checklistAnswers={first_id: True, second_id: False})

    updated = user.update_note(note, checklistAnswers={first_id: None}).json

    assert get_answers(updated)[:2] == [None, False]


@pytest.mark.parametrize(("type_id", "is_kept"), [(DOLLAR_TYPE_ID, True), (EURO_TYPE_ID, False)])
def test_checklist_answers_last_only_while_the_type_does(user, note, type_id, is_kept):
    user.update_note(note, checklistAnswers={"watermark": True})

    updated = user.update_note(note, corrections={"catalogTypeId": type_id}).json

    assert any(get_answers(updated)) is is_kept


def test_checklist_answers_are_dropped_when_a_corrected_type_is_removed(user, note):
    user.update_note(note, corrections={"catalogTypeId": EURO_TYPE_ID})
    user.update_note(note, checklistAnswers={"watermark": True})

    updated = user.update_note(note, corrections={"catalogTypeId": None}).json

    assert not any(get_answers(updated))


def test_same_serial_scanned_twice_is_noticed(user, note):
    assert user.seed_note(serial=SERIAL)["duplicateNoteIds"] == [note["id"]]


def test_same_serial_on_another_denomination_is_no_duplicate(user, note):
    assert user.seed_note("us-frn-2004-50", serial=SERIAL)["duplicateNoteIds"] == []


def test_deleting_a_note_removes_its_images_and_sales(
    user, note, run_tasks, list_image_files, count_rows
):
    user.post(f"/notes/{note['id']}/sales", json=SALE)

    user.delete(f"/notes/{note['id']}")
    run_tasks()

    assert list_image_files() == set()
    assert count_rows().keys().isdisjoint({"notes", "scans", "images", "own_sales"})
