"""Settings of the manager console."""

LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"

# Only the console has cookie sessions. The API uses bearer tokens.
SESSION_COOKIE_PATH = "/console/"
SESSION_COOKIE_AGE = 7 * 24 * 3600
MESSAGE_STORAGE = "django.contrib.messages.storage.session.SessionStorage"
PASSWORD_RESET_TIMEOUT = 24 * 3600

UNFOLD = {"SITE_TITLE": "Lintel", "SITE_HEADER": "Lintel"}
