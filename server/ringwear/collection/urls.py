from django.urls import path

from ringwear.collection.views import gear, records, spins, sync

urlpatterns = [
    path("records", records.RecordListView.as_view()),
    path("records/bulk-delete", records.RecordBulkDeleteView.as_view()),
    path("records/<uuid:record_id>", records.RecordDetailView.as_view()),
    path("records/<uuid:record_id>/photos", records.RecordPhotoListView.as_view()),
    path(
        "records/<uuid:record_id>/photos/<uuid:media_id>", records.RecordPhotoDetailView.as_view()
    ),
    path("gear", gear.GearListView.as_view()),
    path("gear/<uuid:gear_id>", gear.GearDetailView.as_view()),
    path("spins", spins.SpinListView.as_view()),
    path("spins/<uuid:spin_id>", spins.SpinDetailView.as_view()),
    path("sync", sync.SyncView.as_view()),
]
