import { createFormData } from '../../stack/apiClient.js';
import { DESIGNS } from '../catalog/designs.js';
import { IMPORT_FILES } from '../catalog/importFiles.js';
import { getVisibleSolids } from '../catalog/models/components.js';
import {
  createProductMedia,
  EXPLODED_VIEW_TITLE,
  renderDrawings,
} from '../catalog/productMedia.js';
import { PRODUCTS } from '../catalog/products.js';
import { getExplodedViewMarkers } from '../catalog/rendering/explodedView.js';
import { renderIllustration } from '../catalog/rendering/illustration.js';
import { SPARE_PARTS } from '../catalog/spareParts.js';

const CONCURRENCY = 6;
const PRODUCT_IMAGE_SIZE = [720, 576];
const PART_IMAGE_SIZE = [320, 320];

async function runConcurrently(items, processItem) {
  const iterator = items.values();
  const workers = Array.from({ length: CONCURRENCY }, async () => {
    for (const item of iterator) {
      await processItem(item);
    }
  });
  await Promise.all(workers);
}

async function importCatalog(api) {
  for (const [kind, csv] of Object.entries(IMPORT_FILES)) {
    const file = new File([csv], `${kind}.csv`, { type: 'text/csv' });
    const { errors } = await api.post(`/admin/imports/${kind}`, createFormData({ file }));
    if (errors.length > 0) {
      throw new Error(`The import of ${file.name} skipped rows: ${JSON.stringify(errors)}`);
    }
  }
}

async function createImageForm(scene, size) {
  const image = await renderIllustration(scene, size);
  return createFormData({ file: new File([image], 'image.jpg', { type: 'image/jpeg' }) });
}

async function uploadProductImage(api, { materialNumber, design: { model }, finish }) {
  const scene = { solids: getVisibleSolids(model), camera: model.camera, finish };
  const form = await createImageForm(scene, PRODUCT_IMAGE_SIZE);
  await api.post(`/admin/products/${materialNumber}/images`, form);
}

async function uploadDesignFiles(api, design) {
  const drawings = await renderDrawings(design);
  const markers = getExplodedViewMarkers(design);
  for (const product of PRODUCTS.filter((candidate) => candidate.design === design)) {
    const productPath = `/admin/products/${product.materialNumber}`;
    await uploadProductImage(api, product);
    // In sequence, because the app lists a product's media in the order of upload.
    for (const fields of await createProductMedia(product, drawings)) {
      const asset = await api.post(`${productPath}/media`, createFormData(fields));
      if (asset.title === EXPLODED_VIEW_TITLE) {
        await api.put(`${productPath}/exploded-drawing`, { mediaAssetId: asset.id, markers });
      }
    }
  }
}

async function uploadPartImage(api, { partNumber, scene }) {
  const form = await createImageForm(scene, PART_IMAGE_SIZE);
  await api.put(`/admin/spare-parts/${partNumber}/image`, form);
}

export async function seedStep(backend, { administrator: { api } }) {
  await importCatalog(api);
  await runConcurrently(DESIGNS, (design) => uploadDesignFiles(api, design));
  await runConcurrently(SPARE_PARTS, (part) => uploadPartImage(api, part));
}
