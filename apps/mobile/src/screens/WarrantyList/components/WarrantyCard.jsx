import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Pill } from '../../../components/ui/Pill/Pill';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatProductName } from '../../../utils/productNames';
import { useStyles } from './WarrantyCard.styles';

export function WarrantyCard({ warranty, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { consumerName, product, state, extraYears, grantedAt } = warranty;

  return (
    <ListGroup>
      <ListRow
        title={consumerName ?? t('warranties.erasedConsumer')}
        subtitle={formatProductName(product)}
        leading={<Thumbnail url={product.imageUrl} />}
        onPress={onPress}
      >
        <View style={styles.state}>
          {state === 'voided' ? (
            <Pill label={t('warranties.voided')} />
          ) : (
            <Pill label={t('warranties.extraYears', { count: extraYears })} tone="success" />
          )}
          <AppText variant="metadata" color="muted">
            {formatDate(grantedAt)}
          </AppText>
        </View>
      </ListRow>
    </ListGroup>
  );
}
