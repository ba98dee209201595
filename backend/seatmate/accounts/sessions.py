"""Issues and checks the tokens of a LoginSession."""

from dataclasses import dataclass
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from seatmate.accounts.models import Account, LoginSession
from seatmate.core.events import close_sockets


@dataclass(frozen=True)
class SessionTokens:
    account_id: UUID
    access: str
    refresh: str


def start_session(account: Account) -> SessionTokens:
    refresh_token = RefreshToken.for_user(account)
    refresh_token["sid"] = str(LoginSession.objects.create(account=account).pk)
    return SessionTokens(account.pk, str(refresh_token.access_token), str(refresh_token))


def get_session(encoded_token: str, token_class: type[Token]) -> LoginSession:
    """Return the session of `encoded_token` with its account, or raise AuthenticationFailed."""
    try:
        token = token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed("The token is invalid or expired.", "invalid_token") from error

    session = LoginSession.objects.select_related("account").filter(pk=token["sid"]).first()
    if session is not None and session.account.is_active:
        return session
    if Account.objects.filter(pk=token["sub"]).exists():
        raise AuthenticationFailed("The session has ended.", "session_ended")
    raise AuthenticationFailed("The account was deleted.", "account_deleted")


def refresh_session(*, refresh: str, language: str) -> str:
    """Return a new access token. Refresh tokens do not rotate, so a lost response is harmless."""
    session = get_session(refresh, RefreshToken)
    update_language(session.account, language)
    return str(RefreshToken(refresh).access_token)  # type: ignore[arg-type]


def update_language(account: Account, language: str) -> None:
    if account.language != language:
        account.language = language
        account.save(update_fields=["language"])


def end_session(session: LoginSession) -> None:
    session.delete()
    close_sockets(session.account_id)


def end_all_sessions(account: Account) -> None:
    account.login_sessions.all().delete()
    close_sockets(account.pk)
