from django.urls import include, path

from ringwear.common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("ringwear.common.api_docs")),
    path("", include("ringwear.media.urls")),
    path("", include("ringwear.catalog.urls")),
    path("", include("ringwear.collection.urls")),
    path("", include("ringwear.imports.urls")),
    path("", include("ringwear.valuations.urls")),
    path("", include("ringwear.notifications.urls")),
    path("", include("ringwear.payments.urls")),
    path("", include("ringwear.social.urls")),
    path("", include("ringwear.market.urls")),
    path("", include("ringwear.chat.urls")),
    path("", include("ringwear.discovery.urls")),
    path("", include("ringwear.moderation.urls")),
    path("", include("ringwear.profiles.urls")),
]

handler400 = "ringwear.common.errors.handle_bad_request"
handler404 = "ringwear.common.errors.handle_unknown_path"
handler500 = "ringwear.common.errors.handle_server_error"
