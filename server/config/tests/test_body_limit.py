from asgiref.sync import async_to_sync

from config.body_limit import MEGABYTE, limit_body_size


def get_response_status(path, headers):
    messages = []

    async def accept_request(scope, receive, send):
        await send({"status": 200})

    async def record_message(message):
        messages.append(message)

    scope = {"type": "http", "path": path, "headers": headers}
    async_to_sync(limit_body_size(accept_request))(scope, None, record_message)
    return messages[0]["status"]


def test_oversized_body_is_refused_without_being_read():
    assert get_response_status("/records", [(b"content-length", b"%d" % (3 * MEGABYTE))]) == 413


def test_upload_path_allows_a_larger_body():
    assert get_response_status("/media", [(b"content-length", b"%d" % (15 * MEGABYTE))]) == 200


def test_body_of_unstated_length_is_refused():
    assert get_response_status("/media", [(b"transfer-encoding", b"chunked")]) == 411
