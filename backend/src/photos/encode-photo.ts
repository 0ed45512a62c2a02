import sharp from 'sharp';
import { Refusal } from '../common/refusal';

const MAX_PHOTO_PIXELS = 65_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** The longest side in pixels. A licence must stay legible, and a portrait cheap to download. */
const MAX_SIDE_BY_KIND = { licence: 2000, portrait: 640 };

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

/** Returns an upright JPEG with no metadata, and so no GPS tags. */
export async function encodePhoto(
  file: Express.Multer.File,
  kind: keyof typeof MAX_SIDE_BY_KIND,
): Promise<Buffer> {
  const maxSide = MAX_SIDE_BY_KIND[kind];
  try {
    // Some phone cameras write JPEGs that decode with warnings.
    const image = sharp(file.buffer, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported format ${format}`);
    return await image
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal(
      'invalid_photo',
      `${file.fieldname} must be a complete JPEG, PNG or WebP of at most ${MAX_PHOTO_PIXELS} pixels`,
      { [file.fieldname]: 'invalid_photo' },
    );
  }
}
