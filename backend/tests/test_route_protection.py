import re
import uuid

import pytest

from config.urls import api_patterns
from seatmate.core.tests.responses import get_error

PUBLIC_ROUTES = {
    "auth/register",
    "auth/login",
    "auth/refresh",
    "auth/forgot",
    "operator",
    "health",
    "tracking/<slug:secret>",
}

PROTECTED_OPERATIONS = [
    (method, str(route.pattern))
    for app_routes in api_patterns
    for route in app_routes.url_patterns
    for method in route.callback.view_class().allowed_methods
    if str(route.pattern) not in PUBLIC_ROUTES and method != "OPTIONS"
]


@pytest.mark.parametrize(("method", "route"), PROTECTED_OPERATIONS)
def test_route_rejects_an_anonymous_request(anonymous_client, method, route):
    path = "/api/v1/" + re.sub("<[^>]+>", str(uuid.uuid4()), route)

    assert get_error(anonymous_client.generic(method, path)) == (401, "not_authenticated", None)
