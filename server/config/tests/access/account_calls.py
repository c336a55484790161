from config.tests.access.operations import Call, allow_everyone, allow_owner, allow_signed_in
from ringwear.media.tests.test_uploads import encode_image

ACCOUNT_CALLS = {
    "get_health": Call("/health", allow_everyone(204)),
    "start_sign_in": Call("/auth/start", allow_everyone(204), {"email": "{owner.email}"}),
    "verify_sign_in": Call(
        "/auth/verify", allow_everyone(), {"email": "{owner.email}", "code": "{sign_in_code}"}
    ),
    "refresh_tokens": Call("/auth/refresh", allow_everyone(), {"refresh": "{refresh_token}"}),
    "sign_out": Call("/auth/sign-out", allow_everyone(204), {"refresh": "{refresh_token}"}),
    "get_account": Call("/account", allow_signed_in()),
    "update_account": Call("/account", allow_owner(others=400), {"avatar_id": "{photos[0].id}"}),
    # The owner has an open order.
    "delete_account": Call("/account", allow_owner(409, others=204), rows=["paid_sale"]),
    "get_deletion_blockers": Call(
        "/account/deletion-blockers", allow_signed_in(), rows=["paid_sale"]
    ),
    "get_handle_availability": Call("/account/handle-availability?handle=mara", allow_signed_in()),
    "create_media": Call("/media", allow_signed_in(201), {"id": "{new_id}"}, encode_image()),
    "get_media_file": Call("/media/files/{uploaded_photo.key}.jpg", allow_everyone()),
    "list_notifications": Call("/notifications", allow_signed_in(), rows=["paid_sale"]),
    "mark_notifications_read": Call(
        "/notifications/read", allow_signed_in(204), {"until": "{now:%FT%TZ}"}
    ),
    "count_unread_notifications": Call("/notifications/unread-count", allow_signed_in()),
    "get_notification_settings": Call("/notifications/settings", allow_signed_in()),
    "update_notification_settings": Call(
        "/notifications/settings", allow_signed_in(), {"likes": False}
    ),
}
