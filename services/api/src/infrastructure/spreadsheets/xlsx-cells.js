const CHARACTER_ESCAPE_PATTERN = /_x([0-9A-Fa-f]{4})_/g;
const MIDNIGHT_PATTERN = /T00:00(:00(\.0+)?)?Z?$/;

function findChild(element, name) {
  return element.children.find((child) => child.name === name);
}

function decodeEscapes(text) {
  return text.replace(CHARACTER_ESCAPE_PATTERN, (match, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** Returns the text of an `si` or `is` element, which has one `t` or one per formatted run. */
export function getStringText(element) {
  return element.children
    .map((child) => (child.name === 'r' ? findChild(child, 't') : child))
    .map((child) => (child?.name === 't' ? decodeEscapes(child.text) : ''))
    .join('');
}

/** Returns `{text, isDecimal?}` of a `c` element. */
export function readCell(cell, { sharedStrings, numberFormats }) {
  const { t: type = 'n', s: styleIndex = 0 } = cell.attributes;
  const inlineString = findChild(cell, 'is');
  if (inlineString) {
    return { text: getStringText(inlineString) };
  }
  const value = findChild(cell, 'v')?.text.trim();
  if (!value) {
    // A formula that was never calculated has no value.
    return { text: type === 'n' && findChild(cell, 'f') ? '#N/A' : '' };
  }
  switch (type) {
    case 's':
      return { text: sharedStrings[Number(value)] ?? '#REF!' };
    case 'b':
      return { text: ['1', 'true'].includes(value) ? 'TRUE' : 'FALSE' };
    case 'd':
      return { text: value.replace(MIDNIGHT_PATTERN, '') };
    case 'n': {
      const numberFormat = numberFormats[Number(styleIndex)] ?? numberFormats[0];
      const text = numberFormat.formatNumber(Number(value));
      return { text, isDecimal: numberFormat.hasDecimalPoint && text.includes('.') };
    }
    default:
      return { text: decodeEscapes(value) };
  }
}
