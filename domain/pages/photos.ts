import type { ImageFormat } from './types';

interface Size {
  width: number;
  height: number;
}

export interface PhotoFit {
  /** The longest side, in pixels. */
  maxEdge?: number;
  /** Bounds on width ÷ height. A photo outside them is cropped about its centre. */
  shapes?: { tallest: number; widest: number };
  format?: ImageFormat;
}

/** At this size, any PNG is small enough to store. */
export const LOGO_FIT: PhotoFit = { maxEdge: 400, format: 'png' };

const DEFAULT_MAX_EDGE = 1440;
const ANY_SHAPE = { tallest: 0, widest: Infinity };

/** The size to shrink a photo to, and the part of the result to keep. */
export function fitPhoto(
  photo: Size,
  { maxEdge = DEFAULT_MAX_EDGE, shapes = ANY_SHAPE }: PhotoFit,
) {
  const scale = Math.min(1, maxEdge / Math.max(photo.width, photo.height));
  const shrink = (side: number) => Math.max(1, Math.round(side * scale));
  const size = { width: shrink(photo.width), height: shrink(photo.height) };
  const width = Math.min(size.width, Math.floor(size.height * shapes.widest));
  const height = Math.min(size.height, Math.floor(size.width / shapes.tallest));
  const originX = Math.floor((size.width - width) / 2);
  const originY = Math.floor((size.height - height) / 2);
  return { size, crop: { originX, originY, width, height } };
}
