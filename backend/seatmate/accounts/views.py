from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts import serializers, services, sessions
from seatmate.accounts.authentication import get_login_session
from seatmate.core.serializers import validate_input
from seatmate.core.throttling import get_client_address
from seatmate.core.views import PublicApiView


class RegisterView(PublicApiView):
    @extend_schema(
        request=serializers.RegistrationSerializer, responses={201: serializers.SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        tokens = services.register_account(
            **validate_input(serializers.RegistrationSerializer, request.data),
            language=get_language_from_request(request),
            client_address=get_client_address(request),
        )
        return Response(serializers.SessionSerializer(tokens).data, status=201)


class LoginView(PublicApiView):
    @extend_schema(request=serializers.LoginSerializer, responses=serializers.SessionSerializer)
    def post(self, request: Request) -> Response:
        tokens = services.sign_in(
            **validate_input(serializers.LoginSerializer, request.data),
            language=get_language_from_request(request),
            client_address=get_client_address(request),
        )
        return Response(serializers.SessionSerializer(tokens).data)


class RefreshView(PublicApiView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.AccessTokenSerializer
    )
    def post(self, request: Request) -> Response:
        access = sessions.refresh_session(
            **validate_input(serializers.RefreshTokenSerializer, request.data),
            language=get_language_from_request(request),
        )
        return Response(serializers.AccessTokenSerializer({"access": access}).data)


class ForgotPasswordView(PublicApiView):
    @extend_schema(request=serializers.EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        services.request_password_reset(
            **validate_input(serializers.EmailSerializer, request.data),
            language=get_language_from_request(request),
            client_address=get_client_address(request),
        )
        return Response(status=204)


class LogoutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_session(get_login_session(request))
        return Response(status=204)
