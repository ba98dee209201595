import json
import re
import uuid
from contextlib import contextmanager

import pytest
from websockets.sync.client import connect

from dev.production_stack import wait_until
from seatmate.accounts.tests.factories import AccountFactory, generate_password
from seatmate.core.models import Operator
from seatmate.messaging.models import Message
from seatmate.trips.tests.factories import VehicleFactory

PASSWORD = generate_password()


@pytest.fixture
def account():
    return AccountFactory(password=PASSWORD)


def post_login(stack, account, password=PASSWORD):
    return stack.create_client().post(
        "/auth/login", json={"email": account.email, "password": password}
    )


@contextmanager
def open_socket(stack, account, server_index):
    with connect(stack.get_api_url(server_index, "ws") + "/live", proxy=None) as socket:
        socket.send(json.dumps({"access": post_login(stack, account).json()["access"]}))
        receive_event(socket, "ready")
        yield socket


def receive_event(socket, event_type):
    return wait_until(lambda: (event := json.loads(socket.recv(5)))["type"] == event_type and event)


def wait_for_mail(stack, recipient):
    [mail] = wait_until(lambda: [mail for mail in stack.mailbox if mail["To"] == recipient])
    return mail.get_payload(decode=True).decode()


def assign_vehicle(trip):
    trip.tour.vehicle = VehicleFactory()
    trip.tour.save()
    return f"/tracking/{trip.tour.vehicle.tracker_secret}?lat=45.5&lon=10.6"


def test_position_posted_to_one_process_reaches_a_socket_on_the_other(stack, account, trip):
    tracker_path = assign_vehicle(trip)
    with open_socket(stack, account, 1) as socket:
        stack.create_client(0).post(tracker_path)

        assert receive_event(socket, "busPosition")["payload"]["lat"] == 45.5


def test_link_in_the_reset_mail_sets_the_password(stack, account):
    client, new_password = stack.create_client(), generate_password()
    client.post("/auth/forgot", json={"email": account.email})
    reset_url = re.search(r"https://\S+", wait_for_mail(stack, account.email)).group()

    def get_page(url):
        response = client.get(url)
        # TLS ends at the proxy, so this client must send the secure cookies over HTTP.
        for cookie in client.cookies.jar:
            cookie.secure = False
        return response

    form_url = get_page(reset_url.replace("https:", "http:")).next_request.url
    get_page(form_url)
    form = {
        "new_password1": new_password,
        "new_password2": new_password,
        "csrfmiddlewaretoken": client.cookies["csrftoken"],
    }
    client.post(form_url, data=form, headers={"Referer": reset_url})

    assert post_login(stack, account, new_password).status_code == 200


@pytest.mark.parametrize("service", ["redis", "smtp"])
def test_emergency_during_an_outage_is_accepted_and_mailed_after_recovery(
    stack, account, trip, service
):
    Operator.objects.create(emergency_email=f"{service}-outage@example.com")
    stack.kill_process(service)
    headers = {"Authorization": f"Bearer {post_login(stack, account).json()['access']}"}
    report = {"id": str(uuid.uuid4()), "tripId": str(trip.pk)}
    stack.create_client().post("/emergency", json=report, headers=headers).raise_for_status()

    stack.start_process(service)

    assert trip.booking_number in wait_for_mail(stack, f"{service}-outage@example.com")


def test_message_that_is_due_during_a_redis_outage_is_pushed_after_recovery(stack, account, trip):
    with open_socket(stack, account, 1) as socket:
        stack.kill_process("redis")
        Message.objects.create(trip=trip, title="Dinner", body="At seven.")

        stack.start_process("redis")

        assert receive_event(socket, "resourceChanged")["resource"] == "messages"


def test_log_has_no_tracker_secret(stack):
    stack.create_client().get("/tracking/unknown-secret?lat=45.5&lon=10.6")

    log = (stack.directory / "server-0.log").read_text()

    assert re.findall(r"/tracking/\S+", log) == ["/tracking/[redacted]"]
