from uuid import UUID

from ringwear.moderation.models import ModerationAction, ModerationActionKind


def log_action(
    *,
    moderator_id: UUID | None,
    kind: ModerationActionKind,
    user_id: UUID | None = None,
    target_type: str = "",
    target_id: UUID | None = None,
    summary: str = "",
) -> None:
    """Append to the action log, in the action's transaction. summary holds no personal data."""
    ModerationAction.objects.create(
        moderator_id=moderator_id,
        kind=kind,
        user_id=user_id,
        target_type=target_type,
        target_id=target_id,
        summary=summary,
    )
