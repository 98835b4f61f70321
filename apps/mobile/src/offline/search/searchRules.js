// The app's only import of server code: with one copy of the rules, both find the same.
export { Dictionary } from '../../../../../services/api/src/catalog/search-rules/dictionary';
export { tokenizeQuery } from '../../../../../services/api/src/catalog/search-rules/numbers';
export {
  createSearch,
  RANK_WEIGHTS,
} from '../../../../../services/api/src/catalog/search-rules/terms';
export * from '../../../../../services/api/src/catalog/search-rules/words';
