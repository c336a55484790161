import pytest
from django.core.management import call_command

from dev.seed import TEST_LOGIN_EMAIL, step_10_collection
from dev.tests.seeding import run_seed_steps
from ringwear.catalog.models import Release
from ringwear.catalog.services.releases import fetch_release_details
from ringwear.collection.models import Record

pytestmark = pytest.mark.django_db


def test_seeding_twice_gives_the_test_login_one_collection():
    call_command("seed")
    call_command("seed")

    assert Record.objects.filter(owner__email=TEST_LOGIN_EMAIL, deleted=False).count() == 412


def test_seeded_release_matches_the_fake_discogs(fake_discogs):
    run_seed_steps(step_10_collection)
    seeded = Release.objects.exclude(barcodes=[]).earliest("id")

    fetched = fetch_release_details(seeded.id, is_interactive=True)

    for name in ("artist", "title", "barcodes", "tracklist"):
        assert getattr(fetched, name) == getattr(seeded, name)
