"""Seeded requests generated from openapi.json: no 500, and no response outside its schema."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, seed, settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.operations import SPECIFICATION, create_sample_id
from tests.support.sample_ids import RECORD_FACTORIES

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))

schema = schemathesis.openapi.from_dict(SPECIFICATION)


@pytest.fixture
def get_sample_id(artist):
    sample_ids = {}

    def get_id(name):
        if name not in sample_ids:
            sample_ids[name] = create_sample_id(name, artist)
        return sample_ids[name]

    return get_id


@schema.parametrize()
@seed(SEED)
@settings(
    max_examples=EXAMPLE_COUNT,
    phases=[Phase.generate],
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_answer(case, app, artist, get_sample_id):
    # Generated ids name no record, so real ones replace them to reach the code behind the lookup.
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: get_sample_id(name) for name in values.keys() & RECORD_FACTORIES.keys()})
    if "slug" in case.path_parameters:
        case.path_parameters["slug"] = artist.business["slug"]

    headers = {"Authorization": f"Bearer {artist.tokens.access_token}", "Accept-Encoding": "identity"}
    response = case.call(app=app, headers=headers)

    assert response.status_code != 500
    case.validate_response(response, checks=[response_schema_conformance])
