import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { listAllParts, listUnitParts } from '../../../utils/partPeriods';
import { SparePartList } from './SparePartList';

function getHintKey({ serial, productionDate }) {
  if (productionDate) {
    return 'periods.noUnitParts';
  }
  return serial ? 'periods.unknownDate' : 'periods.noSerial';
}

function PeriodToggle({ productionDate, isFiltered, onPress }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={t(isFiltered ? 'periods.unitParts' : 'periods.allParts', { productionDate })}
        onPress={onPress}
      >
        <AppText variant="label" color="primary">
          {t(isFiltered ? 'periods.showAll' : 'periods.showUnit')}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}

/** Shows the parts of `unit` if its `productionDate` is known, and otherwise those of all periods. */
export function SparePartsPanel({ product, unit, ...listProps }) {
  const { spareParts, explodedDrawings } = product;
  const { productionDate } = unit;
  const { t } = useTranslation();
  const [showsAllParts, setShowsAllParts] = useState(false);
  const allParts = useMemo(() => listAllParts(spareParts), [spareParts]);
  const unitParts = useMemo(
    () => (productionDate ? listUnitParts(spareParts, productionDate) : []),
    [spareParts, productionDate],
  );

  const hasPeriods = allParts.some((part) => part.periods.length > 0);
  const canFilter = hasPeriods && unitParts.length > 0;
  const isFiltered = canFilter && !showsAllParts;
  const isDateUnlisted = Boolean(productionDate) && allParts.length > 0 && unitParts.length === 0;

  return (
    <>
      {canFilter && (
        <PeriodToggle
          productionDate={productionDate}
          isFiltered={isFiltered}
          onPress={() => setShowsAllParts(!showsAllParts)}
        />
      )}
      {!canFilter && (hasPeriods || isDateUnlisted) && (
        <Notice icon="calendar-outline" message={t(getHintKey(unit), { productionDate })} />
      )}
      <SparePartList
        parts={isFiltered ? unitParts : allParts}
        explodedDrawings={explodedDrawings}
        {...listProps}
      />
    </>
  );
}
