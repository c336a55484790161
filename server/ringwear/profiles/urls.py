from django.urls import path

from ringwear.profiles.views import account, auth

urlpatterns = [
    path("auth/start", auth.SignInStartView.as_view()),
    path("auth/verify", auth.SignInVerifyView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/handle-availability", account.HandleAvailabilityView.as_view()),
]
