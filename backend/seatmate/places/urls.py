from django.urls import path

from seatmate.places import views

urlpatterns = [
    path("places", views.PlaceSearchView.as_view()),
    path("pois", views.PoiListView.as_view()),
    path("pois/<uuid:id>", views.PoiView.as_view()),
]
