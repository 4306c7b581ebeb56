from django.db.models import TextChoices


class Language(TextChoices):
    EN = "en", "English"
    ES = "es", "Español"
    FR = "fr", "Français"
