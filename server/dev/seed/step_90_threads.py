"""Market threads in which the test login is the seller or the buyer, some of them unread."""

from dev.seed.step_55_rooms import send_past_messages
from ringwear.accounts.models import User
from ringwear.chat.services.threads import mark_thread_read, open_thread
from ringwear.market.models.listings import Listing, ListingKind, ListingState

BUYER, SELLER = "buyer", "seller"
# Each message is (minutes ago, author, text).
Script = list[tuple[int, str, str]]

SALE_SCRIPTS: dict[str, Script] = {
    "theo_digs": [
        (1510, BUYER, "Hi Mara! Is that grade by eye, or have you played it through?"),
        (1475, SELLER, "Played both sides last night."),
        (1474, SELLER, "A few soft ticks in the lead-in, then it’s silent. No warp."),
        (9, BUYER, "Perfect. Does it still have the original inner?"),
        (8, BUYER, "If so I’ll take it tonight."),
    ],
    "kenji_kissa": [
        (3100, BUYER, "Could you ship the disc outside its jacket? It has a long way to go."),
        (3020, SELLER, "I always do, with stiffeners on both sides."),
    ],
}
PURCHASE_SCRIPTS: list[Script] = [
    [
        (260, BUYER, "Could you tell me what’s etched in the run-out on side A?"),
        (130, SELLER, "A-1, hand-etched, with the cutter’s initials next to it."),
    ],
    [
        (5900, BUYER, "Any seam splits? The top edge is hard to see in the photos."),
        (5750, SELLER, "None. That’s just a reflection from the outer sleeve."),
        (5740, BUYER, "Thanks, I’ll have a think."),
    ],
]


def seed_data(user: User) -> None:
    listings = (
        Listing.objects.filter(state=ListingState.ACTIVE)
        .exclude(kind=ListingKind.TRADE)
        .order_by("record__title", "created_at")
    )
    own_listings = listings.filter(seller=user)
    for listing, (handle, script) in zip(own_listings, SALE_SCRIPTS.items(), strict=False):
        create_thread(listing, User.objects.get(handle=handle), script)
    for listing, script in zip(listings.exclude(seller=user), PURCHASE_SCRIPTS, strict=False):
        create_thread(listing, user, script)


def create_thread(listing: Listing, buyer: User, script: Script) -> None:
    """Each party has read up to their own last message."""
    thread = open_thread(listing_id=listing.id, user_id=buyer.id, counterparty_id=listing.seller_id)
    parties = {BUYER: buyer, SELLER: listing.seller}
    send_past_messages(thread, [(age, parties[role], text) for age, role, text in script])
    thread.refresh_from_db()
    for number, (_, role, _) in enumerate(script, start=1):
        mark_thread_read(thread, user_id=parties[role].id, number=number)
