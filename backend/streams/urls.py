from django.urls import path

from streams import views

urlpatterns = [path("events", views.EventStreamView.as_view())]
