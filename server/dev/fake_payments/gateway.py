from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from threading import RLock
from typing import Literal
from uuid import UUID

from django.test import override_settings

from ringwear.payments.errors import PaymentProviderError
from ringwear.payments.provider import HostedCheckout, ProviderStatus

Operation = Literal["create_payment", "get_status", "refund"]
Decision = Literal["pay", "decline"]


@dataclass
class FakePayment:
    reference: str
    amount: Decimal
    currency: str
    description: str
    return_url: str
    status: ProviderStatus = ProviderStatus.PENDING


@dataclass
class FakeRefund:
    reference: str
    amount: Decimal


@dataclass
class Fault:
    operation: Operation
    # How many more calls fail.
    count: int
    # Whether the call takes effect before it fails, as when a response times out.
    is_applied: bool
    # Limits the fault to one payment. None matches all.
    reference: str | None


class FakeGateway:
    """The provider's own state. It implements PaymentProvider."""

    def __init__(self, url: str = "http://payments.example") -> None:
        self.url = url
        self.lock = RLock()
        self.reset()

    def reset(self) -> None:
        self.payments: dict[str, FakePayment] = {}
        # By idempotency key. Two keys for one payment would refund it twice.
        self.refunds: dict[UUID, FakeRefund] = {}
        self.faults: list[Fault] = []

    def add_fault(
        self,
        operation: Operation,
        count: int = 1,
        is_applied: bool = False,
        reference: str | None = None,
    ) -> None:
        self.faults.append(Fault(operation, count, is_applied, reference))

    @contextmanager
    def inject_fault(self, operation: Operation, reference: str) -> Iterator[None]:
        with self.lock:
            for fault in self.faults:
                is_match = fault.operation == operation and fault.reference in (None, reference)
                if is_match and fault.count > 0:
                    fault.count -= 1
                    if fault.is_applied:
                        yield
                    raise PaymentProviderError
            yield

    def create_payment(
        self,
        *,
        idempotency_key: UUID,
        amount: Decimal,
        currency: str,
        description: str,
        return_url: str,
    ) -> HostedCheckout:
        reference = f"fake_{idempotency_key.hex}"
        with self.inject_fault("create_payment", reference):
            payment = FakePayment(reference, amount, currency, description, return_url)
            self.payments.setdefault(reference, payment)
        return HostedCheckout(reference, f"{self.url}/checkout/{reference}")

    def get_status(self, reference: str) -> ProviderStatus:
        with self.inject_fault("get_status", reference):
            payment = self.payments.get(reference)
        # The state is in memory, so a payment from before a restart counts as expired.
        return payment.status if payment else ProviderStatus.FAILED

    def refund(
        self, *, idempotency_key: UUID, reference: str, amount: Decimal, currency: str
    ) -> None:
        with self.inject_fault("refund", reference):
            self.refunds.setdefault(idempotency_key, FakeRefund(reference, amount))

    def decide(self, reference: str, decision: Decision) -> None:
        """Do what the payer does on the hosted page. Only a pending payment changes."""
        with self.lock:
            payment = self.payments[reference]
            if payment.status == ProviderStatus.PENDING:
                is_paid = decision == "pay"
                payment.status = ProviderStatus.SUCCEEDED if is_paid else ProviderStatus.FAILED

    def pay_latest(self) -> None:
        self.decide(next(reversed(self.payments)), "pay")

    def decline_latest(self) -> None:
        self.decide(next(reversed(self.payments)), "decline")


@cache
def get_in_process_gateway() -> FakeGateway:
    return FakeGateway()


@contextmanager
def use_in_process_gateway() -> Iterator[FakeGateway]:
    """Make an empty FakeGateway the payment provider of this process."""
    gateway = get_in_process_gateway()
    gateway.reset()
    with override_settings(PAYMENT_PROVIDER=f"{__name__}.{get_in_process_gateway.__name__}"):
        yield gateway
