from django.urls import path

from seatmate.journal import views
from seatmate.journal.books import views as book_views

urlpatterns = [
    path("journal", views.JournalView.as_view()),
    path("journal/<uuid:id>", views.JournalEntryView.as_view()),
    path("media", views.PhotoUploadView.as_view()),
    path("media/<uuid:key>", views.PhotoFileView.as_view()),
    path("books", book_views.BookListView.as_view()),
    path("books/<uuid:id>", book_views.BookView.as_view()),
    path("books/<uuid:id>/file", book_views.BookFileView.as_view(), name="book-file"),
]
