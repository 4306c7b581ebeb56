from django.urls import path

from passes import views

urlpatterns = [
    path("passes", views.PassListView.as_view()),
    path("passes/delivery", views.DeliveryPassView.as_view()),
    path("passes/<uuid:id>", views.PassDetailView.as_view()),
    path("passes/<uuid:id>/revoke", views.RevokeView.as_view()),
    path("guest-arrivals", views.GuestArrivalListView.as_view()),
    path("guest-arrivals/<uuid:id>/admit", views.AdmitView.as_view()),
    path("panel/entries", views.PanelEntryView.as_view()),
]
