from config.tests.access.operations import Call, allow_owner, allow_signed_in, allow_unblocked
from ringwear.market.tests.order_steps import ADDRESS, RETURN_URL

PAYMENT = {"return_url": RETURN_URL}
SHIPMENT = {"tracking": "LX 4410 2291 7 NL"}
DISPUTE = {"reason": "Side B skips."}

MARKET_CALLS = {
    "list_listings": Call("/listings", allow_signed_in(), rows=["listing"]),
    "list_own_listings": Call("/listings/mine", allow_signed_in(), rows=["listing"]),
    "create_listing": Call(
        "/listings",
        allow_owner(201),
        {
            "id": "{new_id}",
            "record_id": "{record.id}",
            "kind": "sale",
            "price": "20.00",
            "shipping_price": "5.00",
            "country": "NL",
            "photo_ids": ["{photos[0].id}", "{photos[1].id}"],
        },
    ),
    "get_listing": Call("/listings/{listing.id}", allow_unblocked()),
    "update_listing": Call("/listings/{listing.id}", allow_owner(), {"price": "18.00"}),
    "withdraw_listing": Call("/listings/{listing.id}", allow_owner(204)),
    "get_payment_availability": Call("/payments/availability", allow_signed_in()),
    "list_payouts": Call("/payouts", allow_signed_in(), rows=["payout"]),
    "list_payout_totals": Call("/payouts/totals", allow_signed_in(), rows=["payout"]),
    "list_orders": Call("/orders", allow_signed_in(), rows=["paid_sale", "shipped_purchase"]),
    "get_order_action_count": Call("/orders/action-count", allow_signed_in()),
    "get_latest_address": Call(
        "/orders/latest-address", allow_signed_in(), rows=["unpaid_purchase"]
    ),
    "create_order": Call(
        "/orders",
        allow_unblocked(201, owner=409),
        {
            "id": "{new_id}",
            "listing_id": "{listing.id}",
            "expected_total": "25.00",
            "ship_to": ADDRESS,
        },
    ),
    "get_order": Call("/orders/{paid_sale.id}", allow_owner()),
    "cancel_order": Call("/orders/{unpaid_purchase.id}/cancel", allow_owner()),
    "start_order_payment": Call("/orders/{unpaid_purchase.id}/payment", allow_owner(), PAYMENT),
    "refresh_order_payment": Call("/orders/{unpaid_purchase.id}/payment/refresh", allow_owner()),
    "ship_order": Call("/orders/{paid_sale.id}/ship", allow_owner(), SHIPMENT),
    "confirm_order_received": Call("/orders/{shipped_purchase.id}/receive", allow_owner()),
    "dispute_order": Call("/orders/{shipped_purchase.id}/dispute", allow_owner(), DISPUTE),
    "list_ratings": Call("/ratings?handle={owner.handle}", allow_unblocked(), rows=["rating"]),
    "create_rating": Call(
        "/ratings",
        allow_owner(201),
        {"id": "{new_id}", "order_id": "{completed_sale.id}", "stars": 5},
    ),
    "list_trades": Call("/trades", allow_signed_in(), rows=["sent_proposal"]),
    "get_trade_action_count": Call("/trades/action-count", allow_signed_in()),
    "list_trade_candidates": Call(
        "/trades/candidates?owner_id={listing.seller_id}", allow_unblocked()
    ),
    "propose_trade": Call(
        "/trades",
        allow_owner(201, others=409),
        {
            "id": "{new_id}",
            "listing_id": "{other_listing.id}",
            "offered_record_ids": ["{record.id}"],
            "requested_record_ids": ["{other_listing.record_id}"],
        },
    ),
    "get_trade": Call("/trades/{sent_proposal.id}", allow_owner()),
    "withdraw_trade": Call("/trades/{sent_proposal.id}/withdraw", allow_owner()),
    "accept_trade": Call("/trades/{received_proposal.id}/accept", allow_owner(), {"version": 1}),
    "decline_trade": Call("/trades/{received_proposal.id}/decline", allow_owner()),
    "counter_trade": Call(
        "/trades/{received_proposal.id}/counter",
        allow_owner(),
        {
            "id": "{new_id}",
            "version": 1,
            "offered_record_ids": ["{received_proposal.terms.offered_items[0].record_id}"],
            "requested_record_ids": ["{listing.record_id}"],
            "cash_top_up": "5.00",
            "top_up_payer": "proposer",
        },
    ),
    "cancel_trade": Call("/trades/{accepted_trade.id}/cancel", allow_owner()),
    "set_trade_address": Call("/trades/{accepted_trade.id}/address", allow_owner(), ADDRESS),
    "start_trade_payment": Call("/trades/{accepted_trade.id}/payment", allow_owner(), PAYMENT),
    "refresh_trade_payment": Call("/trades/{accepted_trade.id}/payment/refresh", allow_owner()),
    "ship_trade": Call("/trades/{ready_trade.id}/ship", allow_owner(), SHIPMENT),
    "confirm_trade_received": Call("/trades/{shipped_trade.id}/receive", allow_owner()),
    "dispute_trade": Call("/trades/{shipped_trade.id}/dispute", allow_owner(), DISPUTE),
}
