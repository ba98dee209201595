"""Search as you type, ranked by the match of the name and by nearness."""

import math
from string import ascii_lowercase
from typing import NamedTuple

from django.db.models import F, Q

from seatmate.places.models import Place, PlaceWord
from seatmate.places.normalization import build_search_name, split_search_words

RESULT_COUNT = 20
CANDIDATE_COUNT = 100
MAX_QUERY_WORD_COUNT = 6
MIN_PREFIX_LENGTH = 2
# With fewer exact matches than this, the query may contain a typo.
MIN_EXACT_MATCH_COUNT = 5
MIN_TYPO_WORD_LENGTH = 3
DISTANCE_WEIGHT = 0.04
DUPLICATE_RADIUS_KM = 0.5
KM_PER_DEGREE = 111.2

Origin = tuple[float, float]


class Candidate(NamedTuple):
    place_id: int
    search_name: str
    lat: float
    lon: float


def search_places(query: str, origin: Origin | None) -> list[Place]:
    words = split_search_words(query)[:MAX_QUERY_WORD_COUNT]
    if max(map(len, words), default=0) < MIN_PREFIX_LENGTH:
        return []
    # Squaring a tiny offset would underflow in PostgreSQL.
    origin = origin and (round(origin[0], 5), round(origin[1], 5))
    candidates = find_candidates(build_prefix_condition(words), origin)
    if len(candidates) < MIN_EXACT_MATCH_COUNT:
        for condition in build_typo_conditions(words):
            candidates += find_candidates(condition, origin)
    if not candidates and len(words) > 1:
        # The last word may be the town, as in "arena verona".
        matches = search_places(" ".join(words[:-1]), origin)
        return sorted(matches, key=lambda place: words[-1] not in build_search_name(place.locality))

    candidates.sort(key=lambda candidate: -compute_score(candidate, words, origin))
    place_ids = [candidate.place_id for candidate in select_distinct(candidates)]
    places = Place.objects.in_bulk(place_ids)
    return [places[place_id] for place_id in place_ids if place_id in places]


def build_other_words_condition(words: list[str], indexed_word: str) -> Q:
    return Q(*(Q(search_name__contains=word) for word in words if word != indexed_word))


def build_prefix_condition(words: list[str]) -> Q:
    longest_word = max(words, key=len)
    return Q(word__startswith=longest_word) & build_other_words_condition(words, longest_word)


def build_typo_conditions(words: list[str]) -> list[Q]:
    return [
        Q(word__in=list_single_edits(word)) & build_other_words_condition(words, word)
        for word in words
        if len(word) >= MIN_TYPO_WORD_LENGTH
    ]


def list_single_edits(word: str) -> set[str]:
    """Return the words that one deletion, transposition, replacement or insertion produces."""
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits |= {head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]}
        edits |= {head + letter + rest for letter in ascii_lowercase for rest in (tail, tail[1:])}
    return edits - {word}


def find_candidates(condition: Q, origin: Origin | None) -> list[Candidate]:
    matches = PlaceWord.objects.filter(condition).order_by("word")
    if origin:
        north = F("lat") - origin[0]
        east = (F("lon") - origin[1]) * math.cos(math.radians(origin[0]))
        matches = matches.order_by(north * north + east * east)
    return [Candidate(*row) for row in matches.values_list(*Candidate._fields)[:CANDIDATE_COUNT]]


def estimate_distance_km(candidate: Candidate, lat: float, lon: float) -> float:
    """A flat approximation, which is sufficient for ranking."""
    east_degrees = (candidate.lon - lon) * math.cos(math.radians(lat))
    return KM_PER_DEGREE * math.hypot(candidate.lat - lat, east_degrees)


def compute_score(candidate: Candidate, words: list[str], origin: Origin | None) -> float:
    name_words = candidate.search_name.split()
    prefix_count = sum(
        any(name_word.startswith(word) for name_word in name_words) for word in words
    )
    whole_word_count = sum(word in name_words for word in words)
    name_coverage = min(1, len(" ".join(words)) / len(candidate.search_name))
    match_score = (0.6 * prefix_count + 0.1 * whole_word_count) / len(words) + 0.3 * name_coverage
    distance_km = estimate_distance_km(candidate, *origin) if origin else 0
    return match_score - DISTANCE_WEIGHT * math.log1p(distance_km)


def select_distinct(candidates: list[Candidate]) -> list[Candidate]:
    """Return the first RESULT_COUNT candidates that are not near one of the same name."""
    results: list[Candidate] = []
    for candidate in candidates:
        is_duplicate = any(
            result.search_name == candidate.search_name
            and estimate_distance_km(candidate, result.lat, result.lon) < DUPLICATE_RADIUS_KM
            for result in results
        )
        if not is_duplicate and len(results) < RESULT_COUNT:
            results.append(candidate)
    return results
