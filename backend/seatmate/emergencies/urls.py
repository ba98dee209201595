from django.urls import path

from seatmate.emergencies import views

urlpatterns = [
    path("emergency", views.EmergencyView.as_view()),
    path("emergency/<uuid:id>", views.EmergencyReportView.as_view()),
]
