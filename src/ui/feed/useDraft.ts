import { useState } from 'react';

import type { CollectionRecord } from '@/core/types';
import { useRecord } from '@/hooks/useCollection';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/providers/ServicesProvider';

/** What the composer was opened for. Each context has a draft of its own. */
export type DraftContext = { promptId?: string; nowPlayingRecordId?: string };

interface Draft {
  /** Renewed by every edit, so only a retry of the same content can count as a repeat. */
  id: string;
  text: string;
  /** A media id under which `photoFiles` holds the photo. */
  photoId: string | null;
  recordId: string | null;
  isNowPlaying: boolean;
}

export interface DraftEditor {
  draft: Draft;
  /** The linked record, unless it has left the collection since. */
  record: CollectionRecord | undefined;
  isStored: boolean;
  updateDraft: (changes: Partial<Omit<Draft, 'id' | 'photoId'>>) => void;
  setPhoto: (photoUri: string | null) => Promise<void>;
  clearDraft: () => Promise<void>;
}

/** Keeps an unpublished post on the phone, across restarts. */
export function useDraft({ promptId, nowPlayingRecordId }: DraftContext): DraftEditor {
  const { createId, photoFiles } = useServices();
  const [initialId] = useState(createId);
  const preferenceName = `postDraft.${promptId ?? nowPlayingRecordId ?? 'new'}`;
  const [storedDraft, setDraft] = usePreference<Draft | null>(preferenceName, null);
  const draft = storedDraft ?? {
    id: initialId,
    text: '',
    photoId: null,
    recordId: nowPlayingRecordId ?? null,
    isNowPlaying: !!nowPlayingRecordId,
  };
  const record = useRecord(draft.recordId ?? '');
  const updateDraft = (changes: Partial<Draft>) =>
    setDraft({ ...draft, ...changes, id: createId() });

  async function removePhotoFile(): Promise<void> {
    if (draft.photoId) await photoFiles.remove(draft.photoId);
  }

  return {
    draft,
    record: record?.deleted ? undefined : record,
    isStored: storedDraft !== null,
    updateDraft,
    async setPhoto(photoUri) {
      const photoId = createId();
      if (photoUri) await photoFiles.save(photoId, photoUri);
      updateDraft({ photoId: photoUri ? photoId : null });
      await removePhotoFile();
    },
    async clearDraft() {
      setDraft(null);
      await removePhotoFile();
    },
  };
}
