from uuid import UUID

from seatmate.accounts.models import Account
from seatmate.customers.models import Customer


def get_customer(account: Account) -> Customer | None:
    """Return the newest record bound to `account`, which may hold duplicates of one person."""
    return account.customers.order_by("-created_at").first()


def get_customer_id(account: Account) -> UUID | None:
    return account.customers.order_by("-created_at").values_list("id", flat=True).first()


def bind_customer(customer: Customer, account: Account) -> None:
    """Bind `customer` to `account`, unless it is bound already."""
    Customer.objects.filter(pk=customer.pk, account=None).update(account=account)
    customer.refresh_from_db(fields=["account"])


def has_verified_customer_email(account: Account, customer: Customer) -> bool:
    return account.is_email_verified and account.email == customer.email.lower()
