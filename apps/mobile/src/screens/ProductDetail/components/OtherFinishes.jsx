import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { CardStrip } from '../../../components/ui/CardStrip/CardStrip';
import { Section } from '../../../components/ui/Section/Section';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useStyles } from './OtherFinishes.styles';

export function OtherFinishes({ products }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  if (products.length === 0) {
    return null;
  }
  return (
    <Section title={t('product.otherFinishes')}>
      <CardStrip>
        {products.map(({ materialNumber, name, finish, imageUrl }) => (
          <Card
            key={materialNumber}
            style={styles.card}
            onPress={() => navigation.push('ProductDetail', { materialNumber })}
          >
            <Thumbnail url={imageUrl} size={44} />
            <View style={styles.texts}>
              <AppText variant="label" numberOfLines={1}>
                {finish ?? name}
              </AppText>
              <AppText variant="metadata" color="muted">
                {materialNumber}
              </AppText>
            </View>
          </Card>
        ))}
      </CardStrip>
    </Section>
  );
}
