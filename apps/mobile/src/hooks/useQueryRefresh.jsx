import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme';

/** Refetches when the screen regains focus, and returns the control for pull-to-refresh. */
export function useQueryRefresh({ refetch }) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasBeenFocused = useRef(false);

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
