from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from seatmate.accounts.sessions import start_session
from seatmate.core.tests.responses import get_error


@pytest.fixture
def tokens(account):
    return start_session(account)


def post_refresh(refresh_token):
    return APIClient().post("/api/v1/auth/refresh", {"refresh": refresh_token})


def get_profile(access_token):
    return APIClient().get("/api/v1/profile", headers={"Authorization": f"Bearer {access_token}"})


def post_logout(access_token):
    APIClient().post("/api/v1/auth/logout", headers={"Authorization": f"Bearer {access_token}"})


def test_access_token_expires(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    assert get_error(get_profile(tokens.access)) == (401, "invalid_token", None)


def test_refresh_token_works_after_a_year(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=365))

    assert get_profile(post_refresh(tokens.refresh).json()["access"]).status_code == 200


def test_refresh_token_can_be_reused(tokens):
    post_refresh(tokens.refresh)

    assert post_refresh(tokens.refresh).status_code == 200


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_profile(tokens.refresh).status_code == 401


def test_logout_ends_the_session(tokens):
    post_logout(tokens.access)

    assert get_error(post_refresh(tokens.refresh)) == (401, "session_ended", None)


def test_logout_keeps_the_session_of_another_phone(account, tokens):
    post_logout(start_session(account).access)

    assert get_profile(tokens.access).status_code == 200


def test_deactivated_account_has_no_session(account, tokens):
    account.is_active = False
    account.save()

    assert get_error(get_profile(tokens.access)) == (401, "session_ended", None)


def test_token_of_a_deleted_account_has_its_own_code(account, tokens):
    account.delete()

    assert get_error(post_refresh(tokens.refresh)) == (401, "account_deleted", None)
