import uuid

import pytest

from seatmate.accounts.tests.factories import create_api_client
from seatmate.core.models import Operator
from seatmate.offers.tests.factories import OfferFactory

ENQUIRY = {"id": uuid.uuid4(), "travellerCount": 2, "note": "<i>Ground floor</i>"}


def post_enquiry(client, offer):
    return client.post(f"/api/v1/offers/{offer.pk}/enquiries", ENQUIRY)


@pytest.mark.parametrize(("day", "expected_count"), [("09", 0), ("10", 1), ("20", 1), ("21", 0)])
def test_offer_is_listed_only_while_valid(account, time_machine, day, expected_count):
    OfferFactory(valid_from="2027-05-10", valid_to="2027-05-20")
    time_machine.move_to(f"2027-05-{day}T12:00Z")

    assert len(create_api_client(account).get("/api/v1/offers").json()) == expected_count


def test_offer_shows_as_requested_only_to_the_enquirer(api_client, fellow_traveller_client):
    post_enquiry(api_client, OfferFactory())

    flags = [
        client.get("/api/v1/offers").json()[0]["isRequested"]
        for client in (api_client, fellow_traveller_client)
    ]

    assert flags == [True, False]


def test_repeated_enquiry_mails_the_office_once(api_client, run_commit_hooks, mailoutbox):
    Operator.objects.create(email="office@example.com")
    offer = OfferFactory()

    with run_commit_hooks():
        post_enquiry(api_client, offer)
        post_enquiry(api_client, offer)

    assert [mail.to for mail in mailoutbox] == [["office@example.com"]]


def test_note_stays_text_in_the_admin(api_client, admin_client):
    post_enquiry(api_client, OfferFactory())

    assert (
        "&lt;i&gt;Ground floor"
        in admin_client.get(f"/admin/offers/enquiry/{ENQUIRY['id']}/change/").text
    )
