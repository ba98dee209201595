from typing import Any

from django.http import HttpRequest
from django.urls import reverse

from seatmate.accounts.authentication import get_account

# Section title to (title, icon, app label, model name).
MODEL_LINKS = {
    "Daily work": [
        ("Emergencies", "emergency", "emergencies", "emergencyreport"),
        ("Messages", "chat", "messaging", "message"),
        ("Change requests", "edit_note", "customers", "profilechangerequest"),
        ("Enquiries", "contact_support", "offers", "enquiry"),
        ("Deletion requests", "delete", "privacy", "deletionrequest"),
    ],
    "Season": [
        ("Tours", "map", "trips", "tour"),
        ("Bookings", "confirmation_number", "trips", "trip"),
        ("Customers", "group", "customers", "customer"),
        ("Vehicles", "directions_bus", "trips", "vehicle"),
        ("Guides", "tour", "trips", "guide"),
    ],
    "App content": [
        ("Offers", "sell", "offers", "offer"),
        ("Checklist templates", "checklist", "checklists", "checklisttemplate"),
        ("Places", "location_on", "places", "place"),
        ("Help articles", "help", "help_center", "helparticle"),
    ],
    "Settings": [
        ("Operator", "business", "core", "operator"),
        ("Accounts", "key", "accounts", "account"),
        ("Groups", "shield_person", "auth", "group"),
    ],
}

# Section title to (title, icon, URL name, permission).
PAGE_LINKS = {
    "Daily work": [("What is waiting", "home", "admin:index", "trips.view_tour")],
    "Season": [
        ("Import bookings", "upload_file", "import-bookings", "trips.add_trip"),
        ("Upload documents", "picture_as_pdf", "upload-documents", "trips.add_document"),
    ],
}


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    sections = []
    for section_title, model_links in MODEL_LINKS.items():
        links = PAGE_LINKS.get(section_title, []) + [
            (title, icon, f"admin:{app}_{model}_changelist", f"{app}.view_{model}")
            for title, icon, app, model in model_links
        ]
        items = [
            {"title": title, "icon": icon, "link": reverse(url_name)}
            for title, icon, url_name, permission in links
            if get_account(request).has_perm(permission)
        ]
        if items:
            sections.append({"title": section_title, "items": items})
    return sections
