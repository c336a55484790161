from django.urls import path

from ringwear.moderation.views import market

urlpatterns = [
    path("moderation/disputes", market.DisputeQueueView.as_view()),
    path("moderation/disputes/<uuid:dispute_id>/settle", market.DisputeSettlementView.as_view()),
    path("moderation/payouts", market.PayoutQueueView.as_view()),
    path("moderation/payouts/<uuid:payout_id>/transfer", market.PayoutTransferView.as_view()),
]
