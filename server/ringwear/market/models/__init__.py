from ringwear.market.models import listings, orders, trades

__all__ = ["listings", "orders", "trades"]
