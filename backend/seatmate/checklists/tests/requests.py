import uuid
from datetime import timedelta
from urllib.parse import urlencode

from django.utils import timezone


def build_timestamp(offset_seconds):
    return (timezone.now() + timedelta(seconds=offset_seconds)).isoformat()


def put_item(client, trip, item_id=None, offset_seconds=1, **fields):
    body = {
        "tripId": trip.pk,
        "category": "Clothes",
        "label": "Scarf",
        "checked": False,
        "sortOrder": 1,
        "updatedAt": build_timestamp(offset_seconds),
        **fields,
    }
    return client.put(f"/api/v1/checklist/{item_id or uuid.uuid4()}", body)


def delete_item(client, item_id, offset_seconds=1, **parameters):
    query = urlencode({"updatedAt": build_timestamp(offset_seconds), **parameters})
    return client.delete(f"/api/v1/checklist/{item_id}?{query}")


def get_items(client):
    return client.get("/api/v1/checklist").json()


def get_labels(client):
    return [item["label"] for item in get_items(client)]
