import { screen } from 'expo-router/testing-library';

import type { Account } from '@/core/types';
import type { Services } from '@/services/device/services';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { buildJob } from '@/ui/import/__tests__/buildJob';
import type { ImportJob, SkippedItem } from '@/ui/import/importJob';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount, buildRecord } from '@dev/api/rows';

const LINKED = { catalog_linked: true, catalog_username: 'mara_spins' };
const PAUSED_JOB = buildJob({ state: 'paused', pause_reason: 'timeout' });
const DONE_JOB = buildJob({
  state: 'done',
  done: 450,
  added_count: 448,
  skipped_counts: [{ reason: 'extra_copy', count: 2 }],
});
const SKIPPED_ITEM: SkippedItem = {
  id: 7,
  release_id: 1,
  artist: 'Os Verdes',
  title: 'Floresta',
  thumbnail_url: null,
  year: 1972,
  format: 'LP, Album',
  media_grade: 'VG',
  sleeve_grade: null,
  row_number: null,
  cause: '',
};

class FakeImportApi extends FakeApi {
  constructor(
    public job: ImportJob | null,
    accountFields: Partial<Account> = LINKED,
  ) {
    super({ account: buildAccount(accountFields) });
    this.on('get', '/imports', () => ({ results: this.job ? [this.job] : [], next_cursor: null }));
    this.on('post', '/imports', () => (this.job = buildJob({ id: 'started', done: 0 })));
    this.on('post', '/imports/{job_id}/resume', () => (this.job = buildJob()));
    this.on(
      'post',
      '/imports/{job_id}/cancel',
      () => (this.job = buildJob({ state: 'cancelled' })),
    );
    this.on('get', '/imports/{job_id}/skipped-items', () => ({
      results: [SKIPPED_ITEM],
      next_cursor: null,
    }));
    this.on(
      'post',
      '/imports/{job_id}/skipped-items/add',
      () => (this.job = { ...DONE_JOB, skipped_counts: [] }),
    );
    this.on('post', '/catalog/link/start', () => ({ authorize_url: 'https://discogs.test' }));
    this.on('post', '/catalog/link', () => {
      this.account = buildAccount(LINKED);
      return { username: 'mara_spins' };
    });
    this.on('delete', '/catalog/link', () => {
      this.account = buildAccount();
    });
  }

  getPostedBodies(pathEnd: string): unknown[] {
    return this.requests
      .filter(({ method, path }) => method === 'post' && path.endsWith(pathEnd))
      .map(({ body }) => body);
  }
}

function authorizeInBrowser({ browser }: Services) {
  jest
    .mocked(browser.openAuthSession)
    .mockResolvedValue('ringwear://discogs-link?attempt_id=a&verifier=b');
}

