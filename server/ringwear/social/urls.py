from django.urls import path

from ringwear.social.views import comments, posts, prompts

urlpatterns = [
    path("posts", posts.PostListView.as_view()),
    path("posts/<uuid:post_id>", posts.PostDetailView.as_view()),
    path("posts/<uuid:post_id>/like", posts.PostLikeView.as_view()),
    path("posts/<uuid:post_id>/comments", comments.CommentListView.as_view()),
    path("comments/<uuid:comment_id>", comments.CommentDetailView.as_view()),
    path("prompts/daily", prompts.DailyPromptView.as_view()),
    path("prompts/<uuid:prompt_id>", prompts.PromptDetailView.as_view()),
]
