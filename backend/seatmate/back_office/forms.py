from typing import Any

from django import forms
from rest_framework.exceptions import Throttled
from unfold.forms import AuthenticationForm
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from seatmate.accounts.services import limit_failed_logins
from seatmate.core.throttling import get_client_address
from seatmate.trips.models import Document


class ThrottledLoginForm(AuthenticationForm):  # type: ignore[misc]
    def clean(self) -> Any:
        try:
            with limit_failed_logins(
                self.cleaned_data.get("username", ""), get_client_address(self.request)
            ):
                return super().clean()
        except Throttled as error:
            raise forms.ValidationError("Too many attempts. Try again in 15 minutes.") from error


class MultipleFileInput(forms.FileInput):
    allow_multiple_selected = True


class MultipleFileField(forms.Field):
    widget = MultipleFileInput(attrs={"accept": "application/pdf", "class": "file-input"})


class DocumentUploadForm(forms.Form):
    document_type = forms.ChoiceField(
        label="Type",
        choices=[("", "Choose a type"), *Document.Type.choices],
        widget=UnfoldAdminSelectWidget,
        help_text=Document._meta.get_field("type").help_text,
    )
    title = forms.CharField(
        max_length=100, widget=UnfoldAdminTextInputWidget, help_text="Such as “Hotel voucher”."
    )
    pdf_files = MultipleFileField(label="PDF files")
