import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

/** Returns a pattern for SQL's `~*` that finds the user's address or any word of their name. */
export function createMentionPattern({ name, email }) {
  const words = [email, ...(name.match(/\p{L}{2,}/gu) ?? [])];
  return `(?<![a-z])(${words.map(createSearchPattern).join('|')})s?(?![a-z])`;
}
