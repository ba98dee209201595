from django.urls import path

from seatmate.tracking import views

urlpatterns = [
    path("trips/<uuid:id>/bus-position", views.BusPositionView.as_view()),
    path("tracking/<slug:secret>", views.TrackerView.as_view(), name="tracker"),
]
