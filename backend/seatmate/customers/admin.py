from django.contrib import admin
from unfold.admin import ModelAdmin

from seatmate.customers.models import Customer


@admin.register(Customer)
class CustomerAdmin(ModelAdmin):
    ordering = ["last_name", "first_name"]
    list_display = ["customer_number", "last_name", "first_name", "city", "phone", "account"]
    list_select_related = ["account"]
    list_filter = [("account", admin.EmptyFieldListFilter)]
    search_fields = ["customer_number", "last_name", "first_name", "email"]
    autocomplete_fields = ["account"]
    fieldsets = [
        (None, {"fields": ["customer_number", ("first_name", "last_name"), "birth_date"]}),
        ("Contact", {"fields": ["street", ("postal_code", "city", "country"), ("phone", "email")]}),
        ("App", {"fields": ["account"]}),
    ]
