"""Tells staff which travellers a message has reached."""

from dataclasses import dataclass

from seatmate.accounts.models import Account
from seatmate.messaging.delivery import get_addressed_trips
from seatmate.messaging.models import Message, Receipt
from seatmate.trips.access import get_account_trip_pairs
from seatmate.trips.models import Trip

# From the least to the most certain delivery.
STATES = ["No app", "Not reached", "Mailed", "Displayed", "Read"]


@dataclass(frozen=True)
class Recipient:
    trip: Trip
    account: Account | None
    state: str

    @property
    def needs_phone_call(self) -> bool:
        return self.state != "Read"


def get_receipt_state(receipt: Receipt) -> str:
    if receipt.read_at:
        return "Read"
    if receipt.displayed_at:
        return "Displayed"
    return "Mailed" if receipt.mailed_at else "Not reached"


def list_recipients(message: Message) -> list[Recipient]:
    """Return one row per linked account, and one per booking without any, unreached ones first."""
    trips = get_addressed_trips(message).select_related("customer").in_bulk()
    pairs = get_account_trip_pairs(list(trips))
    accounts = Account.objects.in_bulk([account_id for account_id, _ in pairs])
    receipts = {receipt.account_id: receipt for receipt in message.receipts.all()}
    recipients = [
        Recipient(
            trips[trip_id],
            accounts[account_id],
            get_receipt_state(receipts.get(account_id, Receipt())),
        )
        for account_id, trip_id in pairs
    ]
    unlinked_ids = trips.keys() - {trip_id for _, trip_id in pairs}
    recipients += [Recipient(trips[trip_id], None, "No app") for trip_id in unlinked_ids]
    return sorted(
        recipients, key=lambda row: (STATES.index(row.state), row.trip.customer.last_name)
    )
