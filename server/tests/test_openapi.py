import json
import re
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, assume, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.databases import SERVER_DIRECTORY
from swathline.jobs.job_schemas import POSITION_COUNTS_BY_LINE_KIND
from swathline.openapi import build_openapi_document

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]

# Generating whole jobs is slow, and must not reach the suite's timeout on a loaded host.
pytestmark = pytest.mark.timeout(900)

seeded_settings = settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def apply_member_constraints(upload):
    """Satisfy the rules between members, which JSON Schema cannot express."""
    upload["summary"]["productTotals"] = [None] * len(upload["job"]["products"])
    if usage := upload["summary"].get("usage"):
        usage["products"] = [None] * len(upload["job"]["products"])
    if guidance := upload["job"].get("guidance"):
        line = guidance["line"]
        minimum, maximum = POSITION_COUNTS_BY_LINE_KIND[line["kind"]]
        positions = line["positions"][:maximum]
        line["positions"] = positions + [[0, 0]] * (minimum - len(positions))
    for job_pass in upload["passes"]:
        job_pass["id"] = str(uuid4())
        job_pass.pop("trimIndex", None)
        job_pass["removedRanges"] = []
        job_pass["points"] = {name: [] for name in job_pass["points"]}
    upload["job"]["id"] = str(uuid4())
    upload["baseRevision"] = None
    # JSON Schema has no bounds for times either.
    text = re.sub(r'"\d{4}(-\d\d-\d\dT)', r'"2028\1', json.dumps(upload))
    # JavaScript writes a whole number without a fraction, and integer members require that.
    return json.loads(text, parse_float=lambda number: json.loads(number.removesuffix(".0")))


def test_committed_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document(), (
        "run `python -m swathline.openapi > openapi.json` in server/"
    )


@pytest.mark.sweep
@pytest.mark.parametrize(
    ("operation", "mode"),
    [
        pytest.param(operation, mode, id=f"{operation.label} {mode.value}")
        for operation in OPERATIONS
        for mode in GenerationMode
        # The health route takes no input that could be invalid.
        if (operation.path, mode) != ("/health", GenerationMode.NEGATIVE)
    ],
)
@seeded_settings
@given(data=st.data())
def test_generated_request_gets_a_documented_response(owner, operation, mode, data):
    case = data.draw(operation.as_strategy(generation_mode=mode))
    headers = {"Authorization": f"Bearer {owner.access_token}"}
    case.call_and_validate(app=owner.client.app, headers=headers, checks=CHECKS)


@pytest.mark.sweep
@seeded_settings
@given(case=SCHEMA["/jobs/{id}"]["PUT"].as_strategy())
def test_generated_job_is_stored_and_rendered(client, owner, case):
    assume(case.media_type == "application/json")
    response = owner.upload_job(apply_member_constraints(case.body))
    assert response.status_code == 200, response.text
    link = owner.request("POST", f"/jobs/{response.json()['id']}/share").json()
    assert client.get(link["url"]).status_code == 200
