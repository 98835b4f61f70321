import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../../components/ui/PagedList/PagedList';
import { Section } from '../../../components/ui/Section/Section';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useCategories } from '../../../hooks/useCatalog';
import { useStyles } from './CategoryGrid.styles';

const IMAGE_HEIGHT = 104;

function createPairs(items) {
  return Array.from({ length: Math.ceil(items.length / 2) }, (value, index) =>
    items.slice(2 * index, 2 * index + 2),
  );
}

function CategoryTile({ category }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      style={styles.tile}
      onPress={() => navigation.navigate('ProductCategory', { category: category.name })}
    >
      <Thumbnail url={category.imageUrl} size={IMAGE_HEIGHT} style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="label" android_hyphenationFrequency="normal">
          {category.name}
        </AppText>
        <AppText variant="metadata" color="muted">
          {t('search.productCount', { count: category.productCount })}
        </AppText>
      </View>
    </Card>
  );
}

export function CategoryGrid({ header }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const categoriesQuery = useCategories();
  const { data } = categoriesQuery;

  return (
    <PagedList
      query={{ ...categoriesQuery, data: data && { items: createPairs(data.items) } }}
      getItemKey={([category]) => category.name}
      renderItem={([first, second]) => (
        <View style={styles.row}>
          <View style={styles.cell}>
            <CategoryTile category={first} />
          </View>
          <View style={styles.cell}>{second && <CategoryTile category={second} />}</View>
        </View>
      )}
      header={
        <>
          {header}
          <Section
            title={t('search.categories')}
            action={{
              label: t('search.allProducts'),
              onPress: () => navigation.navigate('ProductCategory'),
            }}
          />
        </>
      }
      emptyState={<EmptyState icon="grid-outline" message={t('search.noCategories')} />}
    />
  );
}
