from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0005_cover_change"),
        ("collection", "0006_imported_pressing_key"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="record",
            index=models.Index(
                condition=models.Q(("deleted", False)),
                fields=["owner", "release_assigned_at"],
                name="record_assignments",
            ),
        ),
    ]
