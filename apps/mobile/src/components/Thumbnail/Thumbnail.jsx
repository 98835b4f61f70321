import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { resolveFileUrl } from '../../config/apiUrl';
import { Icon } from '../Icon/Icon';
import { useStyles } from './Thumbnail.styles';

/** A picture from an API path or a local URI, with `icon` in its place if it does not load. */
export function Thumbnail({
  url,
  label,
  icon = 'cube-outline',
  size = 56,
  contentFit = 'contain',
  style,
}) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState(null);

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={{ uri: resolveFileUrl(url) }}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon name={icon} size={Math.min(size / 2, 48)} color="imagePlaceholder" />
      )}
    </View>
  );
}
