import hashlib

from django.db import migrations, models
from django.db.models.functions import Cast


def fill_pressing_keys(apps, schema_editor):
    records = apps.get_model("collection", "Record").objects
    records.filter(imported_release_id__isnull=False).update(
        imported_pressing_key=Cast("imported_release_id", models.TextField())
    )
    unmatched_records = records.filter(source="import", imported_release_id=None, release=None)
    rows = unmatched_records.values_list("id", "artist", "title", "label", "catno", "variant")
    for record_id, *values in rows.iterator():
        pressing_key = hashlib.sha256("\n".join(values).encode()).hexdigest()
        records.filter(id=record_id).update(imported_pressing_key=pressing_key)
    # PostgreSQL refuses to alter a table that has deferred constraint checks pending.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [("collection", "0005_record_artist_indexes")]

    operations = [
        migrations.AddField(
            model_name="record",
            name="imported_pressing_key",
            field=models.CharField(default="", max_length=64),
        ),
        migrations.RunPython(fill_pressing_keys, migrations.RunPython.noop),
        migrations.RemoveField(model_name="record", name="imported_release_id"),
    ]
