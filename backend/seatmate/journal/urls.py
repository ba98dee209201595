from django.urls import path

from seatmate.journal import views

urlpatterns = [
    path("journal", views.JournalView.as_view()),
    path("journal/<uuid:id>", views.JournalEntryView.as_view()),
    path("media", views.PhotoUploadView.as_view()),
    path("media/<uuid:key>", views.PhotoFileView.as_view()),
]
