from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from seatmate.accounts.sessions import SessionTokens

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1000


class EmailSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)


class LoginSerializer(EmailSerializer):
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class RegistrationSerializer(EmailSerializer):
    password = serializers.CharField(
        max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, validators=[validate_password]
    )


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class AccessTokenSerializer(serializers.Serializer[Any]):
    access = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class SessionSerializer(serializers.Serializer[SessionTokens]):
    accountId = serializers.UUIDField(source="account_id")
    access = serializers.CharField()
    refresh = serializers.CharField()
