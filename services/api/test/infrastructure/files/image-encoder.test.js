import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { encodeImage } from '../../../src/infrastructure/files/image-encoder.js';

const directory = await mkdtemp(path.join(tmpdir(), 'fitterly-images-'));

afterAll(() => rm(directory, { recursive: true }));

function createImage(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'silver' } });
}

/** Returns a small PNG whose IHDR chunk declares the size. */
async function declarePngSize(image, width, height) {
  const buffer = await image.toBuffer();
  buffer.writeUInt32BE(width, 16);
  buffer.writeUInt32BE(height, 20);
  buffer.writeUInt32BE(crc32(buffer.subarray(12, 29)), 29);
  return buffer;
}

/** Returns a small JPEG whose start-of-frame segment declares the size. */
async function declareJpegSize(progressive, width, height) {
  const buffer = await createImage().jpeg({ progressive }).toBuffer();
  const frameIndex = buffer.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  buffer.writeUInt16BE(height, frameIndex + 5);
  buffer.writeUInt16BE(width, frameIndex + 7);
  return buffer;
}

async function encodeBuffer(buffer) {
  const upload = { path: path.join(directory, 'upload'), originalname: 'photo' };
  await writeFile(upload.path, buffer);
  return encodeImage(upload, 100);
}

it.each([
  [
    'an interlaced PNG',
    '25 megapixels',
    () => declarePngSize(createImage().png({ progressive: true }), 12_000, 9000),
  ],
  [
    'a 16-bit PNG',
    '25 megapixels',
    () => declarePngSize(createImage().toColourspace('rgb16').png(), 6000, 5000),
  ],
  ['a progressive JPEG', '25 megapixels', () => declareJpegSize(true, 6000, 5000)],
  ['a baseline JPEG', '110 megapixels', () => declareJpegSize(false, 12_000, 10_000)],
  ['a narrow image', '30000 pixels per edge', () => createImage(30_001, 1).png().toBuffer()],
])('refuses %s above %s by its header', async (description, limit, createBuffer) => {
  await expect(encodeBuffer(await createBuffer())).rejects.toMatchObject({
    code: 'INVALID_FILE',
    message: expect.stringContaining(` ${limit}`),
  });
});

it('accepts a baseline JPEG above the limit of the other encodings', async () => {
  const photo = await createImage(6000, 4500).jpeg({ optimiseCoding: false }).toBuffer();

  const { width, height } = await sharp(await encodeBuffer(photo)).metadata();

  expect([width, height]).toEqual([100, 75]);
});
