import { beforeEach } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { publishDomainEvent, testServer } from '../../support/test-server.js';
import { useEmptyCatalog } from './search-requests.js';

/** Starts each test with two products, a part of the first, and that part's successor. */
export function useSmallCatalog() {
  useEmptyCatalog();

  beforeEach(async () => {
    const product = await createProduct({
      materialNumber: 'M1',
      name: 'Brausebatterie',
      series: 'Vela',
    });
    await createProduct({ materialNumber: 'M2', name: 'Spülkasten', series: 'Lagora' });
    const successor = await createSparePart({ partNumber: 'P2', name: 'Oberteil' });
    await createSparePart({ partNumber: 'P1', name: 'Kartusche', products: [product], successor });
    await publishDomainEvent(DomainEvent.CATALOG_CHANGED);
    await testServer.database.executeStatement('DELETE FROM missed_searches');
  });
}
