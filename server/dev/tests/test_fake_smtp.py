import asyncio
from email.message import EmailMessage

import pytest
from aiosmtpd.smtp import Envelope
from flask import Flask

from dev.fake_smtp.inbox import Inbox
from dev.fake_smtp.views import create_blueprint


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def mail_client(inbox):
    app = Flask(__name__)
    app.register_blueprint(create_blueprint(inbox))
    return app.test_client()


def deliver_message(inbox, recipient, body):
    email = EmailMessage()
    email["Subject"] = "Your code"
    email.set_content(body)
    envelope = Envelope()
    envelope.rcpt_tos = [recipient]
    envelope.original_content = email.as_bytes()
    asyncio.run(inbox.handle_DATA(None, None, envelope))


def test_latest_returns_the_newest_message_for_the_address(inbox, mail_client):
    deliver_message(inbox, "ada@example.com", "first")
    deliver_message(inbox, "ada@example.com", "second")
    deliver_message(inbox, "eli@example.com", "third")

    response = mail_client.get("/mail/latest?to=Ada@example.com")

    assert response.json == {"subject": "Your code", "body": "second\n"}


def test_latest_is_not_found_without_a_message(mail_client):
    assert mail_client.get("/mail/latest?to=ada@example.com").status_code == 404


def test_inbox_page_shows_the_body_as_text(inbox, mail_client):
    deliver_message(inbox, "ada@example.com", "<b>123456</b>")

    assert "&lt;b&gt;123456" in mail_client.get("/mail").text
