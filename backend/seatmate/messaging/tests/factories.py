from seatmate.messaging.delivery import deliver_due_messages
from seatmate.messaging.models import Message


def send_message(**fields):
    message = Message.objects.create(**{"title": "Dinner", "body": "At seven.", **fields})
    deliver_due_messages()
    return message
