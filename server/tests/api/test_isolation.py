import json
import re
import zipfile
from io import BytesIO

import pytest

from rosette.config import SERVER_DIRECTORY
from tests.api.support import (
    EURO_TYPE_ID,
    SALE,
    SERIAL,
    create_file_parts,
    create_jpeg,
    create_scan_id,
)

OPERATIONS = {
    operation["operationId"]: (method, path, operation)
    for path, path_item in json.loads((SERVER_DIRECTORY / "openapi.json").read_text())[
        "paths"
    ].items()
    for method, operation in path_item.items()
    if method != "parameters"
}
PUBLIC_OPERATION_IDS = {"createSession", "checkHealth"}
JSON_BODIES = {
    "updateNote": {"userNotes": "Mine now"},
    "addNoteSale": SALE,
    "fileScan": {"catalogTypeId": EURO_TYPE_ID},
}


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() - PUBLIC_OPERATION_IDS))
def test_route_needs_credentials(app, operation_id):
    method, path, _ = OPERATIONS[operation_id]

    response = app.test_client().open(re.sub(r"{\w+}", create_scan_id(), path), method=method)

    assert response.status_code == 401


@pytest.mark.parametrize(
    "operation_id", [name for name, (_, path, _) in OPERATIONS.items() if "{" in path]
)
def test_route_does_not_find_the_resource_of_another_user(
    user, other_user, failed_scan, operation_id
):
    note = user.post(f"/notes/{user.seed_note()['id']}/sales", json=SALE).json
    method, path, _ = OPERATIONS[operation_id]
    url = path.format(
        scan_id=failed_scan["id"],
        note_id=note["id"],
        sale_id=note["soldListings"][0]["id"],
        key=note["sides"][0]["image"]["key"],
    )

    def send_as(sender):
        if operation_id == "addNoteBack":
            return sender.post(url, data=create_file_parts(back=create_jpeg()))
        return sender.open(url, method=method, json=JSON_BODIES.get(operation_id))

    assert send_as(other_user).status_code == 404
    assert send_as(user).status_code < 300


@pytest.mark.parametrize(
    "url", ["/scans", "/notes", "/album", "/album/facets", "/album/insights", "/album/export.csv"]
)
def test_collection_route_is_unaffected_by_another_user(user, other_user, url):
    expected_body = user.get(url).data

    other_user.seed_note(pricePaidUsd=5)
    other_user.upload()

    assert user.get(url).data == expected_body


def test_archive_holds_no_photo_of_another_user(user, other_user):
    other_user.seed_note()

    archive = zipfile.ZipFile(BytesIO(user.get("/album/export.zip").data))

    assert archive.namelist() == ["collection.csv"]


def test_scan_id_of_another_user_cannot_be_replayed(user, other_user):
    scan = other_user.upload().json

    assert user.upload(scan["id"]).status_code == 409
    assert user.get_scans_used() == 0


def test_sale_cannot_be_removed_through_the_note_of_another_user(user, other_user):
    foreign_note = other_user.post(f"/notes/{other_user.seed_note()['id']}/sales", json=SALE).json
    sale_id = foreign_note["soldListings"][0]["id"]

    assert user.delete(f"/notes/{user.seed_note()['id']}/sales/{sale_id}").status_code == 404


def test_serial_of_another_user_is_no_duplicate(user, other_user):
    other_user.seed_note(serial=SERIAL)

    assert user.seed_note(serial=SERIAL)["duplicateNoteIds"] == []
