import type { Schemas } from '@/core/types';
import type { Operation } from '@/db/outbox';
import { type ApiClient, unwrap, unwrapVerified } from '@/services/api/client';

/** Sends the API call of `operation`, and returns what the server rejected of a bulk call. */
export async function sendOperation(
  api: ApiClient,
  operation: Operation,
  editedAt: string,
): Promise<Schemas['RecordBulkResult'] | undefined> {
  if (operation.type === 'updateRecords') {
    const body = { ...operation.changes, record_ids: operation.recordIds, edited_at: editedAt };
    return unwrapVerified(api.PATCH('/records', { body }), 'rejected_record_ids');
  }
  if (operation.type === 'deleteRecords') {
    const body = { record_ids: operation.recordIds };
    return unwrapVerified(api.POST('/records/bulk-delete', { body }), 'rejected_record_ids');
  }
  const call = callApi(api, operation, editedAt);
  await unwrap<unknown>(call);
  // A deletion has no body. Every other call returns the row.
  if ((await call).response.status !== 204) await unwrapVerified<unknown>(call, 'id');
  return undefined;
}

function callApi(
  api: ApiClient,
  operation: Exclude<Operation, { recordIds: string[] }>,
  editedAt: string,
) {
  switch (operation.type) {
    case 'createRecord':
      return api.POST('/records', {
        body: { ...operation.fields, id: operation.recordId, edited_at: editedAt },
      });
    case 'updateRecord':
      return api.PATCH('/records/{record_id}', {
        params: { path: { record_id: operation.recordId } },
        body: { ...operation.changes, edited_at: editedAt },
      });
    case 'deleteRecord':
      return api.DELETE('/records/{record_id}', {
        params: { path: { record_id: operation.recordId } },
      });
    case 'addRecordPhoto':
      return api.POST('/records/{record_id}/photos', {
        params: { path: { record_id: operation.recordId } },
        body: { media_id: operation.mediaId },
      });
    case 'removeRecordPhoto':
      return api.DELETE('/records/{record_id}/photos/{media_id}', {
        params: { path: { record_id: operation.recordId, media_id: operation.mediaId } },
      });
    case 'createGear':
      return api.POST('/gear', {
        body: { ...operation.fields, id: operation.gearId, edited_at: editedAt },
      });
    case 'updateGear':
      return api.PATCH('/gear/{gear_id}', {
        params: { path: { gear_id: operation.gearId } },
        body: { ...operation.changes, edited_at: editedAt },
      });
    case 'deleteGear':
      return api.DELETE('/gear/{gear_id}', { params: { path: { gear_id: operation.gearId } } });
    case 'createSpin':
      return api.POST('/spins', {
        body: {
          id: operation.spinId,
          record_id: operation.recordId,
          played_at: operation.playedAt,
          local_date: operation.localDate,
          utc_offset_minutes: -new Date().getTimezoneOffset(),
        },
      });
    case 'deleteSpin':
      return api.DELETE('/spins/{spin_id}', { params: { path: { spin_id: operation.spinId } } });
  }
}
