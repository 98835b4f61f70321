import { omitKey } from '../utils/omitKey';
import { createPersistentStore } from './persistentStore';

export const MAX_QUANTITY = 999;

const EMPTY_LIST = { items: [], note: '' };

/** A list exists only on this phone, so it is kept through a sign-out. */
export const usePartsListStore = createPersistentStore('partsLists', { listsByAccount: {} });

export function selectPartsList(state, accountId) {
  return state.listsByAccount[accountId] ?? EMPTY_LIST;
}

function getItems(accountId) {
  return selectPartsList(usePartsListStore.getState(), accountId).items;
}

function updatePartsList(accountId, changes) {
  usePartsListStore.setState((state) => ({
    listsByAccount: {
      ...state.listsByAccount,
      [accountId]: { ...selectPartsList(state, accountId), ...changes },
    },
  }));
}

function updateItem(accountId, partNumber, changes) {
  const items = getItems(accountId).map((item) =>
    item.partNumber === partNumber ? { ...item, ...changes } : item,
  );
  updatePartsList(accountId, { items });
}

/** Adds one of `part`, or of its successor if it is discontinued. Returns the list's item. */
export function addPartsListItem(accountId, part) {
  const { partNumber, name, imageUrl } = part.successor ?? part;
  const storedItem = getItems(accountId).find((item) => item.partNumber === partNumber);
  const item = {
    partNumber,
    name,
    imageUrl,
    quantity: Math.min((storedItem?.quantity ?? 0) + 1, MAX_QUANTITY),
    replacedPartNumber: part.successor ? part.partNumber : storedItem?.replacedPartNumber,
  };

  if (storedItem) {
    updateItem(accountId, partNumber, item);
  } else {
    updatePartsList(accountId, { items: [...getItems(accountId), item] });
  }
  return item;
}

export function setPartsListQuantity(accountId, partNumber, quantity) {
  updateItem(accountId, partNumber, { quantity });
}

export function removePartsListItem(accountId, partNumber) {
  const items = getItems(accountId).filter((item) => item.partNumber !== partNumber);
  updatePartsList(accountId, { items });
}

export function setPartsListNote(accountId, note) {
  updatePartsList(accountId, { note });
}

export function deletePartsList(accountId) {
  usePartsListStore.setState(({ listsByAccount }) => ({
    listsByAccount: omitKey(listsByAccount, accountId),
  }));
}
