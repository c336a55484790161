from typing import Any
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery, Sum

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.chat.models import Membership, Message, Thread
from ringwear.chat.selectors.deals import build_open_deal_condition
from ringwear.common.counts import SubqueryCount
from ringwear.common.pagination import get_page, load_page_rows
from ringwear.market.selectors.listings import SUMMARY_FIELD_PATHS


def get_visible_threads(viewer_id: UUID) -> QuerySet[Thread]:
    """A block or a suspension hides a thread, unless its two parties have an open deal."""
    hidden_ids = get_hidden_user_ids(viewer_id)
    threads = Thread.objects.filter(memberships__user_id=viewer_id)
    is_hidden = Q(buyer_id__in=hidden_ids) | Q(listing__seller_id__in=hidden_ids)
    return threads.filter(~is_hidden | build_open_deal_condition())


def has_open_deal(conversation_id: UUID) -> bool:
    return Thread.objects.filter(build_open_deal_condition(), pk=conversation_id).exists()


def build_unread_count(viewer_id: UUID) -> SubqueryCount:
    membership = Membership.objects.filter(
        conversation_id=OuterRef(OuterRef("pk")), user_id=viewer_id
    )
    unread_messages = Message.objects.filter(
        conversation_id=OuterRef("pk"),
        number__gt=Subquery(membership.values("last_read_number")),
        is_removed=False,
    ).exclude(author_id=viewer_id)
    return SubqueryCount(unread_messages.values("id"))


def add_thread_details(threads: QuerySet[Thread], viewer_id: UUID) -> QuerySet[Thread]:
    """Load what ThreadSerializer renders in the same query as threads."""
    messages = Message.objects.filter(conversation_id=OuterRef("pk"), is_removed=False)
    last_message = messages.order_by("-number")[:1]
    return (
        threads.select_related(
            "buyer__avatar", "listing__seller__avatar", "listing__record__release"
        )
        .only("last_message_at", "buyer", *(f"listing__{path}" for path in SUMMARY_FIELD_PATHS))
        .annotate(
            unread_count=build_unread_count(viewer_id),
            last_text=Subquery(last_message.values("text")),
            last_author_id=Subquery(last_message.values("author_id")),
        )
    )


def get_thread_page(*, viewer_id: UUID, limit: int, cursor: str | None = None) -> dict[str, Any]:
    """Return a page of the visible threads that have had a message, latest first."""
    threads = get_visible_threads(viewer_id).filter(last_message_at__isnull=False)
    page = get_page(
        threads.values("id", "last_message_at"),
        sort_field="last_message_at",
        limit=limit,
        cursor=cursor,
    )
    return load_page_rows(page, add_thread_details(Thread.objects.all(), viewer_id))


def count_unread_messages(viewer_id: UUID) -> int:
    threads = get_visible_threads(viewer_id).annotate(unread_count=build_unread_count(viewer_id))
    return int(threads.aggregate(total=Sum("unread_count", default=0))["total"])
