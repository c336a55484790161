from uuid import UUID

from ringwear.market.models.disputes import Dispute, DisputePhoto
from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade
from ringwear.media.selectors import get_own_media


def create_dispute(
    *,
    opener_id: UUID,
    reason: str,
    photo_ids: list[UUID],
    order: Order | None = None,
    trade: Trade | None = None,
) -> Dispute:
    """Call it in the transaction that moves order or trade to its disputed state."""
    photos = [
        get_own_media(owner_id=opener_id, media_id=media_id)
        for media_id in dict.fromkeys(photo_ids)
    ]
    dispute = Dispute.objects.create(order=order, trade=trade, opener_id=opener_id, reason=reason)
    DisputePhoto.objects.bulk_create(DisputePhoto(dispute=dispute, media=media) for media in photos)
    return dispute
