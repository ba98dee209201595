from django.urls import path

from seatmate.help_center import views

urlpatterns = [path("help", views.HelpView.as_view())]
