import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

COPY_PRICE_TIMES = "UPDATE valuations_valuation SET prices_changed_at = updated_at"
COPY_RECORD_STATES = """
INSERT INTO valuations_recordbaseline (record_id, release_id, media_grade, value)
SELECT key::uuid, (value ->> 0)::integer, value ->> 1, (value ->> 2)::bigint
FROM valuations_snapshotbaseline, jsonb_each(records)
"""
COPY_TOTALS = """
UPDATE valuations_snapshotbaseline
SET total_value = (SELECT coalesce(sum((value ->> 2)::bigint), 0) / 100 FROM jsonb_each(records))
"""


class Migration(migrations.Migration):
    dependencies = [
        ("collection", "0006_imported_pressing_key"),
        ("valuations", "0002_lookup_indexes"),
    ]

    operations = [
        migrations.AddField(
            model_name="valuation",
            name="prices_changed_at",
            field=models.DateTimeField(db_index=True, default=django.utils.timezone.now),
            preserve_default=False,
        ),
        migrations.CreateModel(
            name="RecordBaseline",
            fields=[
                (
                    "record",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="baseline",
                        serialize=False,
                        to="collection.record",
                    ),
                ),
                ("release_id", models.IntegerField(null=True)),
                (
                    "media_grade",
                    models.CharField(
                        choices=[
                            ("M", "Mint"),
                            ("NM", "Near Mint"),
                            ("VG+", "Very Good Plus"),
                            ("VG", "Very Good"),
                            ("G+", "Good Plus"),
                            ("G", "Good"),
                            ("F", "Fair"),
                            ("P", "Poor"),
                        ],
                        max_length=10,
                        null=True,
                    ),
                ),
                ("value", models.BigIntegerField(null=True)),
            ],
        ),
        migrations.AddField(
            model_name="snapshotbaseline",
            name="total_value",
            field=models.DecimalField(decimal_places=2, default=0, max_digits=14),
            preserve_default=False,
        ),
        # Version 0 makes the history compare every record until the next snapshot.
        migrations.AddField(
            model_name="snapshotbaseline",
            name="version",
            field=models.BigIntegerField(default=0),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="snapshotbaseline",
            name="read_at",
            field=models.DateTimeField(default=django.utils.timezone.now),
            preserve_default=False,
        ),
        # PostgreSQL refuses to alter a table that has deferred constraint checks pending.
        migrations.RunSQL(
            [COPY_PRICE_TIMES, COPY_RECORD_STATES, COPY_TOTALS, "SET CONSTRAINTS ALL IMMEDIATE"]
        ),
        migrations.RemoveField(model_name="snapshotbaseline", name="records"),
    ]
