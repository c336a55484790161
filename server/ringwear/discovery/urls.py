from django.urls import path

from ringwear.discovery import views

urlpatterns = [
    path("discover", views.SuggestionsView.as_view()),
    path("search", views.SearchView.as_view()),
]
