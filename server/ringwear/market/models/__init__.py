from ringwear.market.models import disputes, listings, orders, ratings, trades

__all__ = ["disputes", "listings", "orders", "ratings", "trades"]
