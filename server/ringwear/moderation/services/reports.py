from typing import Any
from uuid import UUID

from django.db import transaction

from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.moderation.errors import OwnContentError
from ringwear.moderation.models import Report, ReportCase, ReportTargetType
from ringwear.moderation.targets import TARGET_HANDLERS
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user
from ringwear.social.services.posts import hide_post

REPORT_RATE = "30/hour"
HIDING_REPORT_COUNT = 3


@transaction.atomic
def create_report(
    *, reporter_id: UUID, target_type: str, target_id: UUID, category: str, reason: str
) -> tuple[Report, bool]:
    """Return the report of reporter_id on the target, and whether this call created it."""
    target: dict[str, Any] = {"target_type": target_type, "target_id": target_id}
    # Checked first, because the earlier report may have hidden the target.
    if report := Report.objects.filter(reporter_id=reporter_id, **target).first():
        return report, False
    content = TARGET_HANDLERS[target_type].get_content(reporter_id, target_id)
    if content.author_id == reporter_id:
        raise OwnContentError
    enforce_rate_limit(REPORT_RATE, action="create_report", subject=reporter_id)
    # update_or_create locks the case, so concurrent reports on one target are counted in turn.
    case, _ = ReportCase.objects.update_or_create(
        defaults={"author_id": content.author_id, "title": content.title, "text": content.text},
        **target,
    )
    case.photos.set(content.photos)
    report, is_created = Report.objects.get_or_create(
        defaults={"case": case, "category": category, "reason": reason},
        reporter_id=reporter_id,
        **target,
    )
    if target_type == ReportTargetType.POST and case.reports.count() >= HIDING_REPORT_COUNT:
        hide_reported_post(case)
    return report, is_created


def hide_reported_post(case: ReportCase) -> None:
    if case.is_hidden:
        return
    hide_post(case.target_id)
    case.is_hidden = True
    case.save(update_fields=["is_hidden"])
    notify_user(
        recipient_id=case.author_id,
        kind=NotificationKind.POST_HIDDEN,
        target_id=case.target_id,
        subject=case.subject,
    )
