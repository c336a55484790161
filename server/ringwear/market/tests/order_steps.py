"""Takes an order through the API as its buyer and seller would."""

import uuid
from datetime import timedelta

import time_machine
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.market.models.orders import Order
from ringwear.market.tasks import process_expired_deadlines
from ringwear.market.tests.factories import ListingFactory
from ringwear.notifications.models import Notification
from ringwear.payments.tasks import reconcile_payments

ADDRESS = {"name": "Mara Lind", "line1": "12 Canal Street", "city": "Utrecht", "country": "NL"}
RETURN_URL = "ringwear://order"


def post_order(client, listing, **fields):
    body = {
        "id": str(uuid.uuid4()),
        "listing_id": str(listing.id),
        "expected_total": str((listing.price or 0) + listing.shipping_price),
        "ship_to": ADDRESS,
    }
    return client.post("/orders", body | fields)


def post_action(user, order, action, **body):
    return create_client(user).post(f"/orders/{order.id}/{action}", body)


def get_order(user, order):
    return create_client(user).get(f"/orders/{order.id}").json()


def start_payment(order):
    return post_action(order.buyer, order, "payment", return_url=RETURN_URL)


def create_unpaid_order(buyer=None, **listing_fields):
    response = post_order(create_client(buyer or UserFactory()), ListingFactory(**listing_fields))
    return Order.objects.get(id=response.json()["id"])


def create_paid_order(gateway, **options):
    order = create_unpaid_order(**options)
    start_payment(order)
    gateway.pay_latest()
    post_action(order.buyer, order, "payment/refresh")
    return order


def create_shipped_order(gateway, **options):
    order = create_paid_order(gateway, **options)
    post_action(order.seller, order, "ship", tracking="LX 4410 2291 7 NL")
    return order


def create_disputed_order(gateway, **options):
    order = create_shipped_order(gateway, **options)
    post_action(order.buyer, order, "dispute", reason="Side B skips.")
    return order


def create_completed_order(gateway, **options):
    order = create_shipped_order(gateway, **options)
    post_action(order.buyer, order, "receive")
    Order.objects.filter(id=order.id).update(deadline_at=timezone.now())
    process_expired_deadlines()
    return order


def run_periodic_tasks_after(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        reconcile_payments()
        process_expired_deadlines()


def get_state(row):
    row.refresh_from_db()
    return row.state


def get_notification_kinds(user):
    notifications = Notification.objects.filter(recipient=user).order_by("created_at")
    return list(notifications.values_list("kind", flat=True))
