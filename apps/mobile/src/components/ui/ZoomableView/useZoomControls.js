import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

export const MAX_SCALE = 6;

/** Returns the `zoomProps` of a `ResumableZoom`, its animated `scale`, and functions that move it. */
export function useZoomControls() {
  const zoomRef = useRef(null);
  const scale = useSharedValue(1);
  // An animation that interrupts another continues to its target, not from a frame in between.
  const targetScale = useRef(1);
  const [isZoomed, setIsZoomed] = useState(false);

  function setTargetScale(nextScale) {
    targetScale.current = Math.min(Math.max(nextScale, 1), MAX_SCALE);
    setIsZoomed(targetScale.current > 1);
  }

  function handleGestureEnd() {
    setTargetScale(scale.get());
  }

  function zoomAtCenter(factor) {
    setTargetScale(targetScale.current * factor);
    zoomRef.current.zoom(targetScale.current);
  }

  function centerPoint({ x, y }) {
    const { width, height } = zoomRef.current.getState().childSize;
    zoomRef.current.zoom(targetScale.current, { x: x * width, y: y * height });
  }

  function handleUpdate(state) {
    'worklet';
    scale.set(state.scale);
  }

  const zoomProps = {
    ref: zoomRef,
    maxScale: MAX_SCALE,
    extendGestures: true,
    // Until the content is zoomed, one finger scrolls the surrounding screen.
    panEnabled: isZoomed,
    onUpdate: handleUpdate,
    onPinchEnd: handleGestureEnd,
    onDoubleTapEnd: handleGestureEnd,
  };
  return { zoomProps, scale, zoomAtCenter, centerPoint };
}
