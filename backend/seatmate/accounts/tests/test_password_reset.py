import re

import pytest

from seatmate.accounts.services import RESETS_PER_EMAIL
from seatmate.accounts.tests.factories import generate_password

NEW_PASSWORD = generate_password()


@pytest.fixture
def request_reset(anonymous_client, run_commit_hooks):
    def post_request(email, **options):
        with run_commit_hooks():
            return anonymous_client.post("/api/v1/auth/forgot", {"email": email}, **options)

    return post_request


@pytest.fixture
def reset_path(account, request_reset, mailoutbox):
    request_reset(account.email)
    return re.search(r"/password-reset/\S+", mailoutbox[0].body).group()


def submit_new_password(client, reset_path):
    form_path = client.get(reset_path).url
    client.post(form_path, {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD})


def test_mailed_link_sets_the_password(client, account, reset_path):
    submit_new_password(client, reset_path)

    account.refresh_from_db()
    assert account.check_password(NEW_PASSWORD)


def test_reset_verifies_the_email(client, account, reset_path):
    submit_new_password(client, reset_path)

    account.refresh_from_db()
    assert account.is_email_verified


def test_reset_ends_existing_sessions(client, api_client, reset_path):
    submit_new_password(client, reset_path)

    assert api_client.get("/api/v1/profile").status_code == 401


def test_link_works_only_once(client, reset_path):
    submit_new_password(client, reset_path)

    assert "This link no longer works" in client.get(reset_path).text


def test_page_follows_the_browsers_language(client, reset_path):
    response = client.get(reset_path, follow=True, headers={"Accept-Language": "de"})

    assert "Neues Passwort wählen" in response.text


def test_mail_follows_the_phones_language(account, request_reset, mailoutbox):
    request_reset(account.email, headers={"Accept-Language": "de"})

    assert mailoutbox[0].subject == "Ihr neues Seatmate-Passwort"


def test_unknown_email_gets_success_and_no_mail(request_reset, mailoutbox):
    assert (request_reset("unknown@example.com").status_code, mailoutbox) == (204, [])


def test_reset_requests_are_throttled(account, request_reset):
    for _ in range(RESETS_PER_EMAIL.max_attempts):
        request_reset(account.email)

    assert request_reset(account.email).status_code == 429
