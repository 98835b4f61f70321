import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { Database } from '../../infrastructure/database/database.js';
import { getProductWeight } from '../search-rules/ranking.js';
import {
  createCategoryWords,
  createProductWords,
  createSparePartWords,
  splitWords,
} from '../search-rules/words.js';
import { SearchIndexRepository } from './search-index.repository.js';

// Bounds the memory of an import, and the time for which it occupies the event loop.
const BATCH_SIZE = 1000;

function* iterateBatches(elements) {
  for (let start = 0; start < elements.length; start += BATCH_SIZE) {
    yield elements.slice(start, start + BATCH_SIZE);
  }
}

function listEntryWords({ ownWords, categoryWords }) {
  return splitWords([ownWords, categoryWords].join(''));
}

/** Returns the entry that replaces that of `row`, and adds their difference to `wordChanges`. */
function createEntry(row, fields, wordChanges) {
  const [oldWords, words] = [row, fields].map(listEntryWords);
  for (const word of words.filter((newWord) => !oldWords.includes(newWord))) {
    wordChanges.addedWords.add(word);
  }
  for (const word of oldWords.filter((oldWord) => !words.includes(oldWord))) {
    wordChanges.removedWords.add(word);
  }
  return { id: row.id, ...fields, words };
}

/** Keeps the search entries of the products and parts that triggers have queued up to date. */
@Injectable()
@Dependencies(Database, DomainEvents, SearchIndexRepository)
export class SearchIndexService {
  constructor(database, domainEvents, repository) {
    this.database = database;
    this.domainEvents = domainEvents;
    this.repository = repository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.CATALOG_CHANGED, (transaction) =>
      this.updateIndex(transaction),
    );
  }

  async onApplicationBootstrap() {
    await this.getCurrentState();
  }

  /** First indexes the rows that a migration or a manual statement has queued. */
  async getCurrentState(numberPrefixes) {
    const state = await this.repository.getIndexState(this.database, numberPrefixes);
    if (!state.isOutdated) {
      return state;
    }
    await this.database.runInTransaction((transaction) => this.updateIndex(transaction));
    return this.repository.getIndexState(this.database, numberPrefixes);
  }

  getDictionarySource() {
    return this.repository.getDictionarySource(this.database);
  }

  async updateIndex(transaction) {
    await transaction.allowLongStatements();
    await transaction.acquireAdvisoryLock('search-index');
    const { productIds, sparePartIds } = await this.repository.dequeueIds(transaction);
    if (productIds.length + sparePartIds.length === 0) {
      return;
    }
    if (sparePartIds.length > BATCH_SIZE) {
      await this.repository.updateStatistics(transaction);
    }

    const wordChanges = { addedWords: new Set(), removedWords: new Set() };
    const changedProductIds = await this.indexProducts(transaction, productIds, wordChanges);
    const changedPartCount = await this.indexSpareParts(
      transaction,
      await this.repository.listDependentPartIds(transaction, sparePartIds, changedProductIds),
      wordChanges,
    );
    await this.repository.mergePendingLists(transaction);
    await this.updateVocabulary(transaction, wordChanges);
    const changeCount = changedProductIds.length + changedPartCount + wordChanges.removedWords.size;
    await this.repository.renewVersions(transaction, changeCount > 0);
  }

  /** Returns the IDs of the products whose entries have changed. */
  async indexProducts(transaction, productIds, wordChanges) {
    const changedIds = [];
    for (const batchIds of iterateBatches(productIds)) {
      const rows = await this.repository.listProductsWithEntries(transaction, batchIds);
      const entries = rows.flatMap((row) => {
        const ownWords = row.name === null ? null : createProductWords(row);
        const categoryWords = createCategoryWords(row);
        const weight = ownWords && getProductWeight(ownWords, row.fitCount);
        const fields = { ownWords, categoryWords, weight };
        const isUnchanged = Object.entries(fields).every(([name, value]) => row[name] === value);
        return isUnchanged ? [] : createEntry(row, fields, wordChanges);
      });
      await this.repository.saveProductEntries(transaction, entries);
      changedIds.push(...entries.map((entry) => entry.id));
    }
    return changedIds;
  }

  /** Returns the number of added and changed entries. */
  async indexSpareParts(transaction, sparePartIds, wordChanges) {
    let changedCount = 0;
    for (const batchIds of iterateBatches(sparePartIds)) {
      const rows = await this.repository.listSparePartsWithEntries(transaction, batchIds);
      const entries = rows.map((row) => {
        const ownWords = row.name === null ? null : createSparePartWords(row);
        return createEntry(row, { ownWords }, wordChanges);
      });
      changedCount += (await this.repository.saveSparePartEntries(transaction, entries)).length;
    }
    return changedCount;
  }

  async updateVocabulary(transaction, { addedWords, removedWords }) {
    for (const words of iterateBatches([...addedWords])) {
      await this.repository.insertWords(transaction, words);
    }
    for (const words of iterateBatches([...removedWords])) {
      await this.repository.deleteUnusedWords(transaction, words);
    }
  }
}
