import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { centerTransform, MAX_SCALE, MIN_SCALE, panTransform, zoomTransform } from './zoomGeometry';

const DOUBLE_TAP_FACTOR = 3;
const MAX_TAP_DISTANCE = 24;
const CENTER = { x: 0, y: 0 };

/** `layout` holds the sizes of the `viewport` and of the unzoomed `content`. */
export function useZoomGesture(layout) {
  const transform = useSharedValue({ scale: MIN_SCALE, ...CENTER });
  // An animation that interrupts another continues from its target, not from a frame in between.
  const target = useSharedValue({ scale: MIN_SCALE, ...CENTER });
  const [minPanPointerCount, setMinPanPointerCount] = useState(2);

  // Until the content is zoomed, one finger scrolls the surrounding screen.
  useAnimatedReaction(
    () => (transform.get().scale > MIN_SCALE ? 1 : 2),
    (pointerCount, previousPointerCount) => {
      if (pointerCount !== previousPointerCount) {
        scheduleOnRN(setMinPanPointerCount, pointerCount);
      }
    },
  );

  function getFocalPoint(x, y) {
    'worklet';
    return { x: x - layout.viewport.width / 2, y: y - layout.viewport.height / 2 };
  }

  function setTransform(nextTransform) {
    'worklet';
    target.set(nextTransform);
    transform.set(nextTransform);
  }

  function animateTransform(nextTransform) {
    'worklet';
    target.set(nextTransform);
    transform.set(withTiming(nextTransform));
  }

  function animateZoom(factor, focalPoint) {
    'worklet';
    animateTransform(zoomTransform(target.get(), factor, focalPoint, layout));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setTransform(
      zoomTransform(transform.get(), scaleChange, getFocalPoint(focalX, focalY), layout),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .minPointers(minPanPointerCount)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // A surrounding scroll view would otherwise take a vertical pinch before it is recognized.
      if (numberOfTouches > 1) {
        stateManager.activate();
      }
    })
    .onChange(({ changeX, changeY }) => {
      setTransform(panTransform(transform.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const isZoomed = transform.get().scale > MIN_SCALE;
      animateZoom(isZoomed ? 1 / MAX_SCALE : DOUBLE_TAP_FACTOR, getFocalPoint(x, y));
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transform,
    contentStyle,
    centerPoint: (point) => animateTransform(centerTransform(target.get(), point, layout)),
    zoomAtCenter: (factor) => animateZoom(factor, CENTER),
  };
}
