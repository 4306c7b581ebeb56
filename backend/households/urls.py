from django.urls import path

from households import membership_views, views

urlpatterns = [
    path("memberships", membership_views.MembershipListView.as_view()),
    path("memberships/<uuid:id>", membership_views.MembershipView.as_view()),
    path("memberships/<uuid:id>/accept", membership_views.InvitationAcceptView.as_view()),
    path("memberships/<uuid:id>/decline", membership_views.InvitationDeclineView.as_view()),
    path("dnd", membership_views.DndView.as_view()),
    path("household", views.HouseholdView.as_view()),
    path("household/invites", views.InvitationListView.as_view()),
    path("household/invites/<uuid:id>/resend", views.InvitationResendView.as_view()),
    path("household/<uuid:id>", views.HouseholdMemberView.as_view()),
]
