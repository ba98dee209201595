from django.urls import path

from seatmate.messaging import views

urlpatterns = [
    path("messages", views.InboxView.as_view()),
    path("messages/<uuid:id>/receipt", views.ReceiptView.as_view()),
    path("devices", views.DeviceListView.as_view()),
    path("devices/<slug:token>", views.DeviceView.as_view()),
]
