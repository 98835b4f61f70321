import { decodeHTMLStrict } from 'entities';

// An HTML parser would also remove text such as <DN15>, so only known tags count as markup.
const INLINE_TAG_NAMES = 'a|abbr|b|big|code|em|font|i|mark|nobr|s|small|span|strong|sub|sup|u|wbr';
const BLOCK_TAG_NAMES = 'blockquote|br|center|div|h[1-6]|hr|img|li|ol|p|table|tbody|td|th|tr|ul';
const CODE_PATTERN = /<!--.*?-->|<(script|style)\b.*?<\/\1>/gi;

function createTagPattern(tagNames) {
  return new RegExp(`</?(${tagNames})( [\\w:-]+ ?=[^<>]*| ?/?)>`, 'gi');
}

const INLINE_TAG_PATTERN = createTagPattern(INLINE_TAG_NAMES);
const BLOCK_TAG_PATTERN = createTagPattern(BLOCK_TAG_NAMES);

/** Removes HTML tags from a single line, and decodes its entities. */
export function removeMarkup(text) {
  return decodeHTMLStrict(
    text.replace(CODE_PATTERN, ' ').replace(BLOCK_TAG_PATTERN, ' ').replace(INLINE_TAG_PATTERN, ''),
  );
}
