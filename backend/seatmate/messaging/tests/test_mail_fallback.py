from datetime import timedelta

import pytest
from django.utils import timezone

from seatmate.messaging.tasks import send_due_messages
from seatmate.messaging.tests.factories import send_message


@pytest.fixture
def run_task_after(time_machine, run_commit_hooks):
    def run_task(seconds):
        time_machine.move_to(timezone.now() + timedelta(seconds=seconds))
        with run_commit_hooks():
            send_due_messages()

    return run_task


def test_unseen_trip_message_is_mailed_once(account, trip, run_task_after, mailoutbox):
    send_message(tour=trip.tour)

    run_task_after(121)
    run_task_after(121)

    assert [mail.to for mail in mailoutbox] == [[account.email]]


def test_message_is_not_mailed_within_two_minutes(trip, run_task_after, mailoutbox):
    send_message(trip=trip)

    run_task_after(100)

    assert mailoutbox == []


def test_displayed_message_is_not_mailed(api_client, trip, run_task_after, mailoutbox):
    api_client.put(f"/api/v1/messages/{send_message(trip=trip).pk}/receipt", {"read": False})

    run_task_after(121)

    assert mailoutbox == []


def test_message_to_everyone_is_not_mailed(api_client, run_task_after, mailoutbox):
    send_message()

    run_task_after(121)

    assert mailoutbox == []


def test_markup_stays_text(trip, run_task_after, mailoutbox):
    send_message(trip=trip, body="<b>Fish & chips</b> {{ operator }}")

    run_task_after(121)

    assert mailoutbox[0].body.startswith("<b>Fish & chips</b> {{ operator }}")


def test_line_break_in_the_title_adds_no_header(trip, run_task_after, mailoutbox):
    send_message(trip=trip, title="Dinner\r\nBcc: other@example.com")

    run_task_after(121)

    assert (mailoutbox[0].subject, mailoutbox[0].message()["Bcc"]) == ("Dinner", None)
