"""A blocking WebSocket client, and real servers on loopback for it to reach."""

import json
import os
import socket
import subprocess
import sys
import uuid
from contextlib import contextmanager
from threading import Thread
from urllib.parse import urlsplit

import pytest
import uvicorn
from django.conf import settings
from django.db import connection
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from config.asgi import application
from ringwear.accounts.services.sessions import create_session

TIMEOUT_SECONDS = 60


def get_socket_url(listener):
    return f"ws://127.0.0.1:{listener.getsockname()[1]}/chat"


@contextmanager
def run_server_thread():
    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield get_socket_url(listener)
        server.should_exit = True
        thread.join()


@contextmanager
def run_server_process():
    """The listener exists before the process does, so an early connection waits for it."""
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "REDIS_KEY_PREFIX": settings.REDIS_KEY_PREFIX,
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = ["--fd", str(listener.fileno()), "--lifespan", "off", "--log-level", "warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
            cwd=settings.BASE_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
        try:
            yield get_socket_url(listener)
        finally:
            process.kill()
            process.wait()


class ChatClient:
    def __init__(self, websocket):
        self.websocket = websocket

    def send(self, event_type, **fields):
        self.websocket.send(json.dumps({"type": event_type, **fields}, default=str))

    def receive(self, event_type):
        """Return the next event of event_type, skipping all others."""
        while True:
            event = json.loads(self.websocket.recv(TIMEOUT_SECONDS))
            if event["type"] == event_type:
                return event

    def receive_text(self):
        return self.receive("message")["message"]["text"]

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closure:
            self.receive("no such event")
        return closure.value.rcvd.code

    def join(self, conversation):
        self.send("join", conversation_id=conversation.id)
        return self.receive("joined")

    def send_text(self, conversation, text):
        message_id = str(uuid.uuid4())
        self.send("message", id=message_id, conversation_id=conversation.id, text=text)
        return message_id


@contextmanager
def open_chat_client(url, user=None, conversation=None):
    """Connect, then authenticate as user and join conversation where they are given."""
    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None) as websocket:
        client = ChatClient(websocket)
        if user:
            client.send("authenticate", token=create_session(user)["access"])
        if conversation:
            client.join(conversation)
        yield client
