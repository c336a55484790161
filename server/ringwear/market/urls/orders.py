from django.urls import path

from ringwear.market.views import orders, payments, ratings

urlpatterns = [
    path("orders", orders.OrderListView.as_view()),
    path("orders/action-count", orders.OrderActionCountView.as_view()),
    path("orders/latest-address", orders.LatestAddressView.as_view()),
    path("orders/<uuid:order_id>", orders.OrderDetailView.as_view()),
    path("orders/<uuid:order_id>/payment", payments.OrderPaymentView.as_view()),
    path("orders/<uuid:order_id>/payment/refresh", payments.OrderPaymentRefreshView.as_view()),
    path("orders/<uuid:order_id>/cancel", orders.OrderCancelView.as_view()),
    path("orders/<uuid:order_id>/ship", orders.OrderShipView.as_view()),
    path("orders/<uuid:order_id>/receive", orders.OrderReceiveView.as_view()),
    path("orders/<uuid:order_id>/dispute", orders.OrderDisputeView.as_view()),
    path("ratings", ratings.RatingListView.as_view()),
]
