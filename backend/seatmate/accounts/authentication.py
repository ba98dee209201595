from typing import Any, cast

from django.http import HttpRequest
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from seatmate.accounts.models import Account, LoginSession
from seatmate.accounts.sessions import get_session


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Account, LoginSession] | None:
        scheme, _, encoded_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = get_session(encoded_token, AccessToken)
        return session.account, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_account(request: HttpRequest) -> Account:
    """Return the account of an authenticated `request`."""
    return cast(Account, request.user)


def get_login_session(request: Request) -> LoginSession:
    return cast(LoginSession, request.auth)
