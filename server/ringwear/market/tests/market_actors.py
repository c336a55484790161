"""Random actions of users, through the services. A refusal is an APIException, as in the API."""

import uuid
from decimal import Decimal
from functools import partial

from ringwear.collection.selectors import get_owned_records
from ringwear.market.models.trades import TradeRole
from ringwear.market.order_rules import get_order_actions
from ringwear.market.services import order_payments, orders, trade_negotiation, trade_shipping
from ringwear.market.services.trade_disputes import dispute_trade
from ringwear.market.services.trade_payments import refresh_trade_payment, start_trade_payment
from ringwear.market.services.trade_terms import TermsDraft
from ringwear.market.tests.order_steps import ADDRESS, RETURN_URL
from ringwear.market.trade_rules import get_required_action, get_trade_actions

# Deals must mostly advance, or few would reach completion or a dispute.
REQUIRED_ACTION_WEIGHT = 30
ALLOWED_ACTION_WEIGHTS = {"pay": 30, "ship": 30, "confirm_received": 20, "counter": 8, "dispute": 5}
OTHER_ALLOWED_ACTION_WEIGHT = 2
REFUSED_ACTION_WEIGHT = 0.3


def pay_on_hosted_page(start_payment, refresh_payment, gateway, random, **ids):
    """Open the provider's page, then pay, decline or leave it open, and maybe return to the app."""
    reference = start_payment(return_url=RETURN_URL, **ids).rsplit("/", 1)[-1]
    if decision := random.choice(["pay", "pay", "pay", "pay", "decline", None]):
        gateway.decide(reference, decision)
    if random.random() < 0.7:
        refresh_payment(**ids)


def draw_record_ids(owner_id, random):
    records = get_owned_records(owner_id).exclude(market_state="reserved").order_by("title")
    record_ids = list(records.values_list("id", flat=True)) or [uuid.uuid4()]
    return random.sample(record_ids, random.randint(1, min(2, len(record_ids))))


def draw_terms(proposer_id, requested_record_ids, random):
    payer = random.choice([None, *TradeRole])
    return TermsDraft(
        id=uuid.uuid4(),
        offered_record_ids=draw_record_ids(proposer_id, random),
        requested_record_ids=requested_record_ids,
        cash_top_up=Decimal(random.randint(100, 5000)) / 100 if payer else Decimal(0),
        top_up_payer=payer,
    )


def counter_trade(trade, random, **ids):
    draft = draw_terms(trade.proposer_id, draw_record_ids(trade.receiver_id, random), random)
    trade_negotiation.counter_trade(version=trade.terms.version, draft=draft, **ids)


def get_weight(action, allowed_actions, required_action=None):
    if action == required_action:
        return REQUIRED_ACTION_WEIGHT
    if action not in allowed_actions:
        return REFUSED_ACTION_WEIGHT
    return ALLOWED_ACTION_WEIGHTS.get(action, OTHER_ALLOWED_ACTION_WEIGHT)


def run_weighted_call(weighted_calls, random):
    calls, weights = zip(*weighted_calls, strict=True)
    random.choices(calls, weights)[0]()


def act_on_order(order, gateway, random):
    services = {
        "pay": partial(
            pay_on_hosted_page,
            order_payments.start_order_payment,
            order_payments.refresh_order_payment,
            gateway,
            random,
        ),
        "cancel": orders.cancel_order,
        "ship": partial(orders.ship_order, tracking="1"),
        "confirm_received": orders.confirm_order_received,
        "dispute": partial(orders.dispute_order, reason="Damaged.", photo_ids=[]),
    }
    weighted_calls = []
    for user_id in (order.buyer_id, order.seller_id):
        allowed_actions = get_order_actions(order, user_id)
        for action, service in services.items():
            call = partial(service, order_id=order.id, user_id=user_id)
            weighted_calls.append((call, get_weight(action, allowed_actions)))
    run_weighted_call(weighted_calls, random)


def act_on_trade(trade, gateway, random):
    services = {
        "accept": partial(trade_negotiation.accept_trade, version=trade.terms.version),
        "counter": partial(counter_trade, trade, random),
        "decline": trade_negotiation.decline_trade,
        "withdraw": trade_negotiation.withdraw_trade,
        "set_address": partial(trade_shipping.set_trade_address, address=ADDRESS),
        "pay": partial(
            pay_on_hosted_page, start_trade_payment, refresh_trade_payment, gateway, random
        ),
        "cancel": trade_shipping.cancel_trade,
        "ship": partial(trade_shipping.ship_trade, tracking="1"),
        "confirm_received": trade_shipping.confirm_trade_received,
        "dispute": partial(dispute_trade, reason="Never arrived.", photo_ids=[]),
    }
    weighted_calls = []
    for role in TradeRole:
        allowed_actions = get_trade_actions(trade, role)
        required_action = get_required_action(trade, role)
        for action, service in services.items():
            call = partial(service, trade_id=trade.id, user_id=trade.get_user_id(role))
            weighted_calls.append((call, get_weight(action, allowed_actions, required_action)))
    run_weighted_call(weighted_calls, random)
