from django.urls import path

from ringwear.valuations import views

urlpatterns = [
    path("valuations", views.ValuationListView.as_view()),
]
