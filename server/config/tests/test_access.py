"""Calls every operation of openapi.yaml as each kind of caller."""

from urllib.parse import urlsplit

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from config.tests.access.operations import ROUTES, Statuses, parse_path_parameters
from config.tests.access.scenario import roll_back_changes
from config.tests.access.table import ACCESS_TABLE


def send_request(method, url, body, file_content, headers):
    send = getattr(APIClient(), method.lower())
    if file_content:
        form = body | {"file": SimpleUploadedFile("upload", file_content)}
        return send(url, form, format="multipart", headers=headers)
    return send(url, body or None, headers=headers)


def test_table_has_exactly_the_operations_of_the_openapi_file():
    assert ACCESS_TABLE.keys() == ROUTES.keys()


def test_each_url_matches_the_path_of_its_operation():
    mismatched_ids = [
        operation_id
        for operation_id, call in ACCESS_TABLE.items()
        if parse_path_parameters(operation_id, urlsplit(call.url).path) is None
    ]

    assert mismatched_ids == []


@pytest.mark.parametrize("operation_id", ACCESS_TABLE)
def test_each_caller_gets_the_expected_status(operation_id, scenario):
    call = ACCESS_TABLE[operation_id]
    method, _ = ROUTES[operation_id]
    url, body = scenario.prepare_call(call)

    statuses = {}
    for caller in Statuses._fields:
        with roll_back_changes():
            headers = scenario.create_headers(caller)
            response = send_request(method, url, body, call.file_content, headers)
        statuses[caller] = response.status_code

    assert statuses == call.statuses._asdict()
