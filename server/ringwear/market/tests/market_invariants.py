"""What must hold of records and money after any sequence of orders and trades."""

from collections import Counter

from ringwear.collection.models import Record
from ringwear.market.models.listings import OPEN_LISTING_STATES, Listing
from ringwear.market.models.orders import FUNDED_ORDER_STATES, OPEN_ORDER_STATES, Order
from ringwear.market.models.trades import BINDING_TRADE_STATES, OTHER_ROLES, Trade, TradeItem
from ringwear.payments.models import Payment, Payout
from ringwear.payments.provider import ProviderStatus


def get_current_items(states):
    current_terms = Trade.objects.filter(state__in=states).values("current_terms")
    return TradeItem.objects.filter(terms__in=current_terms).select_related("terms__trade")


def get_transfers():
    """Return (old record id, new record id, new owner id) for each record of a completed deal."""
    sales = Order.objects.filter(state="completed")
    return [*sales.values_list("record_id", "buyer_record_id", "buyer_id")] + [
        (
            item.record_id,
            item.new_record_id,
            item.terms.trade.get_user_id(OTHER_ROLES[item.owner_role]),
        )
        for item in get_current_items(["completed"])
    ]


def assert_each_copy_exists_once(titles):
    """Each physical copy has its own title, which follows it from row to row."""
    live_titles = Record.objects.filter(deleted=False).values_list("title", flat=True)
    assert sorted(live_titles) == sorted(titles)


def assert_each_record_is_transferred_at_most_once():
    transfers = get_transfers()
    records = Record.objects.in_bulk()
    archived_ids = [record.id for record in records.values() if record.deleted]
    assert Counter(old_id for old_id, _, _ in transfers) == Counter(archived_ids)
    for old_id, new_id, owner_id in transfers:
        assert (records[new_id].title, records[new_id].owner_id) == (
            records[old_id].title,
            owner_id,
        )


def assert_each_reserved_record_has_one_open_deal():
    ordered_ids = Order.objects.filter(state__in=OPEN_ORDER_STATES).values_list("record_id")
    traded_ids = get_current_items(BINDING_TRADE_STATES).values_list("record_id")
    reserved_ids = Record.objects.filter(market_state="reserved").values_list("id")
    assert Counter([*ordered_ids, *traded_ids]) == Counter(reserved_ids)


def assert_listings_match_their_records():
    listings = Listing.objects.filter(state__in=OPEN_LISTING_STATES)
    state_pairs = set(listings.values_list("state", "record__market_state"))
    assert state_pairs <= {("active", "listed"), ("reserved", "reserved")}


def assert_each_payment_is_refunded_at_most_once(gateway):
    references = [refund.reference for refund in gateway.refunds.values()]
    assert len(references) == len(set(references))
    for refund in gateway.refunds.values():
        payment = gateway.payments[refund.reference]
        assert (payment.status, payment.amount) == (ProviderStatus.SUCCEEDED, refund.amount)


def get_held_amounts():
    """Return by id what the operator holds for each paid order and trade that is still open."""
    orders = Order.objects.filter(state__in=FUNDED_ORDER_STATES).values_list("id", "total")
    trades = Trade.objects.filter(state__in=BINDING_TRADE_STATES, paid_at__isnull=False)
    return dict(orders) | dict(trades.values_list("id", "current_terms__cash_top_up"))


def get_collected_amounts(gateway):
    payments = gateway.payments.values()
    return {
        payment.reference: payment.amount
        for payment in payments
        if payment.status == ProviderStatus.SUCCEEDED
    }


def calculate_unreconciled_amount(gateway):
    """Sum the collected payments that still wait for get_status, their deal or a refund."""
    refunded_references = {refund.reference for refund in gateway.refunds.values()}
    references = get_collected_amounts(gateway).keys() - refunded_references
    unpaid_ids = {
        *Order.objects.filter(state="pending_payment").values_list("id", flat=True),
        *Trade.objects.filter(state="accepted", paid_at=None).values_list("id", flat=True),
    }
    return sum(
        payment.amount
        for payment in Payment.objects.filter(provider_reference__in=references).select_related(
            "refund"
        )
        if payment.state == "pending"
        or payment.subject_id in unpaid_ids
        or hasattr(payment, "refund")
    )


def assert_money_is_conserved(gateway):
    """Payments and refunds are read from the provider, and everything else from the database."""
    paid = sum(get_collected_amounts(gateway).values())
    refunds = sum(refund.amount for refund in gateway.refunds.values())
    payouts = sum(Payout.objects.values_list("amount", flat=True))
    fees = sum(Order.objects.filter(state="completed").values_list("fee", flat=True))
    held = sum(get_held_amounts().values()) + calculate_unreconciled_amount(gateway)
    assert paid == refunds + payouts + fees + held
