from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.chat.models import Membership, Message, Thread
from ringwear.chat.selectors.deals import build_open_deal_condition


def get_visible_threads(viewer_id: UUID) -> QuerySet[Thread]:
    """A block or a suspension hides a thread, unless its two parties have an open deal."""
    hidden_ids = get_hidden_user_ids(viewer_id)
    threads = Thread.objects.filter(memberships__user_id=viewer_id)
    is_hidden = Q(buyer_id__in=hidden_ids) | Q(listing__seller_id__in=hidden_ids)
    return threads.filter(~is_hidden | build_open_deal_condition())


def has_open_deal(conversation_id: UUID) -> bool:
    return Thread.objects.filter(build_open_deal_condition(), pk=conversation_id).exists()


def build_unread_count(viewer_id: UUID) -> Coalesce:
    membership = Membership.objects.filter(
        conversation_id=OuterRef(OuterRef("pk")), user_id=viewer_id
    )
    unread_messages = Message.objects.filter(
        conversation_id=OuterRef("pk"),
        number__gt=Subquery(membership.values("last_read_number")),
        is_removed=False,
    ).exclude(author_id=viewer_id)
    counts = unread_messages.values("conversation_id").annotate(count=Count("*")).values("count")
    return Coalesce(Subquery(counts), 0)


def get_thread_summaries(viewer_id: UUID) -> QuerySet[Thread]:
    """Return the visible threads with everything that ThreadSerializer reads."""
    messages = Message.objects.filter(conversation_id=OuterRef("pk"), is_removed=False)
    last_message = messages.order_by("-number")[:1]
    return (
        get_visible_threads(viewer_id)
        .select_related("buyer__avatar", "listing__seller__avatar", "listing__record__release")
        .defer("listing__record__release__tracklist", "listing__record__release__identifiers")
        .annotate(
            unread_count=build_unread_count(viewer_id),
            last_text=Subquery(last_message.values("text")),
            last_author_id=Subquery(last_message.values("author_id")),
        )
    )


def count_unread_messages(viewer_id: UUID) -> int:
    threads = get_visible_threads(viewer_id).annotate(unread_count=build_unread_count(viewer_id))
    return int(threads.aggregate(total=Sum("unread_count", default=0))["total"])
