import pytest

from seatmate.core.models import Operator
from seatmate.core.tests.responses import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_route_answers_204(anonymous_client, method):
    assert anonymous_client.generic(method, "/api/v1/health").status_code == 204


def test_public_route_ignores_a_stale_bearer_token(anonymous_client):
    Operator.objects.create(name="Alpine Coaches")

    response = anonymous_client.get("/api/v1/operator", headers={"Authorization": "Bearer stale"})

    assert response.json()["name"] == "Alpine Coaches"


def test_unknown_api_route_has_the_error_body(anonymous_client):
    assert get_error(anonymous_client.get("/api/v1/unknown")) == (404, "not_found", None)
