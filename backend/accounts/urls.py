from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.VerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/password", views.PasswordView.as_view()),
    path("sessions", views.SessionListView.as_view()),
    path("sessions/<uuid:id>", views.SessionView.as_view()),
]
