import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ProductLinkRow } from '../../components/catalog/ProductRow/ProductLinkRow';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useFittingProducts } from '../../hooks/useCatalog';

export function FittingProductListScreen({ route }) {
  const { t } = useTranslation();
  const productsQuery = useFittingProducts(route.params.partNumber);

  return (
    <ScreenFrame>
      <PagedList
        query={productsQuery}
        getItemKey={(product) => product.materialNumber}
        renderItem={(product) => (
          <ListGroup>
            <ProductLinkRow product={product} />
          </ListGroup>
        )}
        emptyState={<EmptyState icon="cube-outline" message={t('sparePart.noProducts')} />}
      />
    </ScreenFrame>
  );
}
