import uuid

import factory

from ringwear.accounts.tests.factories import UserFactory
from ringwear.media.models import Media


class MediaFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Media

    id = factory.LazyFunction(uuid.uuid4)
    owner = factory.SubFactory(UserFactory)
