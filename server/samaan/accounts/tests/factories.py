import factory
from rest_framework.test import APIClient

from samaan.accounts.models import User
from samaan.accounts.tokens import issue_token


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    auth_subject = factory.Sequence(lambda index: f"subject-{index}")
    name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")


def create_api_client(user):
    """Return a client that sends JSON bodies with a new bearer token of `user`."""
    client = APIClient()
    client.default_format = "json"
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user)}")
    return client
