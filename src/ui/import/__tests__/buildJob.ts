import type { ImportJob } from '@/ui/import/importJob';

export function buildJob(fields: Partial<ImportJob> = {}): ImportJob {
  return {
    id: '00000000-0000-4000-8000-00000000000a',
    source: 'discogs',
    source_name: 'mara_spins',
    state: 'running',
    pause_reason: null,
    is_waiting: false,
    total: 450,
    done: 120,
    last_page: 1,
    added_count: 120,
    skipped_counts: [],
    warnings: [],
    covers: [],
    created_at: '2026-01-10T12:00:00Z',
    finished_at: null,
    ...fields,
  };
}
