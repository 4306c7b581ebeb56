from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("properties", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="membership",
            name="invited_name",
            field=models.CharField(blank=True, max_length=60),
        ),
    ]
