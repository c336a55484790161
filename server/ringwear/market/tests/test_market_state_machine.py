"""Random interleavings of buying, trading, paying, expiry and disputes, with provider failures."""

import logging
import uuid
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from itertools import count

import pytest
import time_machine
from django.db import transaction
from django.test import TestCase
from django.utils import timezone
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from rest_framework.exceptions import APIException

from dev.fake_payments.gateway import use_in_process_gateway
from ringwear.accounts.tests.factories import UserFactory
from ringwear.collection.models import Record
from ringwear.market.models.listings import Listing
from ringwear.market.models.orders import OPEN_ORDER_STATES, Order, OrderEvent
from ringwear.market.models.trades import OPEN_TRADE_STATES, Trade, TradeEvent
from ringwear.market.services.checkout import create_order
from ringwear.market.services.settlements import settle_dispute
from ringwear.market.services.trade_negotiation import propose_trade
from ringwear.market.tasks import process_expired_deadlines
from ringwear.market.tests import market_invariants as invariants
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.market_actors import act_on_order, act_on_trade, draw_terms
from ringwear.market.tests.order_steps import ADDRESS
from ringwear.market.tests.trade_steps import create_record
from ringwear.notifications.models import NotificationSettings
from ringwear.payments.models import Payment
from ringwear.payments.tasks import reconcile_payments

USER_COUNT = 3
RECORDS_PER_USER = 4
DELAYS = [timedelta(minutes=minutes) for minutes in (1, 31, 95)] + [
    timedelta(days=days) for days in (3, 7, 14)
]
randoms = st.randoms(use_true_random=True)


