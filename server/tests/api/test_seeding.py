import pytest

from rosette.analysis.report import Category


@pytest.mark.parametrize("category", list(Category))
def test_sample_note_falls_into_its_category_by_itself(user, category):
    (note_id,) = user.post("/dev/notes", json={"notes": [{"category": category}]}).json["noteIds"]

    note = user.get_note({"id": note_id})

    assert (note["category"], note["categoryOverridden"]) == (category, False)
