import json

from django.contrib.auth.models import Group

from dev.seed.demo import REPOSITORY_DIRECTORY, Demo
from seatmate.accounts.models import Account
from seatmate.core.models import Operator

OPERATOR = {
    "name": "Bergwind Tours",
    "phone": "+49 89 99998 100",
    "email": "office@bergwind.example",
    "emergency_email": "emergency@bergwind.example",
    "privacy_policy_url": "https://bergwind.example/privacy",
    "legal_notice_url": "https://bergwind.example/legal",
}


def seed_accounts(demo: Demo) -> None:
    Operator.objects.get_or_create(pk=1, defaults=OPERATOR)
    logins = json.loads((REPOSITORY_DIRECTORY / "dev/accounts.json").read_bytes())
    for role, login in logins.items():
        email = demo.build_unique_email(login["email"])
        demo.accounts[role] = Account.objects.filter(
            email=email
        ).first() or Account.objects.create_user(
            email,
            login["password"],
            is_email_verified=True,
            is_staff=role in ("administrator", "office", "guide"),
            is_superuser=role == "administrator",
        )
    demo.accounts["office"].groups.add(Group.objects.get(name="Office"))
    demo.accounts["guide"].groups.add(Group.objects.get(name="Tour guide"))
