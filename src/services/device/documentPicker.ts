import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export interface DocumentPicker {
  /** Returns the file that the user chose, ready to upload, or null if they cancelled. */
  pickFile(): Promise<Blob | null>;
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // No type filter: file providers report a CSV file under many MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    // The picker's copy has a random name, and an upload takes the name of its file.
    const file = new File(Paths.cache, asset.name);
    await new File(asset.uri).move(file, { overwrite: true });
    return file;
  },
};
