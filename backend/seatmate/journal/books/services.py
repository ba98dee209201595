import logging
from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from seatmate.accounts.models import Account
from seatmate.core.background import enqueue_task, register_periodic_task
from seatmate.core.files import delete_rows_and_files
from seatmate.core.idempotency import create_once
from seatmate.core.throttling import RateLimit, count_attempt
from seatmate.journal.books.rendering import render_book
from seatmate.journal.models import Book
from seatmate.trips.access import require_trip_access

logger = logging.getLogger(__name__)

BOOKS_PER_ACCOUNT = RateLimit("book-account", 20, timedelta(hours=1))
# The phone downloads a book at once, and can request a new one at any time.
BOOK_LIFETIME = timedelta(hours=6)


@transaction.atomic
def request_book(*, account: Account, book_id: UUID, trip_id: UUID, language: str) -> Book:
    require_trip_access(account, trip_id)
    book, is_new = create_once(
        Book, book_id, account_id=account.pk, trip_id=trip_id, language=language
    )
    if is_new:
        count_attempt({BOOKS_PER_ACCOUNT: account.pk})
        enqueue_task(render_pending_books)
    return book


@register_periodic_task(timedelta(minutes=1))
def render_pending_books() -> None:
    delete_rows_and_files(Book.objects.filter(created_at__lt=timezone.now() - BOOK_LIFETIME))
    pending_books = Book.objects.filter(status=Book.Status.PENDING)
    for book in pending_books.order_by("created_at"):
        # The update claims the book, so neither another worker nor a restart renders it again.
        if pending_books.filter(pk=book.pk).update(status=Book.Status.RENDERING):
            store_rendered_book(book)


def store_rendered_book(book: Book) -> None:
    stored_book = Book.objects.filter(pk=book.pk)
    try:
        book.file.save(f"{book.pk}.pdf", ContentFile(render_book(book)), save=False)
    except Exception:
        logger.exception("Rendering of book %s failed.", book.pk)
        stored_book.update(status=Book.Status.FAILED)
        return
    if not stored_book.update(
        status=Book.Status.READY, file=book.file.name, size_bytes=book.file.size
    ):
        # The account was deleted meanwhile.
        book.file.delete(save=False)
