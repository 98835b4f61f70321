import { createWriteStream } from 'node:fs';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import { minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';
import { splitFileName, suggestKind } from './file-descriptions.js';
import { assertSizeLimit, InvalidFileError } from './file-formats.js';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const TRANSIENT_STATUSES = [408, 429, 500, 502, 503, 504];
const IDLE_TIMEOUT_SECONDS = 30;
// Shorter than the lock timeout of `JobRecovery`.
const TOTAL_TIMEOUT_MINUTES = 8;
const MAX_FILE_NAME_LENGTH = 255;

const EXTENSIONS_BY_CONTENT_TYPE = new Map([
  ['application/pdf', '.pdf'],
  ['application/zip', '.zip'],
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/webp', '.webp'],
  ['video/mp4', '.mp4'],
  ['video/quicktime', '.mov'],
  ['video/webm', '.webm'],
]);

/** A failure that another attempt may not have. */
export class TransientDownloadError extends Error {}

/** Returns why `source`, relative to the optional `baseUrl`, must not be requested, or null. */
export function findUrlError(source, allowedOrigins, baseUrl) {
  const url = URL.parse(source, baseUrl);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    return 'Not a valid HTTP or HTTPS address';
  }
  if (!allowedOrigins.includes(url.origin)) {
    return `The origin ${url.origin} is not in IMPORT_FILE_ORIGINS`;
  }
  return url.username || url.password ? 'An address with a user name is not supported' : null;
}

/** Follows redirects itself, in order to check each target's origin before requesting it. */
async function fetchResponse(source, allowedOrigins, signal) {
  let url = new URL(source);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await fetch(url, { redirect: 'manual', signal });
    if (response.status === 200) {
      return response;
    }
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.includes(response.status)) {
      const message = `The server answered with HTTP status ${response.status}`;
      throw TRANSIENT_STATUSES.includes(response.status)
        ? new TransientDownloadError(message)
        : new InvalidFileError(message);
    }
    const urlError = findUrlError(location, allowedOrigins, url);
    if (urlError) {
      throw new InvalidFileError(`The redirect was not followed. ${urlError}`);
    }
    url = new URL(location, url);
  }
  throw new InvalidFileError(`The address redirects more than ${MAX_REDIRECT_COUNT} times`);
}

/** Prefers a name with a known extension, which an address such as /download.php?id=7 lacks. */
function getFileName(source, { url, headers }) {
  const headerName = /filename\*?=(?:utf-8'')?"?([^";]+)/i.exec(
    headers.get('content-disposition'),
  )?.[1];
  const names = [new URL(source).pathname, new URL(url).pathname, headerName]
    .filter(Boolean)
    .map((name) =>
      unescape(name.split('/').at(-1))
        .replace(/\p{Cc}/gu, '')
        .slice(-MAX_FILE_NAME_LENGTH)
        .toWellFormed(),
    );
  const contentType = headers.get('content-type')?.split(';')[0].trim().toLowerCase();
  return (
    names.find((name) => suggestKind('', splitFileName(name).extension)) ??
    names.at(-1) + (EXTENSIONS_BY_CONTENT_TYPE.get(contentType) ?? '')
  );
}

function createTimeout(controller, delayMs, message) {
  return setTimeout(() => controller.abort(new TransientDownloadError(message)), delayMs);
}

/** Writes the URL `source` to `targetPath`, and returns `{path, originalname, size}` like an upload. */
export async function downloadFile(
  { source, format },
  targetPath,
  { allowedOrigins, abortSignal },
) {
  const urlError = findUrlError(source, allowedOrigins);
  if (urlError) {
    throw new InvalidFileError(urlError);
  }

  const controller = new AbortController();
  const { signal } = controller;
  const abortDownload = () =>
    controller.abort(new TransientDownloadError('A restart interrupted the download'));
  abortSignal.addEventListener('abort', abortDownload, { signal });
  const idleTimeout = createTimeout(
    controller,
    secondsToMilliseconds(IDLE_TIMEOUT_SECONDS),
    `The server sent nothing for ${IDLE_TIMEOUT_SECONDS} seconds`,
  );
  const totalTimeout = createTimeout(
    controller,
    minutesToMilliseconds(TOTAL_TIMEOUT_MINUTES),
    `The download took more than ${TOTAL_TIMEOUT_MINUTES} minutes`,
  );

  let size = 0;
  async function* limitSize(chunks) {
    for await (const chunk of chunks) {
      size += chunk.length;
      assertSizeLimit(format, size);
      idleTimeout.refresh();
      yield chunk;
    }
  }

  try {
    const response = await fetchResponse(source, allowedOrigins, signal);
    assertSizeLimit(format, Number(response.headers.get('content-length')));
    await pipeline(limitSize(response.body), createWriteStream(targetPath, { flush: true }));
    return { path: targetPath, originalname: getFileName(source, response), size };
  } catch (error) {
    // fetch reports each network failure as a TypeError with a cause.
    throw error instanceof TypeError && error.cause
      ? new TransientDownloadError(
          `The connection failed (${error.cause.code ?? error.cause.message})`,
        )
      : error;
  } finally {
    clearTimeout(idleTimeout);
    clearTimeout(totalTimeout);
    controller.abort();
  }
}
