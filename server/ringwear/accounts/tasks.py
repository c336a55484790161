from celery import shared_task

from ringwear.accounts.services.sessions import delete_expired_sessions
from ringwear.accounts.services.sign_in import delete_expired_codes


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
