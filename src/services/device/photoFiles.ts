import { Directory, File, Paths } from 'expo-file-system';

/** Photos that wait for upload, by media id. Their URIs can change when the app is updated. */
export interface PhotoFiles {
  /** Copies a picked photo out of the cache directory, which the system may empty. */
  save(mediaId: string, sourceUri: string): Promise<void>;
  getUri: (mediaId: string) => string;
  open(mediaId: string): Promise<Blob | null>;
  remove(mediaId: string): Promise<void>;
  removeAllExcept(keptMediaIds: readonly string[]): Promise<void>;
  /** Opens a picked photo that has not been saved. */
  openPicked(sourceUri: string): Promise<Blob>;
}

const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (mediaId: string) => new File(getDirectory(), `${mediaId}.jpg`);

export const photoFiles: PhotoFiles = {
  async save(mediaId, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(mediaId));
  },
  getUri: (mediaId) => getFile(mediaId).uri,
  async open(mediaId) {
    const file = getFile(mediaId);
    return file.exists ? file : null;
  },
  async remove(mediaId) {
    const file = getFile(mediaId);
    if (file.exists) file.delete();
  },
  async removeAllExcept(keptMediaIds) {
    const directory = getDirectory();
    if (!directory.exists) return;
    const keptNames = keptMediaIds.map((mediaId) => getFile(mediaId).name);
    for (const file of directory.list()) {
      if (!keptNames.includes(file.name)) file.delete();
    }
  },
  openPicked: async (sourceUri) => new File(sourceUri),
};
