import { formatProductTitle, getDistinctFinish } from '../../../utils/productNames';
import { summarizeProduct } from '../../../utils/summarizeProduct';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';

/**
 * A `ListRow` for a product or a product summary. The finish precedes `subtitle`, because a long
 * title is truncated.
 */
export function ProductRow({ product, subtitle = product.materialNumber, imageSize, ...rowProps }) {
  return (
    <ListRow
      title={formatProductTitle(product)}
      subtitle={[getDistinctFinish(product), subtitle].filter(Boolean).join(' · ')}
      leading={<Thumbnail url={summarizeProduct(product).imageUrl} size={imageSize} />}
      {...rowProps}
    />
  );
}
