from django.db import migrations, models

# Both branches have the same column types, so that PostgreSQL merges their indexes in order.
CREATE_VIEW = """
CREATE VIEW history_entry AS
SELECT id, 'call_started'::varchar(12) AS origin, started_at AS at, property_id, tenancy_id,
       entrance_id, id AS call_id, NULL::uuid AS unlock_event_id
FROM calls_call
UNION ALL
SELECT id, source::varchar(12), at, property_id, tenancy_id, entrance_id, NULL::uuid, id
FROM entrances_unlockevent
"""


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("calls", "0001_initial"),
        ("entrances", "0001_initial"),
    ]

    operations = [
        migrations.RunSQL(CREATE_VIEW, "DROP VIEW history_entry"),
        migrations.CreateModel(
            name="HistoryEntry",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("origin", models.CharField(max_length=12)),
                ("at", models.DateTimeField()),
            ],
            options={
                "verbose_name_plural": "history entries",
                "db_table": "history_entry",
                "managed": False,
            },
        ),
    ]
