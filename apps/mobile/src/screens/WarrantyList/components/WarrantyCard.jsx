import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { Pill } from '../../../components/Pill/Pill';
import { ProductRow } from '../../../components/ProductRow/ProductRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles } from '../WarrantyListScreen.styles';

export function WarrantyCard({ warranty, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <ListGroup>
      <ProductRow
        product={warranty.product}
        title={warranty.consumerName ?? t('warranties.erasedConsumer')}
        subtitle={warranty.product.name}
        onPress={onPress}
      >
        <View style={styles.cardState}>
          {warranty.state === 'voided' ? (
            <Pill label={t('warranties.voided')} />
          ) : (
            <Pill
              label={t('warranties.extraYears', { count: warranty.extraYears })}
              tone="success"
            />
          )}
          <AppText variant="metadata" color="muted">
            {formatDate(warranty.grantedAt)}
          </AppText>
        </View>
      </ProductRow>
    </ListGroup>
  );
}
