import socket
from datetime import timedelta

import pytest
from django.test import override_settings
from django.utils import timezone

from seatmate.core.mail import send_due_mail
from seatmate.core.models import OutgoingMail


@pytest.fixture(autouse=True)
def queued_mail(db):
    return OutgoingMail.objects.create(recipient="a@example.com", subject="Subject", body="Body")


def send_during_smtp_outage():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        with override_settings(
            EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
            EMAIL_HOST="127.0.0.1",
            EMAIL_PORT=unlistening_socket.getsockname()[1],
        ):
            send_due_mail()


def test_mail_is_sent_once(mailoutbox):
    send_due_mail()
    send_due_mail()

    assert [mail.to for mail in mailoutbox] == [["a@example.com"]]


def test_mail_is_sent_after_an_smtp_outage(mailoutbox, time_machine):
    send_during_smtp_outage()
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    send_due_mail()

    assert len(mailoutbox) == 1


def test_undeliverable_mail_is_discarded_after_a_week(time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))

    send_during_smtp_outage()

    assert not OutgoingMail.objects.exists()
