import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Asks for permission if needed, and returns a JPEG that is small enough to upload. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

const MAX_PHOTO_SIZE = 2048;

async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIZE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const permission = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    if (!permission.granted) return { status: 'denied' };

    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync());
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', uri: await convertToJpeg(asset) } : { status: 'cancelled' };
  },
};
