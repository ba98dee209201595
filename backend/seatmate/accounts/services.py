from contextlib import AbstractContextManager
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.backends import ModelBackend
from django.contrib.auth.tokens import default_token_generator
from django.db import IntegrityError, transaction
from django.urls import reverse
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode
from rest_framework.exceptions import AuthenticationFailed

from seatmate.accounts.models import Account
from seatmate.accounts.sessions import (
    SessionTokens,
    end_all_sessions,
    start_session,
    update_language,
)
from seatmate.core.errors import ApiError
from seatmate.core.mail import queue_mail
from seatmate.core.throttling import RateLimit, count_attempt, limit_failures

# The limits per address allow for a full coach behind one Wi-Fi router.
LOGINS_PER_EMAIL = RateLimit("login-email", 10, timedelta(minutes=15))
LOGINS_PER_ADDRESS = RateLimit("login-address", 300, timedelta(minutes=15))
REGISTRATIONS_PER_ADDRESS = RateLimit("registration-address", 200, timedelta(hours=1))
RESETS_PER_EMAIL = RateLimit("reset-email", 5, timedelta(hours=1))
RESETS_PER_ADDRESS = RateLimit("reset-address", 200, timedelta(hours=1))


def limit_failed_logins(email: str, client_address: str) -> AbstractContextManager[None]:
    return limit_failures({LOGINS_PER_EMAIL: email.lower(), LOGINS_PER_ADDRESS: client_address})


def check_credentials(*, email: str, password: str, client_address: str) -> Account:
    with limit_failed_logins(email, client_address):
        account = ModelBackend().authenticate(None, username=email, password=password)
        if account is None:
            raise AuthenticationFailed("The email or password is wrong.", "invalid_credentials")
    return account


def sign_in(*, email: str, password: str, language: str, client_address: str) -> SessionTokens:
    account = check_credentials(email=email, password=password, client_address=client_address)
    update_language(account, language)
    return start_session(account)


def register_account(
    *, email: str, password: str, language: str, client_address: str
) -> SessionTokens:
    """Create an account. A repeated request with the same credentials signs in."""
    count_attempt({REGISTRATIONS_PER_ADDRESS: client_address})
    try:
        with transaction.atomic():
            account = Account.objects.create_user(email, password, language=language)
    except IntegrityError:
        try:
            account = check_credentials(
                email=email, password=password, client_address=client_address
            )
        except AuthenticationFailed as error:
            message = "An account with this email exists."
            raise ApiError("email_taken", message, field="email") from error
    return start_session(account)


def request_password_reset(*, email: str, language: str, client_address: str) -> None:
    """Mail a reset link. The result is the same whether or not `email` has an account."""
    count_attempt({RESETS_PER_EMAIL: email.lower(), RESETS_PER_ADDRESS: client_address})
    account = Account.objects.filter(email=email.lower(), is_active=True).first()
    if account is None:
        return
    encoded_id = urlsafe_base64_encode(force_bytes(account.pk))
    token = default_token_generator.make_token(account)
    path = reverse("password_reset_confirm", args=[encoded_id, token])
    queue_mail(
        account_id=account.pk,
        recipient=account.email,
        template_name="accounts/password_reset_mail.txt",
        context={"reset_url": settings.PUBLIC_URL + path},
        language=language,
    )


def complete_password_reset(account: Account) -> None:
    """Record that the owner reads the account's mail, and sign out every phone."""
    account.is_email_verified = True
    account.save(update_fields=["is_email_verified"])
    end_all_sessions(account)
