import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Pill } from '../../../components/ui/Pill/Pill';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { spacing } from '../../../theme';
import { isImageUrl } from '../../../utils/fileNames';
import { createFileTitle } from '../../../utils/productMedia';
import { formatProductName } from '../../../utils/productNames';
import { useStyles } from './ImageGallery.styles';

const IMAGE_HEIGHT = 200;

/** The product's pictures, followed by its drawings. */
export function ImageGallery({ product }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const [visibleIndex, setVisibleIndex] = useState(0);

  const pictures = product.imageUrls.map((url) => ({ url, title: formatProductName(product) }));
  const drawings = product.media
    .filter(({ url }) => isImageUrl(url) && !product.imageUrls.includes(url))
    .map((asset) => ({
      url: asset.url,
      title: asset.title,
      fileTitle: createFileTitle(product, asset),
    }));
  const images = [...pictures, ...drawings];

  if (images.length === 0) {
    return product.missingFileCounts?.images > 0 ? (
      <Pill icon="cloud-offline-outline" label={t('product.missing.images')} />
    ) : null;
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
        {images.map((image) => (
          <Touchable
            key={image.url}
            aria-label={t('product.enlarge', { title: image.title })}
            onPress={() => navigation.navigate('ImageViewer', image)}
          >
            <Thumbnail url={image.url} size={IMAGE_HEIGHT} style={[styles.image, { width }]} />
          </Touchable>
        ))}
      </ScrollView>
      {images.length > 1 && (
        <View style={styles.pageIndicator}>
          {images.map(({ url }, index) => (
            <View key={url} style={[styles.dot, index === visibleIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}
