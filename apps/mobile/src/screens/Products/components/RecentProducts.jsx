import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { CardStrip } from '../../../components/ui/CardStrip/CardStrip';
import { Section } from '../../../components/ui/Section/Section';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useRecentEntries } from '../../../hooks/useLibrary';
import { formatProductTitle, getDistinctFinish } from '../../../utils/productNames';
import { useStyles } from './RecentProducts.styles';

const MAX_CARD_COUNT = 10;
const IMAGE_HEIGHT = 80;

function RecentProductCard({ product }) {
  const { materialNumber, imageUrl } = product;
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ProductDetail', { materialNumber })}
    >
      <Thumbnail url={imageUrl} size={IMAGE_HEIGHT} style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={3}>
          {formatProductTitle(product)}
        </AppText>
        <AppText variant="metadata" color="muted" numberOfLines={1}>
          {getDistinctFinish(product) ?? materialNumber}
        </AppText>
      </View>
    </Card>
  );
}

export function RecentProducts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useRecentEntries();

  if (entries.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('library.recent')}
      action={{
        label: t('common.showAll'),
        onPress: () => navigation.navigate('OfflineLibrary', { tab: 'recent' }),
      }}
    >
      <CardStrip>
        {entries.slice(0, MAX_CARD_COUNT).map((entry) => (
          <RecentProductCard key={entry.materialKey} product={entry} />
        ))}
      </CardStrip>
    </Section>
  );
}
