from datetime import timedelta

from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory


def run_seed_steps(*steps):
    """Run only these seed modules, for a new user, and return the user."""
    user = UserFactory(created_at=timezone.now() - timedelta(days=3 * 365))
    for step in steps:
        step.seed_data(user)
    return user
