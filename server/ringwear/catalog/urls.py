from django.urls import path

from ringwear.catalog import views

urlpatterns = [
    path("catalog/search", views.CatalogSearchView.as_view()),
    path("catalog/link", views.LinkView.as_view()),
    path("catalog/link/start", views.LinkStartView.as_view()),
    path("catalog/link/callback/<uuid:attempt_id>", views.LinkCallbackView.as_view()),
]
