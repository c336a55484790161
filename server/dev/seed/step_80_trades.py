"""Trades in every state between the test login and members of the community."""

import uuid
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from itertools import cycle
from random import Random
from typing import NamedTuple

import time_machine
from django.utils import timezone

from dev.fake_payments.gateway import FakeGateway, use_in_process_gateway
from dev.seed.helpers import (
    get_moderator,
    mark_old_notifications_read,
)
from dev.seed.step_60_listings import SELLER_COUNTRIES, choose_records, create_seed_listing
from dev.seed.step_70_orders import ADDRESSES
from ringwear.accounts.models import User
from ringwear.market.models.listings import ListingKind
from ringwear.market.models.trades import OTHER_ROLES, Trade, TradeRole
from ringwear.market.services import trade_negotiation, trade_payments, trade_shipping
from ringwear.market.services.ratings import create_rating
from ringwear.market.services.trade_deadlines import expire_trade
from ringwear.market.services.trade_disputes import dispute_trade
from ringwear.market.services.trade_terms import TermsDraft
from ringwear.moderation.services.market import settle_and_log_dispute
from ringwear.payments.services.refunds import send_due_refunds


class Scenario(NamedTuple):
    age_days: int
    # The role of the test login.
    role: TradeRole
    # A step that starts with "their" is taken by the other party.
    steps: list[str]


COUNTER_ACCEPTED = ["their counter", "accept"]
READY = [*COUNTER_ACCEPTED, "address", "their address", "pay"]
DISPUTED = [*READY, "ship", "dispute"]
COMPLETED = [*READY, "ship", "their ship", "receive", "their receive"]
SCENARIOS = [
    Scenario(1, TradeRole.RECEIVER, []),
    Scenario(2, TradeRole.PROPOSER, []),
    Scenario(2, TradeRole.PROPOSER, ["their counter"]),
    Scenario(3, TradeRole.RECEIVER, ["accept", "their address"]),
    Scenario(4, TradeRole.PROPOSER, [*COUNTER_ACCEPTED, "address", "their address"]),
    Scenario(5, TradeRole.PROPOSER, READY),
    Scenario(7, TradeRole.PROPOSER, [*READY, "ship", "their ship"]),
    Scenario(18, TradeRole.PROPOSER, DISPUTED),
    Scenario(20, TradeRole.PROPOSER, ["their decline"]),
    Scenario(24, TradeRole.PROPOSER, [*COMPLETED, "their rate"]),
    Scenario(31, TradeRole.PROPOSER, [*READY, "expire"]),
    Scenario(45, TradeRole.PROPOSER, [*DISPUTED, "settle", "rate"]),
]
STEP_DELAYS = {"receive": timedelta(days=3), "dispute": timedelta(days=10)}
DEFAULT_STEP_DELAY = timedelta(hours=11)
PROPOSAL_MESSAGES = [
    "I have been after this pressing for years. Mine has been played twice and cleaned since.",
    "I ended up with a spare, and it deserves a turntable. Any interest?",
    "Happy to send more photos or a needle drop before you decide.",
]
COUNTER_MESSAGE = "Tempted! Add a little towards the postage and we have a deal."
COUNTER_TOP_UP = Decimal("12.00")
DISPUTE_REASON = "My parcel was delivered a week ago. Nothing has been sent back, and no reply."
SETTLEMENT_NOTE = "Only one side shipped, so the trade is cancelled and the top-up is refunded."
DISPUTED_RATING = (1, "Never sent their side.")
COMPLETED_RATING = (5, "An easy swap, and packed with real care.")


