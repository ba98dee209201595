from django.urls import path

from seatmate.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("operator", views.OperatorView.as_view()),
]
