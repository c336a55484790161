"""Plain-text e-mail about orders and trades. Users' text appears only in the body."""

from uuid import UUID

from django.core.mail import send_mail

from ringwear.notifications.models import Notification, NotificationKind

# The subject line and the next step.
EMAIL_TEXTS: dict[str, tuple[str, str]] = {
    NotificationKind.ORDER_SOLD: (
        "You sold a record",
        "The buyer has paid. Ship it within 7 days and add the tracking number.",
    ),
    NotificationKind.ORDER_SHIP_REMINDER: (
        "Your order still needs shipping",
        "Add the tracking number soon, or the order will be cancelled and refunded.",
    ),
    NotificationKind.ORDER_SHIPPED: ("Your record is on its way", "Confirm when it arrives."),
    NotificationKind.ORDER_COMPLETED: ("Your order is complete", "You can now leave a rating."),
    NotificationKind.ORDER_CANCELLED: (
        "Your order was cancelled",
        "Any payment goes back to the buyer.",
    ),
    NotificationKind.ORDER_DISPUTED: (
        "A dispute was opened on your order",
        "A moderator will look at it and decide.",
    ),
    NotificationKind.ORDER_REFUNDED: (
        "Your order was refunded",
        "The payment goes back to the buyer.",
    ),
    NotificationKind.TRADE_PROPOSED: ("You have a trade proposal", "Accept, decline or counter."),
    NotificationKind.TRADE_COUNTERED: ("You have a counter-offer", "Accept, decline or counter."),
    NotificationKind.TRADE_ACCEPTED: ("Your trade was accepted", "Add your address to carry on."),
    NotificationKind.TRADE_DECLINED: ("Your trade was declined", "Your records stay with you."),
    NotificationKind.TRADE_READY_TO_SHIP: (
        "Your trade is ready to ship",
        "Send your records and add the tracking number.",
    ),
    NotificationKind.TRADE_ADDRESS_CHANGED: (
        "The address for your trade has changed",
        "Check the new address before you send your records.",
    ),
    NotificationKind.TRADE_SHIPPED: ("Your trade is on its way", "Confirm when it arrives."),
    NotificationKind.TRADE_COMPLETED: ("Your trade is complete", "You can now leave a rating."),
    NotificationKind.TRADE_CANCELLED: ("Your trade was cancelled", "Any top-up is refunded."),
    NotificationKind.TRADE_DISPUTED: (
        "A dispute was opened on your trade",
        "A moderator will look at it and decide.",
    ),
    NotificationKind.TRADE_REFUNDED: (
        "Your top-up was refunded",
        "It arrived after the trade was cancelled, so it goes back to you.",
    ),
}
FOOTER = (
    "Open your inbox in Ringwear for the details.\n"
    "You can turn these emails off in Settings, under Notifications.\n"
)


def email_notification(notification_id: UUID) -> None:
    """Do nothing if the entry has been deleted since it was queued."""
    notifications = Notification.objects.select_related("recipient")
    notification = notifications.filter(id=notification_id).first()
    if notification is None:
        return
    headline, next_step = EMAIL_TEXTS[notification.kind]
    summary = f"{headline}: {notification.subject}" if notification.subject else f"{headline}."
    send_mail(
        subject=f"Ringwear: {headline}",
        message=f"{summary}\n\n{next_step}\n\n{FOOTER}",
        from_email=None,
        recipient_list=[notification.recipient.email],
    )
