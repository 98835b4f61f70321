import { createContext, useContext, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { useZoomGesture } from './useZoomGesture';
import { useStyles } from './ZoomableView.styles';
import { fitContent, MAX_SCALE } from './zoomGeometry';

const ZOOM_BUTTONS = [
  { icon: 'contract-outline', labelKey: 'zoom.reset', factor: 1 / MAX_SCALE },
  { icon: 'remove', labelKey: 'zoom.zoomOut', factor: 1 / 2 },
  { icon: 'add', labelKey: 'zoom.zoomIn', factor: 2 },
];

const TransformContext = createContext(null);

/**
 * Fills its parent, and zooms by pinch, double tap and buttons. `children` are laid out in a box
 * with `aspectRatio`, so they can be positioned in percent, and they still receive taps.
 * With a `caption`, the buttons stand beside it above the content, and cover none of it.
 * `ref.centerPoint({x, y})` pans to a point in fractions of the box.
 */
export function ZoomableView({ aspectRatio, caption, ref, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const content = fitContent(viewport, aspectRatio);
  const zoom = useZoomGesture({ viewport, content });

  useImperativeHandle(ref, () => ({ centerPoint: zoom.centerPoint }));

  function handleLayout({ nativeEvent: { layout } }) {
    setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.container, Boolean(caption) && styles.containerWithToolbar]}>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.viewport} onLayout={handleLayout}>
          <Animated.View style={[content, zoom.contentStyle]}>
            <TransformContext value={zoom.transform}>{children}</TransformContext>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={caption ? styles.toolbar : styles.buttons}>
        {Boolean(caption) && (
          <AppText variant="metadata" color="muted" style={styles.caption}>
            {caption}
          </AppText>
        )}
        {ZOOM_BUTTONS.map(({ icon, labelKey, factor }) => (
          <IconButton
            key={icon}
            icon={icon}
            label={t(labelKey)}
            color={caption ? 'muted' : 'onBrand'}
            onPress={() => zoom.zoomAtCenter(factor)}
          />
        ))}
      </View>
    </View>
  );
}

/** A child of `ZoomableView` that moves with the content, but keeps its size on the screen. */
export function UnscaledView({ style, ...viewProps }) {
  const transform = useContext(TransformContext);
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / transform.get().scale }],
  }));

  return <Animated.View style={[style, inverseScaleStyle]} {...viewProps} />;
}
