from django.urls import path

from seatmate.customers import views

urlpatterns = [
    path("profile", views.ProfileView.as_view()),
    path("profile/change-requests", views.ChangeRequestView.as_view()),
]
