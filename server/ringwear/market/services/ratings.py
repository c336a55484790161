from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from ringwear.accounts.models import User
from ringwear.common.errors import IdConflictError
from ringwear.market.errors.orders import AlreadyRatedError, NotRatableError
from ringwear.market.models.ratings import Rating
from ringwear.market.order_rules import RATABLE_ORDER_STATES
from ringwear.market.selectors.orders import get_visible_orders


@transaction.atomic
def create_rating(
    *, rating_id: UUID, rater_id: UUID, order_id: UUID, stars: int, text: str = ""
) -> Rating:
    """Rate the other party, once, and add the stars to their mean."""
    ratee_id = lock_order_for_rating(order_id, rater_id)
    if rating := Rating.objects.filter(id=rating_id).first():
        if rating.rater_id != rater_id:
            raise IdConflictError
        return rating
    rating, is_created = Rating.objects.get_or_create(
        order_id=order_id,
        rater_id=rater_id,
        defaults={"id": rating_id, "ratee_id": ratee_id, "stars": stars, "text": text},
    )
    if not is_created:
        raise AlreadyRatedError
    star_sum = Coalesce("seller_rating", 0.0) * F("rating_count") + stars
    User.objects.filter(id=ratee_id).update(
        seller_rating=star_sum / (F("rating_count") + 1), rating_count=F("rating_count") + 1
    )
    return rating


def lock_order_for_rating(order_id: UUID, rater_id: UUID) -> UUID:
    """Return the id of the party whom rater_id may rate, or raise NotRatableError."""
    order = get_object_or_404(get_visible_orders(rater_id).select_for_update(), id=order_id)
    ratee_id = order.seller_id if rater_id == order.buyer_id else order.buyer_id
    if order.state not in RATABLE_ORDER_STATES or ratee_id is None:
        raise NotRatableError
    return ratee_id
