import uuid

import pytest

from seatmate.core.tests.responses import get_error
from seatmate.places.models import Poi

POI_ID = uuid.uuid4()


@pytest.fixture
def put_poi(api_client, trip):
    body = {
        "tripId": trip.pk,
        "name": "Castle",
        "lat": 45.49,
        "lon": 10.6,
        "updatedAt": "2026-01-01T10:00Z",
    }
    return lambda **fields: api_client.put(f"/api/v1/pois/{POI_ID}", {**body, **fields})


def test_saved_poi_is_listed(api_client, put_poi):
    stored_poi = put_poi().json()

    assert api_client.get("/api/v1/pois").json() == [stored_poi]


def test_name_of_61_characters_is_refused(put_poi):
    assert get_error(put_poi(name="x" * 61)) == (400, "max_length", "name")


def test_poi_beyond_the_limit_is_refused(put_poi, account, trip):
    Poi.objects.bulk_create(Poi(account=account, trip=trip, lat=1, lon=1) for _ in range(50))

    assert get_error(put_poi()) == (409, "poi_limit_reached", None)


def test_tombstone_keeps_neither_name_nor_location(api_client, put_poi):
    put_poi()

    api_client.delete(f"/api/v1/pois/{POI_ID}?updatedAt=2026-01-01T11:00Z")

    assert Poi.objects.values_list("name", "lat", "lon").get() == ("", 0, 0)
