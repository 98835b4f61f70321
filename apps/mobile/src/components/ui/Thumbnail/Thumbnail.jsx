import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useFileUri } from '../../../hooks/useFileUri';
import { getImageSource } from '../../../utils/getImageSource';
import { Icon } from '../Icon/Icon';
import { useStyles } from './Thumbnail.styles';

/** A picture from an API path or a local URI, with `icon` as the fallback if it fails to load. */
export function Thumbnail({
  url,
  label,
  icon = 'cube-outline',
  size = 56,
  contentFit = 'contain',
  style,
}) {
  const styles = useStyles();
  const uri = useFileUri(url);
  const [failedUri, setFailedUri] = useState(null);

  // A tab stays mounted, and would keep the icon after the connection has returned.
  useEffect(
    () => (failedUri ? onlineManager.subscribe(() => setFailedUri(null)) : undefined),
    [failedUri],
  );

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={getImageSource(uri)}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
        <Icon name={icon} size={Math.min(size / 2, 48)} color="imagePlaceholder" />
      )}
    </View>
  );
}
