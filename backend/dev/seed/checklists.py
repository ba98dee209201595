from dev.seed.demo import Demo
from seatmate.checklists.models import ChecklistTemplate, TemplateAssignment, TemplateItem

LABELS_BY_CATEGORY = {
    "Papers": [
        "Passport or ID card",
        "Health insurance card",
        "Cash and bank card",
        "Travel insurance",
    ],
    "On the coach": [
        "Neck pillow",
        "Reading glasses",
        "Water bottle",
        "Snacks",
        "Book or puzzles",
        "Phone charger",
    ],
    "Health": [
        "Daily medication",
        "Medication plan",
        "Plasters",
        "Sun cream",
        "Hearing aid batteries",
    ],
    "Clothes": [
        "Comfortable shoes",
        "Rain jacket",
        "Warm cardigan",
        "Outfit for dinner",
        "Shirts",
        "Trousers",
        "Underwear and socks",
        "Nightwear",
        "Sun hat",
    ],
    "Wash bag": ["Toothbrush", "Toothpaste", "Comb or brush", "Shampoo", "Shaving kit", "Towel"],
}


def seed_checklists(demo: Demo) -> None:
    template, is_new = ChecklistTemplate.objects.get_or_create(name="Coach holiday")
    if is_new:
        TemplateItem.objects.bulk_create(
            TemplateItem(template=template, category=category, label=label)
            for category, labels in LABELS_BY_CATEGORY.items()
            for label in labels
        )
    for tour in demo.tours.values():
        TemplateAssignment.objects.get_or_create(tour=tour, defaults={"template": template})
