import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { Database } from '../../infrastructure/database/database.js';
import { Dictionary } from '../search-rules/dictionary.js';
import { tokenizeQuery } from '../search-rules/numbers.js';
import { listProductFilters } from '../search-rules/ranking.js';
import { createSearch } from '../search-rules/terms.js';
import { MAX_LISTED_PRODUCTS } from '../spare-parts/spare-parts.sql.js';
import { MissedSearchesService } from '../synonyms/missed-searches.service.js';
import { CatalogSearchRepository } from './catalog-search.repository.js';
import { createTsquery } from './catalog-search.sql.js';
import { SearchIndexService } from './search-index.service.js';
import { findSimilarWords } from './similar-words.js';
import { VersionedCache } from './versioned-cache.js';

const OTHER_LIST_NAMES = { products: 'spareParts', spareParts: 'products' };

@Injectable()
@Dependencies(CONFIG, Database, CatalogSearchRepository, SearchIndexService, MissedSearchesService)
export class CatalogSearchService {
  dictionaryCache = new VersionedCache(() => this.loadDictionary());

  constructor(config, database, searchRepository, searchIndexService, missedSearchesService) {
    this.config = config;
    this.database = database;
    this.searchRepository = searchRepository;
    this.searchIndexService = searchIndexService;
    this.missedSearchesService = missedSearchesService;
  }

  async searchSpareParts(pageQuery) {
    const search = await this.parseQuery(pageQuery.q);
    const page = await this.searchList('spareParts', search, pageQuery);
    const matchedProducts = await this.findMatchedProducts(page.items, search);
    for (const [index, part] of page.items.entries()) {
      const products = [matchedProducts[index] ?? [], part.fitsProducts].flat();
      const productsByNumber = new Map(
        products.map((product) => [product.materialNumber, product]),
      );
      part.fitsProducts = [...productsByNumber.values()].slice(0, MAX_LISTED_PRODUCTS);
      part.fitsMaterialNumbers = part.fitsProducts.map((product) => product.materialNumber);
    }
    return page;
  }

  async searchProducts(pageQuery) {
    if (pageQuery.q) {
      return this.searchList('products', await this.parseQuery(pageQuery.q), pageQuery);
    }
    const rows = await this.searchRepository.listProducts(this.database, pageQuery);
    const getSortKey = ({ sortName, materialKey }) => ({ sortName, materialKey });
    const page = createPage(rows, pageQuery.limit, getSortKey);
    return {
      ...page,
      matchCount: null,
      isSpellingCorrected: false,
      ignoredWords: [],
      indexVersion: null,
    };
  }

  async listCategories(pageQuery) {
    const rows = await this.searchRepository.listCategories(this.database, pageQuery);
    return createPage(rows, pageQuery.limit, ({ name }) => ({ name }));
  }

  async listSeries(pageQuery) {
    const rows = await this.searchRepository.listSeries(this.database, pageQuery);
    return createPage(rows, pageQuery.limit, ({ name }) => ({ name }));
  }

  async searchList(listName, search, pageQuery) {
    const rows = await this.findRows(listName, search, pageQuery);
    if (!pageQuery.cursor && !pageQuery.category && !pageQuery.series) {
      await this.recordMiss(listName, pageQuery.q, search, rows);
    }
    return {
      ...createPage(rows, pageQuery.limit, ({ rank, weight, id }) => ({ rank, weight, id })),
      matchCount: rows[0]?.totalCount ?? 0,
      isSpellingCorrected: search.isSpellingCorrected && rows.length > 0,
      ignoredWords: search.ignoredWords,
      indexVersion: search.indexVersion,
    };
  }

  async parseQuery(query) {
    const tokenizedQuery = tokenizeQuery(query);
    const state = await this.searchIndexService.getCurrentState(tokenizedQuery.numberPrefixes);
    const dictionary = await this.dictionaryCache.getValue(state.indexVersion);
    const search = createSearch(tokenizedQuery, state.knownPrefixes, dictionary);
    for (const term of [...search.terms, search.wholeNumberTerm]) {
      term.tsquery = createTsquery(term.alternatives, dictionary.vocabulary);
    }
    return { ...search, indexVersion: state.indexVersion };
  }

  async loadDictionary() {
    const { manufacturerName } = this.config;
    const source = await this.searchIndexService.getDictionarySource();
    return new Dictionary({ ...source, manufacturerName }, findSimilarWords);
  }

  async findRows(listName, search, pageQuery) {
    if (search.terms.length === 0) {
      return [];
    }
    return listName === 'products'
      ? this.searchRepository.searchProducts(this.database, search, pageQuery)
      : this.searchRepository.searchSpareParts(this.database, search, pageQuery);
  }

  /** Resolves to each part's matched product, or to null. Parts with equal filters share a statement. */
  findMatchedProducts(parts, search) {
    const loadersByFilter = new Map();
    const loadProduct = (partId, terms) => {
      const key = terms.map((term) => search.terms.indexOf(term)).join();
      if (!loadersByFilter.has(key)) {
        const loadProducts = (partIds) =>
          this.searchRepository.findMatchingProducts(this.database, partIds, terms);
        loadersByFilter.set(key, new DataLoader(loadProducts));
      }
      return loadersByFilter.get(key).load(partId);
    };

    return Promise.all(
      parts.map(async ({ id, ownWords }) => {
        let product = null;
        for (const terms of listProductFilters(search, ownWords)) {
          product ??= await loadProduct(id, terms);
        }
        return product;
      }),
    );
  }

  /** Records `query` if neither list has a match, and otherwise the words that were left out. */
  async recordMiss(listName, query, search, rows) {
    const matches =
      rows.length > 0
        ? rows
        : await this.findRows(OTHER_LIST_NAMES[listName], search, { limit: 0 });
    const missedText = matches.length > 0 ? search.ignoredWords.join(' ') : query;
    if (missedText) {
      await this.missedSearchesService.recordMissedSearch(listName, missedText);
    }
  }
}
