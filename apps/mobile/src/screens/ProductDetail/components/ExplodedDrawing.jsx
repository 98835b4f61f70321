import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { ZoomableImage } from '../../../components/ui/ZoomableImage/ZoomableImage';
import { UnscaledView } from '../../../components/ui/ZoomableView/ZoomableView';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useStyles } from './ExplodedDrawing.styles';

// Leaves room on the screen for the selected part below the drawing.
const MAX_WINDOW_FRACTION = 0.45;

function MarkerLayer({ markers, renderMarker }) {
  const styles = useStyles();

  return markers.map(({ position, x, y }, index) => (
    <UnscaledView
      key={index}
      pointerEvents="box-none"
      style={[styles.anchor, { left: `${x * 100}%`, top: `${y * 100}%` }]}
    >
      {renderMarker(position)}
    </UnscaledView>
  ));
}

/** `children` describe the selected position, below the drawing. */
export function ExplodedDrawing({ drawing, zoomRef, selectedPosition, onSelect, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const minHeight = Math.min(width, height * MAX_WINDOW_FRACTION) + MIN_TOUCH_SIZE;

  function renderTouchTarget(position) {
    return (
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onSelect(position)}
        style={styles.touchTarget}
      />
    );
  }

  function renderLabel(position) {
    const isSelected = position === selectedPosition;
    return (
      <Touchable
        aria-label={t('drawing.position', { position })}
        aria-selected={isSelected}
        onPress={() => onSelect(position)}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onBrand' : 'brand'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {position}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={{ minHeight }}>
        <ZoomableImage
          ref={zoomRef}
          url={drawing.url}
          label={t('drawing.label')}
          caption={t(drawing.markers.length > 0 ? 'drawing.hint' : 'product.zoomHint')}
        >
          {/* Two layers, so that no marker's touch target covers the label of a close neighbor. */}
          <MarkerLayer markers={drawing.markers} renderMarker={renderTouchTarget} />
          <MarkerLayer markers={drawing.markers} renderMarker={renderLabel} />
        </ZoomableImage>
      </View>
      {children}
    </Card>
  );
}
