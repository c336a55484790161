from dev.seed import step_10_collection, step_20_valuations
from dev.tests.seeding import run_seed_steps
from ringwear.valuations.models import Valuation
from ringwear.valuations.selectors.history import get_value_history
from ringwear.valuations.services.suggestions import refresh_suggestions


def test_refreshing_seeded_prices_leaves_the_history_unchanged(db, fake_discogs):
    user = run_seed_steps(step_10_collection, step_20_valuations)
    expected_history = get_value_history(user.id)

    for release_id in Valuation.objects.values_list("release_id", flat=True)[:40]:
        refresh_suggestions(release_id, is_interactive=False)

    assert get_value_history(user.id) == expected_history
