import secrets

import factory
from rest_framework.test import APIClient

from seatmate.accounts.models import Account
from seatmate.accounts.sessions import start_session


def generate_password():
    return secrets.token_urlsafe(12)


class AccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Account

    email = factory.Sequence(lambda index: f"account{index}@example.com")
    password = factory.django.Password(None)


def create_api_client(account):
    return APIClient(headers={"Authorization": f"Bearer {start_session(account).access}"})
