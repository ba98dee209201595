from collections import Counter

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from seatmate.accounts.models import Account
from seatmate.accounts.services import LOGINS_PER_EMAIL
from seatmate.accounts.tests.factories import AccountFactory, generate_password
from seatmate.core.tests.concurrency import run_concurrently
from seatmate.core.tests.responses import get_error

EMAIL = "traveller@example.com"
PASSWORD = generate_password()


def post_login(email=EMAIL, password=PASSWORD, **options):
    return APIClient().post("/api/v1/auth/login", {"email": email, "password": password}, **options)


def post_registration(email=EMAIL, password=PASSWORD):
    return APIClient().post("/api/v1/auth/register", {"email": email, "password": password})


def exhaust_login_attempts():
    for _ in range(LOGINS_PER_EMAIL.max_attempts):
        post_login(password="wrong")


@pytest.fixture
def account():
    return AccountFactory(email=EMAIL, password=PASSWORD)


def test_registration_returns_a_working_access_token(anonymous_client):
    headers = {"Authorization": f"Bearer {post_registration().json()['access']}"}

    assert anonymous_client.get("/api/v1/profile", headers=headers).json()["email"] == EMAIL


def test_registered_email_is_not_verified():
    post_registration()

    assert not Account.objects.get().is_email_verified


def test_repeated_registration_returns_the_same_account():
    assert post_registration().json()["accountId"] == post_registration().json()["accountId"]


def test_registration_refuses_a_taken_email(account):
    response = post_registration(EMAIL.upper(), generate_password())

    assert get_error(response) == (400, "email_taken", "email")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD[:7], "password_too_short"), ("12345678", "password_too_common")],
    ids=["short", "common"],
)
def test_registration_refuses_a_weak_password(password, expected_code):
    assert get_error(post_registration(password=password)) == (400, expected_code, "password")


def test_login_ignores_case_and_spaces_in_the_email(account):
    assert post_login(f" {EMAIL.upper()} ").json()["accountId"] == str(account.pk)


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "unknown@example.com"}])
def test_wrong_credentials_name_no_field(account, credentials):
    assert get_error(post_login(**credentials)) == (401, "invalid_credentials", None)


def test_login_stores_the_phones_language(account):
    post_login(headers={"Accept-Language": "de-AT"})

    assert Account.objects.get().language == "de"


def test_failed_logins_are_throttled(account):
    exhaust_login_attempts()

    assert get_error(post_login()) == (429, "throttled", None)


def test_throttle_ends_after_its_window(account, time_machine):
    exhaust_login_attempts()
    time_machine.move_to(timezone.now() + LOGINS_PER_EMAIL.window)

    assert post_login().status_code == 200


def test_successful_logins_are_not_throttled(account):
    status_codes = {post_login().status_code for _ in range(LOGINS_PER_EMAIL.max_attempts + 1)}

    assert status_codes == {200}


@pytest.mark.django_db(transaction=True)
def test_concurrent_logins_cannot_exceed_the_limit(account):
    responses = run_concurrently(lambda _: post_login(password="wrong"), range(30))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}
