import { randomUUID } from 'node:crypto';

import { createListing } from './listings';
import { addRecord, type TestUser } from './users';

export const toTradeParams = (tradeId: string) => ({ params: { path: { trade_id: tradeId } } });

/** `proposer` offers "Embers" for the listed "Slow Burn" of `receiver`. */
export async function createProposal(proposer: TestUser, receiver: TestUser) {
  const listing = await createListing(receiver);
  const record = await addRecord(proposer, {
    artist: 'Eli Brandt Trio',
    title: 'Embers',
    media_grade: 'NM',
  });
  const tradeId = randomUUID();
  await proposer.api.POST('/trades', {
    body: {
      id: tradeId,
      listing_id: listing.id,
      offered_record_ids: [record.id],
      requested_record_ids: [listing.record_id],
    },
  });
  return { tradeId, offeredRecordId: record.id };
}

export async function acceptTrade(user: TestUser, tradeId: string): Promise<void> {
  await user.api.POST('/trades/{trade_id}/accept', {
    ...toTradeParams(tradeId),
    body: { version: 1 },
  });
}

export async function setTradeAddress(user: TestUser, tradeId: string): Promise<void> {
  await user.api.PUT('/trades/{trade_id}/address', {
    ...toTradeParams(tradeId),
    body: { name: 'Theo Marsh', line1: '4 Kirkgate', city: 'Leeds', country: 'GB' },
  });
}

export async function shipTrade(user: TestUser, tradeId: string): Promise<void> {
  await user.api.POST('/trades/{trade_id}/ship', {
    ...toTradeParams(tradeId),
    body: { tracking: 'RR 7302 1184 4 GB' },
  });
}
