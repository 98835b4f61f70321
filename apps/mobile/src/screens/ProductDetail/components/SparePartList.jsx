import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SparePartRow } from '../../../components/catalog/SparePartRow/SparePartRow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { useDevice } from '../../../providers/DeviceProvider';
import { filterMarkers, listCurrentParts } from '../../../utils/explodedDrawing';
import { getPartRowKey } from '../../../utils/partPeriods';
import { AddPartButton } from './AddPartButton';
import { DrawingSelector } from './DrawingSelector';
import { ExplodedDrawing } from './ExplodedDrawing';
import { PartPeriods } from './PartPeriods';
import { SelectedPart } from './SelectedPart';
import { useStyles } from './SparePartList.styles';

function findMarker(drawing, position) {
  return drawing?.markers.find((marker) => marker.position === position);
}

/** A row selects its marker in a drawing. If it is selected or has none, it opens its part. */
export function SparePartList({ parts, explodedDrawings, onRevealView, onAddPart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDevice();
  const containerRef = useRef(null);
  const zoomRef = useRef(null);
  const [selectedDrawingId, setSelectedDrawingId] = useState();
  const [selectedPosition, setSelectedPosition] = useState();
  const drawings = filterMarkers(explodedDrawings, parts);
  const drawing = drawings.find(({ id }) => id === selectedDrawingId) ?? drawings[0];
  const hasPictures = parts.some((part) => part.imageUrl);

  function selectPosition(position) {
    setSelectedPosition(position);
    haptics.signalSelection();
    onRevealView(containerRef.current);
  }

  function getSelectionProps({ position }) {
    const markedDrawing = [drawing, ...drawings].find((entry) => findMarker(entry, position));

    function showMarker() {
      selectPosition(position);
      setSelectedDrawingId(markedDrawing.id);
      zoomRef.current?.centerPoint(findMarker(markedDrawing, position));
    }

    return position === selectedPosition
      ? { isSelected: true }
      : markedDrawing && { onPress: showMarker };
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      {drawings.length > 1 && (
        <DrawingSelector
          drawings={drawings}
          selectedDrawing={drawing}
          onSelect={setSelectedDrawingId}
        />
      )}
      {drawing && (
        <ExplodedDrawing
          key={drawing.url}
          drawing={drawing}
          zoomRef={zoomRef}
          selectedPosition={selectedPosition}
          onSelect={selectPosition}
        >
          {listCurrentParts(parts, selectedPosition).map(({ part, listedPart, ...details }) => (
            <SelectedPart
              key={part.partNumber}
              part={{ ...part, position: selectedPosition }}
              {...details}
              onAdd={() => onAddPart(listedPart)}
            />
          ))}
        </ExplodedDrawing>
      )}
      {parts.length === 0 ? (
        <EmptyState icon="construct-outline" message={t('product.noSpareParts')} />
      ) : (
        <ListGroup>
          {parts.map((part) => (
            <SparePartRow
              key={getPartRowKey(part)}
              part={part}
              hasThumbnail={hasPictures}
              action={<AddPartButton part={part} onAdd={onAddPart} />}
              {...getSelectionProps(part)}
            >
              <PartPeriods periods={part.periods} />
              {part.successor && (
                <AppText variant="metadata" color="muted">
                  {t('drawing.successor', { partNumber: part.successor.partNumber })}
                </AppText>
              )}
            </SparePartRow>
          ))}
        </ListGroup>
      )}
    </View>
  );
}
