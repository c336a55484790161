from ringwear.accounts.tests.factories import UserFactory
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory


def add_copy(owner, release, **fields):
    return RecordFactory(
        owner=owner, release=release, artist=release.artist, title=release.title, **fields
    )


def add_artists(owner, *artists):
    for artist in artists:
        RecordFactory(owner=owner, artist=artist, title="Debut")


def create_public_release(**fields):
    """Return a release that a new public collector owns."""
    release = ReleaseFactory(**fields)
    add_copy(UserFactory(collection_public=True), release)
    return release
