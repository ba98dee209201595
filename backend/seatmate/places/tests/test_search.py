import pytest

from seatmate.core.tests.responses import get_error
from seatmate.places.models import Place


def create_place(name, lat=47.14, lon=9.52):
    Place.objects.create(name=name, lat=lat, lon=lon)


def search_places(client, query):
    return client.get("/api/v1/places", {"q": query, "lat": 47.14, "lon": 9.52}).json()


def search_names(client, query):
    return [place["name"] for place in search_places(client, query)]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("sc", "Schloss Vaduz"),
        ("vaduz schlo", "Schloss Vaduz"),
        ("grueneck", "Grüneck"),
        ("kunstmuseum vaduz", "Kunstmuseum"),
        ("gruneck", "Grüneck"),
        ("musee oceanographique", "Musée Océanographique"),
        ("casino de monte-carlo", "Casino de Monte Carlo"),
        ("kunstmusem", "Kunstmuseum"),
        ("scholss vaduz", "Schloss Vaduz"),
    ],
)
def test_query_finds_the_place(api_client, query, name):
    create_place(name)
    create_place("Unrelated")

    assert search_names(api_client, query) == [name]


def test_nearer_of_two_equal_names_is_first(api_client):
    create_place("Rathaus", lat=50)
    create_place("Rathaus", lat=47.2)

    assert [place["lat"] for place in search_places(api_client, "rathaus")] == [47.2, 50]


def test_whole_name_ranks_above_a_slightly_nearer_partial_match(api_client):
    create_place("Parkplatz am alten Rathausplatz")
    create_place("Rathaus", lat=47.15)

    assert search_names(api_client, "rathaus")[0] == "Rathaus"


def test_neighbouring_places_of_one_name_are_one_result(api_client):
    create_place("Landesmuseum")
    create_place("Landesmuseum", lat=47.1405)

    assert search_names(api_client, "landesmuseum") == ["Landesmuseum"]


@pytest.mark.parametrize("query", ["", "s", "%%", "__"])
def test_query_without_two_letters_finds_nothing(api_client, query):
    create_place("Schloss Vaduz")

    assert search_names(api_client, query) == []


def test_latitude_that_is_not_a_number_is_refused(api_client):
    assert get_error(api_client.get("/api/v1/places?q=ab&lat=nan&lon=9")) == (400, "invalid", "lat")


@pytest.mark.parametrize("coordinates", ["47.1394, 9.5251", "(47,1394; 9,5251)"])
def test_place_that_staff_add_with_pasted_coordinates_is_found(
    api_client, admin_client, coordinates
):
    admin_client.post(
        "/admin/places/place/add/",
        {"name": "Coach park", "category": "other", "coordinates": coordinates},
    )

    assert [(place["lat"], place["lon"]) for place in search_places(api_client, "coach")] == [
        (47.1394, 9.5251)
    ]
