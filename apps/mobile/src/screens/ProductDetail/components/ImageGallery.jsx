import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { spacing } from '../../../theme';
import { useStyles } from './ImageGallery.styles';

const IMAGE_HEIGHT = 200;

export function ImageGallery({ imageUrls }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const [visibleIndex, setVisibleIndex] = useState(0);

  if (imageUrls.length === 0) {
    return null;
  }
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {imageUrls.map((url, index) => (
          <Thumbnail
            key={url}
            url={url}
            label={t('product.picture', { number: index + 1, total: imageUrls.length })}
            size={IMAGE_HEIGHT}
            style={[styles.image, { width }]}
          />
        ))}
      </ScrollView>
      {imageUrls.length > 1 && (
        <View style={styles.pageIndicator}>
          {imageUrls.map((url, index) => (
            <View key={url} style={[styles.dot, index === visibleIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}
