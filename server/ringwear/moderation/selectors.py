from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet

from ringwear.accounts.models import User
from ringwear.common.counts import SubqueryCount
from ringwear.moderation.models import ModerationAction, Report, ReportCase

MAX_LISTED_REPORT_COUNT = 20


def get_reviewable_cases(moderator_id: UUID) -> QuerySet[ReportCase]:
    """Return the cases that moderator_id may see and decide: all but those about themselves."""
    return ReportCase.objects.exclude(author_id=moderator_id)


def add_case_details(cases: QuerySet[ReportCase]) -> QuerySet[ReportCase]:
    """Load what ReportCaseSerializer renders, in a fixed number of queries."""
    reports = Report.objects.select_related("reporter__avatar").order_by("created_at", "id")
    first_reports = Prefetch("reports", reports[:MAX_LISTED_REPORT_COUNT], to_attr="first_reports")
    report_count = SubqueryCount(Report.objects.filter(case=OuterRef("id")).values("id"))
    return (
        cases.select_related("author__avatar")
        .prefetch_related("photos", first_reports)
        .annotate(report_count=report_count)
    )


def get_suspended_users() -> QuerySet[User]:
    return User.objects.filter(suspended_at__isnull=False).select_related("avatar")


def get_logged_actions() -> QuerySet[ModerationAction]:
    return ModerationAction.objects.select_related("moderator__avatar", "user__avatar")
