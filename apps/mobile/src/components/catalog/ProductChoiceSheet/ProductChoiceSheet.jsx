import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ProductRow } from '../ProductRow/ProductRow';

/** Lets the user choose among the products that share one EAN. */
export function ProductChoiceSheet({ products, onSelect, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible title={t('scan.chooseProduct')} onClose={onClose}>
      <AppText color="muted">{t('scan.chooseProductMessage')}</AppText>
      <ListGroup>
        {products.map((product) => (
          <ProductRow
            key={product.materialNumber}
            product={product}
            onPress={() => onSelect(product)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
