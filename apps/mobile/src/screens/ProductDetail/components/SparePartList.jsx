import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { SparePartRow } from '../../../components/catalog/SparePartRow/SparePartRow';
import { useDevice } from '../../../providers/DeviceProvider';
import { spacing } from '../../../theme';
import { comparePositions } from '../../../utils/comparePositions';
import { getSelectableDrawing, listCurrentParts } from '../../../utils/explodedDrawing';
import { AddPartButton } from './AddPartButton';
import { ExplodedDrawing } from './ExplodedDrawing';
import { SelectedPart } from './SelectedPart';
import { useStyles } from './SparePartList.styles';

/** A row selects its marker in the drawing. If it is selected or has none, it opens its part. */
export function SparePartList({ product, scrollViewRef, onAddPart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDevice();
  const containerRef = useRef(null);
  const zoomRef = useRef(null);
  const [selectedPosition, setSelectedPosition] = useState();
  const drawing = getSelectableDrawing(product);
  const sortedParts = [...product.spareParts].sort((first, second) =>
    comparePositions(first.position, second.position),
  );

  function selectPosition(position) {
    const scrollView = scrollViewRef.current;
    setSelectedPosition(position);
    haptics.signalSelection();
    containerRef.current.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
      scrollView.scrollTo({ y: y - spacing.md }),
    );
  }

  function getSelectionProps({ position }) {
    const marker = drawing?.markers.find((candidate) => candidate.position === position);

    function showMarker() {
      selectPosition(position);
      zoomRef.current?.centerPoint(marker);
    }

    return position === selectedPosition ? { isSelected: true } : marker && { onPress: showMarker };
  }

  if (sortedParts.length === 0) {
    return <EmptyState icon="construct-outline" message={t('product.noSpareParts')} />;
  }
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      {drawing && (
        <ExplodedDrawing
          key={drawing.url}
          drawing={drawing}
          zoomRef={zoomRef}
          selectedPosition={selectedPosition}
          onSelect={selectPosition}
        >
          {listCurrentParts(sortedParts, selectedPosition).map(
            ({ part, replacedParts, listedPart }) => (
              <SelectedPart
                key={part.partNumber}
                part={{ ...part, position: selectedPosition }}
                replacedParts={replacedParts}
                onAdd={() => onAddPart(listedPart)}
              />
            ),
          )}
        </ExplodedDrawing>
      )}
      <ListGroup>
        {sortedParts.map((part) => (
          <SparePartRow
            key={part.partNumber}
            part={part}
            action={<AddPartButton part={part} onAdd={onAddPart} />}
            {...getSelectionProps(part)}
          >
            {part.successor && (
              <AppText variant="metadata" color="muted">
                {t('drawing.successor', { partNumber: part.successor.partNumber })}
              </AppText>
            )}
          </SparePartRow>
        ))}
      </ListGroup>
    </View>
  );
}
