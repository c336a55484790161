import logging
from io import StringIO

import pytest
from celery import shared_task
from django.db import IntegrityError, transaction

from ringwear.accounts.tests.factories import UserFactory
from ringwear.common.logs import PrivateFormatter

PRIVATE_TEXT = "12 Canal Street"


@pytest.fixture
def log(caplog):
    """What the production handler would write."""
    caplog.set_level(logging.INFO, "ringwear.access")
    output = StringIO()
    handler = logging.StreamHandler(output)
    handler.setFormatter(PrivateFormatter("%(request_id)s %(message)s"))
    logging.getLogger().addHandler(handler)
    yield output
    logging.getLogger().removeHandler(handler)


@shared_task
def fail_with_private_text():
    raise ValueError(PRIVATE_TEXT)


def test_request_is_logged_by_route_with_the_id_of_its_response(client, log):
    response = client.get("/account/handle-availability", {"handle": "private_name"})

    assert log.getvalue().startswith(
        f"{response['X-Request-ID']} GET /account/handle-availability 200"
    )
    assert "private_name" not in log.getvalue()


def test_request_id_of_a_proxy_is_kept(client):
    assert client.get("/account", HTTP_X_REQUEST_ID="proxy-1234")["X-Request-ID"] == "proxy-1234"


def test_database_error_is_logged_without_the_values_that_it_quotes(user, log):
    try:
        with transaction.atomic():
            UserFactory(email=user.email)
    except IntegrityError:
        logging.getLogger(__name__).exception("Saving failed.")

    assert "UniqueViolation" in log.getvalue()
    assert user.email not in log.getvalue()


def test_failed_task_is_logged_without_its_exception_message(log):
    fail_with_private_text.apply(throw=False)

    assert "builtins.ValueError" in log.getvalue()
    assert PRIVATE_TEXT not in log.getvalue()
