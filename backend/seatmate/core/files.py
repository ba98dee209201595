from typing import Any

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import FileField, QuerySet
from django.http import FileResponse, Http404

# Django's default of 4 KB makes a large download about seven times slower.
BLOCK_SIZE_BYTES = 65_536


def build_file_response(
    name: str, content_type: str, cache_control: str = "private, no-store"
) -> FileResponse:
    """Stream the stored file `name`. The caller has checked the access rights."""
    try:
        file = default_storage.open(name)
    except FileNotFoundError as error:
        raise Http404 from error
    response = FileResponse(file, content_type=content_type)
    response.block_size = BLOCK_SIZE_BYTES
    response["Cache-Control"] = cache_control
    return response


def delete_file_on_commit(name: str) -> None:
    transaction.on_commit(lambda: default_storage.delete(name), robust=True)


def delete_rows_and_files(rows: QuerySet[Any]) -> None:
    for field in rows.model._meta.fields:
        if isinstance(field, FileField):
            for name in rows.exclude(**{field.name: ""}).values_list(field.name, flat=True):
                delete_file_on_commit(name)
    rows.delete()
