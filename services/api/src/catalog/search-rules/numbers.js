import {
  createNumberPrefix,
  createWholeNumber,
  isNumberPart,
  listNumberGroups,
  listWords,
} from './words.js';

const MAX_GROUP_COUNT = 6;
// A shorter number among other words is a dimension, such as the 35 of "cartridge 35 mm".
const MIN_PREFIX_LENGTH = 4;
const MIN_JOINED_PREFIX_LENGTH = 5;

/** Returns each run of adjacent `elements` as `{start, end}`, the longer of one start first. */
function listRuns(elements) {
  return elements.flatMap((element, start) => {
    const length = Math.min(MAX_GROUP_COUNT, elements.length - start);
    return Array.from({ length }, (value, index) => ({ start, end: start + length - index }));
  });
}

function isFraction(text) {
  return text.length <= 7 && listWords(text).some((word) => word.includes('/'));
}

/** Returns the starts of the indexed numbers that the adjacent `tokens` can stand for. */
function listPrefixes(tokens, isWholeQuery) {
  const groups = tokens.flatMap(listNumberGroups);
  const characters = groups.join('');
  const isOneToken = tokens.length === 1;
  const isCandidate = /\d/.test(characters) || (isOneToken && isWholeQuery && characters !== '');
  if (!isCandidate || tokens.some(isFraction)) {
    return [];
  }

  const minLength = isOneToken ? MIN_PREFIX_LENGTH : MIN_JOINED_PREFIX_LENGTH;
  if (characters.length < minLength && !isWholeQuery) {
    return isOneToken ? [createWholeNumber(groups)] : [];
  }
  // `240.705.00.1` also finds the number `705.00`.
  const parts = listRuns(isOneToken ? groups : [])
    .map(({ start, end }) => groups.slice(start, end))
    .filter((part) => part.length > 1 && part.length < groups.length && isNumberPart(part));
  return [createNumberPrefix(groups), ...parts.map(createWholeNumber)];
}

/**
 * Splits `query` at white space, and lists the `{start, end, prefixes}` of the runs of `tokens`
 * that can be one number. The caller then looks up which `numberPrefixes` the catalog has.
 */
export function tokenizeQuery(query) {
  const tokens = query.split(/\s+/).filter(Boolean);
  const runs = (tokens.length === 1 || /\d/.test(query) ? listRuns(tokens) : []).map((run) => ({
    ...run,
    prefixes: listPrefixes(tokens.slice(run.start, run.end), run.end - run.start === tokens.length),
  }));
  return { tokens, runs, numberPrefixes: [...new Set(runs.flatMap((run) => run.prefixes))] };
}

/** Returns the longest known `numbers` as `{text, prefixes}`, and the `otherText` around them. */
export function extractNumbers({ tokens, runs }, knownPrefixes) {
  const numbers = [];
  const otherTokens = [...tokens];
  let nextIndex = 0;
  for (const run of runs) {
    const prefixes = run.prefixes.filter((prefix) => knownPrefixes.includes(prefix));
    if (run.start >= nextIndex && prefixes.length > 0) {
      numbers.push({ text: tokens.slice(run.start, run.end).join(' '), prefixes });
      otherTokens.fill(';', run.start, run.end);
      nextIndex = run.end;
    }
  }
  return { numbers, otherText: otherTokens.join(' ') };
}
