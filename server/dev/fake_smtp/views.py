"""The inbox over HTTP: a page for people and the latest message for tests."""

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue

from dev.fake_smtp.inbox import Inbox


def create_blueprint(inbox: Inbox) -> Blueprint:
    blueprint = Blueprint("mail", __name__, url_prefix="/mail", template_folder="templates")

    @blueprint.get("")
    def show_inbox() -> str:
        return render_template("inbox.html", messages=inbox.list_messages())

    @blueprint.get("/latest")
    def get_latest_message() -> ResponseReturnValue:
        address = request.args["to"]
        message = inbox.find_latest_message(address)
        if message is None:
            return {"message": f"No message was sent to {address!r}."}, 404
        return {"subject": message.subject, "body": message.body}

    return blueprint
