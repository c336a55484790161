import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { Gear } from '@/core/types';
import type { Tables } from '@/db/CollectionCache';
import type { GearFields } from '@/db/outbox';
import { getChangedFields } from '@/repositories/getChangedFields';
import { savePhotoFile } from '@/repositories/savePhotoFile';
import type { LocalCollection } from '@/services/sync/LocalCollection';

/** `photoUri` is a newly picked photo, null for no photo, or absent to keep the current one. */
export type GearInput = Omit<GearFields, 'photo_id'> & { photoUri?: string | null };

export const listGear = memoizeByIdentity((gear: Tables['gear']): readonly Gear[] => [
  ...gear.values(),
]);

export function createGearRepository(collection: LocalCollection, createId: () => string) {
  const savePhoto = (photoUri: string | null) =>
    photoUri === null ? null : savePhotoFile(collection, createId(), photoUri);

  return {
    async create({ photoUri = null, ...input }: GearInput): Promise<void> {
      const fields = { ...input, photo_id: await savePhoto(photoUri) };
      await collection.enqueue({ type: 'createGear', gearId: createId(), fields });
    },

    /** Saves the fields that differ from `gear`. */
    async update(gear: Gear, { photoUri, ...input }: GearInput): Promise<void> {
      const changes = getChangedFields<GearFields>(
        { ...gear, photo_id: gear.photo?.id ?? null },
        { ...input, photo_id: photoUri === undefined ? undefined : await savePhoto(photoUri) },
      );
      if (changes) await collection.enqueue({ type: 'updateGear', gearId: gear.id, changes });
    },

    remove: (gearId: string): Promise<void> => collection.enqueue({ type: 'deleteGear', gearId }),
  };
}
