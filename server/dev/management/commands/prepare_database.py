from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, migrate and seed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="First drop the database and its queued tasks."
        )
        parser.add_argument("--no-seed", action="store_true")

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = str(connection.settings_dict["NAME"])
        with connect_to_redis() as redis, connect_to_postgres() as postgres:
            if options["reset"]:
                drop_database(postgres, database_name)
                for key in redis.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*", count=1000):
                    redis.delete(key)
            create_missing_database(postgres, database_name)
        call_command("migrate", verbosity=0)
        if not options["no_seed"]:
            call_command("seed")


def connect_to_redis() -> Redis:
    redis = Redis.from_url(settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        redis.ping()
    except RedisError as error:
        raise CommandError(f"Redis does not answer at REDIS_URL: {error}") from error
    return redis


def connect_to_postgres() -> psycopg.Connection[Any]:
    """Connect to the maintenance database of the server that DATABASE_URL names."""
    database = connection.settings_dict
    try:
        return psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            autocommit=True,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL does not answer at DATABASE_URL: {reason}") from error


def drop_database(postgres: psycopg.Connection[Any], database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    postgres.execute(statement.format(sql.Identifier(database_name)))


def create_missing_database(postgres: psycopg.Connection[Any], database_name: str) -> None:
    query = "SELECT 1 FROM pg_database WHERE datname = %s"
    if postgres.execute(query, [database_name]).fetchone() is None:
        postgres.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
