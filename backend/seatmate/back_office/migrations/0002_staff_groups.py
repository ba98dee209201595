from django.apps import apps as installed_apps
from django.contrib.auth.management import create_permissions
from django.db import migrations

OFFICE_MODELS = [
    "account",
    "checklisttemplate",
    "customer",
    "deletionrequest",
    "document",
    "emergencyreport",
    "enquiry",
    "guide",
    "helparticle",
    "itineraryday",
    "meetingpoint",
    "message",
    "offer",
    "offerimage",
    "operator",
    "participant",
    "place",
    "profilechangerequest",
    "templateassignment",
    "templateitem",
    "tour",
    "trip",
    "tripaccess",
    "vehicle",
]

GUIDE_PERMISSIONS = [
    "view_tour",
    "change_tour",
    "view_itineraryday",
    "view_meetingpoint",
    "add_meetingpoint",
    "change_meetingpoint",
    "delete_meetingpoint",
    "view_message",
    "add_message",
    "change_message",
    "view_emergencyreport",
    "change_emergencyreport",
]


def create_groups(apps, schema_editor):
    # Django creates permissions only after all migrations have run.
    for app_config in installed_apps.get_app_configs():
        create_permissions(app_config, apps=apps, verbosity=0)
    groups = apps.get_model("auth", "Group").objects
    permissions = apps.get_model("auth", "Permission").objects
    groups.create(name="Office").permissions.set(
        permissions.filter(content_type__model__in=OFFICE_MODELS)
    )
    groups.create(name="Tour guide").permissions.set(
        permissions.filter(codename__in=GUIDE_PERMISSIONS)
    )


class Migration(migrations.Migration):
    dependencies = [
        ("auth", "0012_alter_user_first_name_max_length"),
        ("contenttypes", "0002_remove_content_type_name"),
        ("back_office", "0001_initial"),
        ("checklists", "0002_alter_checklistitem_sort_order"),
        ("core", "0001_initial"),
        ("customers", "0002_customer_is_anonymized_profilechangerequest"),
        ("emergencies", "0001_initial"),
        ("help_center", "0002_initial_articles"),
        ("messaging", "0001_initial"),
        ("offers", "0001_initial"),
        ("places", "0001_initial"),
        ("privacy", "0001_initial"),
        ("trips", "0003_itineraryday"),
    ]

    operations = [migrations.RunPython(create_groups)]
