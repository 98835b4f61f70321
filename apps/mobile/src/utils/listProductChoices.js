/** Returns the products that share the scan's EAN while the user has yet to choose, or else none. */
export function listProductChoices({ product, alternativeProducts = [] }) {
  return alternativeProducts.length > 0 ? [product, ...alternativeProducts] : [];
}
