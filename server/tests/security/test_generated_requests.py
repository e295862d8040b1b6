"""Sends valid and invalid requests that Schemathesis derives from openapi.json."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.export_openapi import OUTPUT_PATH
from tests.factories import FIRST_LESSON_ID

SCHEMA = schemathesis.openapi.from_path(OUTPUT_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@seed(1)
@settings(max_examples=40, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_response_is_documented_and_not_a_server_error(app, client, operation, data):
    case = data.draw(strategies.one_of(map(operation.as_strategy, GenerationMode)))
    headers = {"Authorization": f"Bearer {client.token}", "Accept-Encoding": "identity"}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@seed(1)
@settings(max_examples=60, suppress_health_check=list(HealthCheck))
@given(case=SCHEMA["/sync"]["POST"].as_strategy())
def test_mutation_that_reaches_its_handler_is_not_a_server_error(client, case):
    # Generated values for these fields are almost never valid, and would stop at validation.
    valid_fields = {
        "timezone": "Asia/Tokyo",
        "lessonId": FIRST_LESSON_ID,
        "weekStart": "2027-03-01",
    }
    mutations = [{**mutation, **valid_fields} for mutation in case.body["mutations"]]

    assert client.post("/sync", data=json.dumps({"mutations": mutations})).status_code == 200
