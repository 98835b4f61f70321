import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ProductLinkRow } from '../../../components/catalog/ProductRow/ProductLinkRow';
import { Section } from '../../../components/ui/Section/Section';

export function FittingProducts({ part }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partNumber, fitsProducts, fitsProductCount, hasUnknownProducts } = part;

  return (
    <Section title={t('sparePart.fittingProducts')}>
      {fitsProducts.length > 0 && (
        <ListGroup>
          {fitsProducts.map((product) => (
            <ProductLinkRow key={product.materialNumber} product={product} />
          ))}
        </ListGroup>
      )}
      {fitsProductCount === 0 && !hasUnknownProducts && (
        <AppText color="muted">{t('sparePart.noProducts')}</AppText>
      )}
      {hasUnknownProducts && <AppText color="muted">{t('sparePart.offlineProducts')}</AppText>}
      {fitsProductCount > fitsProducts.length && (
        <Button
          variant="text"
          label={t('sparePart.showAllProducts', { total: fitsProductCount })}
          onPress={() => navigation.navigate('FittingProductList', { partNumber })}
        />
      )}
    </Section>
  );
}
