from uuid import UUID

from ringwear.moderation.models import ModerationAction, Report, ReportCase
from ringwear.moderation.services.decisions import restore_target


def erase_reports(user_id: UUID) -> None:
    """Delete the reports by user_id and the closed ones about them. Open ones cascade."""
    case_ids = Report.objects.filter(reporter_id=user_id).values("case_id")
    cases = list(ReportCase.objects.filter(id__in=case_ids).order_by("id").select_for_update())
    Report.objects.filter(reporter_id=user_id).delete()
    for case in cases:
        if not case.reports.exists():
            restore_target(case)
            case.delete()

    # Only the log still links a closed report to the author of its target.
    actions = ModerationAction.objects.filter(user_id=user_id).exclude(target_type="")
    Report.objects.filter(target_id__in=actions.values("target_id")).delete()
    actions.update(target_id=None)
