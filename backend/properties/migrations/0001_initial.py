import uuid

import django.core.validators
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import properties.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("common", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Property",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=80)),
                (
                    "timezone",
                    models.CharField(
                        max_length=64,
                        validators=[properties.models.validate_timezone],
                        verbose_name="time zone",
                    ),
                ),
                (
                    "lat",
                    models.FloatField(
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
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ],
                        verbose_name="longitude",
                    ),
                ),
                (
                    "language",
                    models.CharField(
                        choices=[("en", "English"), ("es", "Español"), ("fr", "Français")],
                        default="en",
                        help_text="The language of invitations to people who are new to Lintel.",
                        max_length=2,
                    ),
                ),
                (
                    "retention_days",
                    models.PositiveSmallIntegerField(
                        default=90,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(730),
                        ],
                        verbose_name="keep history for (days)",
                    ),
                ),
                (
                    "managers",
                    models.ManyToManyField(
                        blank=True, related_name="managed_properties", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "properties",
            },
        ),
        migrations.CreateModel(
            name="Unit",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(db_collation="natural_order", max_length=40)),
                (
                    "is_front_desk",
                    models.BooleanField(
                        default=False,
                        help_text="The panel shows a button that calls this unit.",
                        verbose_name="front desk",
                    ),
                ),
                (
                    "property",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="units",
                        to="properties.property",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Tenancy",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("started_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("ended_at", models.DateTimeField(blank=True, null=True)),
                (
                    "unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="tenancies",
                        to="properties.unit",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Membership",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "role",
                    models.CharField(
                        choices=[
                            ("holder", "Holder"),
                            ("household", "Household"),
                            ("staff", "Staff"),
                        ],
                        max_length=9,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("invited", "Invited"),
                            ("active", "Active"),
                            ("removed", "Removed"),
                        ],
                        default="invited",
                        max_length=7,
                    ),
                ),
                ("invite_expires_at", models.DateTimeField(blank=True, null=True)),
                ("show_name_on_panel", models.BooleanField(default=False)),
                ("dnd_enabled", models.BooleanField(default=False)),
                ("dnd_schedule_start", models.TimeField(blank=True, null=True)),
                ("dnd_schedule_end", models.TimeField(blank=True, null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "invited_by",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="memberships",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "tenancy",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="memberships",
                        to="properties.tenancy",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("status", "removed"), _negated=True),
                        fields=("tenancy", "user"),
                        name="one_membership",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(
                            ("role", "holder"), models.Q(("status", "removed"), _negated=True)
                        ),
                        fields=("tenancy",),
                        name="one_holder",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("dnd_schedule_end", None), ("dnd_schedule_start", None)),
                            models.Q(
                                ("dnd_schedule_end__isnull", False),
                                ("dnd_schedule_start__isnull", False),
                                models.Q(
                                    ("dnd_schedule_start", models.F("dnd_schedule_end")),
                                    _negated=True,
                                ),
                            ),
                            _connector="OR",
                        ),
                        name="dnd_schedule_valid",
                    ),
                ],
            },
        ),
        migrations.AddIndex(
            model_name="unit",
            index=models.Index(fields=["property", "name"], name="properties__propert_01b063_idx"),
        ),
        migrations.AddConstraint(
            model_name="unit",
            constraint=models.UniqueConstraint(
                models.F("property"),
                django.db.models.functions.text.Lower("name"),
                name="unit_name_unique",
                violation_error_message="This property already has a unit with this name.",
            ),
        ),
        migrations.AddConstraint(
            model_name="unit",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_front_desk", True)),
                fields=("property",),
                name="one_front_desk",
                violation_error_message="This property already has a front desk.",
            ),
        ),
        migrations.AddConstraint(
            model_name="tenancy",
            constraint=models.UniqueConstraint(
                condition=models.Q(("ended_at", None)), fields=("unit",), name="one_current_tenancy"
            ),
        ),
    ]
