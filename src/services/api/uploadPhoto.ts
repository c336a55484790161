import type { Photo } from '@/core/types';
import { type ApiClient, createMultipartOptions, unwrapVerified } from '@/services/api/client';

export function uploadPhoto(api: ApiClient, mediaId: string, file: Blob): Promise<Photo> {
  return unwrapVerified(api.POST('/media', createMultipartOptions({ id: mediaId, file })), 'id');
}