describe('before an import', () => {
  test('connecting Discogs starts the import', async () => {
    const { services } = await renderApp('/import', new FakeImportApi(null, {}));
    authorizeInBrowser(services);

    await pressButton('Connect Discogs');

    expect(screen.getByLabelText('0 of 450')).toBeOnTheScreen();
  });

  test('closing the consent page starts nothing', async () => {
    const api = new FakeImportApi(null, {});
    await renderApp('/import', api);

    await pressButton('Connect Discogs');

    expect(screen.getByText(/Discogs wasn’t connected/)).toBeOnTheScreen();
    expect(api.job).toBeNull();
  });

  test('a refused start shows why', async () => {
    const api = new FakeImportApi(null);
    api.on('post', '/imports', () => createErrorResponse(409, 'import_in_progress'));
    await renderApp('/import', api);

    await pressButton('Import collection');

    expect(screen.getByText(/Another import is under way/)).toBeOnTheScreen();
  });

  test('disconnecting offers to connect again', async () => {
    await renderApp('/import', new FakeImportApi(null));

    await pressButton('Disconnect');

    expect(screen.getByRole('button', { name: 'Connect Discogs' })).toBeOnTheScreen();
  });

  test('a server without Discogs credentials offers no connection', async () => {
    await renderApp('/import', new FakeImportApi(null, { catalog_available: false }));

    expect(screen.getByText(/isn’t available here yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect Discogs' })).toBeNull();
  });

  test('an unreachable server is not shown as having no import', async () => {
    const api = new FakeImportApi(null);
    api.isReachable = false;

    await renderApp('/import', api);

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });
});

describe('during an import', () => {
  test('the count follows the job', async () => {
    const api = new FakeImportApi(buildJob());
    await renderApp('/import', api);

    api.job = buildJob({ done: 220 });
    await advanceTime(1500);

    expect(screen.getByText('220/450')).toBeOnTheScreen();
  });

  test('the records of a new page are synced', async () => {
    const api = new FakeImportApi(buildJob());
    await renderApp('/import', api);

    api.records.save(buildRecord());
    api.job = buildJob({ added_count: 121 });
    await advanceTime(1500);

    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  test('a wait for the rate limit needs no Resume', async () => {
    await renderApp('/import', new FakeImportApi(buildJob({ is_waiting: true })));

    expect(screen.getByText('Waiting for Discogs.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('a paused import gives its reason', async () => {
    await renderApp('/import', new FakeImportApi(PAUSED_JOB));

    expect(screen.getByText(/Discogs took too long/)).toBeOnTheScreen();
  });

  test('Resume continues a paused import', async () => {
    await renderApp('/import', new FakeImportApi(PAUSED_JOB));

    await pressButton('Resume');

    expect(screen.getByText(/The import keeps going/)).toBeOnTheScreen();
  });

  test('a token that is revoked while the screen is open asks to reconnect', async () => {
    const api = new FakeImportApi(buildJob());
    await renderApp('/import', api);

    api.job = { ...PAUSED_JOB, pause_reason: 'token_revoked' };
    api.account = buildAccount({ ...LINKED, catalog_needs_reconnect: true });
    await advanceTime(1500);

    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });

  test('Cancel stops the import', async () => {
    await renderApp('/import', new FakeImportApi(buildJob()));

    await pressButton('Cancel import');

    expect(screen.getByText('Cancelled.')).toBeOnTheScreen();
  });

  test('Cancel does nothing unless it is confirmed', async () => {
    const api = new FakeImportApi(buildJob());
    const { services } = await renderApp('/import', api);
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await pressButton('Cancel import');

    expect(api.job?.state).toBe('running');
  });
});

describe('after an import', () => {
  test('a new import can be started', async () => {
    await renderApp('/import', new FakeImportApi(DONE_JOB));

    await pressButton('New import');
    await pressButton('Import what’s new');

    expect(screen.getByLabelText('0 of 450')).toBeOnTheScreen();
  });

  test('one skipped item can be added', async () => {
    const api = new FakeImportApi(DONE_JOB);
    await renderApp('/import', api);

    await pressButton(/Extra copies/);
    await pressButton('Add Floresta');

    expect(api.getPostedBodies('/add')).toEqual([{ item_ids: [7] }]);
  });

  test('all items with one reason can be added', async () => {
    const api = new FakeImportApi(DONE_JOB);
    await renderApp('/import/skipped?reason=extra_copy', api);

    await pressButton('Add all 2');

    expect(api.getPostedBodies('/add')).toEqual([{ reason: 'extra_copy' }]);
    expect(screen.getByRole('heading', { name: 'Nothing left here' })).toBeOnTheScreen();
  });

  test('an unreadable row shows its number and cannot be added', async () => {
    const api = new FakeImportApi({
      ...DONE_JOB,
      skipped_counts: [{ reason: 'invalid_row', count: 1 }],
    });
    api.on('get', '/imports/{job_id}/skipped-items', () => ({
      results: [{ ...SKIPPED_ITEM, row_number: 12 }],
      next_cursor: null,
    }));

    await renderApp('/import/skipped?reason=invalid_row', api);

    expect(screen.getByText(/Row 12/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add/ })).toBeNull();
  });
});
