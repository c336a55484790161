from django.core.management import call_command


def test_models_have_no_change_without_a_migration(db, capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"
