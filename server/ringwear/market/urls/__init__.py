from ringwear.market.urls import listings, orders, trades

urlpatterns = [*listings.urlpatterns, *orders.urlpatterns, *trades.urlpatterns]
