import pkgutil
from datetime import timedelta
from importlib import import_module
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from dev import seed
from ringwear.accounts.models import User


class Command(BaseCommand):
    help = "Create the test login and run every step of dev.seed, unless the login exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        user, is_created = User.objects.get_or_create(
            email=seed.TEST_LOGIN_EMAIL,
            defaults={
                "handle": "mara_spins",
                "bio": "Modal jazz, Afrobeat and anything with a good sleeve.",
                "genres": ["Jazz", "Electronic", "Funk / Soul"],
                "setup_completed": True,
                "created_at": timezone.now() - timedelta(days=3 * 365),
            },
        )
        if not is_created:
            return
        module_names = [module.name for module in pkgutil.iter_modules(seed.__path__)]
        for module_name in sorted(name for name in module_names if name.startswith("step_")):
            self.stdout.write(f"Seeding {module_name}")
            import_module(f"{seed.__name__}.{module_name}").seed_data(user)
