import { unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickerResult } from '../services/PhotoPicker';

// A quality below 1 makes both platforms re-encode HEIC, which Skia cannot decode, as JPEG.
const PHOTO_OPTIONS = { mediaType: 'photo', quality: 0.9, includeBase64: true } as const;

/** Only the iOS camera needs a permission. The other sources run outside the app's process. */
export const photoPicker: PhotoPicker = {
  async pickPhoto(source, maxSizePx) {
    const options = { ...PHOTO_OPTIONS, maxWidth: maxSizePx, maxHeight: maxSizePx };
    if (source === 'gallery') return readResponse(await launchImageLibrary(options));
    if (Platform.OS === 'ios') {
      // launchCamera does not check the permission, and shows a black viewfinder without it.
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission === 'unavailable') return { status: 'unavailable' };
      if (permission !== 'granted') return { status: 'denied' };
    }
    return readResponse(await launchCamera({ ...options, presentationStyle: 'fullScreen' }));
  },
};

async function readResponse(response: ImagePickerResponse): Promise<PhotoPickerResult> {
  const { didCancel, errorCode, errorMessage, assets } = response;
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  const { uri, base64 } = assets?.[0] ?? {};
  if (!uri || !base64) {
    throw new Error(`The image picker returned no photo, errorCode ${errorCode}: ${errorMessage}`);
  }
  // uri is the picker's temporary copy, never the original in the photo library.
  await unlink(decodeURIComponent(uri));
  return { status: 'picked', bytes: toByteArray(base64) };
}
