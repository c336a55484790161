import type { Photo } from '@/core/types';
import { type ApiClient, createMultipartOptions, unwrap } from '@/services/api/client';

export function uploadPhoto(api: ApiClient, mediaId: string, file: Blob): Promise<Photo> {
  return unwrap(api.POST('/media', createMultipartOptions({ id: mediaId, file })));
}
