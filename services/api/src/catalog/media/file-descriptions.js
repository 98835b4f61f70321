import { MAX_MEDIA_TITLE_LENGTH } from './catalog-files.schemas.js';
import { IMAGE_EXTENSIONS, VIDEO_EXTENSIONS } from './file-formats.js';

// An extension has a letter, unlike the end of 458.103.00.1.
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{1,10}$/i;
const DRAWING_NAME_PATTERN =
  /drawing|dimension|explo(ded|sion)|zeichnung|skizze|ma(ß|ss)(bild|blatt)/i;

const EXTENSIONS_BY_KIND = {
  image: IMAGE_EXTENSIONS,
  video: VIDEO_EXTENSIONS,
  bim: ['.ifc', '.ifczip', '.ifcxml', '.rfa', '.rvt', '.gsm', '.skp', '.step', '.stp', '.3ds'],
  drawing: ['.dwg', '.dxf', '.svg'],
  pdf: ['.pdf'],
};

export const DEFAULT_TITLES = {
  video: 'Video',
  bim: 'BIM model',
  drawing: 'Drawing',
  explodedDrawing: 'Exploded drawing',
  pdf: 'Document',
};

export function splitFileName(fileName) {
  return {
    baseName: fileName.replace(EXTENSION_PATTERN, ''),
    extension: EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase(),
  };
}

/** Returns a media kind, `image` for a product picture, or null for an unknown extension. */
export function suggestKind(baseName, extension) {
  const [kind = null] =
    Object.entries(EXTENSIONS_BY_KIND).find(([, extensions]) => extensions.includes(extension)) ??
    [];
  return ['image', 'pdf'].includes(kind) && DRAWING_NAME_PATTERN.test(baseName) ? 'drawing' : kind;
}

/** Returns the words of `baseName` outside `numberRanges`, which are `{start, end}`. */
export function suggestTitle(baseName, numberRanges, kind) {
  const remainder = numberRanges.reduce(
    (text, { start, end }) => text.slice(0, start) + '_'.repeat(end - start) + text.slice(end),
    baseName,
  );
  // Beside spaces or underscores, a hyphen belongs to its word.
  const separatorPattern = /[\s_]/.test(baseName) ? /[\s_]+/g : /[-_]+/g;
  const title = remainder
    .replace(separatorPattern, ' ')
    .replace(/\( ?\)|\[ ?\]/g, '')
    .replace(/^[\s.,+&\p{Dash}]+|[\s.,+&\p{Dash}]+$/gu, '')
    .replace(/^./u, (letter) => letter.toUpperCase());
  return title.slice(0, MAX_MEDIA_TITLE_LENGTH).toWellFormed() || (DEFAULT_TITLES[kind] ?? '');
}
