import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../ui/AppText/AppText';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ProductRow } from '../../catalog/ProductRow/ProductRow';
import { useStyles } from './ConsumerCard.styles';

/** A consumer's product in a list. `consumerName` is null once the consumer has been erased. */
export function ConsumerCard({ consumerName, product, date, pill, onPress, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <ListGroup>
      <ProductRow
        product={product}
        title={consumerName ?? t('warranties.erasedConsumer')}
        subtitle={product.name}
        onPress={onPress}
      >
        <View style={styles.state}>
          {pill}
          <AppText variant="metadata" color="muted">
            {formatDate(date)}
          </AppText>
        </View>
        {children}
      </ProductRow>
    </ListGroup>
  );
}
