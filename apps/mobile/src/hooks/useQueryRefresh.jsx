import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme';
import { useNotificationReceipt } from './useNotifications';

/** Refetches when the screen regains focus, and returns the control for pull-to-refresh. */
export function useQueryRefresh(query) {
  const { refetch } = query;
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasBeenFocused = useRef(false);
  useNotificationReceipt(query);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        refetch({ cancelRefetch: false });
      }
      hasBeenFocused.current = true;
    }, [refetch]),
  );

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.brand]}
    />
  );
}
