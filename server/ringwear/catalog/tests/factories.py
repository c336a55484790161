import factory

from ringwear.catalog.discogs.client import DiscogsAccount
from ringwear.catalog.discogs.transport import OAuthToken
from ringwear.catalog.models import Release
from ringwear.catalog.services.links import save_link


class ReleaseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Release

    id = factory.Sequence(lambda index: 1000 + index)
    artist = "Ada Marlowe"
    title = "Blue Hours"
    label = "Meridian"
    catno = "MR 4021"
    year = 1961
    format = "LP, Album"
    genres = ["Jazz"]


def link_account(user, fake_discogs, username):
    """Link user to an account of the fake Discogs without the consent page."""
    token = OAuthToken(*fake_discogs.create_access_token(username))
    return save_link(user_id=user.id, account=DiscogsAccount(username, token))
