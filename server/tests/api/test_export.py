import csv
import zipfile
from io import BytesIO, StringIO

import pytest

from rosette.album import export
from tests.api.support import OLD_DOLLAR_TYPE_ID


def export_rows(user):
    text = user.get("/album/export.csv").data.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def test_row_holds_the_report(subscriber):
    note = subscriber.seed_note(OLD_DOLLAR_TYPE_ID, grade="VF")

    (row,) = export_rows(subscriber)

    assert (row["denomination"], row["serial"]) == ("20 Dollars", note["serial"])
    assert (row["pick_number"], row["grade"]) == (f"P-{note['pickNumber']}", "VF")


def test_commas_quotes_and_line_breaks_survive(user):
    text = 'From Zoë, who said "keep it"\nin 1999'
    user.update_note(user.seed_note(), userNotes=text)

    assert export_rows(user)[0]["notes"] == text


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])
def test_text_that_starts_like_a_formula_stays_text(user, text):
    user.update_note(user.seed_note(), userNotes=text)

    assert export_rows(user)[0]["notes"] == f"'{text}"


def test_batches_cover_every_note_once(user, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    expected_ids = [user.seed_note()["id"] for _ in range(5)]

    assert [row["id"] for row in export_rows(user)] == expected_ids


def test_archive_holds_the_csv_and_the_photos(user):
    note = user.seed_note()

    archive = zipfile.ZipFile(BytesIO(user.get("/album/export.zip").data))

    original = user.get(f"/images/{note['sides'][0]['original']['key']}").data
    assert {name: archive.read(name) for name in archive.namelist()} == {
        "collection.csv": user.get("/album/export.csv").data,
        f"photos/{note['id']}-front-original.jpg": original,
        f"photos/{note['id']}-front.jpg": user.get(
            f"/images/{note['sides'][0]['image']['key']}"
        ).data,
    }
