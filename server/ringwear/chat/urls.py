from django.urls import path

from ringwear.chat.views import conversations, rooms, threads

urlpatterns = [
    path("chat", conversations.SocketView.as_view()),
    path("conversations/<uuid:conversation_id>/messages", conversations.HistoryView.as_view()),
    path("conversations/<uuid:conversation_id>/changes", conversations.ChangesView.as_view()),
    path("messages/<uuid:message_id>", conversations.MessageView.as_view()),
    path("rooms", rooms.RoomListView.as_view()),
    path("rooms/<uuid:room_id>", rooms.RoomView.as_view()),
    path("rooms/<uuid:room_id>/membership", rooms.RoomMembershipView.as_view()),
    path("rooms/<uuid:room_id>/members", rooms.RoomMemberListView.as_view()),
    path("threads", threads.ThreadListView.as_view()),
    path("threads/unread-count", threads.UnreadCountView.as_view()),
    path("threads/<uuid:thread_id>", threads.ThreadView.as_view()),
    path("threads/<uuid:thread_id>/read", threads.ThreadReadView.as_view()),
]
