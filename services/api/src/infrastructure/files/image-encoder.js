import sharp from 'sharp';
import { BadRequestError } from '../common/errors.js';

export const MAX_IMAGE_MEGABYTES = 15;
const MAX_IMAGE_MEGAPIXELS = 110;
const JPEG_QUALITY = 85;

// Uploads are untrusted, so libvips may use only these decoders. It selects one by content.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

let previousEncoding = Promise.resolve();

async function convertToJpeg(upload, maxEdgePixels) {
  try {
    return await sharp(upload.path, {
      limitInputPixels: MAX_IMAGE_MEGAPIXELS * 1e6,
      failOn: 'truncated',
    })
      .autoOrient()
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new BadRequestError(
      'INVALID_FILE',
      `${upload.originalname} is not a complete JPEG, PNG or WebP image of at most ${MAX_IMAGE_MEGAPIXELS} megapixels`,
    );
  }
}

/**
 * Returns an upload as an upright JPEG buffer without metadata. Images are encoded one at a time,
 * since a single one can take hundreds of megabytes.
 */
export function encodeImage(upload, maxEdgePixels) {
  const encoding = previousEncoding.then(() => convertToJpeg(upload, maxEdgePixels));
  previousEncoding = encoding.catch(() => {});
  return encoding;
}
