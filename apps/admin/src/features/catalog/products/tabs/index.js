import { ExplodedDrawingTab } from '../exploded-drawing/ExplodedDrawingTab';
import { FilesTab } from './FilesTab';
import { PicturesTab } from './PicturesTab';
import { SerialsTab } from './SerialsTab';
import { SparePartsTab } from './SparePartsTab';
import { SpecificationsTab } from './SpecificationsTab';

/**
 * The tabs of the product page. `path` follows `/show` in the URL, `Content` receives the
 * `product`, and the optional `getCount(product)` is shown beside the label.
 */
export const PRODUCT_TABS = [
  {
    path: '',
    label: 'Specifications',
    getCount: ({ specs }) => Object.keys(specs).length,
    Content: SpecificationsTab,
  },
  {
    path: 'pictures',
    label: 'Pictures',
    getCount: ({ images }) => images.length,
    Content: PicturesTab,
  },
  { path: 'files', label: 'Files', getCount: ({ media }) => media.length, Content: FilesTab },
  {
    path: 'spare-parts',
    label: 'Spare parts',
    getCount: ({ sparePartCount }) => sparePartCount,
    Content: SparePartsTab,
  },
  { path: 'exploded-drawing', label: 'Exploded drawing', Content: ExplodedDrawingTab },
  {
    path: 'serials',
    label: 'Serial numbers',
    getCount: ({ serialCount }) => serialCount,
    Content: SerialsTab,
  },
];
