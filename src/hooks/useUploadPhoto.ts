import type { Photo } from '@/core/types';
import { useServices } from '@/providers/ServicesProvider';
import { useApi } from '@/providers/SessionProvider';
import { uploadPhoto } from '@/services/api/uploadPhoto';

/** Returns the function that uploads a picked photo at once, for screens that need a connection. */
export function useUploadPhoto(): (photoUri: string) => Promise<Photo> {
  const api = useApi();
  const { createId, photoFiles } = useServices();
  return async (photoUri) => uploadPhoto(api, createId(), await photoFiles.openPicked(photoUri));
}
