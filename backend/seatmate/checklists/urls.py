from django.urls import path

from seatmate.checklists import views

urlpatterns = [
    path("checklist", views.ChecklistView.as_view()),
    path("checklist/<uuid:id>", views.ChecklistItemView.as_view()),
]
