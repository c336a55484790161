import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getData } from './api';
import { addRecord, type TestUser } from './users';
import { ROOT_DIRECTORY } from '../../dev/scripts/server';
import type { components } from '../../src/services/api/schema';

async function uploadPhoto(user: TestUser): Promise<string> {
  const id = randomUUID();
  const form = new FormData();
  form.append('id', id);
  form.append(
    'file',
    new Blob([await readFile(path.join(ROOT_DIRECTORY, 'assets/icon.png'))]),
    'photo.png',
  );
  await user.api.POST('/media', { body: { id, file: '' }, bodySerializer: () => form });
  return id;
}

/** Lists a VG+ record at 20.00 with shipping of 5.00. Without `record_id`, it adds the record. */
export async function createListing(
  user: TestUser,
  terms: Partial<components['schemas']['ListingCreateRequest']> = {},
) {
  const recordId =
    terms.record_id ?? (await addRecord(user, { artist: 'June Okafor', title: 'Slow Burn' })).id;
  return getData(
    user.api.POST('/listings', {
      body: {
        id: randomUUID(),
        record_id: recordId,
        kind: 'both',
        price: '20.00',
        shipping_price: '5.00',
        country: 'NL',
        media_grade: 'VG+',
        sleeve_grade: 'VG',
        photo_ids: [await uploadPhoto(user), await uploadPhoto(user)],
        ...terms,
      },
    }),
  );
}
