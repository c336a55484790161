import type { Spin } from '@/core/types';
import { renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { buildRecord } from '@dev/api/rows';

export const TODAY = '2027-01-20';
export const YESTERDAY = '2027-01-19';
export const RECORD = buildRecord();

/** Opens Listening at 18:00 on TODAY, for a collection of RECORD unless `records` is given. */
export function openListening(spins: Spin[], records = [RECORD]) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T18:00:00`) });
  return renderApp('/listening', new FakeApi({ records, spins }));
}
