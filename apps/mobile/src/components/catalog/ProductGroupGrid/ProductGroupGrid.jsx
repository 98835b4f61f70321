import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { PagedList } from '../../ui/PagedList/PagedList';
import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';
import { useStyles } from './ProductGroupGrid.styles';

const IMAGE_HEIGHT = 104;

function createPairs(items) {
  return Array.from({ length: Math.ceil(items.length / 2) }, (value, index) =>
    items.slice(2 * index, 2 * index + 2),
  );
}

function GroupTile({ group, hasImage, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.tile} onPress={onPress}>
      {hasImage && <Thumbnail url={group.imageUrl} size={IMAGE_HEIGHT} style={styles.image} />}
      <View style={styles.texts}>
        <AppText variant="label" android_hyphenationFrequency="normal">
          {group.name}
        </AppText>
        <AppText variant="metadata" color="muted">
          {t('browse.productCount', { count: group.productCount })}
        </AppText>
      </View>
    </Card>
  );
}

/** A `PagedList` of categories or series in two columns. The snapshot has no pictures for them. */
export function ProductGroupGrid({ query, onSelect, ...listProps }) {
  const styles = useStyles();
  const { data, isOfflineResult } = query;

  function renderCell(group) {
    return (
      <View style={styles.cell}>
        {group && (
          <GroupTile
            group={group}
            hasImage={!isOfflineResult}
            onPress={() => onSelect(group.name)}
          />
        )}
      </View>
    );
  }

  return (
    <PagedList
      query={{ ...query, data: data && { items: createPairs(data.items) } }}
      getItemKey={([group]) => group.name}
      renderItem={([first, second]) => (
        <View style={styles.row}>
          {renderCell(first)}
          {renderCell(second)}
        </View>
      )}
      {...listProps}
    />
  );
}
