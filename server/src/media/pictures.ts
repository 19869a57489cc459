import { LIMITS } from '@tallyrun/contract';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';

const THUMBNAIL_EDGE = 240;
// Checked before sharp sees the file, which would otherwise also open SVG, TIFF and more.
const PICTURE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// Every upload is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

const opening = (file: Buffer) => file.toString('latin1', 0, 12);

export const isPdf = (file: Buffer) => opening(file).startsWith('%PDF-');

const fitted = (picture: Buffer, edge: number) =>
  sharp(picture, { autoOrient: true, failOn: 'truncated' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

function unreadable(): never {
  throw new Refusal('unsupported_file');
}

/** Draws a picture anew as an upright JPEG. Nothing of the original's metadata comes along. */
export async function redraw(file: Buffer): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  if (!PICTURE_SIGNATURE.test(opening(file))) unreadable();
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > LIMITS.photoPixels) throw new Refusal('too_many_pixels');
  const photo = await fitted(file, LIMITS.photoEdge).catch(unreadable);
  return { photo, thumbnail: await fitted(photo, THUMBNAIL_EDGE) };
}
