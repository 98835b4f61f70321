import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useFileUri } from '../../../hooks/useFileUri';
import { useColors } from '../../../theme';
import { getImageSource } from '../../../utils/getImageSource';
import { FileLoadError } from '../FileLoadError/FileLoadError';
import { ZoomableView } from '../ZoomableView/ZoomableView';
import { useStyles } from './ZoomableImage.styles';

/** An image or drawing in a `ZoomableView`. `children` overlay it once it has loaded. */
export function ZoomableImage({ url, label, children, ...viewProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const uri = useFileUri(url);
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = aspectRatio !== null;

  if (hasFailed) {
    return <FileLoadError icon="image-outline" onRetry={() => setHasFailed(false)} />;
  }
  return (
    <ZoomableView aspectRatio={aspectRatio || 1} {...viewProps}>
      <View style={[styles.imageLayer, !isLoaded && styles.hidden]}>
        <Image
          source={getImageSource(uri)}
          accessible
          accessibilityLabel={label}
          // Zoomed text needs the full resolution. `fill` keeps it on Android, where disabling
          // `allowDownscaling` would also remove the guard against oversized bitmaps.
          contentFit="fill"
          allowDownscaling={Platform.OS !== 'ios'}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {isLoaded ? (
        children
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.brand}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ZoomableView>
  );
}
