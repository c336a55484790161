from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import Q

from ringwear.accounts.models import Role, User
from ringwear.moderation.services.roles import set_role


class Command(BaseCommand):
    help = "Grant the moderator role, or revoke it with the role `user`."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("account", help="A handle or an e-mail address.")
        parser.add_argument("role", choices=Role.values)

    def handle(self, *args: Any, **options: Any) -> None:
        account, role = options["account"].lower(), Role(options["role"])
        users = User.objects.filter(Q(handle=account) | Q(email=account), setup_completed=True)
        if not (user := users.first()):
            raise CommandError("account matches no user who has completed setup.")
        if role == Role.MODERATOR and user.suspended_at:
            raise CommandError("account is suspended. Lift the suspension first.")
        set_role(user, role)
        self.stdout.write(f"{user.handle} has the role {role}.")
