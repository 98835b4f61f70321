import { useState } from 'react';

/** Measures the `titleOffset` of a `Screen` whose heading has no fixed position. */
export function useTitleOffset() {
  const [titleOffset, setTitleOffset] = useState();

  function handleHeadingLayout({ nativeEvent: { layout } }) {
    setTitleOffset(layout.y + layout.height);
  }

  return { titleOffset, handleHeadingLayout };
}
