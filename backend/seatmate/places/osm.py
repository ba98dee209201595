"""Streams the named places of an OpenStreetMap extract."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import osmium

from seatmate.places.models import MAX_PLACE_NAME_LENGTH, Place
from seatmate.places.normalization import build_search_name

Category = Place.Category

# Tag key, tag values (None for any) and category. The first match applies.
CATEGORY_RULES = [
    ("tourism", {"hotel", "guest_house", "hostel", "motel", "apartment"}, Category.HOTEL),
    ("amenity", {"restaurant", "cafe", "bar", "pub", "fast_food", "ice_cream"}, Category.FOOD),
    ("amenity", {"pharmacy", "hospital", "doctors", "clinic", "dentist"}, Category.HEALTH),
    ("amenity", {"bus_station", "ferry_terminal", "parking"}, Category.TRANSPORT),
    ("amenity", {"place_of_worship", "theatre", "fountain"}, Category.SIGHT),
    ("highway", {"bus_stop"}, Category.TRANSPORT),
    ("railway", {"station", "halt", "tram_stop"}, Category.TRANSPORT),
    ("public_transport", None, Category.TRANSPORT),
    *((key, None, Category.SIGHT) for key in ("tourism", "historic", "natural", "leisure")),
    ("shop", None, Category.SHOP),
    ("place", None, Category.TOWN),
    ("highway", None, Category.STREET),
    *((key, None, Category.OTHER) for key in ("amenity", "building", "man_made", "aerialway")),
]


def read_places(extract_path: Path) -> Iterator[Place]:
    # A file keeps the memory use constant; node locations take 16 bytes each.
    with TemporaryDirectory() as directory:
        processor = (
            osmium.FileProcessor(extract_path)
            .with_locations(f"sparse_file_array,{directory}/locations")
            .with_areas()
            .with_filter(osmium.filter.KeyFilter("name"))
        )
        for element in processor:
            if place := build_place(element):
                yield place


def build_place(element: Any) -> Place | None:
    name = element.tags["name"][:MAX_PLACE_NAME_LENGTH]
    search_name = build_search_name(name)
    category = find_category(element.tags)
    center = find_center(element) if category and search_name else None
    if category is None or center is None:
        return None
    lat, lon = center
    # Elements of one name in one grid cell are one place. A street has many distant segments.
    cell_degrees = 0.025 if category == Category.STREET else 0.001
    return Place(
        name=name,
        locality=element.tags.get("addr:city", "")[:MAX_PLACE_NAME_LENGTH],
        category=category,
        lat=round(lat, 6),
        lon=round(lon, 6),
        import_key=f"{search_name}/{round(lat / cell_degrees)}/{round(lon / cell_degrees)}",
    )


def find_category(tags: Any) -> Place.Category | None:
    for key, values, category in CATEGORY_RULES:
        if key in tags and (values is None or tags[key] in values):
            return category
    return None


def find_center(element: Any) -> tuple[float, float] | None:
    if element.is_node():
        nodes = [element]
    elif element.is_way():
        # The middle node of an open way is on the way, unlike the centre of its bounds.
        nodes = list(element.nodes)
        nodes = nodes if element.is_closed() else nodes[len(nodes) // 2 :][:1]
    elif element.is_area() and not element.from_way():
        nodes = [node for ring in element.outer_rings() for node in ring]
    else:
        return None
    locations = [node.location for node in nodes if node.location.valid()]
    if not locations:
        return None
    lats = [location.lat for location in locations]
    lons = [location.lon for location in locations]
    return (min(lats) + max(lats)) / 2, (min(lons) + max(lons)) / 2
