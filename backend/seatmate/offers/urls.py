from django.urls import path

from seatmate.offers import views

urlpatterns = [
    path("offers", views.OfferListView.as_view()),
    path("offers/<uuid:id>/enquiries", views.EnquiryView.as_view()),
]
