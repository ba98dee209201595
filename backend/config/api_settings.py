"""Settings of Django REST framework, its tokens and its OpenAPI schema."""

from datetime import timedelta

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["seatmate.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["seatmate.core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "seatmate.core.negotiation.FixedRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "seatmate.core.error_responses.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # ASCII output, because a validation message can echo a lone surrogate that UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    # Travellers book months ahead and may not open the app until departure.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=400),
    "USER_ID_CLAIM": "sub",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Seatmate API",
    "VERSION": "1",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "COMPONENT_SPLIT_REQUEST": True,
    # Enums stay inline, so that fields of the same name in two serializers cannot collide.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "seatmate.core.schema.add_error_responses",
    ],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}
