from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from django.utils.translation import get_language_from_request
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.files import build_file_response
from seatmate.core.serializers import validate_input
from seatmate.journal.books.serializers import BookSerializer
from seatmate.journal.books.services import request_book
from seatmate.journal.models import Book


class BookListView(APIView):
    @extend_schema(request=BookSerializer, responses={202: BookSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(BookSerializer, request.data)
        book = request_book(
            account=get_account(request),
            book_id=data["id"],
            trip_id=data["trip_id"],
            language=get_language_from_request(request),
        )
        return Response(BookSerializer(book, context={"request": request}).data, status=202)


class BookView(APIView):
    @extend_schema(responses=BookSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        book = get_object_or_404(Book, account=get_account(request), pk=id)
        return Response(BookSerializer(book, context={"request": request}).data)


class BookFileView(APIView):
    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> FileResponse:
        book = get_object_or_404(
            Book, account=get_account(request), pk=id, status=Book.Status.READY
        )
        return build_file_response(str(book.file), "application/pdf")
