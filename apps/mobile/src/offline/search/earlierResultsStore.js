import { useSessionStore } from '../../auth/sessionStore';
import { createPersistentStore } from '../persistentStore';
import { mergeProducts, mergeSpareParts } from './offlineCatalog';

const MAX_RESULTS_LENGTH = 150_000;
const MAX_PRODUCTS_PER_PART = 10;
const EMPTY_RESULTS = { userId: null, spareParts: [], products: [] };

/** What the searches of one account have found, newest first. */
const useEarlierResultsStore = createPersistentStore('earlierResults', EMPTY_RESULTS);

/** Returns the first items whose JSON fits into `MAX_RESULTS_LENGTH` characters. */
function limitLength(items) {
  let totalLength = 0;
  return items.filter((item) => {
    totalLength += JSON.stringify(item).length;
    return totalLength <= MAX_RESULTS_LENGTH;
  });
}

export function getEarlierResults(userId) {
  const results = useEarlierResultsStore.getState();
  return results.userId === userId ? results : EMPTY_RESULTS;
}

function storeResults(userId, changes) {
  // A response can arrive after its account has signed out.
  if (useSessionStore.getState().user?.id === userId) {
    useEarlierResultsStore.setState({ ...getEarlierResults(userId), ...changes, userId });
  }
}

export function storeFoundSpareParts(userId, foundParts) {
  const spareParts = mergeSpareParts([...foundParts, ...getEarlierResults(userId).spareParts]).map(
    (part) => ({ ...part, fitsProducts: part.fitsProducts.slice(0, MAX_PRODUCTS_PER_PART) }),
  );
  storeResults(userId, { spareParts: limitLength(spareParts) });
}

export function storeFoundProducts(userId, foundProducts) {
  const products = mergeProducts([...foundProducts, ...getEarlierResults(userId).products]);
  storeResults(userId, { products: limitLength(products) });
}

export function deleteEarlierResults() {
  useEarlierResultsStore.setState(EMPTY_RESULTS);
}
