import uuid

import pytest

from seatmate.core.tests.responses import get_error
from seatmate.customers.models import Customer

REQUEST_ID = uuid.uuid4()
PATH = "/api/v1/profile/change-requests"
ADMIN_PATH = "/admin/customers/profilechangerequest/"

pytestmark = pytest.mark.usefixtures("trip")


def post_change(client, **fields):
    return client.post(PATH, {"id": REQUEST_ID, "fields": fields})


def test_repeated_request_is_listed_once_as_pending(api_client):
    post_change(api_client, postalCode="04109")
    post_change(api_client, postalCode="04109")

    assert [(item["status"], item["fields"]) for item in api_client.get(PATH).json()] == [
        ("pending", {"postalCode": "04109"})
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "call me"),
        ("email", "nobody"),
        ("lastName", ""),
        ("birthDate", "2999-01-01"),
        ("city", "a\0"),
    ],
)
def test_invalid_value_names_its_field(api_client, field, value):
    assert post_change(api_client, **{field: value}).json()["field"] == field


def test_request_without_a_known_field_is_refused(api_client):
    assert get_error(post_change(api_client, account="other")) == (400, "invalid", "fields")


def test_fellow_traveller_cannot_change_the_bookers_data(fellow_traveller_client):
    assert post_change(fellow_traveller_client, city="Leipzig").status_code == 403


@pytest.mark.parametrize(
    ("action", "expected"),
    [
        ("apply_selected", ("applied", "1951-01-02")),
        ("reject_selected", ("rejected", "1950-06-15")),
    ],
)
def test_staff_decide_in_one_action(api_client, admin_client, action, expected):
    post_change(api_client, birthDate="1951-01-02")

    admin_client.post(ADMIN_PATH, {"action": action, "_selected_action": REQUEST_ID})

    customer = api_client.get("/api/v1/profile").json()["customer"]
    assert (api_client.get(PATH).json()[0]["status"], customer["birthDate"]) == expected


def test_admin_shows_the_old_value_beside_the_escaped_new_one(api_client, admin_client):
    post_change(api_client, city="<b>Leipzig")

    assert "Dresden → <strong>&lt;b&gt;Leipzig" in admin_client.get(ADMIN_PATH).text


def test_request_of_an_account_that_lost_its_record_is_not_applied(
    api_client, admin_client, account
):
    post_change(api_client, city="Leipzig")
    account.customers.clear()

    admin_client.post(ADMIN_PATH, {"action": "apply_selected", "_selected_action": REQUEST_ID})

    assert Customer.objects.get().city == "Dresden"
