"""The FakeGateway over HTTP: the API for the server, the hosted page, and controls for tests."""

from dataclasses import asdict
from decimal import Decimal
from typing import Any
from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fake_payments.gateway import FakeGateway, FakePayment
from ringwear.payments.errors import PaymentProviderError

URL_PREFIX = "/payments"


def parse_body() -> dict[str, Any]:
    body = request.get_json()
    return {**body, "amount": Decimal(body["amount"])}


def create_blueprint(gateway: FakeGateway) -> Blueprint:
    blueprint = Blueprint("payments", __name__, url_prefix=URL_PREFIX, template_folder="templates")

    def get_payment(reference: str) -> FakePayment:
        return gateway.payments.get(reference) or abort(404, "This payment has expired.")

    @blueprint.errorhandler(PaymentProviderError)
    def report_fault(error: PaymentProviderError) -> ResponseReturnValue:
        return {"message": "An injected fault."}, 504

    @blueprint.put("/charges/<uuid:idempotency_key>")
    def create_payment(idempotency_key: UUID) -> ResponseReturnValue:
        return asdict(gateway.create_payment(idempotency_key=idempotency_key, **parse_body()))

    @blueprint.get("/statuses/<reference>")
    def get_status(reference: str) -> ResponseReturnValue:
        return {"status": gateway.get_status(reference)}

    @blueprint.put("/refunds/<uuid:idempotency_key>")
    def refund_payment(idempotency_key: UUID) -> ResponseReturnValue:
        gateway.refund(idempotency_key=idempotency_key, **parse_body())
        return {}

    @blueprint.get("/checkout/<reference>")
    def show_checkout(reference: str) -> ResponseReturnValue:
        return render_template("checkout.html", payment=get_payment(reference))

    @blueprint.post("/checkout/<reference>")
    def submit_checkout(reference: str) -> ResponseReturnValue:
        payment = get_payment(reference)
        decision = request.form["decision"]
        if decision != "abandon":
            gateway.decide(reference, "pay" if decision == "pay" else "decline")
        return redirect(payment.return_url, 303)

    @blueprint.post("/control/faults")
    def add_fault() -> ResponseReturnValue:
        gateway.add_fault(**request.get_json())
        return "", 204

    @blueprint.get("/control/refunds")
    def list_refunds() -> ResponseReturnValue:
        return {"refunds": [asdict(refund) for refund in list(gateway.refunds.values())]}

    return blueprint
