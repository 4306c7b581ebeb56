from django.urls import path

from privacy import views

urlpatterns = [path("deletion-requests", views.DeletionRequestView.as_view())]
