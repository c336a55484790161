from django.urls import path

from ringwear.chat.views import rooms

urlpatterns = [
    path("rooms", rooms.RoomListView.as_view()),
    path("rooms/<uuid:room_id>", rooms.RoomView.as_view()),
    path("rooms/<uuid:room_id>/membership", rooms.RoomMembershipView.as_view()),
    path("rooms/<uuid:room_id>/members", rooms.RoomMemberListView.as_view()),
]
