from ringwear.moderation.urls import community, market

urlpatterns = [*community.urlpatterns, *market.urlpatterns]
