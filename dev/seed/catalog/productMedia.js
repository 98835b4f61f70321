import { readFile } from 'node:fs/promises';
import { CATEGORIES } from './categories.js';
import { createIfcModel } from './documents/ifcModel.js';
import { renderInstructions } from './documents/instructions.js';
import { renderDimensionedDrawing } from './rendering/dimensionedDrawing.js';
import { renderExplodedView } from './rendering/explodedView.js';

export const EXPLODED_VIEW_TITLE = 'Exploded view';

const CARTRIDGE_VIDEO_URL = new URL('cartridge-replacement.mp4', import.meta.url);

/** The drawings show no finish, so the products of one design share them. */
export async function renderDrawings(design) {
  return {
    dimensionedDrawing: await renderDimensionedDrawing(design),
    explodedView: await renderExplodedView(design),
  };
}

/** Resolves to the fields `{ kind, title, file }` of each media upload of `product`. */
export async function createProductMedia(product, drawings) {
  const instructions = await renderInstructions(product, drawings);
  const assets = [
    ['pdf', 'Installation instructions', '-instructions.pdf', instructions],
    ['drawing', 'Dimensioned drawing', '-dimensions.png', drawings.dimensionedDrawing],
    ['drawing', EXPLODED_VIEW_TITLE, '-exploded.png', drawings.explodedView],
    ['bim', 'BIM model (IFC4)', '.ifc', createIfcModel(product)],
  ];
  if (CATEGORIES[product.category].hasCartridgeVideo) {
    assets.push(['video', 'Replacing the cartridge', '.mp4', await readFile(CARTRIDGE_VIDEO_URL)]);
  }
  return assets.map(([kind, title, fileSuffix, content]) => ({
    kind,
    title,
    file: new File([content], `${product.materialNumber}${fileSuffix}`),
  }));
}
