from contextlib import suppress
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from ringwear.market.errors.listings import ListingReservedError
from ringwear.moderation.models import (
    ModerationActionKind,
    ReportCase,
    ReportDecision,
    ReportState,
    ReportTargetType,
)
from ringwear.moderation.selectors import get_reviewable_cases
from ringwear.moderation.services.action_log import log_action
from ringwear.moderation.services.suspensions import suspend_user
from ringwear.moderation.targets import TARGET_HANDLERS
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user
from ringwear.social.models import Post
from ringwear.social.services.posts import restore_post

ACTION_KINDS: dict[str, ModerationActionKind] = {
    ReportDecision.DISMISS: ModerationActionKind.REPORTS_DISMISSED,
    ReportDecision.REMOVE: ModerationActionKind.CONTENT_REMOVED,
    ReportDecision.SUSPEND: ModerationActionKind.USER_SUSPENDED,
}


@transaction.atomic
def decide_case(*, moderator_id: UUID, case_id: UUID, decision: str) -> None:
    """Apply decision, close the reports of case_id and delete the case."""
    case = get_object_or_404(get_reviewable_cases(moderator_id).select_for_update(), id=case_id)
    if decision == ReportDecision.DISMISS:
        restore_target(case)
    elif decision == ReportDecision.REMOVE:
        remove_target(case)
    else:
        suspend_author(case)
    state = ReportState.DISMISSED if decision == ReportDecision.DISMISS else ReportState.ACTIONED
    case.reports.update(state=state, case=None)
    log_action(
        moderator_id=moderator_id,
        kind=ACTION_KINDS[decision],
        user_id=case.author_id,
        target_type=case.target_type,
        target_id=case.target_id,
    )
    case.delete()


def restore_target(case: ReportCase) -> None:
    if case.is_hidden and Post.objects.filter(id=case.target_id).exists():
        restore_post(case.target_id)
        notify_user(
            recipient_id=case.author_id,
            kind=NotificationKind.POST_RESTORED,
            target_id=case.target_id,
            subject=case.subject,
        )


def remove_target(case: ReportCase) -> None:
    with suppress(Http404):
        TARGET_HANDLERS[case.target_type].remove_content(case.target_id)
    notify_user(
        recipient_id=case.author_id, kind=NotificationKind.CONTENT_REMOVED, subject=case.subject
    )


def suspend_author(case: ReportCase) -> None:
    """Suspend the author and remove the target. A profile is only hidden, by the suspension."""
    suspend_user(case.author)
    if case.target_type != ReportTargetType.USER:
        with suppress(ListingReservedError):
            remove_target(case)
