from django.urls import path

from ringwear.profiles.views import account, auth, blocks, follows, users

urlpatterns = [
    path("auth/start", auth.SignInStartView.as_view()),
    path("auth/verify", auth.SignInVerifyView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/deletion-blockers", account.DeletionBlockerListView.as_view()),
    path("account/handle-availability", account.HandleAvailabilityView.as_view()),
    path("blocks", blocks.BlockListView.as_view()),
    path("users/<slug:handle>", users.ProfileView.as_view()),
    path("users/<slug:handle>/records", users.PublicRecordListView.as_view()),
    path("users/<slug:handle>/follow", follows.FollowView.as_view()),
    path("users/<slug:handle>/followers", follows.FollowerListView.as_view()),
    path("users/<slug:handle>/following", follows.FolloweeListView.as_view()),
    path("users/<slug:handle>/block", blocks.BlockView.as_view()),
]
