import uuid

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Device",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "platform",
                    models.CharField(
                        choices=[("ios", "iOS"), ("android", "Android")], max_length=7
                    ),
                ),
                ("push_token", models.CharField(blank=True, max_length=1024)),
                ("voip_token", models.CharField(blank=True, max_length=1024)),
                (
                    "apns_environment",
                    models.CharField(
                        choices=[("production", "Production"), ("sandbox", "Sandbox")],
                        default="production",
                        max_length=10,
                    ),
                ),
                (
                    "language",
                    models.CharField(
                        choices=[("en", "English"), ("es", "Español"), ("fr", "Français")],
                        default="en",
                        max_length=2,
                    ),
                ),
                ("last_seen", models.DateTimeField(auto_now=True)),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="device",
                        to="accounts.session",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("push_token", ""), _negated=True),
                        fields=("push_token",),
                        name="push_token_unique",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("voip_token", ""), _negated=True),
                        fields=("voip_token",),
                        name="voip_token_unique",
                    ),
                ],
            },
        ),
    ]
