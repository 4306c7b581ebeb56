from django.urls import path

from households import pages

urlpatterns = [
    path("invite/", pages.show_invitation),
    path(".well-known/apple-app-site-association", pages.get_apple_site_association),
    path(".well-known/assetlinks.json", pages.get_android_asset_links),
]
