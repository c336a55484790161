import type { DocumentPicker } from '@/services/device/documentPicker';
import type { PhotoPicker } from '@/services/device/photoPicker';
import { isPermissionGranted } from '@dev/browser/permissions';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const fakePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (!isPermissionGranted(source)) return { status: 'denied' };
    const file = await chooseFile('image/*');
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },
};

export const fakeDocumentPicker: DocumentPicker = { pickFile: () => chooseFile('') };
