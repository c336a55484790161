from django.urls import path

from ringwear.moderation.views import (
    action_log,
    cases,
    market,
    prompts,
    reports,
    rooms,
    suspensions,
)

urlpatterns = [
    path("reports", reports.ReportListView.as_view()),
    path("moderation/cases", cases.CaseListView.as_view()),
    path("moderation/cases/<uuid:case_id>/decision", cases.CaseDecisionView.as_view()),
    path("moderation/suspensions", suspensions.SuspensionListView.as_view()),
    path("moderation/suspensions/<uuid:user_id>", suspensions.SuspensionView.as_view()),
    path("moderation/prompts", prompts.PromptCalendarView.as_view()),
    path("moderation/prompts/<str:date>", prompts.CalendarPromptView.as_view()),
    path("moderation/rooms", rooms.RoomCreateView.as_view()),
    path("moderation/actions", action_log.ActionListView.as_view()),
    path("moderation/disputes", market.DisputeQueueView.as_view()),
    path("moderation/disputes/<uuid:dispute_id>/settle", market.DisputeSettlementView.as_view()),
    path("moderation/payouts", market.PayoutQueueView.as_view()),
    path("moderation/payouts/<uuid:payout_id>/transfer", market.PayoutTransferView.as_view()),
]
