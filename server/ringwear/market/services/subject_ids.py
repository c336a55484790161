from uuid import UUID

from django.db import connection

from ringwear.common.errors import IdConflictError
from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade


def claim_subject_id(subject_id: UUID) -> None:
    """Raise IdConflictError if an order or a trade has subject_id, else lock it until commit.

    Clients choose these ids, and a payment names its subject by id alone. An order and a trade
    with the same id would share one payment.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(subject_id)])
    if Order.objects.filter(id=subject_id).exists() or Trade.objects.filter(id=subject_id).exists():
        raise IdConflictError
