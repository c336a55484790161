from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.chat.tests.factories import MessageFactory
from ringwear.market.tests.factories import ListingFactory
from ringwear.moderation.models import ReportCase
from ringwear.notifications.models import Notification
from ringwear.social.tests.factories import CommentFactory, PostFactory

# Each function takes an author and returns a target of theirs.
TARGET_FACTORIES = {
    "post": lambda author: PostFactory(author=author),
    "comment": lambda author: CommentFactory(author=author),
    "listing": lambda author: ListingFactory(seller=author),
    "user": lambda author: author,
    "message": lambda author: MessageFactory(author=author),
}


def post_report(client, target_type, target, **fields):
    body = {"target_type": target_type, "target_id": target.id, "reason": "Advertising", **fields}
    return client.post("/reports", body, format="json")


def create_case(target_type, target, report_count=1):
    """Report target as report_count new users, and return its case."""
    for reporter in UserFactory.create_batch(report_count):
        assert post_report(create_client(reporter), target_type, target).status_code == 201
    return ReportCase.objects.get(target_id=target.id)


def post_decision(client, case, decision):
    return client.post(
        f"/moderation/cases/{case.id}/decision", {"decision": decision}, format="json"
    )


def get_notification_kinds(user):
    notifications = Notification.objects.filter(recipient=user).order_by("created_at")
    return list(notifications.values_list("kind", flat=True))
