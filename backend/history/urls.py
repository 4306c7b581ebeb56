from django.urls import path

from history import views

urlpatterns = [
    path("history", views.HistoryPageView.as_view()),
    path("history/<uuid:id>", views.HistoryEntryView.as_view()),
]