class MarketMachine(RuleBasedStateMachine):
    """Each run has its own users, provider and clock, in a transaction that is rolled back."""

    def __init__(self, reached_events):
        super().__init__()
        self.reached_events = reached_events
        self.resources = ExitStack()
        self.resources.enter_context(transaction.atomic())
        self.gateway = self.resources.enter_context(use_in_process_gateway())
        self.clock = self.resources.enter_context(time_machine.travel(timezone.now(), tick=False))
        self.moderator = UserFactory(role="moderator")
        self.users = UserFactory.create_batch(USER_COUNT)
        self.titles = [f"Copy {index:02}" for index in range(USER_COUNT * RECORDS_PER_USER)]
        for index, title in enumerate(self.titles):
            create_record(self.users[index % USER_COUNT], title=title)
        for user in self.users:
            NotificationSettings.objects.create(user=user, orders=False, trades=False)
        # Deal ids in order of creation, because random ids would not sort reproducibly.
        self.deal_ids = (uuid.UUID(int=number) for number in count(1))

    @contextmanager
    def commit_step(self):
        """Run a step, which may be refused, and then what it has deferred until commit."""
        with TestCase.captureOnCommitCallbacks(execute=True), suppress(APIException):
            yield

    def choose_listing(self, random):
        """Return a listing, which may be reserved, and a user other than its seller."""
        record = random.choice(Record.objects.filter(deleted=False).order_by("title"))
        if record.market_state == "none":
            price = Decimal(random.randint(100, 9000)) / 100
            ListingFactory(seller=record.owner, record=record, price=price)
        listing = Listing.objects.filter(record=record, state__in=["active", "reserved"]).first()
        return listing, random.choice([user for user in self.users if user != record.owner])

    def advance_deal(self, deals, random):
        """Take up to 10 steps in the one order or trade of the query set deals."""
        for _ in range(random.randint(0, 10)):
            deal = deals.first()
            if deal is None:
                return
            # Only its deadline completes a delivered order.
            expiry_probability = 0.7 if deal.state == "delivered" else 0.04
            if deal.deadline_at and random.random() < expiry_probability:
                self.run_periodic_tasks_after(max(deal.deadline_at - timezone.now(), timedelta()))
                continue
            with self.commit_step():
                if deal.state == "disputed":
                    outcome = random.choice(["refunded", "completed"])
                    settle_dispute(
                        dispute_id=deal.dispute.id,
                        moderator_id=self.moderator.id,
                        outcome=outcome,
                        note="",
                    )
                else:
                    act = act_on_order if isinstance(deal, Order) else act_on_trade
                    act(deal, self.gateway, random)

    @rule(random=randoms)
    def buy_record(self, random):
        listing, buyer = self.choose_listing(random)
        if listing is None:
            return
        order_id = next(self.deal_ids)
        with self.commit_step():
            create_order(
                order_id=order_id,
                buyer_id=buyer.id,
                listing_id=listing.id,
                expected_total=listing.price + listing.shipping_price,
                ship_to=ADDRESS,
            )
        self.advance_deal(Order.objects.filter(id=order_id), random)

    @rule(random=randoms)
    def propose_trade(self, random):
        listing, proposer = self.choose_listing(random)
        if listing is None:
            return
        draft = replace(
            draw_terms(proposer.id, [listing.record_id], random), id=next(self.deal_ids)
        )
        with self.commit_step():
            propose_trade(proposer_id=proposer.id, listing_id=listing.id, draft=draft)
        self.advance_deal(Trade.objects.filter(id=draft.id), random)

    @rule(random=randoms)
    def continue_open_deal(self, random):
        deals = [
            *Order.objects.filter(state__in=OPEN_ORDER_STATES).order_by("id"),
            *Trade.objects.filter(state__in=OPEN_TRADE_STATES).order_by("id"),
        ]
        if deals:
            deal = random.choice(deals)
            self.advance_deal(type(deal).objects.filter(id=deal.id), random)

    @rule(random=randoms)
    def pay_on_a_page_that_was_left_open(self, random):
        payments = [row for row in self.gateway.payments.values() if row.status == "pending"]
        # A payer knows a page only if create_payment has answered.
        references = set(Payment.objects.values_list("provider_reference", flat=True))
        if pending_references := [row.reference for row in payments if row.reference in references]:
            self.gateway.decide(random.choice(pending_references), "pay")

    @rule(
        operation=st.sampled_from(["create_payment", "get_status", "refund"]),
        call_count=st.integers(1, 3),
        is_applied=st.booleans(),
    )
    def fail_provider_calls(self, operation, call_count, is_applied):
        self.gateway.add_fault(operation, call_count, is_applied)

    @rule(delay=st.sampled_from(DELAYS))
    def run_periodic_tasks_after(self, delay):
        self.clock.shift(delay)
        for task in (reconcile_payments, process_expired_deadlines):
            with TestCase.captureOnCommitCallbacks(execute=True):
                task()

    @invariant()
    def check_records(self):
        invariants.assert_each_copy_exists_once(self.titles)
        invariants.assert_each_record_is_transferred_at_most_once()
        invariants.assert_each_reserved_record_has_one_open_deal()
        invariants.assert_listings_match_their_records()

    @invariant()
    def check_money(self):
        invariants.assert_each_payment_is_refunded_at_most_once(self.gateway)
        invariants.assert_money_is_conserved(self.gateway)

    def teardown(self):
        """Once the provider has recovered, the periodic tasks leave no money unreconciled."""
        with self.resources:
            self.gateway.faults.clear()
            self.run_periodic_tasks_after(timedelta(days=1))
            assert invariants.calculate_unreconciled_amount(self.gateway) == 0
            self.check_records()
            self.check_money()
            for model in (OrderEvent, TradeEvent):
                self.reached_events[model].update(model.objects.values_list("kind", flat=True))
            transaction.set_rollback(True)


@pytest.mark.django_db
def test_no_record_or_money_is_lost_or_duplicated(caplog):
    reached_events = {OrderEvent: set(), TradeEvent: set()}
    run_state_machine_as_test(
        seed(7)(lambda: MarketMachine(reached_events)),
        settings=settings(
            max_examples=10,
            stateful_step_count=40,
            deadline=None,
            database=None,
            # Shrinking a failure against the database takes minutes.
            phases=[Phase.generate],
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
    # The periodic tasks log an exception instead of raising it.
    assert [record.message for record in caplog.records if record.levelno >= logging.ERROR] == []
    # A run that stopped short of these would prove little.
    expected = {"paid", "completed", "disputed"}
    assert expected <= reached_events[OrderEvent] & reached_events[TradeEvent]
