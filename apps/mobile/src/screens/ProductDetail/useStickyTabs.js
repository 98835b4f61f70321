import { useRef, useState } from 'react';
import { spacing } from '../../theme';

/** Holds the selected tab, and scrolls its panel or a view within it to below the sticky selector. */
export function useStickyTabs(initialTab) {
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const scrollViewRef = useRef(null);
  const selectorHeightRef = useRef(0);
  const isScrollPendingRef = useRef(false);

  function scrollBelowSelector(y) {
    scrollViewRef.current.scrollTo({ y: y - selectorHeightRef.current - spacing.sm });
  }

  function selectTab(tab) {
    isScrollPendingRef.current = tab !== selectedTab;
    setSelectedTab(tab);
  }

  function handleSelectorLayout({ nativeEvent }) {
    selectorHeightRef.current = nativeEvent.layout.height;
  }

  function handlePanelLayout({ nativeEvent }) {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      scrollBelowSelector(nativeEvent.layout.y);
    }
  }

  function revealView(view) {
    view.measureLayout(scrollViewRef.current.getInnerViewRef(), (x, y) => scrollBelowSelector(y));
  }

  return {
    selectedTab,
    selectTab,
    scrollViewRef,
    handleSelectorLayout,
    handlePanelLayout,
    revealView,
  };
}
