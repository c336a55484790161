"""The methods of FakeDiscogs over HTTP. A JSON body holds the method's keyword arguments."""

from dataclasses import asdict

from flask import Blueprint, request

from dev.fake_discogs.payloads import JsonObject
from dev.fake_discogs.views.context import get_fake

NO_CONTENT = ("", 204)

blueprint = Blueprint("control", __name__, url_prefix="/control")


@blueprint.errorhandler(TypeError)
@blueprint.errorhandler(LookupError)
def report_invalid_argument(error: Exception) -> tuple[JsonObject, int]:
    return {"message": repr(error)}, 400


@blueprint.post("/reset")
def reset_state() -> tuple[str, int]:
    get_fake().reset()
    return NO_CONTENT


@blueprint.post("/accounts")
def copy_account() -> JsonObject:
    return {"username": get_fake().copy_account(**request.get_json())}


@blueprint.post("/accounts/<username>/token")
def create_access_token(username: str) -> JsonObject:
    return get_fake().create_access_token(username)._asdict()


@blueprint.post("/accounts/<username>/revoke")
def revoke_tokens(username: str) -> tuple[str, int]:
    get_fake().revoke_tokens(username)
    return NO_CONTENT


@blueprint.post("/accounts/<username>/remove-item")
def remove_item(username: str) -> tuple[str, int]:
    get_fake().remove_item(username, **request.get_json())
    return NO_CONTENT


@blueprint.post("/prices")
def set_price() -> tuple[str, int]:
    get_fake().set_price(**request.get_json())
    return NO_CONTENT


@blueprint.post("/remove-seller-settings")
def remove_seller_settings() -> JsonObject:
    return {"id": get_fake().remove_seller_settings(**request.get_json()).id}


@blueprint.post("/faults")
def add_fault() -> JsonObject:
    return {"id": get_fake().add_fault(**request.get_json()).id}


@blueprint.delete("/faults/<fault_id>")
def remove_fault(fault_id: str) -> tuple[str, int]:
    get_fake().remove_fault(fault_id)
    return NO_CONTENT


@blueprint.post("/requests/search")
def list_requests() -> JsonObject:
    logged_requests = get_fake().list_requests(**request.get_json())
    return {"requests": [asdict(logged_request) for logged_request in logged_requests]}
