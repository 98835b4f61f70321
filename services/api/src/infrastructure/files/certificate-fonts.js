import { createRequire } from 'node:module';
import path from 'node:path';
import anyAscii from 'any-ascii';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

// The standard PDF fonts cover Western European letters only. All documents share the parsed fonts.
export const REGULAR_FONT = openSync(
  require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
);
export const BOLD_FONT = openSync(
  require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
);

// Han characters need a font, since their transliteration depends on the name's language.
const HAN_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const HAN_FONT_PATH = path.join(
  require.resolve('@embedpdf/fonts-sc'),
  '../../fonts/NotoSansHans-Medium.otf',
);

let hanFont;

/** Returns `{font, text}`. Each character that `font` lacks is transliterated to Latin letters. */
export function selectPrintableText(text, preferredFont) {
  const font = HAN_PATTERN.test(text) ? (hanFont ??= openSync(HAN_FONT_PATH)) : preferredFont;
  const characters = Array.from(text, (character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0)) ? character : anyAscii(character),
  );
  return { font, text: characters.join('') };
}
