const collections = new Map();

/** Returns the in-memory array `name`, which is empty at the start of each test. */
export function getCollection(name) {
  if (!collections.has(name)) {
    collections.set(name, []);
  }
  return collections.get(name);
}

export function addRecord(name, record) {
  getCollection(name).push(record);
  return record;
}

export function clearCollections() {
  collections.clear();
}

/** Returns one `{items, nextCursor}` page of `records`. */
export function createPage(records, { cursor = 0, limit = 25 } = {}) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: records.slice(Number(cursor), endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
