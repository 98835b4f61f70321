import { useEffect, useEffectEvent, useRef } from 'react';
import { LabelCollector } from './LabelCollector';

/** Returns the handler for the camera's readings, which it ignores unless `isActive`. */
export function useLabelCollector(onLabelScanned, isActive) {
  const collector = useRef(null);
  const handleLabel = useEffectEvent(onLabelScanned);

  useEffect(() => {
    collector.current ??= new LabelCollector((scan) => handleLabel(scan));
    collector.current.ignoreLatestLabel();
    return () => collector.current.cancelCollection();
  }, [isActive]);

  return function addReading(text, isInFrame) {
    if (isActive) {
      collector.current.addReading(text, isInFrame);
    }
  };
}
