import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Bytes, doc, setDoc } from 'firebase/firestore';

import { Refusal } from '@/domain/core/refusal';
import { fitPhoto, type PhotoFit } from '@/domain/pages/photos';
import type { ImageFormat, Picture } from '@/domain/pages/types';

import type { Connection } from './backend';
import { newId } from './ids';

// The rules refuse 700,000 bytes, and base64 spends four characters on every three.
const MAX_BASE64_LENGTH = 920_000;
const QUALITIES = [0.8, 0.6, 0.35];
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export async function askForPhotoAccess(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** The photo's address on the device, or null when the person closes the picker. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

async function shrink(uri: string, fit: PhotoFit, format: ImageFormat) {
  // The picker may give a photo's size before its rotation, so the decoded image is measured.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { size, crop } = fitPhoto(original, fit);
  const image = await ImageManipulator.manipulate(original).resize(size).crop(crop).renderAsync();
  for (const compress of QUALITIES) {
    const saved = await image.saveAsync({ format: SAVE_FORMATS[format], compress, base64: true });
    if (saved.base64 && saved.base64.length <= MAX_BASE64_LENGTH) {
      return {
        bytes: Bytes.fromBase64String(saved.base64),
        width: saved.width,
        height: saved.height,
      };
    }
  }
  throw new Refusal('out-of-range', 'This photo is too detailed to shrink. Try another');
}

export async function uploadPhoto(
  { db, workspaceId, uid }: Connection,
  uri: string,
  { format = 'jpeg', ...fit }: PhotoFit,
): Promise<Picture> {
  const { bytes, width, height } = await shrink(uri, fit, format);
  const picture = { id: newId(), width, height };
  const ref = doc(db, 'workspaces', workspaceId, 'images', picture.id);
  await setDoc(ref, { ...picture, [format]: bytes, ownerId: uid, createdAt: Date.now() });
  return picture;
}
