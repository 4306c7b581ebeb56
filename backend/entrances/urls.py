from django.urls import path

from entrances import site_views, views

urlpatterns = [
    path("entrances", views.EntranceListView.as_view()),
    path("entrances/<uuid:id>/unlock", views.UnlockView.as_view()),
    path("site-devices/pair", site_views.PairingView.as_view()),
    path("panel", site_views.PanelInfoView.as_view()),
    path("panel/directory", site_views.DirectoryView.as_view()),
    path("gateway/heartbeat", site_views.HeartbeatView.as_view()),
    path("gateway/commands", site_views.CommandListView.as_view()),
    path("gateway/commands/<uuid:id>/claim", site_views.CommandClaimView.as_view()),
    path("gateway/commands/<uuid:id>/result", site_views.CommandReportView.as_view()),
]
