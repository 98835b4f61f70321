import { omitKey } from '../utils/omitKey';
import { createPersistentStore } from './persistentStore';

export const MAX_QUANTITY = 999;

const EMPTY_LIST = { items: [], note: '' };

/** A list exists only on this phone, so it is kept through a sign-out. */
export const usePartsListStore = createPersistentStore('partsLists', { listsByAccount: {} });

export function selectPartsList(state, userId) {
  return state.listsByAccount[userId] ?? EMPTY_LIST;
}

function getItems(userId) {
  return selectPartsList(usePartsListStore.getState(), userId).items;
}

function updatePartsList(userId, changes) {
  usePartsListStore.setState((state) => ({
    listsByAccount: {
      ...state.listsByAccount,
      [userId]: { ...selectPartsList(state, userId), ...changes },
    },
  }));
}

function updateItem(userId, partNumber, changes) {
  const items = getItems(userId).map((item) =>
    item.partNumber === partNumber ? { ...item, ...changes } : item,
  );
  updatePartsList(userId, { items });
}

/** Adds one of `part`, or of its successor if it is discontinued. Returns the list's item. */
export function addPartsListItem(userId, part) {
  const { partNumber, name, imageUrl } = part.successor ?? part;
  const storedItem = getItems(userId).find((item) => item.partNumber === partNumber);
  const item = {
    partNumber,
    name,
    imageUrl,
    quantity: Math.min((storedItem?.quantity ?? 0) + 1, MAX_QUANTITY),
    replacedPartNumber: part.successor ? part.partNumber : storedItem?.replacedPartNumber,
  };

  if (storedItem) {
    updateItem(userId, partNumber, item);
  } else {
    updatePartsList(userId, { items: [...getItems(userId), item] });
  }
  return item;
}

export function setPartsListQuantity(userId, partNumber, quantity) {
  updateItem(userId, partNumber, { quantity });
}

export function removePartsListItem(userId, partNumber) {
  const items = getItems(userId).filter((item) => item.partNumber !== partNumber);
  updatePartsList(userId, { items });
}

export function setPartsListNote(userId, note) {
  updatePartsList(userId, { note });
}

export function deletePartsList(userId) {
  usePartsListStore.setState(({ listsByAccount }) => ({
    listsByAccount: omitKey(listsByAccount, userId),
  }));
}
