from django.urls import path

from ringwear.payments import views

urlpatterns = [
    path("payments/availability", views.PaymentAvailabilityView.as_view()),
    path("payouts", views.PayoutListView.as_view()),
    path("payouts/totals", views.PayoutTotalsView.as_view()),
]
