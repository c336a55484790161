import factory

from ringwear.catalog.models import Release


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
