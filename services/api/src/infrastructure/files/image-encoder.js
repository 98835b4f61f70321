import createQueue from 'fastq';
import sharp from 'sharp';
import { BadRequestError } from '../common/errors.js';

export const MAX_IMAGE_MEGABYTES = 15;
const MAX_BASELINE_JPEG_MEGAPIXELS = 110;
const MAX_BUFFERED_MEGABYTES = 75;
const MAX_STREAMED_MEGABYTES = 150;
const MIN_BYTES_PER_PIXEL = 3;
const MAX_INPUT_EDGE_PIXELS = 30_000;
const ENCODING_TIMEOUT_SECONDS = 10;
const JPEG_QUALITY = 85;

// Uploads are untrusted, so libvips may use only these decoders. It selects one by content.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

/**
 * A baseline JPEG is shrunk while it is read, and a PNG without interlacing is read row by row.
 * Any other image is held in memory whole.
 */
function getMaxMegapixels({ format, isProgressive, channels, depth, chromaSubsampling }) {
  if (format === 'jpeg' && !isProgressive) {
    return MAX_BASELINE_JPEG_MEGAPIXELS;
  }
  // A JPEG coefficient has 2 bytes, and 4:2:0 subsampling halves their number.
  const hasWideSamples = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth !== 'uchar';
  const bytesPerPixel = Math.max(MIN_BYTES_PER_PIXEL, hasWideSamples ? 2 * channels : channels);
  const isStreamed = format === 'png' && !isProgressive;
  return (isStreamed ? MAX_STREAMED_MEGABYTES : MAX_BUFFERED_MEGABYTES) / bytesPerPixel;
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

// One image at a time, since a single one can take over 100 MB.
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
