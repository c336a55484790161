import factory
from rest_framework.test import APIClient

from ringwear.accounts.models import User
from ringwear.accounts.services.sessions import create_session


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    handle = factory.Sequence(lambda index: f"collector_{index}")
    email = factory.Sequence(lambda index: f"collector{index}@example.com")
    genres = ["Jazz", "Rock", "Reggae"]
    setup_completed = True


def create_client(user):
    """Return an API client that holds an access token of user."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user)['access']}")
    return client
