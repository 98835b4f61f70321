import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** Returns a scroll handler that shows `title` in the header beyond the scroll offset `titleOffset`. */
export function useScrolledTitle(title, titleOffset) {
  // The error boundary renders a screen outside the navigator.
  const navigation = useContext(NavigationContext);
  const [isScrolled, setIsScrolled] = useState(false);

  useEffect(() => {
    if (!title || !isScrolled) {
      return undefined;
    }
    navigation.setOptions({ headerTitle: title });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [isScrolled, navigation, title]);

  return title
    ? ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > titleOffset)
    : undefined;
}
