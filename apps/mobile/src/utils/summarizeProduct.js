/** Returns the fields that name and picture a product, from a product or from a summary. */
export function summarizeProduct(product) {
  return {
    materialNumber: product.materialNumber,
    name: product.name,
    series: product.series ?? null,
    finish: product.finish ?? null,
    category: product.category ?? null,
    imageUrl: product.imageUrl ?? product.thumbnailUrl ?? null,
  };
}