@dataclass
class TradeSimulator:
    gateway: FakeGateway
    user: User
    random: Random

    def create_trade(self, member: User, scenario: Scenario) -> None:
        users = {scenario.role: self.user, OTHER_ROLES[scenario.role]: member}
        with time_machine.travel(timezone.now() - timedelta(days=scenario.age_days)) as clock:
            trade_id = self.propose_trade(users[TradeRole.PROPOSER], users[TradeRole.RECEIVER])
            for step in scenario.steps:
                trade = Trade.objects.get(id=trade_id)
                action = step.removeprefix("their ")
                if action == "expire" and trade.deadline_at:
                    clock.move_to(trade.deadline_at + timedelta(seconds=1))
                else:
                    clock.shift(STEP_DELAYS.get(action, DEFAULT_STEP_DELAY))
                self.run_action(trade, action, (self.user if action == step else member).id)
                send_due_refunds()

    def propose_trade(self, proposer: User, receiver: User) -> uuid.UUID:
        (requested_record,) = choose_records(receiver, 1, self.random)
        listing = create_seed_listing(requested_record, self.random, kind=ListingKind.BOTH)
        offered_records = choose_records(proposer, self.random.choice([1, 1, 2]), self.random)
        draft = TermsDraft(
            id=uuid.uuid4(),
            offered_record_ids=[record.id for record in offered_records],
            requested_record_ids=[requested_record.id],
            message=self.random.choice(PROPOSAL_MESSAGES),
        )
        trade_negotiation.propose_trade(proposer_id=proposer.id, listing_id=listing.id, draft=draft)
        return draft.id

    def run_action(self, trade: Trade, action: str, user_id: uuid.UUID) -> None:
        match action:
            case "counter":
                draft = TermsDraft(
                    id=uuid.uuid4(),
                    offered_record_ids=[item.record_id for item in trade.terms.offered_items],
                    requested_record_ids=[item.record_id for item in trade.terms.requested_items],
                    cash_top_up=COUNTER_TOP_UP,
                    top_up_payer=TradeRole.PROPOSER,
                    message=COUNTER_MESSAGE,
                )
                trade_negotiation.counter_trade(
                    trade_id=trade.id, user_id=user_id, version=trade.terms.version, draft=draft
                )
            case "accept":
                trade_negotiation.accept_trade(
                    trade_id=trade.id, user_id=user_id, version=trade.terms.version
                )
            case "decline":
                trade_negotiation.decline_trade(trade_id=trade.id, user_id=user_id)
            case "address":
                address = ADDRESSES[0 if user_id == self.user.id else 1]
                trade_shipping.set_trade_address(
                    trade_id=trade.id, user_id=user_id, address=address
                )
            case "pay":
                trade_payments.start_trade_payment(
                    trade_id=trade.id, user_id=user_id, return_url="ringwear://"
                )
                self.gateway.pay_latest()
                trade_payments.refresh_trade_payment(trade_id=trade.id, user_id=user_id)
            case "ship":
                tracking = f"RR 7302 {self.random.randint(1000, 9999)} 4"
                trade_shipping.ship_trade(trade_id=trade.id, user_id=user_id, tracking=tracking)
            case "receive":
                trade_shipping.confirm_trade_received(trade_id=trade.id, user_id=user_id)
            case "expire":
                expire_trade(trade.id)
            case "dispute":
                dispute_trade(
                    trade_id=trade.id, user_id=user_id, reason=DISPUTE_REASON, photo_ids=[]
                )
            case "settle":
                settle_and_log_dispute(
                    dispute_id=trade.dispute.id,
                    moderator_id=get_moderator().id,
                    outcome="refunded",
                    note=SETTLEMENT_NOTE,
                )
            case "rate":
                stars, text = DISPUTED_RATING if hasattr(trade, "dispute") else COMPLETED_RATING
                create_rating(
                    rating_id=uuid.uuid4(),
                    rater_id=user_id,
                    trade_id=trade.id,
                    stars=stars,
                    text=text,
                )


def seed_data(user: User) -> None:
    members = User.objects.filter(handle__in=SELLER_COUNTRIES).order_by("handle")
    with use_in_process_gateway() as gateway:
        simulator = TradeSimulator(gateway, user, Random("trades"))
        # The oldest come first, so that a later trade never names a record that is gone.
        for member, scenario in zip(cycle(members), reversed(SCENARIOS)):
            simulator.create_trade(member, scenario)
    mark_old_notifications_read("trade_")
