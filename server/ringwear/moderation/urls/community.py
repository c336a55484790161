from django.urls import path

from ringwear.moderation.views import reports

urlpatterns = [
    path("reports", reports.ReportListView.as_view()),
]
