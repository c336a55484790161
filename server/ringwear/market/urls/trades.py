from django.urls import path

from ringwear.market.views import accepted_trades, payments, trades

urlpatterns = [
    path("trades", trades.TradeListView.as_view()),
    path("trades/action-count", trades.TradeActionCountView.as_view()),
    path("trades/candidates", trades.TradeCandidateListView.as_view()),
    path("trades/<uuid:trade_id>", trades.TradeDetailView.as_view()),
    path("trades/<uuid:trade_id>/counter", trades.TradeCounterView.as_view()),
    path("trades/<uuid:trade_id>/accept", trades.TradeAcceptView.as_view()),
    path("trades/<uuid:trade_id>/decline", trades.TradeDeclineView.as_view()),
    path("trades/<uuid:trade_id>/withdraw", trades.TradeWithdrawView.as_view()),
    path("trades/<uuid:trade_id>/address", accepted_trades.TradeAddressView.as_view()),
    path("trades/<uuid:trade_id>/payment", payments.TradePaymentView.as_view()),
    path("trades/<uuid:trade_id>/payment/refresh", payments.TradePaymentRefreshView.as_view()),
    path("trades/<uuid:trade_id>/cancel", accepted_trades.TradeCancelView.as_view()),
    path("trades/<uuid:trade_id>/ship", accepted_trades.TradeShipView.as_view()),
    path("trades/<uuid:trade_id>/receive", accepted_trades.TradeReceiveView.as_view()),
    path("trades/<uuid:trade_id>/dispute", accepted_trades.TradeDisputeView.as_view()),
]
