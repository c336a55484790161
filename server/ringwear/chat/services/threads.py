from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from ringwear.accounts.errors import AccountSuspendedError
from ringwear.accounts.models import User
from ringwear.chat.models import Membership, Thread
from ringwear.chat.selectors.deals import has_deal
from ringwear.chat.selectors.threads import get_visible_threads, has_open_deal
from ringwear.market.models.listings import Listing


@transaction.atomic
def open_thread(*, listing_id: UUID, user_id: UUID, counterparty_id: UUID) -> Thread:
    """Return the thread of the two users about listing_id, creating it on first use.

    A seller may start one only with a user who has ordered the listing or proposed a trade.
    """
    listing = get_object_or_404(Listing, id=listing_id)
    is_seller = user_id == listing.seller_id
    if is_seller == (counterparty_id == listing.seller_id):
        raise NotFound("Exactly one of the caller and counterparty_id must be the seller.")
    buyer = get_object_or_404(
        User, id=counterparty_id if is_seller else user_id, setup_completed=True
    )

    thread, is_created = Thread.objects.get_or_create(listing=listing, buyer=buyer)
    # Each refusal below rolls the new rows back.
    if is_created:
        Membership.objects.bulk_create(
            Membership(conversation=thread, user_id=member_id)
            for member_id in (user_id, counterparty_id)
        )
        if is_seller and not has_deal(thread):
            raise NotFound("counterparty_id has no order or trade for listing_id.")
        if not is_seller and buyer.suspended_at and not has_open_deal(thread.id):
            raise AccountSuspendedError
    return get_object_or_404(get_visible_threads(user_id), pk=thread.id)


def mark_thread_read(thread: Thread, *, user_id: UUID, number: int) -> None:
    """Mark the messages up to number as read. last_read_number never decreases."""
    number = min(number, thread.last_number)
    thread.memberships.filter(user_id=user_id, last_read_number__lt=number).update(
        last_read_number=number
    )
