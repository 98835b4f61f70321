import { Dependencies, Injectable } from '@nestjs/common';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogSearchRepository } from './catalog-search.repository.js';

function createSearchPage(rows, limit, correctedQuery) {
  return {
    ...createPage(rows, limit, ({ tier, sortKey, id }) => ({ tier, sortKey, id, correctedQuery })),
    isSpellingCorrected: Boolean(correctedQuery) && rows.length > 0,
  };
}

@Injectable()
@Dependencies(Database, CatalogSearchRepository)
export class CatalogSearchService {
  constructor(database, searchRepository) {
    this.database = database;
    this.searchRepository = searchRepository;
  }

  async searchSpareParts(pageQuery) {
    const page = await this.searchWithCorrection(['spare_parts', 'products'], pageQuery, (search) =>
      this.searchRepository.searchSpareParts(this.database, search),
    );
    for (const part of page.items) {
      part.fitsMaterialNumbers = part.fitsProducts.map((product) => product.materialNumber);
    }
    return page;
  }

  async searchProducts(pageQuery) {
    if (!pageQuery.q) {
      const rows = await this.searchRepository.listProducts(this.database, pageQuery);
      return createSearchPage(rows, pageQuery.limit);
    }
    return this.searchWithCorrection(['products'], pageQuery, (search) =>
      this.searchRepository.searchProducts(this.database, search, pageQuery.category),
    );
  }

  async listCategories(pageQuery) {
    const rows = await this.searchRepository.listCategories(this.database, pageQuery);
    return createPage(rows, pageQuery.limit, ({ name }) => ({ name }));
  }

  /** Corrects the spelling only if `q` matches nothing. The cursor keeps that for later pages. */
  async searchWithCorrection(tableNames, { q, cursor, limit }, findRows) {
    const search = { key: normalizeIdentifier(q), cursor, limit };
    const rows = await findRows({ ...search, query: cursor?.correctedQuery ?? q });
    if (cursor || rows.length > 0) {
      return createSearchPage(rows, limit, cursor?.correctedQuery);
    }

    const query = await this.searchRepository.findCorrectedQuery(this.database, tableNames, q);
    return createSearchPage(query ? await findRows({ ...search, query }) : [], limit, query);
  }
}
