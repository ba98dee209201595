from uuid import UUID

from django.contrib.admin.views.decorators import staff_member_required
from django.contrib.auth.decorators import permission_required
from django.http import FileResponse, HttpRequest
from django.shortcuts import get_object_or_404

from seatmate.core.files import build_file_response
from seatmate.trips.models import Document


@staff_member_required
@permission_required("trips.view_document", raise_exception=True)
def serve_document_to_staff(request: HttpRequest, file_id: UUID) -> FileResponse:
    """The target of the admin's link to a document's current file."""
    document = get_object_or_404(Document, file=f"documents/{file_id}.pdf")
    return build_file_response(str(document.file), "application/pdf")
