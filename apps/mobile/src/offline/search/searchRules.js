// The app's only import of server code: with one copy of the rules, both find the same.
export * from '../../../../../services/api/src/catalog/search-rules/dictionary';
export * from '../../../../../services/api/src/catalog/search-rules/numbers';
export * from '../../../../../services/api/src/catalog/search-rules/ranking';
export * from '../../../../../services/api/src/catalog/search-rules/terms';
export * from '../../../../../services/api/src/catalog/search-rules/words';
