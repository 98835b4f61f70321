import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText';
import { OfflineBanner } from '../OfflineBanner/OfflineBanner';
import { RefreshFailureBanner } from '../RefreshFailureBanner/RefreshFailureBanner';
import { useStyles } from './Screen.styles';

/**
 * The root of every screen: safe areas, offline banner, and a `footer` that does not scroll.
 * A tab has no navigation header, and shows `title` instead. A failed refresh of `query` is reported.
 */
export function ScreenFrame({ title, hasHeader = true, query, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: isTab || !hasHeader ? insets.top : 0,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.frame, safeAreaStyle]}>
      <OfflineBanner />
      {query && <RefreshFailureBanner query={query} />}
      {Boolean(title) && (
        <AppText variant="hero" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
