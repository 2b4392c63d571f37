import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Bytes, doc, setDoc } from 'firebase/firestore';

import { Refusal } from '@/domain/core/refusal';
import { fitPhoto, type PhotoFit } from '@/domain/pages/photos';
import type { Picture } from '@/domain/pages/types';

import type { Connection } from './backend';
import { newId } from './ids';

// The rules refuse 700,000 bytes, and base64 spends four characters on every three.
const MAX_BASE64_LENGTH = 920_000;
const QUALITIES = [0.8, 0.6, 0.35];

export async function askForPhotoAccess(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** The photo's address on the device, or null when the person closes the picker. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

async function shrinkToJpeg(uri: string, fit: PhotoFit) {
  // The picker may give a photo's size before its rotation, so the decoded image is measured.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { size, crop } = fitPhoto(original, fit);
  const image = await ImageManipulator.manipulate(original).resize(size).crop(crop).renderAsync();
  for (const compress of QUALITIES) {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (saved.base64 && saved.base64.length <= MAX_BASE64_LENGTH) {
      return {
        jpeg: Bytes.fromBase64String(saved.base64),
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
  fit: PhotoFit,
): Promise<Picture> {
  const { jpeg, width, height } = await shrinkToJpeg(uri, fit);
  const picture = { id: newId(), width, height };
  const ref = doc(db, 'workspaces', workspaceId, 'images', picture.id);
  await setDoc(ref, { ...picture, jpeg, ownerId: uid, createdAt: Date.now() });
  return picture;
}
