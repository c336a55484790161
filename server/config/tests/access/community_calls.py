from config.tests.access.operations import Call, allow_owner, allow_signed_in, allow_unblocked

COMMUNITY_CALLS = {
    "get_profile": Call("/users/{owner.handle}", allow_unblocked()),
    "list_followers": Call("/users/{owner.handle}/followers", allow_unblocked(), rows=["follows"]),
    "list_following": Call("/users/{owner.handle}/following", allow_unblocked(), rows=["follows"]),
    "list_public_records": Call(
        "/users/{owner.handle}/records", allow_unblocked(), rows=["record"]
    ),
    "follow_user": Call("/users/{owner.handle}/follow", allow_unblocked(204, owner=400)),
    "unfollow_user": Call("/users/{owner.handle}/follow", allow_unblocked(204)),
    "block_user": Call("/users/{owner.handle}/block", allow_unblocked(204, owner=400)),
    "unblock_user": Call("/users/{owner.handle}/block", allow_signed_in(204)),
    "list_blocked_users": Call("/blocks", allow_signed_in()),
    "list_posts": Call("/posts?author={post.author.handle}", allow_unblocked()),
    "create_post": Call(
        "/posts",
        allow_owner(201, others=400),
        {"id": "{new_id}", "text": "Side B.", "record_id": "{record.id}"},
    ),
    "get_post": Call("/posts/{post.id}", allow_unblocked()),
    "delete_post": Call("/posts/{post.id}", allow_owner(204)),
    "like_post": Call("/posts/{post.id}/like", allow_unblocked()),
    "unlike_post": Call("/posts/{post.id}/like", allow_unblocked()),
    "list_comments": Call("/posts/{post.id}/comments", allow_unblocked(), rows=["post_comment"]),
    "create_comment": Call(
        "/posts/{post.id}/comments", allow_unblocked(201), {"id": "{new_id}", "text": "Lovely."}
    ),
    "delete_comment": Call("/comments/{comment.id}", allow_owner(204)),
    "get_daily_prompt": Call("/prompts/daily?date={today}", allow_signed_in()),
    "get_prompt": Call("/prompts/{prompt.id}", allow_signed_in()),
    "get_suggestions": Call("/discover", allow_signed_in(), rows=["record", "room"]),
    "search_everything": Call("/search?q=blue", allow_signed_in(), rows=["record", "listing"]),
    # 426 asks for a WebSocket upgrade. The socket authenticates with its first frame.
    "open_chat_socket": Call("/chat", allow_signed_in(426)),
    "list_rooms": Call("/rooms", allow_signed_in(), rows=["room"]),
    "get_room": Call("/rooms/{room.id}", allow_signed_in()),
    "list_room_members": Call("/rooms/{room.id}/members", allow_signed_in()),
    "join_room": Call("/rooms/{room.id}/membership", allow_signed_in()),
    "leave_room": Call("/rooms/{room.id}/membership", allow_signed_in()),
    "list_messages": Call("/conversations/{thread.id}/messages", allow_owner()),
    "list_message_changes": Call("/conversations/{thread.id}/changes?after=0", allow_owner()),
    "delete_message": Call("/messages/{room_message.id}", allow_owner(204)),
    "list_threads": Call("/threads", allow_signed_in(), rows=["thread"]),
    "count_unread_messages": Call("/threads/unread-count", allow_signed_in()),
    "open_thread": Call(
        "/threads",
        allow_unblocked(owner=404),
        {"listing_id": "{listing.id}", "counterparty_id": "{owner.id}"},
    ),
    "get_thread": Call("/threads/{thread.id}", allow_owner()),
    "mark_thread_read": Call("/threads/{thread.id}/read", allow_owner(204), {"number": 1}),
}
