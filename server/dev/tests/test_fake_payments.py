import uuid
from decimal import Decimal
from threading import Thread

import pytest
import requests
from flask import Flask
from werkzeug.serving import make_server

from dev.fake_payments.client import FakePaymentProvider
from dev.fake_payments.gateway import FakeGateway
from dev.fake_payments.views import URL_PREFIX, create_blueprint
from ringwear.payments.errors import PaymentProviderError

AMOUNT = {"amount": Decimal("25.00"), "currency": "USD"}
provider = FakePaymentProvider()


@pytest.fixture
def gateway(settings):
    app = Flask(__name__)
    server = make_server("127.0.0.1", 0, app)
    settings.FAKE_PAYMENTS_URL = f"http://127.0.0.1:{server.port}{URL_PREFIX}"
    gateway = FakeGateway(settings.FAKE_PAYMENTS_URL)
    app.register_blueprint(create_blueprint(gateway))
    Thread(target=server.serve_forever, daemon=True).start()
    yield gateway
    server.shutdown()


@pytest.fixture
def checkout(gateway):
    return provider.create_payment(
        idempotency_key=uuid.uuid4(), description="Embers", return_url="ringwear://order", **AMOUNT
    )


def test_hosted_page_shows_the_amount(checkout):
    assert "25.00 USD" in requests.get(checkout.url).text


@pytest.mark.parametrize(
    ("decision", "expected_status"),
    [("pay", "succeeded"), ("decline", "failed"), ("abandon", "pending")],
)
def test_decision_sets_the_status_and_returns_to_the_app(checkout, decision, expected_status):
    response = requests.post(checkout.url, {"decision": decision}, allow_redirects=False)

    assert response.headers["Location"] == "ringwear://order"
    assert provider.get_status(checkout.reference) == expected_status


def test_refund_that_timed_out_is_applied_once(gateway, checkout):
    refund = {"idempotency_key": uuid.uuid4(), "reference": checkout.reference, **AMOUNT}
    requests.post(f"{gateway.url}/control/faults", json={"operation": "refund", "is_applied": True})

    with pytest.raises(PaymentProviderError):
        provider.refund(**refund)
    provider.refund(**refund)

    assert len(gateway.refunds) == 1
