from django.urls import path

from seatmate.trips import views

urlpatterns = [
    path("auth/link", views.BookingLinkView.as_view()),
    path("profile/verification", views.VerificationView.as_view()),
    path("trips", views.TripListView.as_view()),
    path("documents/<uuid:id>/file", views.DocumentFileView.as_view(), name="document-file"),
]
