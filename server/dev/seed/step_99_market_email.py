"""Turns on the market e-mail that step_40_community turned off for the rest of the seed."""

from ringwear.accounts.models import User
from ringwear.notifications.models import NotificationSettings


def seed_data(user: User) -> None:
    NotificationSettings.objects.update(market_email=True)
