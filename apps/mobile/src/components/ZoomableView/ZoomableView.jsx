import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../IconButton/IconButton';
import { useZoomGesture } from './useZoomGesture';
import { useStyles } from './ZoomableView.styles';
import { fitContent, MAX_SCALE } from './zoomGeometry';

const ZOOM_BUTTONS = [
  { icon: 'contract-outline', labelKey: 'zoom.reset', factor: 1 / MAX_SCALE },
  { icon: 'remove', labelKey: 'zoom.zoomOut', factor: 1 / 2 },
  { icon: 'add', labelKey: 'zoom.zoomIn', factor: 2 },
];

/**
 * Fills its parent, and zooms by pinch, double tap and buttons. `children` are laid out in a box
 * with `aspectRatio`, so they can be positioned in percent, and they still receive taps.
 */
export function ZoomableView({ aspectRatio, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const content = fitContent(viewport, aspectRatio);
  const { gesture, contentStyle, zoomAtCenter } = useZoomGesture({ viewport, content });

  function handleLayout({ nativeEvent: { layout } }) {
    setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[content, contentStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {ZOOM_BUTTONS.map(({ icon, labelKey, factor }) => (
          <IconButton
            key={icon}
            icon={icon}
            label={t(labelKey)}
            color="onBrand"
            onPress={() => zoomAtCenter(factor)}
          />
        ))}
      </View>
    </View>
  );
}
