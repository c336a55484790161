import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface DocumentPicker {
  /** Returns the file that the user chose, ready to upload, or null if they cancelled. */
  pickFile(): Promise<Blob | null>;
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // No type filter: file providers report a CSV file under many MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? new File(asset.uri) : null;
  },
};
