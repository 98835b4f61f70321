// Node and Chromium have all of these, so only ESLint notices them before a phone does.
const message = 'Hermes does not implement this.';

const MISSING_STATIC_METHODS = {
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
// On iOS, `formatToParts` is missing from NumberFormat.
const MISSING_METHODS = ['formatRange', 'formatRangeToParts', 'formatToParts', 'toSorted'];
const ITERATOR_SOURCES = 'entries|keys|matchAll|values';
const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';

/** Options for ESLint's `no-restricted-globals`, `-properties` and `-syntax`. */
export const HERMES_RESTRICTIONS = {
  globals: ['Atomics', 'Iterator', 'SharedArrayBuffer', 'Temporal', 'WebAssembly'].map((name) => ({
    name,
    message,
  })),
  properties: [
    ...Object.entries(MISSING_STATIC_METHODS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
    {
      property: 'localeCompare',
      message: 'On Hermes, each call creates a collator. Reuse an Intl.Collator.',
    },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
  syntax: [
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      // `Object.keys` and its siblings return arrays.
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(${ITERATOR_SOURCES})$/]:not([object.callee.object.name='Object'])`,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
  ],
};
