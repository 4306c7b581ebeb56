from django.urls import path

from calls import media_views, panel_views, views

urlpatterns = [
    path("calls/active", views.ActiveCallListView.as_view()),
    path("calls/<uuid:id>", views.CallView.as_view()),
    path("calls/<uuid:id>/accept", views.AcceptView.as_view()),
    path("calls/<uuid:id>/decline", views.DeclineView.as_view()),
    path("calls/<uuid:id>/end", views.EndView.as_view()),
    path("calls/<uuid:id>/unlock", views.CallUnlockView.as_view()),
    path("calls/<uuid:id>/replies", views.ReplyView.as_view()),
    path("call-declines/<str:token>", views.SignedDeclineView.as_view()),
    path("snapshots/<str:token>", views.SnapshotView.as_view()),
    path("devices/test-ring", views.TestRingView.as_view()),
    path("media/<uuid:room>/join", media_views.JoinView.as_view()),
    path("media/<uuid:room>/signals", media_views.SignalView.as_view()),
    path("panel/calls", panel_views.PanelCallListView.as_view()),
    path("panel/calls/<uuid:id>", panel_views.PanelCallView.as_view()),
    path("panel/calls/<uuid:id>/end", panel_views.PanelEndView.as_view()),
    path("panel/calls/<uuid:id>/snapshot", panel_views.SnapshotUploadView.as_view()),
    path("panel/calls/<uuid:id>/message", panel_views.VisitorMessageView.as_view()),
]
