from django.urls import path

from ringwear.valuations import views

urlpatterns = [
    path("valuations", views.ValuationListView.as_view()),
    path("valuations/<int:release_id>/refresh", views.ValuationRefreshView.as_view()),
    path("valuations/<int:release_id>/changes", views.PriceChangeListView.as_view()),
    path("collection/value", views.CollectionValueView.as_view()),
    path("collection/value/history", views.ValueHistoryView.as_view()),
    path("collection/value/movers", views.MoversView.as_view()),
]
