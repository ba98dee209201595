import osmium
import pytest
from django.core.management import CommandError, call_command
from osmium.osm.mutable import Node, Way

from seatmate.places.models import Place

# VACUUM cannot run inside a transaction.
pytestmark = pytest.mark.django_db(transaction=True)

CORNERS = [
    Node(id=1, location=(9.500, 47.100)),
    Node(id=2, location=(9.502, 47.100)),
    Node(id=3, location=(9.502, 47.102)),
]
CAFE = Node(id=4, location=(9.6, 47.2), tags={"name": "Café Wolf", "amenity": "cafe"})


@pytest.fixture
def import_elements(tmp_path):
    def write_and_import(*elements):
        extract_path = tmp_path / "region.osm.pbf"
        with osmium.SimpleWriter(extract_path, overwrite=True) as writer:
            for element in [*CORNERS, *elements]:
                writer.add_node(element) if isinstance(element, Node) else writer.add_way(element)
        call_command("import_places", extract_path)

    return write_and_import


def test_building_is_imported_at_its_centre(import_elements):
    import_elements(Way(id=1, nodes=[1, 2, 3, 1], tags={"name": "Museum", "tourism": "museum"}))

    assert list(Place.objects.values_list("lat", "lon")) == [(47.101, 9.501)]


def test_segments_of_a_street_are_one_place(import_elements):
    tags = {"name": "Landstrasse", "highway": "primary"}

    import_elements(Way(id=1, nodes=[1, 2], tags=tags), Way(id=2, nodes=[2, 3], tags=tags))

    assert Place.objects.count() == 1


def test_rerun_adds_no_duplicate(import_elements):
    import_elements(CAFE)
    import_elements(CAFE)

    assert Place.objects.get().words.count() == 2


def test_rerun_removes_closed_places_but_not_those_of_staff(import_elements):
    Place.objects.create(name="Coach park", lat=47, lon=9)
    import_elements(CAFE)

    import_elements()

    assert [place.name for place in Place.objects.all()] == ["Coach park"]


def test_file_of_another_format_is_named(tmp_path):
    extract_path = tmp_path / "broken.osm.pbf"
    extract_path.write_text("<html>")

    with pytest.raises(CommandError, match=r"Cannot read .*broken"):
        call_command("import_places", extract_path)
