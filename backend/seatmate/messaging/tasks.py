from datetime import timedelta

from seatmate.core.background import register_periodic_task
from seatmate.messaging.delivery import deliver_due_messages, mail_unseen_messages


@register_periodic_task(timedelta(seconds=15))
def send_due_messages() -> None:
    deliver_due_messages()
    mail_unseen_messages()
