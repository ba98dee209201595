from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import GroupAdmin, UserAdmin
from django.contrib.auth.models import Group
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin
from unfold.forms import AdminPasswordChangeForm, UserChangeForm, UserCreationForm

from seatmate.accounts.authentication import get_account
from seatmate.accounts.models import Account
from seatmate.accounts.sessions import end_all_sessions

PRIVILEGE_FIELDS = ("is_staff", "is_superuser", "groups")


class AccountPasswordForm(AdminPasswordChangeForm):
    def save(self, commit: bool = True) -> Account:
        account: Account = super().save(commit)
        end_all_sessions(account)
        return account


@admin.register(Account)
class AccountAdmin(UserAdmin[Account], ModelAdmin):
    """Only superusers see staff accounts and grant privileges."""

    form = UserChangeForm
    add_form = UserCreationForm
    change_password_form = AccountPasswordForm
    ordering = ["email"]
    list_display = ["email", "language", "is_email_verified", "is_staff", "created_at"]
    list_filter = ["is_staff", "is_active", "is_email_verified"]
    search_fields = ["email"]
    filter_horizontal = ["groups"]
    add_fieldsets = [(None, {"fields": ["email", "language", "password1", "password2"]})]
    fieldsets = [
        (None, {"fields": ["email", "password", "language", "is_email_verified", "is_active"]}),
        ("Back office", {"fields": PRIVILEGE_FIELDS}),
        ("History", {"fields": ["created_at", "deletion_requested_at"]}),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Account]:
        accounts = super().get_queryset(request)
        if get_account(request).is_superuser:
            return accounts
        return accounts.filter(is_staff=False, is_superuser=False)

    def get_readonly_fields(self, request: HttpRequest, obj: Account | None = None) -> list[str]:
        history_fields = ["created_at", "deletion_requested_at"]
        if get_account(request).is_superuser:
            return history_fields
        # Whoever can change a login can read that traveller's journal.
        return [*history_fields, *PRIVILEGE_FIELDS, *(["email"] if obj else [])]

    def user_change_password(self, request: HttpRequest, id: str, form_url: str = "") -> Any:
        if not get_account(request).is_superuser:
            raise PermissionDenied
        return super().user_change_password(request, id, form_url)

    def has_delete_permission(self, request: HttpRequest, obj: Account | None = None) -> bool:
        # Only a deletion request also removes the files and anonymises the customer.
        return False

    def save_model(self, request: HttpRequest, obj: Account, form: Any, change: bool) -> None:
        if not change:
            obj.is_email_verified = True
        super().save_model(request, obj, form, change)


admin.site.unregister(Group)


@admin.register(Group)
class StaffGroupAdmin(GroupAdmin, ModelAdmin):
    pass
