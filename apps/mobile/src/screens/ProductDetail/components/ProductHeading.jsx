import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';

export function ProductHeading({ product: { category, name, materialNumber } }) {
  const { t } = useTranslation();

  return (
    <View>
      {Boolean(category) && (
        <AppText variant="metadata" color="muted">
          {category}
        </AppText>
      )}
      <AppText variant="section" role="heading">
        {name}
      </AppText>
      <AppText color="muted" selectable>
        {t('product.materialNumber', { materialNumber })}
      </AppText>
    </View>
  );
}
