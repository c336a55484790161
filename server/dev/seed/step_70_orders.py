"""Orders in every state with the test login as buyer and as seller, and the community's ratings."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from itertools import cycle
from random import Random
from typing import cast

import time_machine
from django.utils import timezone

from dev.fake_payments.gateway import FakeGateway, use_in_process_gateway
from dev.seed.helpers import (
    get_moderator,
    mark_old_notifications_read,
)
from dev.seed.step_60_listings import SELLER_COUNTRIES, choose_records, create_seed_listing
from ringwear.accounts.models import User
from ringwear.market.models.listings import ListingKind
from ringwear.market.models.orders import Order
from ringwear.market.services import checkout, order_payments, orders
from ringwear.market.services.order_deadlines import expire_order
from ringwear.market.services.ratings import create_rating
from ringwear.moderation.services.market import record_and_log_transfer, settle_and_log_dispute
from ringwear.payments.models import Payout
from ringwear.payments.services.refunds import send_due_refunds

SHIPPED = ["pay", "ship"]
COMPLETED = [*SHIPPED, "receive", "expire"]
# Each is the age of an order in days, and the steps that followed.
PURCHASES = [
    (0, []),
    (1, ["pay"]),
    (4, SHIPPED),
    (6, [*SHIPPED, "receive"]),
    (9, [*SHIPPED, "dispute"]),
    (12, ["expire"]),
    (16, COMPLETED),
    (34, [*SHIPPED, "dispute", "refund"]),
    (48, [*COMPLETED, "rate", "transfer"]),
]
SALES = [
    (2, ["pay"]),
    (5, SHIPPED),
    (14, [*COMPLETED, "rate"]),
    (21, ["pay", "cancel"]),
    (40, [*COMPLETED, "rate", "transfer"]),
]
STEP_DELAYS = {
    "pay": timedelta(minutes=2),
    "ship": timedelta(hours=41),
    "receive": timedelta(hours=70),
    "dispute": timedelta(hours=98),
}
DEFAULT_STEP_DELAY = timedelta(hours=7)
ADDRESSES = [
    {"name": "Mara Lindqvist", "line1": "418 Alder Street", "city": "Portland", "country": "US"}
    | {"line2": "Apt 3", "region": "OR", "postal_code": "97204"},
    {"name": "A. de Vries", "line1": "Oudegracht 112", "city": "Utrecht", "country": "NL"}
    | {"postal_code": "3511 AW"},
]
DISPUTE_REASON = (
    "There is a scratch across the second track of side B that you can feel with a fingernail. "
    "It ticks for two minutes and skips once, which is well below the listed grade."
)
SETTLEMENT_NOTE = "The scratch is not in the listing's notes or photos, so the buyer is refunded."
SELLER_RATINGS = [
    (5, "Graded conservatively and packed like a museum piece."),
    (5, "Exactly as described. Shipped the next morning."),
    (4, "Lovely copy. The parcel took a while to leave."),
    (5, ""),
]


@dataclass
class OrderSimulator:
    gateway: FakeGateway
    moderator: User
    random: Random
    ratings: Iterator[tuple[int, str]]

    def create_order(
        self, buyer: User, seller: User, age_days: int, steps: list[str], address: dict[str, str]
    ) -> None:
        """Place an order age_days ago and take it through steps, with time passing between them."""
        (record,) = choose_records(seller, 1, self.random)
        with time_machine.travel(timezone.now() - timedelta(days=age_days)) as clock:
            listing = create_seed_listing(record, self.random, kind=ListingKind.SALE)
            order = checkout.create_order(
                order_id=uuid.uuid4(),
                buyer_id=buyer.id,
                listing_id=listing.id,
                expected_total=(listing.price or 0) + listing.shipping_price,
                ship_to=address,
            )
            for step in steps:
                order.refresh_from_db()
                if step == "expire" and order.deadline_at:
                    clock.move_to(order.deadline_at + timedelta(seconds=1))
                else:
                    clock.shift(STEP_DELAYS.get(step, DEFAULT_STEP_DELAY))
                self.run_step(order, step)
                send_due_refunds()

    def run_step(self, order: Order, step: str) -> None:
        buyer_id, seller_id = cast(uuid.UUID, order.buyer_id), cast(uuid.UUID, order.seller_id)
        match step:
            case "pay":
                order_payments.start_order_payment(
                    order_id=order.id, user_id=buyer_id, return_url="ringwear://"
                )
                self.gateway.pay_latest()
                order_payments.refresh_order_payment(order_id=order.id, user_id=buyer_id)
            case "ship":
                tracking = f"LX 4410 {self.random.randint(1000, 9999)} 7"
                orders.ship_order(order_id=order.id, user_id=seller_id, tracking=tracking)
            case "receive":
                orders.confirm_order_received(order_id=order.id, user_id=buyer_id)
            case "cancel":
                orders.cancel_order(order_id=order.id, user_id=seller_id)
            case "expire":
                expire_order(order.id)
            case "dispute":
                orders.dispute_order(
                    order_id=order.id, user_id=buyer_id, reason=DISPUTE_REASON, photo_ids=[]
                )
            case "refund":
                settle_and_log_dispute(
                    dispute_id=order.dispute.id,
                    moderator_id=self.moderator.id,
                    outcome="refunded",
                    note=SETTLEMENT_NOTE,
                )
            case "rate":
                stars, text = next(self.ratings)
                create_rating(
                    rating_id=uuid.uuid4(),
                    rater_id=buyer_id,
                    order_id=order.id,
                    stars=stars,
                    text=text,
                )
            case "transfer":
                record_and_log_transfer(
                    payout_id=Payout.objects.get(payment__subject_id=order.id).id,
                    moderator_id=self.moderator.id,
                    transfer_reference=f"TR-{self.random.randint(10_000, 99_999)}",
                )


def seed_data(user: User) -> None:
    members = list(User.objects.filter(handle__in=SELLER_COUNTRIES).order_by("-handle"))
    moderator = get_moderator()
    own_address, member_address = ADDRESSES
    with use_in_process_gateway() as gateway:
        simulator = OrderSimulator(gateway, moderator, Random("orders"), cycle(SELLER_RATINGS))
        for index, seller in enumerate(members):
            steps = [*COMPLETED, "rate", "transfer"]
            simulator.create_order(members[index - 1], seller, 60 + index, steps, member_address)
        for seller, (age_days, steps) in zip(members, PURCHASES, strict=False):
            simulator.create_order(user, seller, age_days, steps, own_address)
        for buyer, (age_days, steps) in zip(members, SALES, strict=False):
            simulator.create_order(buyer, user, age_days, steps, member_address)
    mark_old_notifications_read("order_")
