import { omitKey } from '../utils/omitKey';
import { createPersistentStore } from './persistentStore';

export const MAX_QUANTITY = 999;
export const GENERAL_LIST_ID = 'general';

const EMPTY_LIST = { items: [], note: '' };
const NO_LISTS = {};

/** Version 1 had one list per account. */
function migrateLists({ listsByAccount }) {
  const entries = Object.entries(listsByAccount).map(([userId, list]) => [
    userId,
    { [GENERAL_LIST_ID]: list },
  ]);
  return { listsByAccount: Object.fromEntries(entries) };
}

/**
 * A list exists only on this phone, so it is kept through a sign-out. A `listKey` is
 * `{userId, listId}`, and `listId` is `GENERAL_LIST_ID` or the ID of a project.
 */
export const usePartsListStore = createPersistentStore(
  'partsLists',
  { listsByAccount: {} },
  { version: 2, migrate: migrateLists },
);

export function selectUserLists(state, userId) {
  return state.listsByAccount[userId] ?? NO_LISTS;
}

export function selectPartsList(state, { userId, listId }) {
  return selectUserLists(state, userId)[listId] ?? EMPTY_LIST;
}

function getList(listKey) {
  return selectPartsList(usePartsListStore.getState(), listKey);
}

function findItem(listKey, partNumber) {
  return getList(listKey).items.find((item) => item.partNumber === partNumber);
}

function updateUserLists(userId, updateLists) {
  usePartsListStore.setState((state) => ({
    listsByAccount: {
      ...state.listsByAccount,
      [userId]: updateLists(selectUserLists(state, userId)),
    },
  }));
}

export function updatePartsList(listKey, changes) {
  updateUserLists(listKey.userId, (lists) => ({
    ...lists,
    [listKey.listId]: { ...getList(listKey), ...changes },
  }));
}

/** Has no effect if the item has been removed. */
export function updatePartsListItem(listKey, partNumber, changes) {
  const storedItem = findItem(listKey, partNumber);
  if (storedItem) {
    const items = getList(listKey).items.map((item) =>
      item === storedItem ? { ...item, ...changes } : item,
    );
    updatePartsList(listKey, { items });
  }
}

/** Adds `quantity` of `part`, or of its successor if it is discontinued. Returns the list's item. */
export function addPartsListItem(listKey, part, quantity = 1) {
  const { partNumber, name, imageUrl, thumbnailUrl } = part.successor ?? part;
  const storedItem = findItem(listKey, partNumber);
  const item = {
    partNumber,
    name,
    imageUrl,
    thumbnailUrl,
    quantity: Math.min((storedItem?.quantity ?? 0) + quantity, MAX_QUANTITY),
    replacedPartNumber: part.successor ? part.partNumber : storedItem?.replacedPartNumber,
  };

  if (storedItem) {
    updatePartsListItem(listKey, partNumber, item);
  } else {
    updatePartsList(listKey, { items: [...getList(listKey).items, item] });
  }
  return item;
}

/** Removes `quantity` of the part, and the item once none remains. */
export function removePartsListItem(listKey, partNumber, quantity = MAX_QUANTITY) {
  const items = getList(listKey)
    .items.map((item) =>
      item.partNumber === partNumber ? { ...item, quantity: item.quantity - quantity } : item,
    )
    .filter((item) => item.quantity > 0);
  updatePartsList(listKey, { items });
}

export function clearPartsList({ userId, listId }) {
  updateUserLists(userId, (lists) => omitKey(lists, listId));
}

export function deletePartsLists(userId) {
  usePartsListStore.setState(({ listsByAccount }) => ({
    listsByAccount: omitKey(listsByAccount, userId),
  }));
}
