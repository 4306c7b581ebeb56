import uuid

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("properties", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Entrance",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=60)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("gate", "Gate"),
                            ("door", "Door"),
                            ("garage", "Garage"),
                            ("elevator", "Elevator"),
                        ],
                        default="door",
                        max_length=8,
                    ),
                ),
                ("has_camera", models.BooleanField(default=True)),
                ("has_keypad", models.BooleanField(default=True)),
                (
                    "is_default",
                    models.BooleanField(default=True, verbose_name="granted to new residents"),
                ),
                (
                    "lat",
                    models.FloatField(
                        blank=True,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(-90),
                            django.core.validators.MaxValueValidator(90),
                        ],
                        verbose_name="latitude",
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        blank=True,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ],
                        verbose_name="longitude",
                    ),
                ),
                ("online_until", models.DateTimeField(editable=False, null=True)),
                ("is_announced_online", models.BooleanField(default=False, editable=False)),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "property",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="entrances",
                        to="properties.property",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SiteDevice",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[("panel", "Panel"), ("gateway", "Gateway")], max_length=7
                    ),
                ),
                ("name", models.CharField(max_length=60)),
                (
                    "token_hash",
                    models.CharField(editable=False, max_length=64, null=True, unique=True),
                ),
                (
                    "pairing_code_hash",
                    models.CharField(editable=False, max_length=64, null=True, unique=True),
                ),
                ("pairing_expires_at", models.DateTimeField(editable=False, null=True)),
                ("paired_at", models.DateTimeField(editable=False, null=True)),
                (
                    "entrance",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="panels",
                        to="entrances.entrance",
                    ),
                ),
                (
                    "property",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="site_devices",
                        to="properties.property",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="entrance",
            name="gateway",
            field=models.ForeignKey(
                blank=True,
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="driven_entrances",
                to="entrances.sitedevice",
            ),
        ),
        migrations.CreateModel(
            name="UnlockEvent",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "source",
                    models.CharField(
                        choices=[
                            ("app", "App"),
                            ("call", "Call"),
                            ("pass", "Pass"),
                            ("pin", "PIN"),
                        ],
                        max_length=4,
                    ),
                ),
                (
                    "result",
                    models.CharField(
                        choices=[
                            ("ok", "Ok"),
                            ("denied", "Denied"),
                            ("offline", "Offline"),
                            ("timeout", "Timeout"),
                            ("pending", "Pending"),
                        ],
                        max_length=7,
                    ),
                ),
                ("denial_code", models.CharField(blank=True, max_length=40)),
                ("at", models.DateTimeField(default=django.utils.timezone.now)),
                ("idempotency_key", models.CharField(max_length=73, null=True, unique=True)),
                ("deadline", models.DateTimeField()),
                ("claimed_at", models.DateTimeField(null=True)),
                (
                    "outcome",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("pulsed", "Pulsed"),
                            ("relay_error", "Relay Error"),
                            ("expired", "Expired"),
                            ("unknown", "Unknown"),
                        ],
                        max_length=11,
                    ),
                ),
                ("pulse_id", models.UUIDField(null=True)),
                (
                    "entrance",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="entrances.entrance",
                    ),
                ),
                (
                    "gateway",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="entrances.sitedevice",
                    ),
                ),
                (
                    "property",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="properties.property",
                    ),
                ),
                (
                    "tenancy",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="properties.tenancy",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AccessGrant",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "membership",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="grants",
                        to="properties.membership",
                    ),
                ),
                (
                    "entrance",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="grants",
                        to="entrances.entrance",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("membership", "entrance"), name="grant_unique")
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="sitedevice",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("entrance__isnull", False), ("kind", "panel")),
                    models.Q(("entrance", None), ("kind", "gateway")),
                    _connector="OR",
                ),
                name="only_panel_has_entrance",
                violation_error_message="A panel needs an entrance, and a gateway has none.",
            ),
        ),
        migrations.AddConstraint(
            model_name="entrance",
            constraint=models.UniqueConstraint(
                fields=("property", "name"), name="entrance_name_unique"
            ),
        ),
        migrations.AddIndex(
            model_name="unlockevent",
            index=models.Index(fields=["tenancy", "-at", "-id"], name="unlock_tenancy_history"),
        ),
        migrations.AddIndex(
            model_name="unlockevent",
            index=models.Index(
                fields=["tenancy", "source", "-at", "-id"], name="unlock_source_history"
            ),
        ),
        migrations.AddIndex(
            model_name="unlockevent",
            index=models.Index(fields=["property", "-at", "-id"], name="unlock_property_history"),
        ),
        migrations.AddIndex(
            model_name="unlockevent",
            index=models.Index(
                condition=models.Q(("result", "pending")),
                fields=["deadline"],
                name="unlock_pending",
            ),
        ),
    ]
