from django.urls import path, re_path

from ringwear.media.views import MediaFileView, MediaListView

urlpatterns = [
    path("media", MediaListView.as_view()),
    re_path(r"^media/files/(?P<file_name>[0-9a-z-]{32,42}\.jpg)$", MediaFileView.as_view()),
]
