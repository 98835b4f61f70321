function upgradePart(part) {
  return { thumbnailUrl: part.imageUrl, ...part };
}

/** Adds the fields that a product stored by version 1.0 lacks. */
export function upgradePayload(product) {
  if (product.specLabels) {
    return product;
  }
  const { specs, imageUrls, media, explodedDrawing, spareParts } = product;
  return {
    ...product,
    series: null,
    finish: null,
    modelNumber: null,
    otherFinishes: [],
    specLabels: Object.keys(specs),
    thumbnailUrl: imageUrls[0] ?? null,
    explodedDrawings: media
      .filter(({ url }) => url === explodedDrawing?.url)
      .map(({ id, title }) => ({ id, title, ...explodedDrawing })),
    spareParts: spareParts.map((part) => ({
      ...upgradePart(part),
      validFrom: null,
      validTo: null,
      successor: part.successor && upgradePart(part.successor),
    })),
  };
}
