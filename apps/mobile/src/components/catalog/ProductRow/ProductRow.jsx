import { ListRow } from '../../ui/ListRow/ListRow';
import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';

/** A `ListRow` for a product or a product summary. */
export function ProductRow({ product, ...rowProps }) {
  return (
    <ListRow
      title={product.name}
      subtitle={product.materialNumber}
      leading={<Thumbnail url={product.imageUrl ?? product.imageUrls?.[0]} />}
      {...rowProps}
    />
  );
}
