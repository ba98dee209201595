from typing import Any

from django.contrib import admin, messages
from django.contrib.auth.decorators import permission_required
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render

from seatmate.back_office.booking_import.errors import BookingFileError
from seatmate.back_office.booking_import.importing import import_bookings
from seatmate.back_office.document_upload import attach_documents
from seatmate.back_office.forms import DocumentUploadForm


def render_admin_page(
    request: HttpRequest, template_name: str, context: dict[str, Any]
) -> HttpResponse:
    return render(request, template_name, {**admin.site.each_context(request), **context})


@permission_required(["trips.add_trip", "trips.view_all_tours"], raise_exception=True)
def handle_booking_import(request: HttpRequest) -> HttpResponse:
    """The browser sends the file twice, for the preview and the import, so it is never stored."""
    context: dict[str, Any] = {"title": "Import bookings"}
    if file := request.FILES.get("file"):
        is_preview = "import" not in request.POST
        try:
            context["summary"] = import_bookings(file, is_preview=is_preview)
        except BookingFileError as error:
            context["errors"] = error.errors
        else:
            if not is_preview:
                messages.success(request, "Imported. " + ". ".join(context["summary"].lines))
                return redirect("admin:trips_trip_changelist")
    return render_admin_page(request, "back_office/booking_import.html", context)


@permission_required(["trips.add_document", "trips.view_all_tours"], raise_exception=True)
def handle_document_upload(request: HttpRequest) -> HttpResponse:
    form = DocumentUploadForm(request.POST or None, request.FILES or None)
    context: dict[str, Any] = {"title": "Upload documents", "form": form}
    if form.is_valid():
        values = form.cleaned_data
        context["report"] = attach_documents(
            files=values["pdf_files"], document_type=values["document_type"], title=values["title"]
        )
    return render_admin_page(request, "back_office/document_upload.html", context)
