from django.urls import path

from push import views

urlpatterns = [path("devices", views.DeviceView.as_view())]
