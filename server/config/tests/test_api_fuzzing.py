"""Schemathesis sends generated requests, valid and invalid, to every operation of openapi.yaml."""

import os
from contextlib import contextmanager
from urllib.parse import parse_qsl, urlsplit

import hypothesis
import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.tests.access.operations import OPENAPI_DOCUMENT, ROUTES, parse_path_parameters
from config.tests.access.scenario import roll_back_changes
from config.tests.access.table import ACCESS_TABLE

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = WSGIHandler()
    # The WSGI transport does not decompress responses.
    schema.config.update(headers={"Accept-Encoding": "identity"})
    schema.config.generation.update(with_security_parameters=False)
    return schema


@contextmanager
def keep_connection_open():
    """As in Django's test client, a request must not close the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    try:
        yield
    finally:
        for signal in (request_started, request_finished):
            signal.connect(close_old_connections)


def get_allowed_callers(statuses):
    """Return the signed-in callers that the access table lets through, or the owner if none."""
    callers = ("owner", "stranger", "moderator")
    return [caller for caller in callers if getattr(statuses, caller) < 400] or ["owner"]


def mix_fields(data, generated_fields, valid_fields):
    """Return valid_fields with a drawn subset of generated_fields on top.

    A wholly generated request seldom gets past validation and never names a real row.
    """
    if not isinstance(generated_fields, dict):
        return generated_fields
    drawn_fields = {
        name: value for name, value in generated_fields.items() if data.draw(st.booleans())
    }
    return valid_fields | drawn_fields


@pytest.mark.parametrize("operation_id", ROUTES)
def test_responses_match_the_schema_and_are_not_server_errors(operation_id, schema, scenario):
    method, path = ROUTES[operation_id]
    operation = schema[path][method]
    call = ACCESS_TABLE[operation_id]
    url, valid_body = scenario.prepare_call(call)
    url_parts = urlsplit(url)
    headers = [scenario.create_headers(caller) for caller in get_allowed_callers(call.statuses)]
    modes = [schemathesis.GenerationMode.POSITIVE, schemathesis.GenerationMode.NEGATIVE]
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in modes])

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=cases, data=st.data())
    def check_response(case, data):
        valid_path_parameters = parse_path_parameters(operation_id, url_parts.path)
        case.path_parameters = mix_fields(data, case.path_parameters, valid_path_parameters)
        case.query = mix_fields(data, case.query or {}, dict(parse_qsl(url_parts.query)))
        case.body = mix_fields(data, case.body, valid_body)
        with keep_connection_open(), roll_back_changes():
            response = case.call(headers=data.draw(st.sampled_from(headers)))
            # Deferred constraints would otherwise wait for a commit that never comes.
            connection.check_constraints()
        case.validate_response(response, checks=CHECKS)

    check_response()
