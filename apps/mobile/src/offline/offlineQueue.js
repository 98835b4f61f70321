import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { useSessionStore } from '../auth/sessionStore';
import { createPersistentStore } from './persistentStore';

const MAX_BATCH_SIZE = 100;
const NO_ITEMS = [];

/** An item that the server rejected has its `errorCode`, and is sent again once that is cleared. */
export function isPendingItem(item) {
  return !item.errorCode;
}

/**
 * Keeps each account's unsent writes on the phone, also through sign-out. The server must ignore
 * a repeat of an item's `id`, because an item is sent until a result for it arrives.
 * Create it at module level, so that it is restored before the first screen.
 */
export class OfflineQueue {
  latestWrite = null;
  activeRun = null;
  isRunRequested = false;

  /**
   * @param {object} options
   * @param {string} options.name Storage key.
   * @param {{version: number, migrate: Function}} [options.storeOptions]
   * @param {number} [options.batchSize]
   * @param {(items: object[], userId: string) => Promise<{id: string, errorCode?: string}[]>}
   *   options.sendItems Must start its request synchronously, while `userId` is signed in.
   *   A rejection can have `itemChanges`, which are stored with the item.
   * @param {(results: object[], userId: string) => unknown} [options.onAccepted] Awaited before
   *   the accepted items leave the queue.
   * @param {() => void} [options.onSynchronized]
   */
  constructor({
    name,
    storeOptions,
    batchSize = MAX_BATCH_SIZE,
    sendItems,
    onAccepted,
    onSynchronized,
  }) {
    this.store = createPersistentStore(
      name,
      { itemsByAccount: {} },
      { ...storeOptions, isInFile: true },
    );
    this.batchSize = batchSize;
    this.sendItems = sendItems;
    this.onAccepted = onAccepted;
    this.onSynchronized = onSynchronized;
  }

  /** Returns the pending and the rejected items, oldest first. */
  getItems(userId) {
    return this.store.getState().itemsByAccount[userId] ?? NO_ITEMS;
  }

  setItems(userId, items) {
    this.latestWrite = this.store.setState(({ itemsByAccount }) => ({
      itemsByAccount: { ...itemsByAccount, [userId]: items },
    }));
  }

  addItem(userId, item) {
    this.setItems(userId, [...this.getItems(userId), item]);
  }

  /** Replaces the item with the ID of `item`, or else appends it. */
  saveItem(userId, item) {
    const items = this.getItems(userId);
    if (items.some(({ id }) => id === item.id)) {
      this.setItems(
        userId,
        items.map((storedItem) => (storedItem.id === item.id ? item : storedItem)),
      );
    } else {
      this.addItem(userId, item);
    }
  }

  updateItem(userId, itemId, changes) {
    this.setItems(
      userId,
      this.getItems(userId).map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
    );
  }

  removeItem(userId, itemId) {
    this.setItems(
      userId,
      this.getItems(userId).filter((item) => item.id !== itemId),
    );
  }

  /** Sends the signed-in account's pending items. Calls during a run cause one further run. */
  synchronizeItems() {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  async runWhileRequested() {
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        await this.sendPendingItems();
      }
    } finally {
      this.activeRun = null;
    }
    this.onSynchronized?.();
  }

  async sendPendingItems() {
    const attemptedIds = new Set();
    try {
      let hasSentBatch = true;
      while (hasSentBatch) {
        hasSentBatch = await this.sendNextBatch(attemptedIds);
      }
    } catch (error) {
      // A failed request leaves its items pending for the next run.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }

  async sendNextBatch(attemptedIds) {
    // If the phone is too full to store an item, sending it is the only way to keep it.
    await Promise.allSettled([this.latestWrite]);
    const { token, user } = useSessionStore.getState();
    if (!token || !onlineManager.isOnline()) {
      return false;
    }
    const batch = this.getItems(user.id)
      .filter((item) => isPendingItem(item) && !attemptedIds.has(item.id))
      .slice(0, this.batchSize);
    if (batch.length === 0) {
      return false;
    }
    batch.forEach((item) => attemptedIds.add(item.id));
    await this.applyResults(user.id, batch, await this.sendItems(batch, user.id));
    return true;
  }

  /** An item that was changed during the request stays pending, whatever its result. */
  async applyResults(userId, sentItems, results) {
    await this.onAccepted?.(
      results.filter((result) => !result.errorCode),
      userId,
    );
    const resultsById = new Map(results.map((result) => [result.id, result]));
    this.setItems(
      userId,
      this.getItems(userId).flatMap((item) => {
        const result = resultsById.get(item.id);
        if (!result || !sentItems.includes(item)) {
          return [item];
        }
        return result.errorCode
          ? [{ ...item, ...result.itemChanges, errorCode: result.errorCode }]
          : [];
      }),
    );
  }
}
