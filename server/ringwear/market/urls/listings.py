from django.urls import path

from ringwear.market.views import listings as views

urlpatterns = [
    path("listings", views.ListingListView.as_view()),
    path("listings/mine", views.OwnListingListView.as_view()),
    path("listings/<uuid:listing_id>", views.ListingDetailView.as_view()),
]
