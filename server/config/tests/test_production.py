"""Runs a copy of the server that has no dev directory, under the production settings."""

import os
import shutil
import socket
import subprocess
import sys

import pytest
import requests
from cryptography.fernet import Fernet
from django.core.management.utils import get_random_secret_key
from django.db import connection


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory, pytestconfig):
    directory = tmp_path_factory.mktemp("release")
    for name in ("config", "ringwear"):
        shutil.copytree(pytestconfig.rootpath / name, directory / name)
    for name in ("manage.py", "openapi.yaml"):
        shutil.copy(pytestconfig.rootpath / name, directory)
    return directory


@pytest.fixture
def environment(db):
    database_name = connection.settings_dict["NAME"]
    server_url = os.environ["DATABASE_URL"].rsplit("/", 1)[0]
    return {
        "SECRET_KEY": f"x{get_random_secret_key()}",
        "TOKEN_ENCRYPTION_KEY": Fernet.generate_key().decode(),
        "PUBLIC_URL": "https://api.ringwear.example",
        "DATABASE_URL": f"{server_url}/{database_name}",
        "REDIS_URL": os.environ["REDIS_URL"],
        "EMAIL_URL": "smtp://127.0.0.1:1",
        "FROM_EMAIL": "hello@ringwear.example",
        "PROXY_COUNT": "1",
    }


def run_deployment_check(directory, environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=directory, env=environment, capture_output=True, text=True)


def test_deployment_check_passes(release_directory, environment):
    result = run_deployment_check(release_directory, environment)

    assert result.returncode == 0, result.stderr


def test_deployment_check_passes_with_a_media_bucket(release_directory, environment):
    result = run_deployment_check(release_directory, environment | {"MEDIA_BUCKET": "photos"})

    assert result.returncode == 0, result.stderr


def test_missing_secret_stops_the_server_and_is_named(release_directory, environment):
    del environment["TOKEN_ENCRYPTION_KEY"]

    result = run_deployment_check(release_directory, environment)

    assert result.returncode != 0
    assert "TOKEN_ENCRYPTION_KEY" in result.stderr


def test_server_answers_its_health_check_and_serves_the_api_docs(release_directory, environment):
    headers = {"Host": "api.ringwear.example", "X-Forwarded-Proto": "https"}
    # Requests wait in the socket's backlog until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        server = subprocess.Popen(
            [
                sys.executable,
                "-m",
                "uvicorn",
                "config.asgi:application",
                "--lifespan",
                "off",
                "--fd",
                str(listener.fileno()),
            ],
            cwd=release_directory,
            env=environment,
            pass_fds=[listener.fileno()],
        )
        try:
            statuses = [
                requests.get(
                    base_url + path, headers=headers, timeout=60, allow_redirects=False
                ).status_code
                for path in ("/health", "/docs", "/docs/openapi.yaml", "/docs/redoc.js")
            ]
        finally:
            server.kill()
            server.wait()

    assert statuses == [204, 200, 200, 200]
