from config.tests.access.operations import Call, allow_owner, allow_signed_in

COLLECTION_CALLS = {
    "start_catalog_link": Call(
        "/catalog/link/start", allow_signed_in(), {"return_url": "ringwear://discogs-link"}
    ),
    "complete_catalog_link": Call(
        "/catalog/link",
        allow_owner(others=409),
        {"attempt_id": "{link_consent[attempt_id]}", "verifier": "{link_consent[verifier]}"},
    ),
    "delete_catalog_link": Call("/catalog/link", allow_signed_in(204)),
    "search_catalog": Call("/catalog/search?q=blue", allow_signed_in()),
    "get_release": Call("/releases/{record.release_id}", allow_signed_in()),
    "get_changes": Call("/sync", allow_signed_in(), rows=["record_photo", "gear", "spin"]),
    "list_records": Call("/records", allow_signed_in(), rows=["record_photo"]),
    "create_record": Call(
        "/records",
        allow_signed_in(201),
        {"id": "{new_id}", "artist": "Ada Marlowe", "title": "Blue Hours"},
    ),
    # The bulk routes answer 200 and leave out the records of other users.
    "update_records": Call(
        "/records", allow_signed_in(), {"record_ids": ["{record.id}"], "shelf_location": "A1"}
    ),
    "delete_records": Call(
        "/records/bulk-delete", allow_signed_in(), {"record_ids": ["{record.id}"]}
    ),
    "get_record": Call("/records/{record.id}", allow_owner()),
    "update_record": Call("/records/{record.id}", allow_owner(), {"notes": "Signed"}),
    "delete_record": Call("/records/{record.id}", allow_owner(204)),
    "add_record_photo": Call(
        "/records/{record.id}/photos", allow_owner(201), {"media_id": "{photos[0].id}"}
    ),
    "remove_record_photo": Call("/records/{record.id}/photos/{record_photo.id}", allow_owner(204)),
    "list_gear": Call("/gear", allow_signed_in(), rows=["gear"]),
    "create_gear": Call(
        "/gear",
        allow_owner(201, others=400),
        {"id": "{new_id}", "type": "amp", "brand": "Quad", "photo_id": "{photos[0].id}"},
    ),
    "get_gear": Call("/gear/{gear.id}", allow_owner()),
    "update_gear": Call("/gear/{gear.id}", allow_owner(), {"brand": "Rega"}),
    "delete_gear": Call("/gear/{gear.id}", allow_owner(204)),
    "list_spins": Call("/spins", allow_signed_in(), rows=["spin"]),
    "create_spin": Call(
        "/spins",
        allow_owner(201),
        {
            "id": "{new_id}",
            "record_id": "{record.id}",
            "played_at": "{now:%FT%TZ}",
            "local_date": "{today}",
        },
    ),
    "delete_spin": Call("/spins/{spin.id}", allow_owner(204)),
    "list_imports": Call("/imports", allow_signed_in(), rows=["import_job"]),
    # Only the owner has linked a Discogs account.
    "start_import": Call("/imports", allow_owner(201, others=409), {"id": "{new_id}"}),
    "get_import": Call("/imports/{import_job.id}", allow_owner()),
    "cancel_import": Call("/imports/{paused_import_job.id}/cancel", allow_owner()),
    "resume_import": Call("/imports/{paused_import_job.id}/resume", allow_owner()),
    "list_skipped_items": Call(
        "/imports/{import_job.id}/skipped-items?reason=extra_copy", allow_owner()
    ),
    "add_skipped_items": Call(
        "/imports/{import_job.id}/skipped-items/add", allow_owner(), {"reason": "extra_copy"}
    ),
    "export_collection": Call("/collection/export", allow_signed_in(), rows=["record"]),
    "get_collection_value": Call("/collection/value", allow_signed_in(), rows=["valuation"]),
    "get_value_history": Call("/collection/value/history", allow_signed_in(), rows=["valuation"]),
    "get_movers": Call("/collection/value/movers", allow_signed_in(), rows=["valuation"]),
    "list_valuations": Call("/valuations", allow_signed_in(), rows=["valuation"]),
    "list_price_changes": Call(
        "/valuations/{record.release_id}/changes", allow_signed_in(), rows=["valuation"]
    ),
    "price_release": Call("/valuations/{record.release_id}/refresh", allow_signed_in()),
}
