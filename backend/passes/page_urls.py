from django.urls import path

from passes import pages

urlpatterns = [
    path("p/<slug:token>", pages.show_guest_page),
    path("p/<slug:token>/qr.png", pages.get_qr_image),
    path("p/<slug:token>/pass.pkpass", pages.get_apple_pass),
    path("p/<slug:token>/google-wallet", pages.redirect_to_google_wallet),
]
