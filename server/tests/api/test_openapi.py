import json

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from rosette.config import SERVER_DIRECTORY
from tests.api.support import SALE

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
REVOKING_OPERATION_IDS = ["deleteSession", "deleteAccount"]

schema = schemathesis.openapi.from_path(OPENAPI_PATH).exclude(operation_id=REVOKING_OPERATION_IDS)


@pytest.fixture
def resource_ids(subscriber, failed_scan):
    """Real ids take the generated requests past the look-up."""
    note = subscriber.post(f"/notes/{subscriber.seed_note()['id']}/sales", json=SALE).json
    return {
        "scan_id": failed_scan["id"],
        "note_id": note["id"],
        "sale_id": note["soldListings"][0]["id"],
        "key": note["sides"][0]["image"]["key"],
    }


def test_committed_file_is_current(run_command):
    generated = json.loads(run_command("openapi", "print").stdout)

    assert json.loads(OPENAPI_PATH.read_text()) == generated, (
        "Run: flask openapi write openapi.json"
    )


@schema.parametrize()
@seed(1)
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_answer_and_no_5xx(
    case, app, user, resource_ids, set_config
):
    set_config(**{name: "9999/second" for name in app.config if name.endswith("_RATE_LIMIT")})
    case.path_parameters = {name: resource_ids[name] for name in case.path_parameters}

    response = case.call(app=app, headers=user.headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
