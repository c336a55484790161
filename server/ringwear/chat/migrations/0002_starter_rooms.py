from django.db import migrations

# Name, topic and genres. Every genre has at least one room.
STARTER_ROOMS = [
    ("Spiritual Jazz", "Modal, free and cosmic jazz, and the labels that pressed it.", ["Jazz"]),
    ("Soul 45s", "Funk, northern soul and the B-sides that beat the A.", ["Funk / Soul"]),
    ("After Hours", "House, techno, ambient and white labels.", ["Electronic"]),
    ("Loud Guitars", "From garage and psych to post-punk and metal.", ["Rock"]),
    ("Sound System", "Roots, dub, rocksteady and Jamaican pressings.", ["Reggae"]),
    ("Breaks and Samples", "Hip hop on wax, and the records behind the beats.", ["Hip Hop", "Funk / Soul"]),
    ("Front Porch", "Blues, folk and country, from 78s to new voices.", ["Blues", "Folk, World, & Country"]),
    ("Tropical Grooves", "Salsa, cumbia, MPB, highlife and Afrobeat.", ["Latin", "Folk, World, & Country"]),
    ("Concert Hall", "Orchestras, brass bands and golden-age stereo.", ["Classical", "Brass & Military"]),
    ("Perfect Pop", "Girl groups, synth-pop, city pop and this year's variants.", ["Pop"]),
    ("Soundtracks and Oddities", "Scores, library music, spoken word and story records.", ["Stage & Screen", "Non-Music", "Children's"]),
    ("Setup and Care", "Turntables, cartridges, cleaning and storage.", []),
]  # fmt: skip


def create_starter_rooms(apps, schema_editor):
    for name, topic, genres in STARTER_ROOMS:
        apps.get_model("chat", "Room").objects.get_or_create(
            name=name, defaults={"topic": topic, "genres": genres}
        )


class Migration(migrations.Migration):
    dependencies = [("chat", "0001_initial")]

    operations = [migrations.RunPython(create_starter_rooms, migrations.RunPython.noop)]
