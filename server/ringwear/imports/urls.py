from django.urls import path

from ringwear.imports.views import export, job_list, jobs, releases

urlpatterns = [
    path("collection/export", export.CollectionExportView.as_view()),
    path("imports", job_list.ImportListView.as_view()),
    path("imports/<uuid:job_id>", jobs.ImportDetailView.as_view()),
    path("imports/<uuid:job_id>/resume", jobs.ImportResumeView.as_view()),
    path("imports/<uuid:job_id>/cancel", jobs.ImportCancelView.as_view()),
    path("imports/<uuid:job_id>/skipped-items", jobs.SkippedItemListView.as_view()),
    path("imports/<uuid:job_id>/skipped-items/add", jobs.SkippedItemAddView.as_view()),
    path("releases/<int:release_id>", releases.ReleaseDetailView.as_view()),
]
