import { open } from 'node:fs/promises';
import { BadRequestError } from '../../infrastructure/common/errors.js';
import { MAX_IMAGE_MEGABYTES } from '../../infrastructure/files/image-encoder.js';

// A file's format decides its checks: `picture`, `video`, or `document` for every other media kind.

export const MAX_MEDIA_MEGABYTES = 1024;
export const VIDEO_EXTENSIONS = ['.mp4', '.m4v', '.mov', '.webm'];
export const IMAGE_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp'];
/** For SQL's `LIKE ANY`. */
export const IMAGE_URL_PATTERNS = IMAGE_EXTENSIONS.map((extension) => `%${extension}`);

const HTML_START_PATTERN = /^\s*<(!doctype html|html)[\s>]/i;
const SNIFFED_BYTE_COUNT = 256;

export class InvalidFileError extends BadRequestError {
  constructor(message) {
    super('INVALID_FILE', message);
  }
}

export function assertSizeLimit(format, sizeBytes) {
  const maxMegabytes = format === 'picture' ? MAX_IMAGE_MEGABYTES : MAX_MEDIA_MEGABYTES;
  if (sizeBytes > maxMegabytes * 1024 * 1024) {
    throw new InvalidFileError(`The ${format} exceeds the limit of ${maxMegabytes} MB`);
  }
}

/** The app and the phone choose a viewer by a file's extension. */
export function getMediaExtension(format, fileName) {
  const extension = /\.[a-z0-9]{1,10}$/.exec(fileName.trim().toLowerCase())?.[0];
  if (!extension) {
    throw new InvalidFileError(`File name ${fileName} has no extension`);
  }
  if (format === 'video' && !VIDEO_EXTENSIONS.includes(extension)) {
    throw new InvalidFileError(`Video ${fileName} must be one of ${VIDEO_EXTENSIONS.join(', ')}`);
  }
  return extension;
}

/** Detects a sign-in or error page that was saved under a document's name. */
export async function assertNotWebPage({ path: filePath, originalname }) {
  const file = await open(filePath);
  const { buffer } = await file.read(Buffer.alloc(SNIFFED_BYTE_COUNT)).finally(() => file.close());
  if (HTML_START_PATTERN.test(buffer.toString()) && !/\.html?$/i.test(originalname)) {
    throw new InvalidFileError(`${originalname} is a web page, not a file`);
  }
}
