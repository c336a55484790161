from decimal import Decimal
from typing import Any
from uuid import UUID

import requests
from django.conf import settings

from ringwear.payments.errors import PaymentProviderError
from ringwear.payments.provider import HostedCheckout, ProviderStatus

TIMEOUT_SECONDS = 10


class FakePaymentProvider:
    """A PaymentProvider that calls the fake's HTTP API at settings.FAKE_PAYMENTS_URL."""

    def create_payment(
        self,
        *,
        idempotency_key: UUID,
        amount: Decimal,
        currency: str,
        description: str,
        return_url: str,
    ) -> HostedCheckout:
        body = {
            "amount": str(amount),
            "currency": currency,
            "description": description,
            "return_url": return_url,
        }
        return HostedCheckout(**send_request("PUT", f"/charges/{idempotency_key}", body))

    def get_status(self, reference: str) -> ProviderStatus:
        return ProviderStatus(send_request("GET", f"/statuses/{reference}")["status"])

    def refund(
        self, *, idempotency_key: UUID, reference: str, amount: Decimal, currency: str
    ) -> None:
        body = {"reference": reference, "amount": str(amount), "currency": currency}
        send_request("PUT", f"/refunds/{idempotency_key}", body)


def send_request(method: str, path: str, body: dict[str, str] | None = None) -> Any:
    url = f"{settings.FAKE_PAYMENTS_URL}{path}"
    try:
        response = requests.request(method, url, json=body, timeout=TIMEOUT_SECONDS)
        response.raise_for_status()
        return response.json()
    except requests.RequestException as error:
        raise PaymentProviderError from error
