import { useNavigation } from '@react-navigation/native';
import { ProductRow } from './ProductRow';

/** A `ProductRow` that opens the product's detail. */
export function ProductLinkRow({ product, ...rowProps }) {
  const navigation = useNavigation();
  const { materialNumber } = product;

  return (
    <ProductRow
      product={product}
      onPress={() => navigation.navigate('ProductDetail', { materialNumber })}
      {...rowProps}
    />
  );
}
