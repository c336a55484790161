"""The interface to the payment provider that settings.PAYMENT_PROVIDER names."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from ringwear.payments.errors import PaymentsUnavailableError


class ProviderStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    # Declined or expired. The provider can no longer collect this payment.
    FAILED = "failed"


@dataclass(frozen=True)
class HostedCheckout:
    # The provider's id of the payment.
    reference: str
    url: str


class PaymentProvider(Protocol):
    """Each method raises PaymentProviderError on a timeout or failure, and is then called again."""

    def create_payment(
        self,
        *,
        idempotency_key: UUID,
        amount: Decimal,
        currency: str,
        description: str,
        return_url: str,
    ) -> HostedCheckout:
        """Create a hosted page that collects amount and then redirects to return_url."""

    def get_status(self, reference: str) -> ProviderStatus: ...

    def refund(
        self, *, idempotency_key: UUID, reference: str, amount: Decimal, currency: str
    ) -> None:
        """Return amount to the payer, at most once per idempotency_key."""


def is_payment_available() -> bool:
    return bool(settings.PAYMENT_PROVIDER)


def require_payment_provider() -> PaymentProvider:
    """Return the configured provider, or raise PaymentsUnavailableError."""
    if not is_payment_available():
        raise PaymentsUnavailableError
    provider: PaymentProvider = import_string(settings.PAYMENT_PROVIDER)()
    return provider
