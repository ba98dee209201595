"""The web pages that the link in a password reset mail opens."""

from typing import Any

from django.contrib.auth.views import PasswordResetConfirmView
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.template.response import TemplateResponse
from django.utils import translation
from django.views.generic import TemplateView, View
from django.views.generic.base import ContextMixin

from seatmate.accounts.services import complete_password_reset
from seatmate.core.services import get_operator


class TravellerPageMixin(ContextMixin, View):
    """Renders in the browser's language. The API and the admin are always in English."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        self.extra_context = {"operator": get_operator()}
        with translation.override(translation.get_language_from_request(request)):
            response = super().dispatch(request, *args, **kwargs)
            return response.render() if isinstance(response, TemplateResponse) else response


class NewPasswordView(TravellerPageMixin, PasswordResetConfirmView):
    template_name = "accounts/new_password.html"

    @transaction.atomic
    def form_valid(self, form: Any) -> HttpResponse:
        response = super().form_valid(form)
        complete_password_reset(form.user)
        return response


class PasswordChangedView(TravellerPageMixin, TemplateView):
    template_name = "accounts/password_changed.html"
