from django.contrib.postgres.operations import CreateCollation, UnaccentExtension
from django.db import migrations


class Migration(migrations.Migration):
    initial = True

    operations = [
        CreateCollation("natural_order", provider="icu", locale="und-u-kn-true"),
        UnaccentExtension(),
    ]
