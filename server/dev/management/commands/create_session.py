import json
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from ringwear.accounts.models import User
from ringwear.accounts.services.sessions import create_session


class Command(BaseCommand):
    help = (
        "Print the tokens of a new session as JSON. Parallel tests use it for a shared login, "
        "where each e-mailed code would replace the previous one."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(json.dumps(create_session(User.objects.get(email=options["email"]))))
