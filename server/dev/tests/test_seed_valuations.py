from django.core.management import call_command

from dev.seed import TEST_LOGIN_EMAIL
from ringwear.accounts.models import User
from ringwear.valuations.models import Valuation
from ringwear.valuations.selectors.collection_value import get_value_history
from ringwear.valuations.services.suggestions import refresh_suggestions


def test_refreshing_seeded_prices_leaves_the_history_unchanged(db, fake_discogs):
    call_command("seed")
    user = User.objects.get(email=TEST_LOGIN_EMAIL)
    expected_history = get_value_history(user.id)

    for release_id in Valuation.objects.values_list("release_id", flat=True)[:40]:
        refresh_suggestions(release_id, is_interactive=False)

    assert get_value_history(user.id) == expected_history
