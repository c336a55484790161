from ringwear.accounts.models import Session
from ringwear.accounts.services.sessions import decode_refresh_token, revoke_session
from ringwear.chat.services.sockets import disconnect_user


def sign_out(refresh: str) -> None:
    """Revoke the session of refresh and close its user's sockets. Other devices reconnect."""
    session = Session.objects.filter(id=decode_refresh_token(refresh)["session_id"]).first()
    revoke_session(refresh)
    if session:
        disconnect_user(session.user_id)
