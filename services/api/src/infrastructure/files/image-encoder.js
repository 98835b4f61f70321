import createQueue from 'fastq';
import sharp from 'sharp';
import { BadRequestError } from '../common/errors.js';

export const MAX_IMAGE_MEGABYTES = 15;
const MAX_BASELINE_JPEG_MEGAPIXELS = 110;
const MAX_FULLY_DECODED_MEGAPIXELS = 25;
const MAX_INPUT_EDGE_PIXELS = 30_000;
const ENCODING_TIMEOUT_SECONDS = 10;
const JPEG_QUALITY = 85;

// Uploads are untrusted, so libvips may use only these decoders. It selects one by content.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

/** A baseline JPEG is shrunk while it is read. Any other image costs time and memory per sample. */
function getMaxMegapixels({ format, isProgressive, depth }) {
  if (format === 'jpeg' && !isProgressive) {
    return MAX_BASELINE_JPEG_MEGAPIXELS;
  }
  return depth === 'uchar' ? MAX_FULLY_DECODED_MEGAPIXELS : MAX_FULLY_DECODED_MEGAPIXELS / 2;
}

function throwInvalidImage({ originalname }) {
  throw new BadRequestError(
    'INVALID_FILE',
    `${originalname} is not a complete JPEG, PNG or WebP image`,
  );
}

/** Reads only the header. */
async function assertImageWithinLimits(upload) {
  const metadata = await sharp(upload.path, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch(() => throwInvalidImage(upload));
  const { width, height } = metadata;
  const maxMegapixels = getMaxMegapixels(metadata);
  if (width * height > maxMegapixels * 1e6 || Math.max(width, height) > MAX_INPUT_EDGE_PIXELS) {
    throw new BadRequestError(
      'INVALID_FILE',
      `${upload.originalname} has ${width} × ${height} pixels. The limit for its encoding is ` +
        `${maxMegapixels} megapixels, and ${MAX_INPUT_EDGE_PIXELS} pixels per edge.`,
    );
  }
}

function convertToJpeg({ upload, maxEdgePixels }) {
  return sharp(upload.path, { failOn: 'truncated' })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
    .toBuffer()
    .catch(() => throwInvalidImage(upload));
}

// One image at a time, since a single one can take 200 MB.
const uploadQueue = createQueue.promise(convertToJpeg, 1);
const storedImageQueue = createQueue.promise(convertToJpeg, 1);

/** Returns an upload as an upright JPEG buffer without metadata. */
export async function encodeImage(upload, maxEdgePixels) {
  await assertImageWithinLimits(upload);
  return uploadQueue.push({ upload, maxEdgePixels });
}

/** As `encodeImage`, for an image that it has encoded. It neither delays uploads nor awaits them. */
export function shrinkStoredImage(image, maxEdgePixels) {
  return storedImageQueue.push({ upload: image, maxEdgePixels });
}
