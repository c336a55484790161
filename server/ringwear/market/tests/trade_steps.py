"""Takes a trade through the API as its proposer and receiver would."""

import uuid

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.collection.models import Record
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.tests.factories import RecordFactory
from ringwear.market.models.trades import Trade
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import ADDRESS, RETURN_URL

TOP_UP = {"cash_top_up": "12.50", "top_up_payer": "proposer"}


def create_record(owner, **fields):
    return RecordFactory(owner=owner, **{"media_grade": "NM", "sleeve_grade": "VG+", **fields})


def post_proposal(proposer, listing, records, **fields):
    body = {
        "id": str(uuid.uuid4()),
        "listing_id": str(listing.id),
        "offered_record_ids": [str(record.id) for record in records],
        "requested_record_ids": [str(listing.record_id)],
    }
    return create_client(proposer).post("/trades", body | fields)


def post_trade_action(user, trade, action, **body):
    return create_client(user).post(f"/trades/{trade.id}/{action}", body)


def post_counter(user, trade, **fields):
    """Counter the current terms, and keep the records that fields does not replace."""
    terms = Trade.objects.get(id=trade.id).terms
    body = {
        "id": str(uuid.uuid4()),
        "version": terms.version,
        "offered_record_ids": [str(item.record_id) for item in terms.offered_items],
        "requested_record_ids": [str(item.record_id) for item in terms.requested_items],
    }
    return post_trade_action(user, trade, "counter", **body | fields)


def post_acceptance(user, trade, version=1):
    return post_trade_action(user, trade, "accept", version=version)


def put_address(user, trade, **fields):
    return create_client(user).put(f"/trades/{trade.id}/address", ADDRESS | fields)


def post_shipment(user, trade):
    return post_trade_action(user, trade, "ship", tracking="LX 4410 2291 7 NL")


def start_top_up(trade):
    return post_trade_action(trade.proposer, trade, "payment", return_url=RETURN_URL)


def pay_top_up(trade, gateway):
    start_top_up(trade)
    gateway.pay_latest()
    return post_trade_action(trade.proposer, trade, "payment/refresh")


def get_owned_grades(user):
    return list(get_owned_records(user.id).values_list("media_grade", "sleeve_grade"))


def post_settlement(trade, outcome, moderator=None):
    client = create_client(moderator or UserFactory(role="moderator"))
    return client.post(f"/moderation/disputes/{trade.dispute.id}/settle", {"outcome": outcome})


def get_trade(user, trade):
    return create_client(user).get(f"/trades/{trade.id}").json()


def get_last_event_kind(trade):
    return trade.events.last().kind


def get_offered_record(trade):
    return Record.objects.get(id=trade.terms.offered_items[0].record_id)


def get_market_states(trade):
    """Return the market_state of each record in the terms, the offered ones first."""
    return [Record.objects.get(id=record_id).market_state for record_id in trade.terms.record_ids]


def create_proposal(proposer=None, listing=None, records=None, **fields):
    proposer = proposer or UserFactory()
    records = records or [create_record(proposer)]
    response = post_proposal(proposer, listing or ListingFactory(), records, **fields)
    return Trade.objects.get(id=response.json()["id"])


def create_accepted_trade(**options):
    trade = create_proposal(**options)
    assert post_acceptance(trade.receiver, trade).status_code == 200
    return trade


def create_ready_trade(gateway=None, **options):
    """Return a trade that both parties can ship. With gateway, it has a paid top-up."""
    trade = create_accepted_trade(**options, **(TOP_UP if gateway else {}))
    put_address(trade.proposer, trade, city="Utrecht")
    put_address(trade.receiver, trade, city="Leeds")
    if gateway:
        pay_top_up(trade, gateway)
    return trade


def create_shipped_trade(gateway=None):
    trade = create_ready_trade(gateway)
    for user in (trade.proposer, trade.receiver):
        post_shipment(user, trade)
    return trade


def create_completed_trade(gateway=None):
    trade = create_shipped_trade(gateway)
    for user in (trade.proposer, trade.receiver):
        post_trade_action(user, trade, "receive")
    return trade


def create_disputed_trade(gateway=None):
    """Return a trade that the receiver disputes because only they have shipped."""
    trade = create_ready_trade(gateway)
    post_shipment(trade.receiver, trade)
    post_trade_action(trade.receiver, trade, "dispute", reason="Nothing was sent back.")
    return trade
