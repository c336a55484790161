from collections.abc import Iterable
from typing import cast
from uuid import UUID

from django.db import transaction
from django.db.models import Avg, Count, OuterRef, Q, Subquery
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from ringwear.accounts.models import User
from ringwear.common.errors import IdConflictError
from ringwear.market.errors.ratings import AlreadyRatedError, NotRatableError
from ringwear.market.models.ratings import Rating
from ringwear.market.models.trades import OTHER_ROLES
from ringwear.market.order_rules import RATABLE_ORDER_STATES
from ringwear.market.selectors.orders import get_visible_orders
from ringwear.market.selectors.trades import get_visible_trades
from ringwear.market.trade_rules import is_trade_ratable


@transaction.atomic
def create_rating(
    *,
    rating_id: UUID,
    rater_id: UUID,
    stars: int,
    text: str = "",
    order_id: UUID | None = None,
    trade_id: UUID | None = None,
) -> Rating:
    """Rate the other party of order_id or trade_id, once, and update their mean."""
    if order_id:
        ratee_id = lock_order_for_rating(order_id, rater_id)
    else:
        ratee_id = lock_trade_for_rating(cast(UUID, trade_id), rater_id)
    if rating := Rating.objects.filter(id=rating_id).first():
        if rating.rater_id != rater_id:
            raise IdConflictError
        return rating
    subject_filter = Q(order_id=order_id) if order_id else Q(trade_id=trade_id)
    if Rating.objects.filter(subject_filter, rater_id=rater_id).exists():
        raise AlreadyRatedError
    ratee_ids = lock_ratees([ratee_id])
    rating = Rating.objects.create(
        id=rating_id,
        order_id=order_id,
        trade_id=trade_id,
        rater_id=rater_id,
        ratee_id=ratee_id,
        stars=stars,
        text=text,
    )
    update_rating_summaries(ratee_ids)
    return rating


def delete_given_ratings(rater_id: UUID) -> None:
    ratings = Rating.objects.filter(rater_id=rater_id)
    ratee_ids = lock_ratees(ratings.values_list("ratee_id", flat=True))
    ratings.delete()
    update_rating_summaries(ratee_ids)


def lock_ratees(ratee_ids: Iterable[UUID]) -> list[UUID]:
    """Lock the users of ratee_ids in id order, and return their ids."""
    ratees = User.objects.filter(id__in=ratee_ids).order_by("id")
    return list(ratees.select_for_update(no_key=True).values_list("id", flat=True))


def update_rating_summaries(ratee_ids: list[UUID]) -> None:
    """Recompute seller_rating and rating_count of ratee_ids, which lock_ratees has locked."""
    received = Rating.objects.filter(ratee=OuterRef("id")).values("ratee")
    User.objects.filter(id__in=ratee_ids).update(
        seller_rating=Subquery(received.annotate(mean=Avg("stars")).values("mean")),
        rating_count=Coalesce(Subquery(received.annotate(count=Count("*")).values("count")), 0),
    )


def lock_order_for_rating(order_id: UUID, rater_id: UUID) -> UUID:
    """Return the id of the party whom rater_id may rate, or raise NotRatableError."""
    order = get_object_or_404(get_visible_orders(rater_id).select_for_update(), id=order_id)
    ratee_id = order.seller_id if rater_id == order.buyer_id else order.buyer_id
    if order.state not in RATABLE_ORDER_STATES or ratee_id is None:
        raise NotRatableError
    return ratee_id


def lock_trade_for_rating(trade_id: UUID, rater_id: UUID) -> UUID:
    """Like lock_order_for_rating, for a trade."""
    trade = get_object_or_404(get_visible_trades(rater_id).select_for_update(), id=trade_id)
    ratee_id = trade.get_user_id(OTHER_ROLES[trade.get_role(rater_id)])
    if not is_trade_ratable(trade) or ratee_id is None:
        raise NotRatableError
    return ratee_id
