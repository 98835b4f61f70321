import { createContext, useContext, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { MAX_SCALE, useZoomControls } from './useZoomControls';
import { useStyles } from './ZoomableView.styles';

const ZOOM_BUTTONS = [
  { icon: 'contract-outline', labelKey: 'zoom.reset', factor: 1 / MAX_SCALE },
  { icon: 'remove', labelKey: 'zoom.zoomOut', factor: 1 / 2 },
  { icon: 'add', labelKey: 'zoom.zoomIn', factor: 2 },
];

const ScaleContext = createContext(null);

/**
 * Fills its parent, and zooms by pinch, double tap and buttons. `children` are laid out in a box
 * with `aspectRatio`, so they can be positioned in percent, and they still receive taps.
 * With a `caption`, the buttons are in a toolbar above the content, instead of overlaying it.
 * `ref.centerPoint({x, y})` pans to a point in fractions of the box.
 */
export function ZoomableView({ aspectRatio, caption, ref, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { zoomProps, scale, zoomAtCenter, centerPoint } = useZoomControls();

  useImperativeHandle(ref, () => ({ centerPoint }));

  function handleLayout({ nativeEvent: { layout } }) {
    setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.container, Boolean(caption) && styles.containerWithToolbar]}>
      <View style={styles.viewport} onLayout={handleLayout}>
        <ResumableZoom {...zoomProps}>
          <View style={fitContainer(aspectRatio, viewport)}>
            <ScaleContext value={scale}>{children}</ScaleContext>
          </View>
        </ResumableZoom>
      </View>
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
            onPress={() => zoomAtCenter(factor)}
          />
        ))}
      </View>
    </View>
  );
}

/** A child of `ZoomableView` that moves with the content, but keeps its size on the screen. */
export function UnscaledView({ style, ...viewProps }) {
  const scale = useContext(ScaleContext);
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / scale.get() }],
  }));

  return <Animated.View style={[style, inverseScaleStyle]} {...viewProps} />;
}
