import pytest
from django.contrib.auth.models import Permission

from seatmate.accounts.models import Account
from seatmate.accounts.tests.factories import AccountFactory, generate_password

PASSWORD = generate_password()
PASSWORD_FIELDS = {"password1": PASSWORD, "password2": PASSWORD}


@pytest.fixture
def staff_client(client):
    staff_account = AccountFactory(is_staff=True)
    staff_account.user_permissions.add(Permission.objects.get(codename="change_account"))
    client.force_login(staff_account)
    return client


def test_staff_created_account_is_verified(admin_client):
    form = {"email": "New@Example.com", "language": "en", **PASSWORD_FIELDS}

    admin_client.post("/admin/accounts/account/add/", form)

    assert Account.objects.get(email="new@example.com").is_email_verified


def test_password_set_by_staff_ends_the_sessions(admin_client, account, api_client):
    admin_client.post(f"/admin/accounts/account/{account.pk}/password/", PASSWORD_FIELDS)

    assert api_client.get("/api/v1/profile").status_code == 401


def test_ordinary_staff_cannot_grant_privileges(staff_client, account):
    form = {"email": account.email, "language": "de", "is_superuser": "on"}

    staff_client.post(f"/admin/accounts/account/{account.pk}/change/", form)

    account.refresh_from_db()
    assert (account.language, account.is_superuser) == ("de", False)


def test_ordinary_staff_cannot_set_a_password(staff_client, account):
    path = f"/admin/accounts/account/{account.pk}/password/"

    assert staff_client.post(path, PASSWORD_FIELDS).status_code == 403
