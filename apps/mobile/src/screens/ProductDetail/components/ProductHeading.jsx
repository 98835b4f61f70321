import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Pill, PillRow } from '../../../components/ui/Pill/Pill';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatProductTitle, getDistinctFinish } from '../../../utils/productNames';
import { useStyles } from './ProductHeading.styles';

function SerialRecord({ serialRecord: { serial, productionDate } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.serialRecord}>
      <PillRow>
        <Pill tone="primary" icon="barcode-outline" label={t('product.serial', { serial })} />
        {productionDate && (
          <Pill label={t('product.productionDate', { date: formatDate(productionDate) })} />
        )}
      </PillRow>
    </View>
  );
}

export function ProductHeading({ product, serialRecord, onLayout }) {
  const { category, materialNumber } = product;
  const finish = getDistinctFinish(product);
  const { t } = useTranslation();

  return (
    <View onLayout={onLayout}>
      {Boolean(category) && (
        <AppText variant="metadata" color="muted">
          {category}
        </AppText>
      )}
      <AppText variant="section" role="heading">
        {formatProductTitle(product)}
      </AppText>
      {finish && <AppText variant="label">{finish}</AppText>}
      <AppText color="muted" selectable>
        {t('product.materialNumber', { materialNumber })}
      </AppText>
      {serialRecord && <SerialRecord serialRecord={serialRecord} />}
    </View>
  );
}
