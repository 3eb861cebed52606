import { LIMITS } from '@cemetery/core/limits';

export const JPEG_QUALITY = 0.85;

export interface Size {
  width: number;
  height: number;
}

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
